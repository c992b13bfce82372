import type { ScreenRoute } from '@/domains/routes/screen-route';
import { ContactScreen } from './screens/contact.screen';
import { ContactFormScreen } from './screens/contact-form.screen';
import { ContactGroupScreen } from './screens/contact-group.screen';
import { ContactsScreen } from './screens/contacts.screen';

export const contactsRoutes: ScreenRoute[] = [
  { name: 'Contacts', component: ContactsScreen, access: 'agent', path: 'contacts' },
  { name: 'Contact', component: ContactScreen, access: 'agent', path: 'contacts/:contactId' },
  { name: 'ContactForm', component: ContactFormScreen, access: 'agent', path: 'contact-form' },
  { name: 'ContactGroup', component: ContactGroupScreen, access: 'agent', path: 'contact-groups/:group' },
];
