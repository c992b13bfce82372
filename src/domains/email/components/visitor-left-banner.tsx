import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { type Conversation, getVisitorPresence } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

interface VisitorLeftBannerProps {
  conversation: Conversation & { unverifiedEmail?: string | null };
}

function createVisitorPresenceQuery(conversationId: string): Query<{ isOnline: boolean }> {
  return {
    key: `visitor-presence:${conversationId}`,
    dependsOn: [{ resource: 'conversation', id: conversationId }],
    fetchData: () => getVisitorPresence({ path: { conversationId } }),
  };
}

/** Offers email once a web chat visitor who gave an address has left the site. */
export function VisitorLeftBanner({ conversation }: VisitorLeftBannerProps): ReactElement | null {
  const { id, contactId, unverifiedEmail } = conversation;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: presence } = useQuery(createVisitorPresenceQuery(id), { isEnabled: Boolean(unverifiedEmail) });
  if (!unverifiedEmail || !presence || presence.isOnline) return null;

  return (
    <Banner
      tone="primary"
      icon="exit-outline"
      message={t('email.visitorLeft')}
      action={{
        label: t('email.continueByEmail'),
        onPress: () => navigation.navigate('NewConversation', { contactId, unverifiedEmail }),
      }}
    />
  );
}
