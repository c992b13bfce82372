import type { ScreenLink } from './screen-link';

/** The rows of More → Company, in display order. */
export const COMPANY_SETTINGS: ScreenLink[] = [
  { route: 'BusinessHours', titleKey: 'businessHours.linkTitle', icon: 'time', tone: 'success' },
  { route: 'SlaPolicies', titleKey: 'helpdeskSettings.targets.title', icon: 'stopwatch', tone: 'warning' },
  { route: 'TicketCategories', titleKey: 'helpdeskSettings.categories.title', icon: 'help-buoy', tone: 'primary' },
  { route: 'Tags', titleKey: 'contactSettings.tags.title', icon: 'pricetags', tone: 'violet' },
  { route: 'ContactFields', titleKey: 'contactSettings.fields.title', icon: 'id-card', tone: 'teal' },
];
