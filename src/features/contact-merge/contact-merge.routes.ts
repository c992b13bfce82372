import type { ScreenRoute } from '@/domains/routes/screen-route';
import { ContactDuplicatesScreen } from './screens/contact-duplicates.screen';
import { ContactMergeScreen } from './screens/contact-merge.screen';

export const contactMergeRoutes: ScreenRoute[] = [
  { name: 'ContactDuplicates', component: ContactDuplicatesScreen, access: 'agent', path: 'contact-duplicates' },
  { name: 'ContactMerge', component: ContactMergeScreen, access: 'agent', path: 'contact-merge/:targetId/:sourceId' },
];
