import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Sheet } from '@/components/overlays/sheet';
import { showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { getReplyDraftKey } from '../../conversations/reply-draft-key';
import { saveDraft, useDraft } from '../../messaging/drafts.store';
import { assistantStatusQuery } from '../assistant.service';
import { AssistantHeading } from './assistant-heading';
import { WritingPanel } from './writing-panel';

/** Goes in a conversation's composer. It is absent when the server has no language model. */
export function WritingButton({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: status } = useQuery(assistantStatusQuery);
  const { openSheet, closeSheet, controlProps } = useSheet();
  const draftKey = getReplyDraftKey(conversationId);
  const draft = useDraft(draftKey).trim();
  if (!status?.modelName) return null;

  function replaceDraft(text: string): void {
    saveDraft(draftKey, text);
    closeSheet();
    if (draft === '') return;
    const action = { label: t('common.undo'), onPress: () => saveDraft(draftKey, draft) };
    showToast({ message: t('assistant.writing.replaced'), action });
  }

  return (
    <>
      <IconButton variant="muted" icon="sparkles-outline" label={t('assistant.writing.open')} onPress={openSheet} />
      <Sheet {...controlProps}>
        <AssistantHeading status={status} />
        <WritingPanel conversationId={conversationId} draft={draft} onInsert={replaceDraft} />
      </Sheet>
    </>
  );
}
