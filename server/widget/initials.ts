/** Skips words that start with a symbol: "Alder & Oak" gives "AO". */
export function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => /^[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
