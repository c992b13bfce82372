import type { ReactElement } from 'react';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './activity-line.styles';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface ActivityLineProps {
  icon: IconName;
  text: string;
  occurredAt: string;
}

/** A centred line between a thread's messages that says who or what changed something. */
export function ActivityLine({ icon, text, occurredAt }: ActivityLineProps): ReactElement {
  const styles = useStyles();
  // No-break spaces keep the time from wrapping onto a line of its own.
  const label = `${text}\u00A0·\u00A0${useFormatters().formatTime(occurredAt)}`;
  return (
    <AppText variant="caption" color="textMuted" isCentered aria-label={label} style={styles.line}>
      <Icon name={icon} size={12} /> {label}
    </AppText>
  );
}
