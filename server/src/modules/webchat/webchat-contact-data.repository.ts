import { sql } from 'kysely';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';

/** A session holds the name and email that the visitor typed, and may own uploads that no message holds yet. */
export const webchatDataSource: ContactDataSource = {
  name: 'webchatSessions',

  eraseRecords: async (context, { contactIds }) => {
    await sql`
      with erased_sessions as (
        delete from webchat_sessions
        where company_id = ${context.companyId} and id = any(array(
          select external_id::uuid from contact_identities where channel = 'webchat' and contact_id = any(${contactIds})
        ))
        returning id
      )
      delete from files where company_id = ${context.companyId} and uploader_id in (select id from erased_sessions)
    `.execute(context.database);
  },
};
