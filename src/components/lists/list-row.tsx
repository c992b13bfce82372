import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Column } from '../layout/stack';
import { useStyles } from './list-row.styles';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Setting it makes the row one choice of a group. */
  isSelected?: boolean;
  /** Setting it makes the row a checkbox. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Limits the title to one line and the subtitle to two. */
  isCompact?: boolean;
  onPress?: () => void;
}

/** A row of a card: a setting, a menu item or a choice. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isChecked,
  isDestructive,
  isCompact,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const selectionColor = isSelected ? 'primary' : undefined;
  const emphasisColor = isDestructive ? 'danger' : selectionColor;
  const selectionRole = isSelected === undefined ? 'button' : 'radio';

  const content = (
    <>
      {icon ? <Icon name={icon} color={emphasisColor} /> : leading}
      <Column isFlexible>
        <AppText weight="semibold" color={emphasisColor} numberOfLines={isCompact ? 1 : 2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="bodySmall" color="textMuted" numberOfLines={isCompact ? 2 : 3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {value !== undefined && (
        <AppText variant="bodySmall" color={selectionColor ?? 'textMuted'} numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <Icon name="checkmark-circle" color="primary" />}
      {isChecked === true && <Icon name="checkbox" color="primary" />}
      {isChecked === false && <Icon name="square-outline" />}
      {hasChevron && <Icon name="chevron-forward" size={17} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? selectionRole : 'checkbox'}
      aria-checked={isChecked ?? isSelected}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}
