import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../display/icon';
import { OptionSheet } from './option-sheet';
import type { SheetControlProps } from './sheet';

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
  /** Goes between the title and the actions. */
  header?: ReactNode;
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
