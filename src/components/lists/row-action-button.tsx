import type { ReactElement } from 'react';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';
import type { RowAction } from './row-action';
import { useStyles } from './row-action-button.styles';

interface RowActionButtonProps extends RowAction {
  isTinted?: boolean;
}

export function RowActionButton({
  label,
  icon,
  tone = 'primary',
  onPress,
  isTinted,
}: RowActionButtonProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, isTinted && { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <AppText variant="caption" weight="semibold" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}
