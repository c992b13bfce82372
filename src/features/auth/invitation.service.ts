import { create } from 'zustand';
import { replaceSession, startSession } from '@/domains/session/session.service';
import { useSessionStore } from '@/domains/session/session.store';
import { acceptInvitation, type InvitationPreview, previewInvitation } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';
import { getPreferredLanguage } from '@/infrastructure/i18n/i18n';

export interface InvitationValues {
  name: string;
  password: string;
}

/** Not the screen's state, because joining a second company remounts every screen. */
export const useAcceptedInvitationStore = create<{ acceptedToken: string | null }>(() => ({ acceptedToken: null }));

export function createInvitationQuery(token: string): Query<InvitationPreview> {
  return { key: `invitation:${token}`, dependsOn: [], fetchData: () => previewInvitation({ body: { token } }) };
}

/** If an account is signed in, it must be the invited one. */
export async function joinCompany(token: string, { name, password }: InvitationValues): Promise<void> {
  const body = { token, password, name: name || undefined, language: getPreferredLanguage() };
  const { data: tokens } = await acceptInvitation({ body });
  await (useSessionStore.getState().isSignedIn ? replaceSession(tokens) : startSession(tokens));
  useAcceptedInvitationStore.setState({ acceptedToken: token });
}
