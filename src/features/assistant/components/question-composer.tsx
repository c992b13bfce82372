import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Composer } from '@/domains/messaging/components/composer';
import { subscribeToDraft } from '@/domains/messaging/drafts.store';
import type { AssistantStatus } from '@/infrastructure/api/generated';
import { appendToDraft, QUESTION_DRAFT_KEY } from '../composer-drafts';
import { useDictation } from '../hooks/use-dictation.hook';
import { DictationControl } from './dictation-control';
import { SuggestionChips } from './suggestion-chips';

interface QuestionComposerProps {
  status: AssistantStatus;
  isAnswering: boolean;
  onSend: (text: string, isDictated: boolean) => void;
  onCancel: () => void;
}

export function QuestionComposer({ status, isAnswering, onSend, onCancel }: QuestionComposerProps): ReactElement {
  const { t } = useTranslation();
  const [isDictated, setIsDictated] = useState(false);
  const dictation = useDictation(status.maxClipDurationSec, insertTranscript);
  const isBusy = isAnswering || dictation.isRecording || dictation.isTranscribing;
  useEffect(
    () => subscribeToDraft(QUESTION_DRAFT_KEY, (text) => setIsDictated((wasDictated) => wasDictated && text !== '')),
    [],
  );

  function insertTranscript(text: string): void {
    appendToDraft(QUESTION_DRAFT_KEY, text);
    setIsDictated(true);
  }

  function sendDraft(text: string): Promise<void> {
    onSend(text, isDictated);
    return Promise.resolve();
  }

  const stopButton = <IconButton variant="filled" icon="stop" label={t('assistant.stop')} onPress={onCancel} />;

  return (
    <Composer
      draftKey={QUESTION_DRAFT_KEY}
      placeholder={t('assistant.placeholder')}
      maxLength={status.maxInputLength}
      onSend={sendDraft}
      renderHeader={(input) =>
        input.text === '' &&
        !isBusy && (
          <SuggestionChips
            onSend={(text) => onSend(text, false)}
            onPrefill={(text) => input.replaceRange(0, 0, text)}
          />
        )
      }
      renderControls={({ inputControls, sendButton, isEmpty }) => (
        <DictationControl
          dictation={dictation}
          canStart={status.canTranscribe && isEmpty && !isAnswering}
          fallbackButton={isAnswering ? stopButton : sendButton}
        >
          {inputControls}
        </DictationControl>
      )}
    />
  );
}
