import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { selectTimeZoneNames } from './companies.repository.ts';

// PostgreSQL reads every time zone file to list the names.
let databaseTimeZones: string[] | undefined;

function findCanonicalName(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/**
 * Returns a name of `timeZone` that both Node and PostgreSQL know. Browsers report former names, such as
 * Asia/Calcutta, which recent operating systems leave out of PostgreSQL's time zone files.
 */
export async function resolveTimeZone(context: Context, timeZone: string): Promise<string> {
  const canonicalName = findCanonicalName(timeZone);
  if (!canonicalName) throw new ApiError('invalid_input', 'timeZone: expected an IANA time zone name.');

  databaseTimeZones ??= await selectTimeZoneNames(context);
  if (databaseTimeZones.includes(timeZone)) return timeZone;
  const alias = databaseTimeZones.find((name) => findCanonicalName(name) === canonicalName);
  if (!alias) throw new ApiError('invalid_input', 'timeZone: unknown to the database.');
  return alias;
}
