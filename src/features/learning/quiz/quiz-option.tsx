import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useStyles } from './quiz-option.styles';

const ICONS_BY_ROLE = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface QuizOptionProps {
  text: string;
  role: keyof typeof ICONS_BY_ROLE;
  isSelected: boolean;
  onPress: () => void;
}

export function QuizOption({ text, role, isSelected, onPress }: QuizOptionProps): ReactElement {
  const styles = useStyles();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <AppText weight="semibold" isFlexible>
        {text}
      </AppText>
    </Touchable>
  );
}
