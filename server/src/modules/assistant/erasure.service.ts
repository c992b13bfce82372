import type { Context } from '../../infrastructure/context.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import type { MemberDataSource } from '../member-erasure/member-data-source.ts';
import { emitHistoryChanged } from './assistant.events.ts';
import { deleteExchangesAbout, selectContactIdentifiers } from './erasure.repository.ts';

/** A full name, an email address or an E.164 number. A single word such as "Al" would match unrelated text. */
function isDistinctive(identifier: string): boolean {
  return /\S[ @]\S|^\+\d/.test(identifier);
}

/** `identifiers` finds the exchanges in which a member typed the person's details and no tool was called. */
async function eraseExchanges(context: Context, subjectIds: string[], identifiers: string[]): Promise<void> {
  const memberIds = await deleteExchangesAbout(context, subjectIds, identifiers.filter(isDistinctive));
  for (const memberId of memberIds) emitHistoryChanged(context, memberId);
}

export const assistantContactDataSource: ContactDataSource = {
  name: 'assistantMessages',
  eraseRecords: async (context, { contactIds }) =>
    eraseExchanges(context, contactIds, await selectContactIdentifiers(context, contactIds)),
};

/** A member is a subject of each of their own exchanges, so this also deletes their history. */
export const assistantMemberDataSource: MemberDataSource = {
  eraseRecords: (context, { id, name, email }) => eraseExchanges(context, [id], [name, email]),
};
