import { z } from 'zod';
import { emailSchema, nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { credentialsSchema, loginResultSchema } from '../auth/auth.schemas.ts';
import { linkTokenSchema, mailLanguageSchema } from '../email-tokens/email-tokens.schemas.ts';
import { memberRoleSchema } from '../members/members.schemas.ts';

const inviteeSchema = z.object({ email: emailSchema, name: nameSchema.optional() }).meta({ id: 'Invitee' });

export const newInvitationsSchema = z
  .object({
    invitees: z.array(inviteeSchema).min(1).max(100),
    role: memberRoleSchema,
    teamIds: z.array(z.uuid()).max(100).default([]),
    language: mailLanguageSchema,
  })
  .meta({ id: 'NewInvitations' });

export const invitationResultSchema = z
  .object({ email: z.string(), outcome: z.enum(['invited', 'already_invited', 'already_member']) })
  .meta({ id: 'InvitationResult' });

export const invitationSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    email: z.string(),
    name: z.string().nullable(),
    role: memberRoleSchema,
    teamIds: z.array(z.uuid()),
    expiresAt: timestampSchema,
    isExpired: z.boolean().meta({ description: 'Also true once the inviter is no longer an active admin.' }),
  })
  .meta({ id: 'Invitation' });

export const invitationPreviewSchema = invitationSchema
  .pick({ email: true, name: true, role: true })
  .extend({
    companyName: z.string(),
    inviter: z.object({ id: z.uuid(), name: z.string(), role: memberRoleSchema }),
    hasAccount: z.boolean(),
  })
  .meta({ id: 'InvitationPreview' });

export const invitationAcceptanceSchema = linkTokenSchema
  .extend({
    password: credentialsSchema.shape.password.meta({ description: "The account's password, or else a NewPassword." }),
    name: nameSchema.optional(),
    language: mailLanguageSchema,
  })
  .meta({ id: 'InvitationAcceptance' });

export const acceptedInvitationSchema = loginResultSchema
  .extend({ companyId: z.uuid(), memberId: z.uuid() })
  .meta({ id: 'AcceptedInvitation', description: 'The session belongs to the inviting company.' });

export type NewInvitations = z.infer<typeof newInvitationsSchema>;
export type InvitationResult = z.infer<typeof invitationResultSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type InvitationAcceptance = z.infer<typeof invitationAcceptanceSchema>;
export type AcceptedInvitation = z.infer<typeof acceptedInvitationSchema>;
