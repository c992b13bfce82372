import { z } from 'zod';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { linkRequestSchema, linkTokenSchema } from '../email-tokens/email-tokens.schemas.ts';
import { getEmailToken } from '../email-tokens/email-tokens.service.ts';
import { newPasswordSchema } from './passwords.schemas.ts';
import { requestPasswordReset, resetPassword } from './passwords.service.ts';

export const requestPasswordResetRoute = definePublicRoute({
  operationId: 'requestPasswordReset',
  method: 'post',
  path: '/auth/password-reset',
  body: linkRequestSchema,
  handler: (context, { body }) => requestPasswordReset(context, body),
});

export const previewPasswordResetRoute = definePublicRoute({
  operationId: 'previewPasswordReset',
  method: 'post',
  path: '/auth/password-reset/preview',
  body: linkTokenSchema,
  response: z.object({ email: z.string() }),
  handler: (context, { body }) => getEmailToken(context, 'password_reset', body.token),
});

export const resetPasswordRoute = definePublicRoute({
  operationId: 'resetPassword',
  method: 'post',
  path: '/auth/password-reset/complete',
  body: linkTokenSchema.extend({ password: newPasswordSchema }),
  handler: (context, { body }) => resetPassword(context, body.token, body.password),
});
