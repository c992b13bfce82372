import { sql } from 'kysely';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';

/** A session holds the name and email that the visitor typed, and may own uploads that no message holds yet. */
export const webchatDataSource: ContactDataSource = {
  name: 'webchatSessions',

  eraseRecords: async (context, { contactIds }) => {
    const isOwnSession = sql`id = any(array(
      select external_id::uuid from contact_identities where channel = 'webchat' and contact_id = any(${contactIds})
    ))`;
    // A session gets its identity with its first message.
    const isUnusedSessionWithEmail = sql`(
      email = any(array(select value from contact_addresses where contact_id = any(${contactIds})))
      and not exists (
        select from contact_identities
        where company_id = ${context.companyId} and channel = 'webchat' and external_id = webchat_sessions.id::text
      )
    )`;
    await sql`
      with erased_sessions as (
        delete from webchat_sessions
        where company_id = ${context.companyId} and (${isOwnSession} or ${isUnusedSessionWithEmail})
        returning id
      )
      delete from files where company_id = ${context.companyId} and uploader_id in (select id from erased_sessions)
    `.execute(context.database);
  },
};
