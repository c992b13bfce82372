import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { ContactPicker } from '@/domains/contacts/components/contact-picker';
import type { ContactDetail } from '@/infrastructure/api/generated';

interface RecipientCardProps {
  contact: ContactDetail;
  onSelectContact: (contactId: string) => void;
}

export function RecipientCard({ contact, onSelectContact }: RecipientCardProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, controlProps } = useSheet();
  return (
    <>
      <Card hasDividers>
        <ListRow
          title={contact.name}
          subtitle={contact.org ?? undefined}
          leading={<Avatar id={contact.id} name={contact.name} size={40} />}
          value={t('newConversation.changeContact')}
          hasChevron
          onPress={openSheet}
        />
      </Card>
      <Sheet {...controlProps} title={t('newConversation.pickContact')}>
        <ContactPicker
          onSelect={({ id }) => {
            closeSheet();
            onSelectContact(id);
          }}
        />
      </Sheet>
    </>
  );
}
