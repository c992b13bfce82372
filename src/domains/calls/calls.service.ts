import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { CameraFacing } from '@/infrastructure/adapters/call-media';
import { answerCall, type Call, type CallKind, declineCall, startCall } from '@/infrastructure/api/generated';
import { stopPlayback } from '../attachments/playback.store';
import { ensurePermission } from '../permissions/permissions.service';
import {
  type CallTarget,
  type CurrentCall,
  findOngoingCall,
  openCurrentCall,
  updateCurrentCall,
} from './current-call.store';
import { CallSession, type JoinRequest } from './engine/call-session';
import { silenceCall } from './known-calls.store';

interface SessionOptions extends Pick<CurrentCall, 'target' | 'kind' | 'status'> {
  callId: string;
  sendRequest: JoinRequest;
}

let session: CallSession | null = null;

export function setSpeakerOn(isSpeakerOn: boolean): void {
  getAdapters().callMedia.setSpeakerOn(isSpeakerOn);
  updateCurrentCall({ isSpeakerOn });
}

async function startSession({ callId, sendRequest, ...call }: SessionOptions): Promise<void> {
  // A second tap can pass the permission check while the first is still waiting for it.
  if (findOngoingCall()) return;
  const newSession = new CallSession(callId, updateCurrentCall);
  session = newSession;
  // This stops the ringtone, which on iOS must precede the call's audio session.
  openCurrentCall(call);
  silenceCall(callId);
  stopPlayback();
  getAdapters().callMedia.startAudioSession({ hasRingback: call.status === 'calling' });
  setSpeakerOn(call.kind === 'video');

  await newSession.openMicrophone();
  if (call.kind === 'video') await newSession.setCamera('user');
  await newSession.join(sendRequest);
}

export function requestMicrophonePermission(): Promise<{ granted: boolean }> {
  return getAdapters().callMedia.requestPermission('microphone');
}

/** Resolves to false, and shows why, during another call or without the microphone permission. */
async function prepareForCall(threadId: string): Promise<boolean> {
  const ongoingCall = findOngoingCall();
  if (!ongoingCall) return ensurePermission('microphone', requestMicrophonePermission);

  if (ongoingCall.target.threadId === threadId) updateCurrentCall({ isMinimized: false });
  else showToast({ message: t('calls.hangUpFirst'), isError: true });
  return false;
}

export async function startOutgoingCall(target: CallTarget, kind: CallKind): Promise<void> {
  if (!(await prepareForCall(target.threadId))) return;
  const callId = randomUUID();
  const sendRequest: JoinRequest = (peer) =>
    startCall({ body: { ...peer, id: callId, threadId: target.threadId, kind } });
  await startSession({ callId, target, kind, status: 'calling', sendRequest });
}

/** Needs the microphone permission. With a `kind` of `audio`, the camera stays off even in a video call. */
export function acceptCall(callId: string, target: CallTarget, kind: CallKind): Promise<void> {
  const sendRequest: JoinRequest = (peer) => answerCall({ path: { callId }, body: peer });
  return startSession({ callId, target, kind, status: 'connecting', sendRequest });
}

/** Enters a call that is not ringing on this device. */
export async function joinLiveCall(call: Call, target: CallTarget): Promise<void> {
  if (await prepareForCall(target.threadId)) await acceptCall(call.id, target, call.kind);
}

/** If the request is lost, the caller sees no answer instead. */
export function rejectCall(callId: string): void {
  silenceCall(callId);
  void declineCall({ path: { callId }, throwOnError: false });
}

export function hangUpCall(): void {
  session?.end(findOngoingCall()?.connectedAt ? 'completed' : 'cancelled');
}

export function setMuted(isMuted: boolean): void {
  session?.setMuted(isMuted);
}

/** A `facing` of null turns the camera off. */
export function setCamera(facing: CameraFacing | null): void {
  void session?.setCamera(facing);
}
