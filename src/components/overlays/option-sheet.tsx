import type { ReactElement, ReactNode } from 'react';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import type { IconName } from '../display/icon';
import { Card } from '../layout/card';
import { ListRow } from '../lists/list-row';
import { Sheet, type SheetControlProps } from './sheet';

interface OptionSheetProps<TValue> extends SheetControlProps {
  title?: string;
  /** Goes between the title and the options. */
  header?: ReactNode;
  options: { value: TValue; label: string; description?: string; icon?: IconName; isDestructive?: boolean }[];
  /** With it the sheet is a picker; without it, a menu. */
  selectedValue?: string;
  onSelect: (value: TValue) => void;
}

export function OptionSheet<TValue extends string>({
  header,
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<TValue>): ReactElement {
  function handlePress(value: TValue): void {
    playSelectionHaptic();
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      {header}
      <Card hasDividers>
        {options.map(({ value, label, description, icon, isDestructive }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            icon={icon}
            isDestructive={isDestructive}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            onPress={() => handlePress(value)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
