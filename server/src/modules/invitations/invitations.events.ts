import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    /** The member accepted an invitation, and already belongs to its teams. */
    'member.joined': { role: MemberRole };
  }
}
