import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components/lists/list-row';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';

interface PreferenceRowProps<TValue> {
  title: string;
  leading: ReactNode;
  options: { value: TValue; label: string }[];
  selectedValue: TValue;
  onSelect: (value: TValue) => void;
}

export function PreferenceRow<TValue extends string>({
  leading,
  ...pickerProps
}: PreferenceRowProps<TValue>): ReactElement {
  const { openSheet, controlProps } = useSheet();
  const selectedOption = pickerProps.options.find(({ value }) => value === pickerProps.selectedValue);
  return (
    <>
      <ListRow
        title={pickerProps.title}
        value={selectedOption?.label}
        leading={leading}
        hasChevron
        onPress={openSheet}
      />
      <OptionSheet {...controlProps} {...pickerProps} />
    </>
  );
}
