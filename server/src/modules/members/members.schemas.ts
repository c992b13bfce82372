import { z } from 'zod';
import { nameSchema } from '../../infrastructure/http/common.schemas.ts';
import { MEMBER_ROLES } from './members.policy.ts';

export const memberRoleSchema = z.enum(MEMBER_ROLES).meta({ id: 'MemberRole' });

export const memberSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    name: z.string(),
    email: z.string(),
    role: memberRoleSchema,
    status: z.enum(['invited', 'active', 'disabled']),
    teamIds: z.array(z.uuid()),
    avatarUrl: z.string().nullish(),
  })
  .meta({ id: 'Member' });

export const memberChangesSchema = z
  .object({
    name: nameSchema,
    role: memberRoleSchema,
    status: z.enum(['active', 'disabled']),
    teamIds: z.array(z.uuid()).max(100),
  })
  .partial();

export type Member = z.infer<typeof memberSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
