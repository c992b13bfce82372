import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { useStyles } from './composer.styles';

/** A quiet line for a composer's `footer`. */
export function ComposerHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.hint}>
      <Icon name={icon} size={14} />
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {text}
      </AppText>
    </Row>
  );
}
