export type ShiftChange = 'added' | 'changed' | 'removed';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    /** `start` and `end` are those of the earliest shift. Shifts that have ended are left out. */
    'member.shifts_changed': { change: ShiftChange; start: string; end: string; shiftCount: number };
    'member.late': { shiftId: string; shiftStart: string };
  }
}
