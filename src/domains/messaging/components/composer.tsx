import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Icon } from '@/components/display/icon';
import { FieldError } from '@/components/forms/field-error';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { MAX_FILE_COUNT } from '../../attachments/attachment-file';
import { AttachButton } from '../../attachments/components/attach-button';
import { DraftFileTray } from '../../attachments/components/draft-file-tray';
import { VoiceNoteControl } from '../../attachments/components/voice-note-control';
import { removeDraftFiles, useDraftFiles } from '../../attachments/draft-files.store';
import { getDraft, saveDraft } from '../drafts.store';
import { type ComposerInput, useComposerInput } from '../hooks/use-composer-input.hook';
import { useStyles } from './composer.styles';
import { GrowingTextInput } from './growing-text-input';

const DEFAULT_MAX_LENGTH = 10_000;

interface ComposerControls {
  inputControls: ReactElement;
  sendButton: ReactElement;
  isEmpty: boolean;
}

interface ComposerProps {
  draftKey: string;
  placeholder: string;
  /** Replaces a `placeholder` that does not fit on one line. */
  shortPlaceholder?: string;
  /** Resolves once the text and files are in the outbox; the composer keeps them until then. */
  onSend: (text: string, files: LocalFile[]) => Promise<void>;
  /** `note` marks text that only the team sees. */
  variant?: 'message' | 'note';
  maxLength?: number;
  autoFocus?: boolean;
  /** Returns why the draft's files cannot be sent, or null. */
  getFilesError?: (files: LocalFile[]) => string | null;
  /** Offers the camera, photos and files. */
  canAttach?: boolean;
  /** Offers voice notes while the draft is empty. */
  canRecord?: boolean;
  /** Called on each keystroke. */
  onTyping?: () => void;
  /** Full-width content above the input, such as a quote or a suggestion list. */
  renderHeader?: (input: ComposerInput) => ReactNode;
  /** Buttons at the end of the input. */
  renderInputActions?: (input: ComposerInput) => ReactNode;
  /** Arranges the input's row, to replace the input or the send button. Ignored with `canRecord`. */
  renderControls?: (controls: ComposerControls) => ReactNode;
  /** Goes under the input; usually a `ComposerHint`. */
  footer?: ReactNode;
}

function renderDefaultControls({ inputControls, sendButton }: ComposerControls): ReactElement {
  return (
    <>
      {inputControls}
      {sendButton}
    </>
  );
}

/** Holds its text in the drafts store, so a keystroke renders nothing else on the screen. */
export function Composer({
  draftKey,
  placeholder,
  shortPlaceholder,
  onSend,
  variant = 'message',
  maxLength = DEFAULT_MAX_LENGTH,
  autoFocus,
  getFilesError,
  canAttach,
  canRecord,
  onTyping,
  renderHeader,
  renderInputActions,
  renderControls = renderDefaultControls,
  footer,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { input, inputProps } = useComposerInput(draftKey, onTyping);
  const files = useDraftFiles(draftKey);
  const isSendingRef = useRef(false);
  const text = input.text.trim();
  const isEmpty = text === '' && files.length === 0;
  const limitError = getLimitError();
  const inputActions = renderInputActions?.(input);

  function getLimitError(): string | null {
    if (text.length > maxLength) return t('messaging.tooLong', { maxLength, length: text.length });
    // Moving a cancelled message back into a draft can exceed the count.
    if (files.length > MAX_FILE_COUNT) return t('attachments.tooMany', { maxCount: MAX_FILE_COUNT });
    return getFilesError?.(files) ?? null;
  }

  async function sendDraft(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    playSelectionHaptic();
    try {
      await onSend(text, files);
      // Keeps whatever was typed while the entry was being stored.
      saveDraft(draftKey, getDraft(draftKey).replace(input.text, ''));
      removeDraftFiles(draftKey, files);
    } catch (error) {
      showErrorToast(error);
    }
    isSendingRef.current = false;
  }

  const inputControls = (
    <>
      {canAttach && <AttachButton draftKey={draftKey} />}
      <Row isFlexible align="flex-end" style={[styles.inputBox, styles[variant]]}>
        {variant === 'note' && (
          <Row style={styles.noteIcon}>
            <Icon name="lock-closed" size={16} />
          </Row>
        )}
        <GrowingTextInput
          {...inputProps}
          autoFocus={autoFocus}
          placeholder={placeholder}
          shortPlaceholder={shortPlaceholder}
          aria-label={placeholder}
        />
        {Boolean(inputActions) && <View style={styles.inputActions}>{inputActions}</View>}
      </Row>
    </>
  );
  const sendButton = (
    <IconButton
      variant="filled"
      icon="arrow-up"
      label={t('messaging.send')}
      isDisabled={isEmpty || limitError !== null}
      onPress={() => void sendDraft()}
    />
  );

  return (
    <View style={styles.container}>
      {renderHeader?.(input)}
      <DraftFileTray draftKey={draftKey} />
      <Column gap="xs" style={styles.bar}>
        <Row gap="xs" align="flex-end">
          {canRecord ? (
            <VoiceNoteControl
              draftKey={draftKey}
              sendButton={isEmpty ? null : sendButton}
              onSend={(voiceNote) => onSend('', [voiceNote])}
            >
              {inputControls}
            </VoiceNoteControl>
          ) : (
            renderControls({ inputControls, sendButton, isEmpty })
          )}
        </Row>
        {limitError ? <FieldError message={limitError} /> : footer}
      </Column>
    </View>
  );
}
