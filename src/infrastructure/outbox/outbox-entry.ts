import { z } from 'zod';
import { zErrorCode } from '../api/generated/zod.gen';
import { localFileSchema } from './local-file';

export const outboxEntrySchema = z.object({
  /** Also the id of the record that the entry creates, which makes a repeated send harmless. */
  id: z.string(),
  kind: z.string(),
  /** Entries of one kind and thread are sent in order, one at a time. */
  threadId: z.string(),
  payload: z.unknown(),
  /** `sendEntry` uploads them before it creates the record. */
  files: z.array(localFileSchema),
  position: z.number(),
  createdAt: z.string(),
  failureCount: z.number(),
  state: z.enum(['queued', 'failed']),
  error: z
    .object({
      code: z.union([zErrorCode, z.enum(['network_error', 'unexpected_error'])]).catch('unexpected_error'),
      details: z.record(z.string(), z.unknown()).optional(),
    })
    .optional(),
});

export type OutboxEntry<TPayload = unknown> = Omit<z.infer<typeof outboxEntrySchema>, 'payload'> & {
  payload: TPayload;
};

/** One kind of write that can be queued. `name` and the payload's shape are part of the stored format. */
export interface OutboxKind<TPayload = unknown> {
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  /** Sends the entry and puts the result in the cache. It throws the API client's errors. */
  sendEntry(entry: OutboxEntry<TPayload>): Promise<void>;
}
