import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { memberRoleSchema } from '../members/members.schemas.ts';

const statusSchema = z.enum(['pending', 'done']);

export const deletionRequestSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    memberName: z.string(),
    memberEmail: z.string().meta({ description: 'Empty once the request is done.' }),
    memberRole: memberRoleSchema,
    status: statusSchema,
    requestedAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'DeletionRequest' });

export const ownDeletionStateSchema = z
  .object({ requestedAt: timestampSchema.nullable().meta({ description: 'Null unless a request is pending.' }) })
  .meta({ id: 'OwnDeletionState' });

export const deletionRequestQuerySchema = pageQuerySchema.extend({ status: statusSchema.optional() });

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type OwnDeletionState = z.infer<typeof ownDeletionStateSchema>;
export type DeletionRequestQuery = z.infer<typeof deletionRequestQuerySchema>;
