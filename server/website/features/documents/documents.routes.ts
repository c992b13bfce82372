import { IoFolderOutline } from 'react-icons/io5';
import type { PageDefinition } from '../../shell/page-definition.ts';
import { DocumentsPage } from './documents.page.tsx';

export const documentsPage: PageDefinition = {
  path: 'documents',
  titleKey: 'documents.title',
  icon: IoFolderOutline,
  minimumRole: 'manager',
  navigationIndex: 6,
  Component: DocumentsPage,
};
