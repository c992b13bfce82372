import type { RequestContext } from '../../infrastructure/context.ts';
import { verifyCredentials } from '../auth/users.service.ts';
import { selectOwnUser } from './account.repository.ts';

/** Throws `invalid_credentials`, and counts against the sign-in limit. Call it outside a transaction: it is slow. */
export async function verifyOwnPassword(context: RequestContext, password: string): Promise<void> {
  const { email } = await selectOwnUser(context);
  await verifyCredentials(context, { email, password });
}
