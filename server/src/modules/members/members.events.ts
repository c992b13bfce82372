import type { MemberRole, MemberStatus } from '../../infrastructure/database/schema.generated.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'member.created': { role: MemberRole };
    'member.updated': { changedFields: string[]; role: MemberRole; status: MemberStatus };
  }
}
