import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { createContactQuery } from '@/domains/contacts/contact-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { ContactMenu } from '../components/contact-menu';
import { ContactSkeleton } from '../components/contact-skeleton';
import { ContactTabs } from '../components/contact-tabs';
import { DeletedContactView } from '../components/deleted-contact-view';

// The scroll offset at which the profile's name has left the screen.
const NAME_BOTTOM_OFFSET = 104;

export function ContactScreen({ route, navigation }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useTranslation();
  const { contactId, tab = 'overview' } = route.params;
  const query = useQuery(createContactQuery(contactId));
  const loadedContactId = query.data?.id ?? contactId;
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  const isTypingNote = useKeyboardState((keyboard) => keyboard.isVisible) && tab === 'notes';
  const title = isNameScrolledOut || isTypingNote ? query.data?.name : undefined;

  // The server answers for a merged contact with the one that it was merged into.
  useEffect(() => {
    if (loadedContactId !== contactId) navigation.setParams({ contactId: loadedContactId });
  }, [contactId, loadedContactId, navigation]);

  function selectTab(selectedTab: typeof tab): void {
    setIsNameScrolledOut(false);
    navigation.setParams({ tab: selectedTab, noteId: undefined });
  }

  const actions = query.data && (
    <>
      {query.data.deletedAt === null && (
        <Button variant="text" label={t('common.edit')} onPress={() => navigation.push('ContactForm', { contactId })} />
      )}
      <ContactMenu contact={query.data} />
    </>
  );

  return (
    <Screen background="surface" header={<DetailHeader title={title} actions={actions} />}>
      <QueryView query={query} skeleton={<ContactSkeleton />} errorTitle={t('contacts.contactLoadError')}>
        {(contact) => (
          <>
            {/* The notes panel has its own banner. */}
            {tab !== 'notes' && <ConnectionBanner query={query} />}
            {contact.deletedAt === null ? (
              <ContactTabs
                contact={contact}
                tab={tab}
                noteId={route.params.noteId}
                onSelectTab={selectTab}
                onScroll={({ nativeEvent }) => setIsNameScrolledOut(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)}
              />
            ) : (
              <DeletedContactView contact={contact} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
