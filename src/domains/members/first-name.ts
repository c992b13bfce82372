import { t } from 'i18next';

/** A cached record has the placeholder of the language in which it was fetched. */
function isErasedMemberName(name: string): boolean {
  return ['en', 'es'].some((language) => name === t('account.erasedMember', { lng: language }));
}

export function getFirstName(fullName: string): string {
  return isErasedMemberName(fullName) ? fullName : fullName.replace(/\s.*/s, '');
}
