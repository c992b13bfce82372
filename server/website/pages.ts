import { documentsPage } from './features/documents/documents.routes.ts';
import { overviewPage } from './features/overview/overview.routes.ts';
import { teamsPage } from './features/teams/teams.routes.ts';
import { channelsPage } from './features/channels/channels.routes.ts';
import { companyPage } from './features/company/company.routes.ts';
import { coursesPage } from './features/courses/courses.routes.ts';
import { deletionRequestsPage } from './features/deletion-requests/deletion-requests.routes.ts';
import { membersPage } from './features/members/members.routes.ts';
import { shiftsPage } from './features/shifts/shifts.routes.ts';
import type { PageDefinition } from './shell/page-definition.ts';

export const pages: PageDefinition[] = [
  // The navigation sorts these by `navigationIndex`.
  overviewPage,
  teamsPage,
  channelsPage,
  companyPage,
  membersPage,
  documentsPage,
  shiftsPage,
  coursesPage,
  deletionRequestsPage,
];
