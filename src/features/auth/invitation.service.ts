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

interface AcceptedInvitation {
  acceptedToken: string | null;
  hasSession: boolean;
}

/** Not the screen's state, because joining a second company remounts every screen. */
export const useAcceptedInvitationStore = create<AcceptedInvitation>(() => ({
  acceptedToken: null,
  hasSession: false,
}));

export function createInvitationQuery(token: string): Query<InvitationPreview> {
  return { key: `invitation:${token}`, dependsOn: [], fetchData: () => previewInvitation({ body: { token } }) };
}

/** If an account is signed in, it must be the invited one. */
export async function joinCompany(token: string, { name, password }: InvitationValues): Promise<void> {
  const body = { token, password, name: name || undefined, language: getPreferredLanguage() };
  const { data: tokens } = await acceptInvitation({ body });
  useAcceptedInvitationStore.setState({ acceptedToken: token, hasSession: false });
  try {
    await (useSessionStore.getState().isSignedIn ? replaceSession(tokens) : startSession(tokens));
    useAcceptedInvitationStore.setState({ hasSession: true });
  } catch (error) {
    // The screen then reports that the invitation is used, and offers to sign in.
    useAcceptedInvitationStore.setState({ acceptedToken: null });
    throw error;
  }
}
