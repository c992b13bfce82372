import { IoHomeOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { OverviewPage } from './overview.page.tsx';

export const overviewPage: PageDefinition = {
  path: 'overview',
  titleKey: 'overview.title',
  icon: IoHomeOutline,
  minimumRole: 'admin',
  navigationIndex: 0,
  Component: OverviewPage,
};
