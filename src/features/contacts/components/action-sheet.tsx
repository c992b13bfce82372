import type { ReactElement } from 'react';
import type { IconName } from '@/components/display/icon';
import { OptionSheet } from '@/components/overlays/option-sheet';
import type { SheetControlProps } from '@/components/overlays/sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControlProps {
  title?: string;
  actions: SheetAction[];
}

/** An OptionSheet whose rows carry their own handlers. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const options = actions.filter(({ isHidden }) => !isHidden).map((action) => ({ ...action, value: action.label }));
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      onSelect={(selectedValue) => options.find(({ value }) => value === selectedValue)?.onPress()}
    />
  );
}
