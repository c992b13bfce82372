import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { getFirstName } from '../../members/first-name';
import { joinLiveCall } from '../calls.service';
import { type CallTarget, findOngoingCall, useCurrentCallStore } from '../current-call.store';
import { findLiveCall, useKnownCallsStore } from '../known-calls.store';

/** Offers a chat's call to a member who is not in it. */
export function LiveCallBanner({ target }: { target: CallTarget }): ReactElement | null {
  const { t } = useTranslation();
  const call = useKnownCallsStore((state) => findLiveCall(state, target.threadId));
  const isParticipant = useCurrentCallStore((state) => findOngoingCall(state)?.target.threadId === target.threadId);
  if (!call || isParticipant) return null;

  const names = call.participants.map(({ name }) => getFirstName(name)).join(', ');
  return (
    <Banner
      icon={call.kind === 'video' ? 'videocam' : 'call'}
      tone="success"
      message={t('calls.inProgress', { names })}
      action={{ label: t('calls.join'), onPress: () => void joinLiveCall(call, target) }}
    />
  );
}
