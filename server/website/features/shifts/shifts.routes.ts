import { IoTimeOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { ShiftsPage } from './shifts.page.tsx';

export const shiftsPage: PageDefinition = {
  path: 'shifts',
  titleKey: 'shifts.title',
  icon: IoTimeOutline,
  minimumRole: 'manager',
  navigationIndex: 4,
  Component: ShiftsPage,
};
