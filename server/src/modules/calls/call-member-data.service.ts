import { SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import type { MemberDataSource } from '../member-erasure/member-data-source.ts';
import { removeUnavailableParticipants } from './calls.jobs.ts';
import { deleteEndedCalls, selectLiveCalls } from './calls.repository.ts';

/** Ending a call writes a chat message and notifications, so this source precedes theirs. */
export const callMemberDataSource: MemberDataSource = {
  eraseRecords: async (context, member) => {
    for (const call of await selectLiveCalls(context, member.id)) {
      // The member is already disabled. The erasing admin need not be in the call's thread.
      await removeUnavailableParticipants({ ...context, actor: SYSTEM_ACTOR }, call);
    }
    await deleteEndedCalls(context, member.id);
  },
};
