import type { ReactElement } from 'react';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { Chip } from './chip';
import { ChipRow } from './chip-row';

interface FilterChipsProps<TValue> {
  options: { value: TValue; label: string; count?: number }[];
  selectedValue: TValue;
  onSelect: (value: TValue) => void;
  isOutlined?: boolean;
}

export function FilterChips<TValue extends string>({
  options,
  selectedValue,
  onSelect,
  isOutlined,
}: FilterChipsProps<TValue>): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <ChipRow>
      {options.map(({ value, label, count }) => (
        <Chip
          key={value}
          label={label}
          detail={count ? formatNumber(count) : undefined}
          isSelected={value === selectedValue}
          isOutlined={isOutlined}
          onPress={() => {
            playSelectionHaptic();
            onSelect(value);
          }}
        />
      ))}
    </ChipRow>
  );
}
