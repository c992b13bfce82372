import type { ReactElement } from 'react';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { type CurrentCall, updateCurrentCall } from '../current-call.store';
import { useCallStatus } from '../use-call-status.hook';
import { useStyles } from './call-bar.styles';

/** Stays above every screen while the call screen is minimized. */
export function CallBar({ call }: { call: CurrentCall }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { statusText, timerText } = useCallStatus(call);

  return (
    <Touchable
      aria-label={t('calls.returnToCall')}
      onPress={() => updateCurrentCall({ isMinimized: false })}
      style={[styles.bar, call.outcome !== null && styles.ended, { paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <Row style={styles.content}>
        <Icon name={call.localVideo ? 'videocam' : 'call'} size={18} color="onFill" />
        <AppText weight="semibold" color="onFill" numberOfLines={1} isFlexible>
          {call.target.title}
        </AppText>
        {call.isMuted && <Icon name="mic-off" size={18} color="onFill" />}
        <AppText variant="bodySmall" weight="medium" color="onFill" numberOfLines={1} style={styles.status}>
          {call.outcome ? statusText : (timerText ?? statusText)}
        </AppText>
        <Icon name="expand" size={18} color="onFill" />
      </Row>
    </Touchable>
  );
}
