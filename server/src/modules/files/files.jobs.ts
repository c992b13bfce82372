import { defineJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { deleteExportFiles } from './export-files.repository.ts';
import { deleteObjects, deleteOrphanedObjects, deleteOrphanedObjectsJob } from './file-content.service.ts';
import { deleteUnattachedFile } from './files.repository.ts';

export const deleteAbandonedUploadJob = defineJob<{ storageKey: string }>('files.delete_abandoned_upload');

// It serves every export. Jobs that an earlier release enqueued have this name.
export const deleteExportJob = defineJob<{ storageKey: string }>('contact_exports.delete');

// Enqueued by the trigger `enqueue_object_deletion` on the files table.
const deleteObjectsJob = defineJob<{ objectKey: string }>('files.delete_objects');

export const fileJobHandlers = [
  handleJob(deleteAbandonedUploadJob, (context, { storageKey }) => deleteUnattachedFile(context, storageKey)),
  handleJob(deleteOrphanedObjectsJob, deleteOrphanedObjects, { isTransactional: false }),
  handleJob(deleteExportJob, (context, { storageKey }) => deleteExportFiles(context, { storageKey })),
  handleJob(deleteObjectsJob, (context, { objectKey }) => deleteObjects(context, objectKey), {
    isTransactional: false,
  }),
];
