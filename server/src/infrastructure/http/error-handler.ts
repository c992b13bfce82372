import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { PostgresError } from 'postgres';
import { z } from 'zod';
import { isStorageFullError } from '../storage/storage-full.ts';
import { ApiError } from './api-error.ts';
import { HTTP_STATUS_BY_ERROR_CODE } from './error-codes.ts';

const UNIQUE_VIOLATION = '23505';
const INVALID_CHARACTER_CODES = new Set(['22021', '22P05']);

// The shape of the errors that Express and its body parsers throw for a malformed request.
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), limit: z.number().optional() });

function convertDatabaseError(error: PostgresError): ApiError | undefined {
  if (error.code === UNIQUE_VIOLATION && error.constraint_name?.endsWith('_pkey')) {
    return new ApiError('id_conflict', 'The id belongs to another record.');
  }
  if (INVALID_CHARACTER_CODES.has(error.code)) {
    return new ApiError('invalid_input', 'Text must not contain the NUL character.');
  }
  return undefined;
}

function convertToApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof PostgresError) return convertDatabaseError(error);

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return undefined;
  return clientError.limit === undefined
    ? new ApiError('invalid_input', 'The request path or body is malformed.')
    : new ApiError('payload_too_large', `The request body exceeds ${clientError.limit} bytes.`);
}

function convertServerError(error: unknown): ApiError {
  return isStorageFullError(error)
    ? new ApiError('storage_full', 'The file storage or the database has no space left.')
    : new ApiError('internal_error', 'Internal server error.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const apiError = convertToApiError(error);
    if (!apiError) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) return next(error);

    const { code, message, details } = apiError ?? convertServerError(error);
    response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json({ code, message, details });
  };
}
