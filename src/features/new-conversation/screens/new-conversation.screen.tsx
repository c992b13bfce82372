import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ContactPicker } from '@/domains/contacts/components/contact-picker';
import type { ScreenProps } from '@/domains/routes/route-params';
import { FirstMessageForm } from '../components/first-message-form';

export function NewConversationScreen({ route, navigation }: ScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation();
  const { contactId, address, unverifiedEmail } = route.params ?? {};

  function selectContact(selectedId: string): void {
    if (selectedId === contactId) return;
    navigation.setParams({ contactId: selectedId, address: undefined, unverifiedEmail: undefined });
  }

  if (contactId) {
    return (
      <FirstMessageForm
        key={contactId}
        contactId={contactId}
        initialAddress={address}
        unverifiedEmail={unverifiedEmail}
        onSelectContact={selectContact}
      />
    );
  }
  return (
    <Screen background="surface" header={<DetailHeader title={t('newConversation.title')} />}>
      <ScrollContent>
        <ContactPicker onSelect={({ id }) => selectContact(id)} />
      </ScrollContent>
    </Screen>
  );
}
