import type { ScreenRoute } from '@/domains/routes/screen-route';
import { ContactFieldFormScreen } from './screens/contact-field-form.screen';
import { ContactFieldsScreen } from './screens/contact-fields.screen';
import { TagsScreen } from './screens/tags.screen';

export const contactSettingsRoutes: ScreenRoute[] = [
  { name: 'Tags', component: TagsScreen, access: 'manager', path: 'company/tags' },
  { name: 'ContactFields', component: ContactFieldsScreen, access: 'manager', path: 'company/contact-fields' },
  {
    name: 'ContactFieldForm',
    component: ContactFieldFormScreen,
    access: 'manager',
    path: 'company/contact-field-form',
  },
];
