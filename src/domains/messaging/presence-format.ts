import type { TFunction } from 'i18next';

/** "Priya and Daniel are typing…", or null when `names` is empty. */
export function formatPresence(t: TFunction, activity: 'viewing' | 'typing', names: string[]): string | null {
  const [name, secondName = ''] = names;
  if (name === undefined) return null;
  return names.length > 2
    ? t(`messaging.presence.${activity}Group`, { name, otherCount: names.length - 1 })
    : t(`messaging.presence.${activity}`, { name, secondName, count: names.length });
}
