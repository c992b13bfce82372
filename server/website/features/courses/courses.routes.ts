import { IoSchoolOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { CoursesRouter } from './courses-router.tsx';

export const coursesPage: PageDefinition = {
  path: 'courses',
  titleKey: 'courses.title',
  icon: IoSchoolOutline,
  minimumRole: 'manager',
  navigationIndex: 5,
  Component: CoursesRouter,
};
