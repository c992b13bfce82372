import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '@/components/display/app-text';
import type { CurrentCall } from '@/domains/calls/current-call.store';
import { useCallStatus } from '@/domains/calls/use-call-status.hook';
import { useStyles } from './call-status-text.styles';

export function CallStatusText({ call, isCompact }: { call: CurrentCall; isCompact?: boolean }): ReactElement {
  const styles = useStyles();
  const { statusText, timerText } = useCallStatus(call);
  const isReconnecting = call.status === 'reconnecting' && call.outcome === null;
  const defaultColor = isCompact ? 'text' : 'textMuted';

  // A live region would also read out every tick of the timer.
  useEffect(() => AccessibilityInfo.announceForAccessibility(statusText), [statusText]);

  return (
    <AppText
      variant={isCompact ? 'bodySmall' : 'body'}
      color={isReconnecting ? 'warning' : defaultColor}
      isCentered
      style={styles.text}
    >
      {timerText ? `${statusText} · ${timerText}` : statusText}
    </AppText>
  );
}
