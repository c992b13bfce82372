import { documentsPage } from './features/documents/documents.routes.ts';
import { membersPage } from './features/members/members.routes.ts';
import { shiftsPage } from './features/shifts/shifts.routes.ts';
import type { PageDefinition } from './shell/page-definition.ts';

export const pages: PageDefinition[] = [
  // The navigation sorts these by `navigationIndex`.
  membersPage,
  documentsPage,
  shiftsPage,
];
