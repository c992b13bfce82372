import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { acceptCall, rejectCall, requestMicrophonePermission } from '@/domains/calls/calls.service';
import type { CallTarget } from '@/domains/calls/current-call.store';
import type { Call, CallKind } from '@/infrastructure/api/generated';
import { CallIdentity } from '../components/call-identity';
import { CallOverlay } from '../components/call-overlay';
import { PermissionNotice } from '../components/permission-notice';
import { RoundButton } from '../components/round-button';
import { useStyles } from './incoming-call.styles';

function getCallTarget({ threadId, groupName, startedBy, callerName }: Call): CallTarget {
  return { threadId, title: groupName ?? callerName, memberId: groupName === null ? startedBy : null };
}

export function IncomingCallScreen({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isMicrophoneRefused, setIsMicrophoneRefused] = useState(false);
  const target = getCallTarget(call);
  const description = t(`calls.incoming.${call.kind}`);

  async function handleAnswer(kind: CallKind): Promise<void> {
    const { granted } = await requestMicrophonePermission();
    setIsMicrophoneRefused(!granted);
    if (granted) await acceptCall(call.id, target, kind);
  }

  return (
    <CallOverlay label={description}>
      <Column isFlexible style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <CallIdentity target={target} isRinging>
          <AppText color="textMuted" isCentered>
            {description}
          </AppText>
          {call.groupName !== null && (
            <AppText weight="medium" numberOfLines={2} isCentered>
              {t('calls.groupCaller', { name: call.callerName })}
            </AppText>
          )}
        </CallIdentity>
        <Column gap="lg" style={styles.actions}>
          {isMicrophoneRefused && <PermissionNotice device="microphone" />}
          <Row align="flex-start">
            <RoundButton
              icon="call"
              variant="decline"
              caption={t('calls.decline')}
              onPress={() => rejectCall(call.id)}
            />
            <RoundButton
              icon={call.kind === 'video' ? 'videocam' : 'call'}
              variant="answer"
              caption={t('calls.answer')}
              onPress={() => void handleAnswer(call.kind)}
            />
          </Row>
          <Column style={styles.secondaryAction}>
            {call.kind === 'video' && (
              <Button
                label={t('calls.answerWithoutVideo')}
                icon="videocam-off-outline"
                variant="text"
                onPress={() => void handleAnswer('audio')}
              />
            )}
          </Column>
        </Column>
      </Column>
    </CallOverlay>
  );
}
