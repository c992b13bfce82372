import type { AccessibilityProps } from 'react-native';
import type { Tone } from '@/styles/theme';
import type { IconName } from '../display/icon';

export interface RowAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** Spread the result on a row, so that screen readers offer its swipe and long-press actions. */
export function createAccessibilityActionProps(
  actions: Pick<RowAction, 'label' | 'onPress'>[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
