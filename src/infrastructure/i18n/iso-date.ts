import { formatISO } from 'date-fns/formatISO';

/** "2027-01-12", in the phone's time zone. */
export function formatIsoDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}
