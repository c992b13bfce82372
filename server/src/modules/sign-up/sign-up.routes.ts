import { z } from 'zod';
import { definePublicRoute } from '../../infrastructure/http/route.ts';
import { defineAccountRoute } from '../auth/define-route.ts';
import { linkRequestSchema, linkTokenSchema } from '../email-tokens/email-tokens.schemas.ts';
import { getEmailToken } from '../email-tokens/email-tokens.service.ts';
import { newCompanySchema, signUpCompletionSchema } from './sign-up.schemas.ts';
import { completeSignUp, createAdditionalCompany, requestSignUp } from './sign-up.service.ts';

export const getSignUpStatusRoute = definePublicRoute({
  operationId: 'getSignUpStatus',
  method: 'get',
  path: '/auth/sign-up',
  response: z.object({ isOpen: z.boolean() }),
  handler: ({ config }) => Promise.resolve({ isOpen: config.ALLOW_SIGN_UP }),
});

export const requestSignUpRoute = definePublicRoute({
  operationId: 'requestSignUp',
  method: 'post',
  path: '/auth/sign-up',
  body: linkRequestSchema,
  handler: (context, { body }) => requestSignUp(context, body),
});

export const previewSignUpRoute = definePublicRoute({
  operationId: 'previewSignUp',
  method: 'post',
  path: '/auth/sign-up/preview',
  body: linkTokenSchema,
  response: z.object({ email: z.string() }),
  handler: (context, { body }) => getEmailToken(context, 'sign_up', body.token),
});

export const completeSignUpRoute = definePublicRoute({
  operationId: 'completeSignUp',
  method: 'post',
  path: '/auth/sign-up/complete',
  body: signUpCompletionSchema,
  handler: (context, { body }) => completeSignUp(context, body),
});

export const createCompanyRoute = defineAccountRoute({
  operationId: 'createCompany',
  method: 'post',
  path: '/companies',
  body: newCompanySchema,
  handler: (context, { body }) => createAdditionalCompany(context, context.account.userId, body),
});
