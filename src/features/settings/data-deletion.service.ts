import { signOut } from '@/domains/session/session.service';
import { getOwnDeletionState, type OwnDeletionState, requestOwnDeletion } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';

export const ownDeletionStateQuery: Query<OwnDeletionState> = {
  key: 'own-deletion-state',
  dependsOn: [],
  fetchData: () => getOwnDeletionState(),
};

export async function requestDataDeletion(password: string): Promise<void> {
  await requestOwnDeletion({ body: { password } });
  await signOut();
}
