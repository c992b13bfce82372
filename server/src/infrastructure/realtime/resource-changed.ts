import { z } from 'zod';
import type { Context } from '../context.ts';
import { RESOURCES } from './resources.ts';
import { defineSocketEvent, emitSocketEvent } from './socket-event.ts';

const resourceChangeSchema = z.object({
  resource: z.enum(RESOURCES).meta({ id: 'Resource' }),
  id: z.uuid().optional().meta({ description: 'Absent when several records changed.' }),
});

export const resourceChangedEvent = defineSocketEvent('resource:changed', resourceChangeSchema);

/** Tells clients to refetch. The event carries no data, so the read routes stay the only access check. */
export function emitResourceChanged(
  context: Context,
  rooms: string | string[],
  change: z.infer<typeof resourceChangeSchema>,
): void {
  emitSocketEvent(context, resourceChangedEvent, rooms, change);
}
