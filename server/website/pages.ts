import {
  IoBusinessOutline,
  IoChatbubblesOutline,
  IoFolderOutline,
  IoGitNetworkOutline,
  IoHomeOutline,
  IoPeopleOutline,
  IoSchoolOutline,
  IoTimeOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { ChannelsRouter } from './features/channels/channels-router.tsx';
import { CompanyPage } from './features/company/company.page.tsx';
import { CoursesRouter } from './features/courses/courses-router.tsx';
import { DeletionRequestsPage } from './features/deletion-requests/deletion-requests.page.tsx';
import { DocumentsPage } from './features/documents/documents.page.tsx';
import { MembersPage } from './features/members/members.page.tsx';
import { OverviewPage } from './features/overview/overview.page.tsx';
import { ShiftsPage } from './features/shifts/shifts.page.tsx';
import { TeamsPage } from './features/teams/teams.page.tsx';
import type { PageDefinition } from './shell/page-definition.ts';

/** In the order of the navigation. A member starts on the first page that their role allows. */
export const pages: PageDefinition[] = [
  { path: 'overview', titleKey: 'overview.title', icon: IoHomeOutline, minimumRole: 'admin', Component: OverviewPage },
  { path: 'members', titleKey: 'members.title', icon: IoPeopleOutline, minimumRole: 'admin', Component: MembersPage },
  { path: 'teams', titleKey: 'teams.title', icon: IoGitNetworkOutline, minimumRole: 'admin', Component: TeamsPage },
  {
    path: 'channels',
    titleKey: 'channels.title',
    icon: IoChatbubblesOutline,
    minimumRole: 'admin',
    Component: ChannelsRouter,
  },
  { path: 'shifts', titleKey: 'shifts.title', icon: IoTimeOutline, minimumRole: 'manager', Component: ShiftsPage },
  {
    path: 'courses',
    titleKey: 'courses.title',
    icon: IoSchoolOutline,
    minimumRole: 'manager',
    Component: CoursesRouter,
  },
  {
    path: 'documents',
    titleKey: 'documents.title',
    icon: IoFolderOutline,
    minimumRole: 'manager',
    Component: DocumentsPage,
  },
  {
    path: 'deletion-requests',
    titleKey: 'deletionRequests.title',
    icon: IoTrashOutline,
    minimumRole: 'admin',
    Component: DeletionRequestsPage,
  },
  { path: 'company', titleKey: 'company.title', icon: IoBusinessOutline, minimumRole: 'admin', Component: CompanyPage },
];
