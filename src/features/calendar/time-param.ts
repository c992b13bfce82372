import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A deep link can hold any text. */
export function parseTimeParam(text: string | undefined): Date | undefined {
  const time = parseISO(text ?? '');
  return isValid(time) ? time : undefined;
}
