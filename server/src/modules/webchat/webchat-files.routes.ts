import { fileDownloadSchema, fileParamsSchema, newUploadSchema, uploadSchema } from '../files/files.schemas.ts';
import { defineVisitorRoute } from './define-visitor-route.ts';
import { createVisitorUpload, getVisitorFileDownload } from './webchat-files.service.ts';

export const createVisitorUploadRoute = defineVisitorRoute({
  operationId: 'createVisitorUpload',
  method: 'post',
  path: '/webchat/uploads',
  body: newUploadSchema,
  response: uploadSchema,
  handler: (context, { body }) => createVisitorUpload(context, body),
});

export const getVisitorFileDownloadRoute = defineVisitorRoute({
  operationId: 'getVisitorFileDownload',
  method: 'get',
  path: '/webchat/files/:key',
  params: fileParamsSchema,
  response: fileDownloadSchema,
  handler: (context, { params }) => getVisitorFileDownload(context, params.key),
});
