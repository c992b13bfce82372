import { subDays } from 'date-fns';
import { createReadContext } from '../../src/infrastructure/context.ts';
import { createInvitations } from '../../src/modules/invitations/invitations.service.ts';
import { createMemberScope, freezeClock, type Seed } from './seed-context.ts';

const SAMPLE_INVITATIONS = [
  { key: 'rosa', name: 'Rosa Costa', role: 'member', teamName: 'Delivery', ageDays: 2 },
  { key: 'theo', name: 'Theo Lindqvist', role: 'agent', teamName: 'Showroom', ageDays: 9 },
] as const;

/** Creates one open and one expired invitation. */
export async function seedInvitations({ runtime, members: { elena }, teams }: Seed): Promise<void> {
  for (const { key, name, role, teamName, ageDays } of SAMPLE_INVITATIONS) {
    const sentAt = subDays(runtime.clock.now(), ageDays);
    const context = createReadContext(freezeClock(runtime, sentAt), createMemberScope(elena));
    const invitees = [{ name, email: elena.email.replace('elena', key) }];
    await createInvitations(context, { invitees, role, teamIds: [teams[teamName].id], language: 'en' });
  }
}
