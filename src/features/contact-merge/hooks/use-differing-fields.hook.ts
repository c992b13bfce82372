import { useTranslation } from 'react-i18next';
import { useContactFieldDisplay } from '@/domains/contacts/use-contact-field-display.hook';
import type { ContactDetail } from '@/infrastructure/api/generated';
import type { MergePair } from '../contact-merge.service';

export interface DifferingField {
  key: string;
  label: string;
  targetText: string;
  sourceText: string;
}

/** The fields that both contacts have filled differently. The merge keeps a value that only one of them has. */
export function useDifferingFields({ target, source }: MergePair): DifferingField[] {
  const { t } = useTranslation();
  const display = useContactFieldDisplay();

  function getLabel(key: string): string {
    if (key === 'phones' || key === 'emails') return t(`contacts.primaryAddress.${key}`);
    return key === 'isBlocked' ? t('contactMerge.blockStatus') : (display.getLabel(key) ?? '');
  }

  function getText(contact: ContactDetail, key: string): string | undefined {
    if (key === 'isBlocked') return t(contact.blockedAt === null ? 'contactMerge.notBlocked' : 'contacts.blocked');
    // Every phone and email is kept, so the choice is between the primary ones.
    return display.getText({ ...contact, phones: contact.phones.slice(0, 1), emails: contact.emails.slice(0, 1) }, key);
  }

  return [...display.fieldKeys, 'isBlocked'].flatMap((key) => {
    const targetText = getText(target, key);
    const sourceText = getText(source, key);
    return targetText && sourceText && targetText !== sourceText
      ? [{ key, label: getLabel(key), targetText, sourceText }]
      : [];
  });
}
