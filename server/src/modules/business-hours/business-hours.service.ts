import { addDays, subDays } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { emitBusinessHoursChanged } from './business-hours.events.ts';
import { type CompanyContext, selectBusinessHours, upsertBusinessHours } from './business-hours.repository.ts';
import type { BusinessHours, BusinessHoursSettings, ReplyTarget } from './business-hours.schemas.ts';
import { listOpenPeriods } from './business-time.ts';

const PAST_WINDOW_DAYS = 30;
const FUTURE_WINDOW_DAYS = 7;

/** The intervals, Monday to Friday from 9:00 to 17:00, take effect when a manager turns `isAlwaysOpen` off. */
const DEFAULT_SETTINGS: BusinessHoursSettings = {
  isAlwaysOpen: true,
  intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMinute: 9 * 60, endMinute: 17 * 60 })),
  holidays: [],
  replyTargetMinutes: 60,
};

export async function getBusinessHours(context: CompanyContext): Promise<BusinessHours> {
  const { timeZone, settings } = await selectBusinessHours(context);
  return { ...(settings ?? DEFAULT_SETTINGS), timeZone };
}

export async function updateBusinessHours(context: Context, settings: BusinessHoursSettings): Promise<BusinessHours> {
  await upsertBusinessHours(context, settings);
  recordDomainEvent(context, {
    type: 'company.business_hours_updated',
    entityId: context.companyId,
    data: { replyTargetMinutes: settings.replyTargetMinutes },
  });
  emitBusinessHoursChanged(context);
  return getBusinessHours(context);
}

/** Resolves the schedule to instants, from which a client ages every waiting conversation without time zone rules. */
export async function getReplyTarget(context: Context): Promise<ReplyTarget> {
  const businessHours = await getBusinessHours(context);
  // Aligned to the day, so that a refetch returns equal data and renders no row again.
  const today = new Date(context.clock.now()).setUTCHours(0, 0, 0, 0);
  const windowStart = subDays(today, PAST_WINDOW_DAYS);
  return {
    targetMinutes: businessHours.replyTargetMinutes,
    windowStart,
    openPeriods: listOpenPeriods(businessHours, windowStart, addDays(today, FUTURE_WINDOW_DAYS)),
  };
}
