import { sql } from 'kysely';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import { buildNoteListQuery, buildParentFilter } from './notes.repository.ts';

export const noteDataSource: ContactDataSource = {
  name: 'notes',

  buildTimelineQuery: (contactId) => sql`
    select id, created_at, jsonb_build_object(
      'kind', 'note', 'preview', left(body, 140), 'authorName', (select name from members where id = notes.author_id)
    )
    from notes where ${buildParentFilter({ contactId, conversationId: null })}
  `,

  moveRecords: async (context, { fromContactId, toContactId, recordIds }) => {
    const notes = await context.database
      .updateTable('notes')
      .set({ contactId: toContactId })
      .where('companyId', '=', context.companyId)
      .where('contactId', '=', fromContactId)
      .$if(recordIds !== null, (query) => query.where(sql<boolean>`id = any(${recordIds})`))
      .returning('id')
      .execute();
    return notes.map(({ id }) => id);
  },

  exportRecords: (context, contactId) => buildNoteListQuery(context, { contactId, conversationId: null }).execute(),

  listAttachments: async (context, contactId) => {
    const notes = await buildNoteListQuery(context, { contactId, conversationId: null }).execute();
    return notes.flatMap(({ attachments }) => attachments);
  },

  // The events are found by their data, because those of a deleted note have no row to join.
  eraseRecords: async (context, { contactIds, conversationIds }) => {
    await context.database
      .deleteFrom('domainEvents')
      .where('companyId', '=', context.companyId)
      .where('type', 'in', ['note.created', 'note.members_mentioned'])
      .where(
        sql<boolean>`(data ->> 'contactId' = any(${contactIds}) or data ->> 'conversationId' = any(${conversationIds}))`,
      )
      .execute();
  },
};
