import { tz } from '@date-fns/tz';
import { getISODay } from 'date-fns';
import type { LocalizedText } from '../automations/automations.schemas.ts';

/** By ISO weekday number. */
export const WEEKDAY_LABELS: Record<string, LocalizedText> = {
  1: { en: 'Monday', es: 'lunes' },
  2: { en: 'Tuesday', es: 'martes' },
  3: { en: 'Wednesday', es: 'miércoles' },
  4: { en: 'Thursday', es: 'jueves' },
  5: { en: 'Friday', es: 'viernes' },
  6: { en: 'Saturday', es: 'sábado' },
  7: { en: 'Sunday', es: 'domingo' },
};

export function getIsoWeekday(time: Date, timeZone: string): string {
  return String(getISODay(time, { in: tz(timeZone) }));
}
