import { subDays } from 'date-fns';
import { createDeletionRequest } from '../../src/modules/deletion-requests/deletion-requests.service.ts';
import { DISABLED_MEMBER_KEY } from './members.data.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';

export function seedDeletionRequests(seed: Seed): Promise<void> {
  const requestedAt = subDays(seed.runtime.clock.now(), 3);
  return runAsMemberAt(seed, seed.members[DISABLED_MEMBER_KEY], requestedAt, (context) =>
    createDeletionRequest(context, context.actor),
  );
}
