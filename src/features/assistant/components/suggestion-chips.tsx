import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/chip-row';
import { hasRole } from '@/domains/members/member-roles';
import { useProfile } from '@/domains/session/session.store';
import { useStyles } from './suggestion-chips.styles';

const SUGGESTIONS = [
  { name: 'schedule', minimumRole: 'member', isComplete: true },
  { name: 'draft', minimumRole: 'agent', isComplete: true },
  { name: 'ticket', minimumRole: 'member', isComplete: false },
  { name: 'followUps', minimumRole: 'agent', isComplete: true },
  { name: 'hours', minimumRole: 'member', isComplete: true },
  { name: 'courses', minimumRole: 'member', isComplete: true },
] as const;

interface SuggestionChipsProps {
  onSend: (text: string) => void;
  /** Receives the start of a sentence, for the member to complete. */
  onPrefill: (text: string) => void;
}

export function SuggestionChips({ onSend, onPrefill }: SuggestionChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { member } = useProfile();

  return (
    <View style={styles.bar}>
      <ChipRow>
        {SUGGESTIONS.filter(({ minimumRole }) => hasRole(member, minimumRole)).map(({ name, isComplete }) => (
          <Chip
            key={name}
            isOutlined
            label={t(`assistant.suggestions.${name}.label`)}
            onPress={() => (isComplete ? onSend : onPrefill)(t(`assistant.suggestions.${name}.text`))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
