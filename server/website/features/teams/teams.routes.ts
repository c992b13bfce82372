import { IoGitNetworkOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { TeamsPage } from './teams.page.tsx';

export const teamsPage: PageDefinition = {
  path: 'teams',
  titleKey: 'teams.title',
  icon: IoGitNetworkOutline,
  minimumRole: 'admin',
  navigationIndex: 2,
  Component: TeamsPage,
};
