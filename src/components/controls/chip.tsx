import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { useStyles } from './chip.styles';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Muted text after the label, such as a count. */
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Setting it makes the chip one choice of a group. */
  isSelected?: boolean;
  /** `checkbox` for a group in which several chips can be selected. */
  selectionRole?: 'radio' | 'checkbox';
  /** Shows that the chip opens a sheet. */
  hasCaret?: boolean;
  /** For a chip that lies on `screenBackground`. */
  isOutlined?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  detail,
  icon,
  iconColor = 'text',
  isSelected,
  selectionRole = 'radio',
  hasCaret,
  isOutlined,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isOutlined && styles.outlined, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={icon === 'ellipse' ? 10 : 16} color={isSelected ? 'onFill' : iconColor} />}
        <AppText weight="semibold" color={isSelected ? 'onFill' : 'text'} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText weight="semibold" color={isSelected ? 'onFillMuted' : 'textMuted'} style={styles.label}>
            {detail}
          </AppText>
        )}
        {hasCaret && <Icon name="chevron-down" size={14} color="text" />}
      </View>
    </Touchable>
  );
}
