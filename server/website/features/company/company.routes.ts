import { IoBusinessOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { CompanyPage } from './company.page.tsx';

export const companyPage: PageDefinition = {
  path: 'company',
  titleKey: 'company.title',
  icon: IoBusinessOutline,
  minimumRole: 'admin',
  navigationIndex: 8,
  Component: CompanyPage,
};
