import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { AppText } from '../display/app-text';
import { useStyles } from './segmented-control.styles';
import { Touchable } from './touchable';

interface SegmentedControlProps<TValue> {
  options: { value: TValue; label: string }[];
  selectedValue: TValue;
  onSelect: (value: TValue) => void;
  /** `pill` chooses a value; `underline` is the full-width tab bar of a record. */
  variant?: 'pill' | 'underline';
}

export function SegmentedControl<TValue extends string>({
  options,
  selectedValue,
  onSelect,
  variant = 'pill',
}: SegmentedControlProps<TValue>): ReactElement {
  const styles = useStyles();
  const selectedColor = variant === 'pill' ? 'text' : 'primary';
  return (
    <View role="tablist" style={styles[`${variant}Track`]}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          style={[styles.segment, value === selectedValue && styles[`${variant}Selected`]]}
          onPress={() => {
            playSelectionHaptic();
            onSelect(value);
          }}
        >
          <AppText
            variant="bodySmall"
            weight="semibold"
            color={value === selectedValue ? selectedColor : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
