import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import { getBusinessHours } from '../business-hours/business-hours.service.ts';
import { isOpenAt } from '../business-hours/business-time.ts';
import { assertOriginAllowed } from './webchat.policy.ts';
import { findWidgetChannel } from './webchat.repository.ts';
import type { WidgetConfig } from './webchat.schemas.ts';
import { webchatSettingsSchema } from './webchat-settings.schemas.ts';

/** Anyone who visits the company's site can read the result. */
export async function getWidgetConfig(context: PublicContext, widgetKey: string): Promise<WidgetConfig> {
  const { companyId, companyName, settings } = requireRecord(await findWidgetChannel(context, widgetKey), 'Channel');
  assertOriginAllowed(settings, context.request.headers.origin);
  const { greeting, color } = webchatSettingsSchema.parse(settings);
  const hours = await getBusinessHours({ ...context, companyId });
  const replyTargetMinutes = isOpenAt(hours, context.clock.now()) ? hours.replyTargetMinutes : null;
  return { companyName, replyTargetMinutes, greeting, color };
}
