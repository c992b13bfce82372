import { sql } from 'kysely';
import type { Context, Scope, UnscopedContext } from '../../infrastructure/context.ts';
import type { BusinessHoursSettings } from './business-hours.schemas.ts';

export type CompanyContext = UnscopedContext & Pick<Scope, 'companyId'>;

const storedSettings = sql<BusinessHoursSettings | null>`(
  select json_build_object(
    'isAlwaysOpen', is_always_open, 'intervals', intervals, 'holidays', holidays,
    'replyTargetMinutes', reply_target_minutes
  )
  from business_hours where company_id = companies.id
)`;

export function selectBusinessHours(
  context: CompanyContext,
): Promise<{ timeZone: string; settings: BusinessHoursSettings | null }> {
  return context.database
    .selectFrom('companies')
    .select(['timeZone', storedSettings.as('settings')])
    .where('id', '=', context.companyId)
    .executeTakeFirstOrThrow();
}

export async function upsertBusinessHours(context: Context, settings: BusinessHoursSettings): Promise<void> {
  const values = {
    isAlwaysOpen: settings.isAlwaysOpen,
    intervals: JSON.stringify(settings.intervals),
    holidays: JSON.stringify(settings.holidays),
    replyTargetMinutes: settings.replyTargetMinutes,
  };
  await context.database
    .insertInto('businessHours')
    .values({ ...values, companyId: context.companyId })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(values))
    .execute();
}
