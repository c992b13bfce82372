import type { UnscopedContext } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { findWidgetConfig } from './webchat.repository.ts';
import type { WidgetConfig } from './webchat.schemas.ts';

/** Anyone who visits the company's site can read the result. */
export async function getWidgetConfig(context: UnscopedContext, widgetKey: string): Promise<WidgetConfig> {
  return requireRecord(await findWidgetConfig(context, widgetKey), 'Channel');
}
