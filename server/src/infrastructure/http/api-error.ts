import { z } from 'zod';
import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from './error-codes.ts';

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

/** A refusal that the client is told about. Any other thrown value becomes `internal_error`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** A record that is missing, in another company or invisible to the actor gives the same 404. */
export function requireRecord<TRecord>(record: TRecord | undefined, entityName: string): TRecord {
  if (record === undefined) throw new ApiError('not_found', `${entityName} not found.`);
  return record;
}

export function parseInput<TSchema extends z.ZodType>(schema: TSchema, input: unknown): z.output<TSchema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new ApiError('invalid_input', summary, { issues });
}
