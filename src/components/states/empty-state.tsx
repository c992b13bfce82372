import type { ReactElement } from 'react';
import type { Tone } from '@/styles/theme';
import { Button } from '../controls/button';
import { AppText } from '../display/app-text';
import type { IconName } from '../display/icon';
import { IconTile } from '../display/icon-tile';
import { Column } from '../layout/stack';
import { useStyles } from './empty-state.styles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <Column gap="sm">
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}
