import { isEqual } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { getMember } from '../members/members.service.ts';
import { emitEventChanged } from './calendar.events.ts';
import type { CalendarEvent, CalendarEventInput, NewCalendarEvent } from './calendar.schemas.ts';
import { notifyOfCancellation, notifyRemovedAttendees } from './event-notifications.service.ts';
import { findVisibleEvent } from './event-view.repository.ts';
import {
  deleteEventMembers,
  deleteEventRow,
  insertEventMembers,
  insertEventRow,
  lockEventRow,
  updateEventRow,
} from './event-writes.repository.ts';

function assertValidTimes({ start, end, isAllDay }: CalendarEventInput): void {
  if (end <= start) throw new ApiError('invalid_input', 'end: expected a time after start.');
  if (isAllDay && [start, end].some((time) => time.getTime() % millisecondsInDay !== 0)) {
    throw new ApiError('invalid_input', 'start, end: expected 00:00 UTC when isAllDay is true.');
  }
}

function buildOwnEvent({ companyId, actor }: RequestContext, id: string, input: CalendarEventInput): CalendarEvent {
  const attendeeIds = [...new Set(input.attendeeIds)].filter((memberId) => memberId !== actor.id).sort();
  const location = input.location === '' ? null : input.location;
  const { title, start, end, isAllDay, reminderMinutes } = input;
  return { id, companyId, ownerId: actor.id, title, start, end, isAllDay, reminderMinutes, location, attendeeIds };
}

async function addEventMembers(context: RequestContext, event: CalendarEvent, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  const addedIds = await insertEventMembers(context, event, memberIds);
  const refusedId = memberIds.find((memberId) => !addedIds.includes(memberId));
  if (refusedId === undefined) return;
  const { status } = await getMember(context, refusedId);
  throw new ApiError('attendee_unavailable', `attendeeIds: member ${refusedId} has the status ${status}.`);
}

/** Only the owner and the attendees see an event, whatever their roles. */
export async function getEvent(context: RequestContext, eventId: string): Promise<CalendarEvent> {
  return requireRecord(await findVisibleEvent(context, eventId), 'Event');
}

async function getOwnEventForUpdate(context: RequestContext, eventId: string): Promise<CalendarEvent> {
  await lockEventRow(context, eventId);
  const event = await getEvent(context, eventId);
  if (event.ownerId !== context.actor.id) throw new ApiError('forbidden', 'Only its owner can change an event.');
  return event;
}

async function getRetriedEvent(context: RequestContext, eventId: string): Promise<CalendarEvent> {
  const event = await findVisibleEvent(context, eventId);
  if (event?.ownerId !== context.actor.id) throw new ApiError('id_conflict', 'The id belongs to another event.');
  return event;
}

export async function createEvent(context: RequestContext, newEvent: NewCalendarEvent): Promise<CalendarEvent> {
  assertValidTimes(newEvent);
  const event = buildOwnEvent(context, newEvent.id, newEvent);
  const isInserted = await insertEventRow(context, event);
  if (!isInserted) return getRetriedEvent(context, event.id);

  await addEventMembers(context, event, [event.ownerId, ...event.attendeeIds]);
  const data = { addedAttendeeIds: event.attendeeIds };
  recordDomainEvent(context, { type: 'calendar_event.created', entityId: event.id, data });
  emitEventChanged(context, event);
  return event;
}

export async function updateEvent(
  context: RequestContext,
  eventId: string,
  input: CalendarEventInput,
): Promise<CalendarEvent> {
  assertValidTimes(input);
  const previousEvent = await getOwnEventForUpdate(context, eventId);
  const event = buildOwnEvent(context, previousEvent.id, input);
  const addedAttendeeIds = event.attendeeIds.filter((memberId) => !previousEvent.attendeeIds.includes(memberId));
  const removedAttendeeIds = previousEvent.attendeeIds.filter((memberId) => !event.attendeeIds.includes(memberId));

  await updateEventRow(context, event);
  await addEventMembers(context, event, addedAttendeeIds);
  if (removedAttendeeIds.length > 0) {
    await deleteEventMembers(context, event.id, removedAttendeeIds);
    await notifyRemovedAttendees(context, previousEvent, removedAttendeeIds);
  }

  const hasNewTime = !isEqual(event.start, previousEvent.start) || !isEqual(event.end, previousEvent.end);
  const hasNewDetails = event.title !== previousEvent.title || event.location !== previousEvent.location;
  const data = { addedAttendeeIds, hasNewTime, hasNewDetails };
  recordDomainEvent(context, { type: 'calendar_event.updated', entityId: event.id, data });
  emitEventChanged(context, event, removedAttendeeIds);
  return event;
}

export async function deleteEvent(context: RequestContext, eventId: string): Promise<void> {
  const event = await getOwnEventForUpdate(context, eventId);
  await deleteEventRow(context, event.id);
  await notifyOfCancellation(context, event);
  const data = { attendeeIds: event.attendeeIds };
  recordDomainEvent(context, { type: 'calendar_event.deleted', entityId: event.id, data });
  emitEventChanged(context, event);
}
