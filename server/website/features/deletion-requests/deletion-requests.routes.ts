import { IoTrashOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { DeletionRequestsPage } from './deletion-requests.page.tsx';

export const deletionRequestsPage: PageDefinition = {
  path: 'deletion-requests',
  titleKey: 'deletionRequests.title',
  icon: IoTrashOutline,
  minimumRole: 'admin',
  navigationIndex: 7,
  Component: DeletionRequestsPage,
};
