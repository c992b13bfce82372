import { type Scope, SYSTEM_ACTOR } from './context.ts';

/** The scope of a job or transaction that belongs to no company, such as a sign-up or a password reset. */
export const ACCOUNT_SCOPE: Scope = { companyId: '00000000-0000-0000-0000-000000000000', actor: SYSTEM_ACTOR };
