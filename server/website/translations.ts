import { errorsTranslations } from './api/translations/index.ts';
import { commonTranslations } from './components/translations/index.ts';
import { authTranslations } from './features/auth/translations/index.ts';
import { documentsTranslations } from './features/documents/translations/index.ts';
import { overviewTranslations } from './features/overview/translations/index.ts';
import { teamsTranslations } from './features/teams/translations/index.ts';
import { channelsTranslations } from './features/channels/translations/index.ts';
import { companyTranslations } from './features/company/translations/index.ts';
import { coursesTranslations } from './features/courses/translations/index.ts';
import { deletionRequestsTranslations } from './features/deletion-requests/translations/index.ts';
import { membersTranslations } from './features/members/translations/index.ts';
import { shiftsTranslations } from './features/shifts/translations/index.ts';
import { shellTranslations } from './shell/translations/index.ts';

/** Each key is the first segment of its texts' keys: `t('members.title')`. */
export const translations = {
  common: commonTranslations,
  errors: errorsTranslations,
  shell: shellTranslations,
  auth: authTranslations,
  overview: overviewTranslations,
  teams: teamsTranslations,
  channels: channelsTranslations,
  company: companyTranslations,
  courses: coursesTranslations,
  members: membersTranslations,
  documents: documentsTranslations,
  shifts: shiftsTranslations,
  deletionRequests: deletionRequestsTranslations,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Prefix in keyof typeof translations]: (typeof translations)[Prefix]['en'] } };
  }
}
