export function getFirstName(fullName: string): string {
  return fullName.replace(/\s.*/s, '');
}
