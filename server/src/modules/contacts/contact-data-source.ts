import type { RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { Operand } from '../../infrastructure/database/prepared-query.ts';
import type { Attachment } from '../files/files.schemas.ts';

export interface RecordMove {
  fromContactId: string;
  toContactId: string;
  /** Null moves every record. An undo passes the ids that the merge moved. */
  recordIds: string[] | null;
}

export interface ErasureScope {
  /** The contact and every contact that was merged into it. */
  contactIds: string[];
  conversationIds: string[];
}

/** How one kind of record takes part in a contact's timeline, merge, export and erasure. */
export interface ContactDataSource {
  /** The key of the records in an export and in a merge's snapshot. */
  name: string;
  /** Selects three columns: a uuid, a time, and the other fields of a timeline entry as jsonb. */
  buildTimelineQuery?: (contactId: Operand<string>) => RawBuilder<unknown>;
  /** For records that reference the contact directly. Returns the ids of those that moved. */
  moveRecords?: (context: Context, move: RecordMove) => Promise<string[]>;
  exportRecords?: (context: Context, contactId: string) => Promise<unknown[]>;
  /** The files that an export includes. */
  listAttachments?: (context: Context, contactId: string) => Promise<Attachment[]>;
  /** Deletes the copies that no foreign key cascades to. It runs before the contact's row is deleted. */
  eraseRecords?: (context: Context, scope: ErasureScope) => Promise<void>;
}
