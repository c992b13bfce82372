import { addHours } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { enqueueJob } from '../../infrastructure/jobs/job.ts';
import { attachFiles } from './attachments.service.ts';
import { deleteExportJob } from './files.jobs.ts';
import type { Attachment } from './files.schemas.ts';
import { storeFile } from './uploads.service.ts';

const RETENTION_HOURS = 1;

/** Stores a CSV file for an hour. The download policy of `holderType` decides who can read it. */
export async function storeExportFile(
  context: Context,
  { holderType, name }: { holderType: string; name: string },
  content: AsyncIterable<Uint8Array>,
): Promise<Attachment> {
  const file = await storeFile(context, { name, mime: 'text/csv' }, content);
  const { storageKey } = file;
  const runAt = addHours(context.clock.now(), RETENTION_HOURS);
  await runInNewTransaction(context, async (writeContext) => {
    await attachFiles(writeContext, { holderType, holderId: context.companyId }, [storageKey], null);
    enqueueJob(writeContext, deleteExportJob, { storageKey }, { runAt });
  });
  return file;
}
