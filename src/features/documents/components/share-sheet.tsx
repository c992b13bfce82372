import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { ChatPickerSheet } from '@/domains/chat/components/chat-picker-sheet';
import { cacheDocument } from '@/domains/documents/document-queries';
import { teamsQuery } from '@/domains/members/teams.service';
import { copyText } from '@/domains/messaging/clipboard.service';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { ChatThreadIdentity, Document } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';

function AudienceBanner({ teamIds }: { teamIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { data: teams = [] } = useQuery(teamsQuery, { isEnabled: teamIds.length > 0 });
  if (teamIds.length === 0) {
    return <Banner isRounded icon="people" message={t('documents.share.everyone', { company: company.name })} />;
  }

  const teamNames = teams.filter(({ id }) => teamIds.includes(id)).map(({ name }) => name);
  const message =
    teamNames.length > 0
      ? t('documents.share.teams', { teams: teamNames.join(', ') })
      : t('documents.share.restricted');
  return <Banner isRounded icon="lock-closed" tone="warning" message={message} />;
}

export function ShareSheet({ document, ...sheetProps }: SheetControlProps & { document: Document }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chatPicker = useSheet();
  const isOnline = useIsOnline();

  function openChatPicker(): void {
    sheetProps.onClose();
    chatPicker.openSheet();
  }

  function exportLink(exportUrl: (url: string) => Promise<void>): void {
    sheetProps.onClose();
    exportUrl(document.shareUrl).catch(showErrorToast);
  }

  async function sendToChat(thread: ChatThreadIdentity): Promise<void> {
    const threadId = thread.id;
    cacheDocument(document);
    await enqueueOutboxEntry(chatMessageOutboxKind, threadId, { body: '', documentId: document.id });
    showToast({
      message: t(isOnline ? 'documents.share.sending' : 'documents.share.queued', { name: getThreadTitle(thread) }),
      action: { label: t('documents.share.viewChat'), onPress: () => navigation.navigate('ChatThread', { threadId }) },
    });
  }

  return (
    <>
      <Sheet {...sheetProps} title={document.name}>
        <AudienceBanner teamIds={document.visibleToTeamIds} />
        <Card hasDividers>
          <ListRow
            icon="chatbubbles-outline"
            title={t('documents.share.sendToChat')}
            hasChevron
            onPress={openChatPicker}
          />
          <ListRow
            icon="share-outline"
            title={t('documents.share.shareLink')}
            onPress={() => exportLink(getAdapters().fileTransfer.shareLink)}
          />
          <ListRow icon="link-outline" title={t('documents.share.copyLink')} onPress={() => exportLink(copyText)} />
        </Card>
      </Sheet>
      <ChatPickerSheet
        {...chatPicker.controlProps}
        title={t('documents.share.sendToChat')}
        onSelect={(thread) => void sendToChat(thread).catch(showErrorToast)}
      />
    </>
  );
}
