import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Icon } from '@/components/display/icon';
import { FieldError } from '@/components/forms/field-error';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { getDraft, saveDraft } from '../drafts.store';
import { type ComposerInput, useComposerInput } from '../hooks/use-composer-input.hook';
import { useStyles } from './composer.styles';
import { GrowingTextInput } from './growing-text-input';

const DEFAULT_MAX_LENGTH = 10_000;

interface ComposerProps {
  draftKey: string;
  placeholder: string;
  /** Resolves once the text is stored; the composer keeps it until then. */
  onSend: (text: string) => Promise<void>;
  /** `note` marks text that only the team sees. */
  variant?: 'message' | 'note';
  maxLength?: number;
  /** Called on each keystroke. */
  onTyping?: () => void;
  /** Full-width content above the input, such as a quote or a suggestion list. */
  renderHeader?: (input: ComposerInput) => ReactNode;
  /** Buttons at the end of the input. */
  renderInputActions?: (input: ComposerInput) => ReactNode;
  /** Goes under the input; usually a `ComposerHint`. */
  footer?: ReactNode;
}

/** Holds its text in the drafts store, so a keystroke renders nothing else on the screen. */
export function Composer({
  draftKey,
  placeholder,
  onSend,
  variant = 'message',
  maxLength = DEFAULT_MAX_LENGTH,
  onTyping,
  renderHeader,
  renderInputActions,
  footer,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { input, inputProps } = useComposerInput(draftKey, onTyping);
  const isSendingRef = useRef(false);
  const text = input.text.trim();
  const isTooLong = text.length > maxLength;
  const inputActions = renderInputActions?.(input);

  async function sendDraft(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    playSelectionHaptic();
    try {
      await onSend(text);
      // Keeps whatever was typed while the entry was being stored.
      saveDraft(draftKey, getDraft(draftKey).replace(input.text, ''));
    } catch (error) {
      showErrorToast(error);
    }
    isSendingRef.current = false;
  }

  return (
    <View style={styles.container}>
      {renderHeader?.(input)}
      <Column gap="xs" style={styles.bar}>
        <Row gap="xs" align="flex-end">
          <Row isFlexible align="flex-end" style={[styles.inputBox, styles[variant]]}>
            {variant === 'note' && (
              <Row style={styles.noteIcon}>
                <Icon name="lock-closed" size={16} />
              </Row>
            )}
            <GrowingTextInput {...inputProps} placeholder={placeholder} aria-label={placeholder} />
            {Boolean(inputActions) && <View style={styles.inputActions}>{inputActions}</View>}
          </Row>
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('messaging.send')}
            isDisabled={text === '' || isTooLong}
            onPress={() => void sendDraft()}
          />
        </Row>
        {isTooLong ? <FieldError message={t('messaging.tooLong', { maxLength, length: text.length })} /> : footer}
      </Column>
    </View>
  );
}
