import { t } from 'i18next';

/** An erased member's placeholder has no first name, and is returned whole. */
export function getFirstName(fullName: string): string {
  return fullName === t('account.erasedMember') ? fullName : fullName.replace(/\s.*/s, '');
}
