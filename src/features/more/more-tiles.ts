import type { MemberRole } from '@/infrastructure/api/generated';
import type { ScreenLink } from './screen-link';

export interface MoreTile extends ScreenLink {
  minimumRole: MemberRole;
}

export const WORK_TILES: MoreTile[] = [
  { route: 'Attendance', titleKey: 'attendance.title', icon: 'time', tone: 'success', minimumRole: 'member' },
  { route: 'Calendar', titleKey: 'calendar.title', icon: 'calendar', tone: 'danger', minimumRole: 'member' },
  { route: 'Learning', titleKey: 'learning.title', icon: 'school', tone: 'success', minimumRole: 'member' },
  { route: 'Documents', titleKey: 'documents.title', icon: 'folder', tone: 'warning', minimumRole: 'member' },
  { route: 'Contacts', titleKey: 'contacts.title', icon: 'people', tone: 'teal', minimumRole: 'agent' },
  { route: 'Assistant', titleKey: 'assistant.title', icon: 'sparkles', tone: 'violet', minimumRole: 'member' },
];

export const MANAGE_TILES: MoreTile[] = [
  { route: 'Analytics', titleKey: 'analytics.title', icon: 'stats-chart', tone: 'primary', minimumRole: 'manager' },
  { route: 'Automations', titleKey: 'more.automations', icon: 'flash', tone: 'warning', minimumRole: 'manager' },
  { route: 'Company', titleKey: 'more.company', icon: 'business', tone: 'teal', minimumRole: 'manager' },
];
