import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { toggleReaction } from '@/domains/chat/chat-messages.service';
import { useProfile } from '@/domains/session/session.store';
import type { ChatMessage, ReactionEmoji } from '@/infrastructure/api/generated';
import { zReactionEmoji } from '@/infrastructure/api/generated/zod.gen';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { PILL_HIT_SLOP, useStyles } from './reactions.styles';

interface ReactionOption {
  emoji: ReactionEmoji;
  count: number;
  isSelected: boolean;
  toggleSelection: () => void;
}

function useReactionOptions(message: ChatMessage): ReactionOption[] {
  const currentMemberId = useProfile().member.id;
  return zReactionEmoji.options.map((emoji) => {
    const reactions = message.reactions.filter((reaction) => reaction.emoji === emoji);
    return {
      emoji,
      count: reactions.length,
      isSelected: reactions.some(({ memberId }) => memberId === currentMemberId),
      toggleSelection: () => {
        playSelectionHaptic();
        toggleReaction(message, currentMemberId, emoji).catch(showErrorToast);
      },
    };
  });
}

/** The row of emoji at the top of a message's menu. */
export function ReactionPicker({ message, onSelect }: { message: ChatMessage; onSelect: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = useReactionOptions(message);
  return (
    <Row gap="xs" style={styles.picker}>
      {options.map(({ emoji, isSelected, toggleSelection }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('chat.reactions.add', { emoji })}
          style={[styles.option, isSelected && styles.selected]}
          onPress={() => {
            toggleSelection();
            onSelect();
          }}
        >
          <AppText allowFontScaling={false} style={styles.optionEmoji}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

/** The counts under a bubble. A press adds or removes the member's own reaction. */
export function ReactionPills({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedOptions = useReactionOptions(message).filter(({ count }) => count > 0);
  return (
    <Row gap="xs" style={styles.pills}>
      {usedOptions.map(({ emoji, count, isSelected, toggleSelection }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('chat.reactions.count', { emoji, count })}
          hitSlop={PILL_HIT_SLOP}
          style={[styles.pill, isSelected && styles.selected]}
          onPress={toggleSelection}
        >
          <AppText variant="bodySmall">{emoji}</AppText>
          <AppText variant="caption" weight="semibold" color={isSelected ? 'primary' : 'textMuted'}>
            {count}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
