import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { hangUpCall, setCamera, setMuted, setSpeakerOn, startOutgoingCall } from '@/domains/calls/calls.service';
import { closeCurrentCall, type CurrentCall } from '@/domains/calls/current-call.store';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { spacing } from '@/styles/tokens';
import { canCallAgain } from '../call-outcomes';
import { useStyles } from './call-controls.styles';
import { PermissionNotice } from './permission-notice';
import { RoundButton } from './round-button';

function OngoingCallControls({ call }: { call: CurrentCall }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isMuted, isSpeakerOn, cameraFacing, cameraError } = call;
  const isCameraOn = call.localVideo !== null;

  return (
    <>
      {cameraError === 'refused' && <PermissionNotice device="camera" />}
      {cameraError === 'unavailable' && (
        <Banner icon="videocam-off" tone="warning" message={t('calls.cameraUnavailable')} isRounded />
      )}
      <Row gap="xs" align="flex-start">
        <RoundButton
          icon={isMuted ? 'mic-off' : 'mic'}
          caption={t(isMuted ? 'calls.controls.muted' : 'calls.controls.mute')}
          label={t('calls.controls.mute')}
          isOn={isMuted}
          onPress={() => setMuted(!isMuted)}
        />
        <RoundButton
          icon="videocam"
          caption={t('calls.controls.camera')}
          isOn={isCameraOn}
          onPress={() => setCamera(isCameraOn ? null : 'user')}
        />
        <RoundButton
          icon="camera-reverse"
          caption={t('calls.controls.switch')}
          label={t('calls.controls.switchCamera')}
          isDisabled={!isCameraOn}
          onPress={() => setCamera(cameraFacing === 'user' ? 'environment' : 'user')}
        />
        <RoundButton
          icon="volume-high"
          caption={t('calls.controls.speaker')}
          isOn={isSpeakerOn}
          onPress={() => setSpeakerOn(!isSpeakerOn)}
        />
      </Row>
      <Touchable aria-label={t('calls.hangUp')} onPress={hangUpCall} style={styles.hangUpButton}>
        <View style={styles.hangUpIcon}>
          <Icon name="call" color="onFill" />
        </View>
        <AppText variant="heading" color="onFill">
          {t('calls.hangUp')}
        </AppText>
      </Touchable>
    </>
  );
}

function EndedCallControls({ call }: { call: CurrentCall }): ReactElement {
  const { t } = useTranslation();
  const isLocked = useAppLockStore((lock) => lock.isLocked);
  return (
    <Column gap="sm">
      {!isLocked && canCallAgain(call) && (
        <Button
          label={t(call.outcome === 'failed' ? 'common.tryAgain' : 'calls.callAgain')}
          icon={call.kind === 'video' ? 'videocam' : 'call'}
          onPress={() => void startOutgoingCall(call.target, call.kind)}
        />
      )}
      <Button label={t('common.close')} variant="secondary" onPress={closeCurrentCall} />
    </Column>
  );
}

export function CallControls({ call }: { call: CurrentCall }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="xl" style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
      {call.outcome ? <EndedCallControls call={call} /> : <OngoingCallControls call={call} />}
    </Column>
  );
}
