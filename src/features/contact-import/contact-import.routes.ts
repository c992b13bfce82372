import type { ScreenRoute } from '@/domains/routes/screen-route';
import { ContactExportScreen } from './screens/contact-export.screen';
import { ContactImportScreen } from './screens/contact-import.screen';
import { ContactImportsScreen } from './screens/contact-imports.screen';

export const contactImportRoutes: ScreenRoute[] = [
  { name: 'ContactImports', component: ContactImportsScreen, access: 'agent', path: 'contact-imports' },
  { name: 'ContactImport', component: ContactImportScreen, access: 'agent', path: 'contact-imports/:importId' },
  { name: 'ContactExport', component: ContactExportScreen, access: 'manager', path: 'contact-export' },
];
