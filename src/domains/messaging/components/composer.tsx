import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { FieldError } from '@/components/forms/field-error';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { getDraft, saveDraft, useDraft } from '../drafts.store';
import { useStyles } from './composer.styles';
import { GrowingTextInput } from './growing-text-input';

const MAX_TEXT_LENGTH = 10_000;

interface ComposerProps {
  draftKey: string;
  placeholder: string;
  /** Resolves once the text is stored; the composer keeps it until then. */
  onSend: (text: string) => Promise<void>;
}

/** Holds its text in the drafts store, so a keystroke renders nothing else on the screen. */
export function Composer({ draftKey, placeholder, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDraft(draftKey);
  const isSendingRef = useRef(false);
  const text = draft.trim();
  const isTooLong = text.length > MAX_TEXT_LENGTH;

  async function sendDraft(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    playSelectionHaptic();
    try {
      await onSend(text);
      // Keeps whatever was typed while the entry was being stored.
      saveDraft(draftKey, getDraft(draftKey).replace(draft, ''));
    } catch (error) {
      showErrorToast(error);
    }
    isSendingRef.current = false;
  }

  return (
    <Column gap="xs" style={styles.bar}>
      <Row gap="xs" align="flex-end">
        <Row isFlexible style={styles.inputBox}>
          <GrowingTextInput
            placeholder={placeholder}
            aria-label={placeholder}
            value={draft}
            onChangeText={(changedText) => saveDraft(draftKey, changedText)}
          />
        </Row>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('messaging.send')}
          isDisabled={text === '' || isTooLong}
          onPress={() => void sendDraft()}
        />
      </Row>
      {isTooLong && (
        <FieldError message={t('messaging.tooLong', { maxLength: MAX_TEXT_LENGTH, length: text.length })} />
      )}
    </Column>
  );
}
