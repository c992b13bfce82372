import { IoPeopleOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { MembersPage } from './members.page.tsx';

export const membersPage: PageDefinition = {
  path: 'members',
  titleKey: 'members.title',
  icon: IoPeopleOutline,
  minimumRole: 'admin',
  navigationIndex: 1,
  Component: MembersPage,
};
