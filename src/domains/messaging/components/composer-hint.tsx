import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { useStyles } from './composer.styles';

/** A quiet line for a composer's `footer`. */
export function ComposerHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="caption" color="textMuted" isCentered aria-label={text} style={styles.hint}>
      <Icon name={icon} size={12} /> <Text>{text}</Text>
    </AppText>
  );
}
