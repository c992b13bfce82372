import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAttachment, buildFileDownload } from '@test/factories/attachment.factory';
import {
  ANSWERING_PEER_ID,
  buildCall,
  buildParticipant,
  CALL_ID,
  CALL_TARGET,
  OFFERING_PEER_ID,
} from '@test/factories/call.factory';
import { serveCall } from '@test/fake-call-server';
import { players } from '@test/fake-expo-audio';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { adapters, server } from '@test/test-session';
import { togglePlayback } from '@/domains/attachments/playback.store';
import { CallBarLayout } from '@/domains/calls/components/call-bar-layout';
import { CallButtons } from '@/domains/calls/components/call-buttons';
import { LiveCallBanner } from '@/domains/calls/components/live-call-banner';
import { callsService } from '@/domains/calls/calls-session.service';
import { CallHost } from './components/call-host';

function ChatWithCalls() {
  return (
    <CallHost>
      <CallBarLayout>
        <CallButtons target={CALL_TARGET} />
        <LiveCallBanner target={CALL_TARGET} />
      </CallBarLayout>
    </CallHost>
  );
}

async function renderChat(callOverrides = {}) {
  const callServer = serveCall(server, callOverrides);
  await renderScreen(ChatWithCalls, { services: [callsService] });
  await waitFor(() => expect(server.listRequests('GET /calls/live')).toHaveLength(1));
  return callServer;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function renderIncomingCall(callOverrides = {}) {
  const callServer = await renderChat(callOverrides);
  await callServer.emitChanges();
  await screen.findByRole('button', { name: 'Decline' });
  return callServer;
}

async function renderOutgoingCall() {
  const callServer = await renderChat({ participants: [], ringingMemberIds: [] });
  await pressControl('Start a video call');
  await screen.findByText('Ringing…');
  return callServer;
}

async function renderConnectedCall(callOverrides = {}) {
  const callServer = await renderIncomingCall(callOverrides);
  await pressControl('Answer');
  await waitFor(() => expect(callServer.listReceivedSignals()).toHaveLength(1));
  act(() => adapters.callMedia.connections[0].setConnectionState('connected'));
  return callServer;
}

describe('an outgoing call', () => {
  it('plays the ringback until it is answered', async () => {
    const callServer = await renderOutgoingCall();
    expect(adapters.callMedia.isRingbackOn).toBe(true);

    await callServer.emitChanges({ state: 'active', participants: [callServer.ownParticipant, buildParticipant()] });

    await screen.findByText('Connecting…');
    expect(adapters.callMedia.isRingbackOn).toBe(false);
  });

  it.each([
    ['declined', 'Call declined'],
    ['busy', 'Busy on another call'],
    ['no_answer', 'No answer'],
  ])('shows the end reason "%s"', async (endReason, expectedText) => {
    const callServer = await renderOutgoingCall();

    await callServer.emitEnd(endReason);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is refused without the microphone permission', async () => {
    await renderChat();
    adapters.callMedia.permissions.microphone = false;

    await pressControl('Start an audio call');

    expect(await screen.findByText('Allow the microphone')).toBeOnTheScreen();
    expect(server.listRequests('POST /calls')).toEqual([]);
  });

  it('continues without video when the camera is refused', async () => {
    adapters.callMedia.permissions.camera = false;

    await renderOutgoingCall();

    expect(screen.getByText(/Kontor needs the camera/)).toBeOnTheScreen();
  });
});

describe('an incoming call', () => {
  it('plays the ringtone', async () => {
    await renderIncomingCall();

    expect(adapters.callMedia.isRingtoneOn).toBe(true);
  });

  it('stops a voice note that is playing', async () => {
    const voiceNote = buildAttachment({ kind: 'audio' });
    server.respondTo(`GET /files/${voiceNote.storageKey}`, buildFileDownload());
    const callServer = await renderChat();
    togglePlayback(voiceNote);
    await waitFor(() => expect(players.at(-1)?.status.playing).toBe(true));

    await callServer.emitChanges();

    await waitFor(() => expect(players.at(-1).status.playing).toBe(false));
  });

  it('appears when the app connects while it is ringing', async () => {
    server.respondTo('GET /calls/live', { items: [buildCall()] });

    await renderChat();

    expect(await screen.findByText('Incoming audio call')).toBeOnTheScreen();
  });

  it('stops ringing when another device answers', async () => {
    const callServer = await renderIncomingCall();

    await callServer.emitChanges({ state: 'active', ringingMemberIds: [] });

    await waitFor(() => expect(screen.queryByText('Incoming audio call')).toBeNull());
    expect(adapters.callMedia.isRingtoneOn).toBe(false);
  });

  it('can be declined', async () => {
    const callServer = await renderIncomingCall();

    await pressControl('Decline');

    await waitFor(() => expect(callServer.listRequests('decline')).toHaveLength(1));
  });

  it('closes the screen of an earlier, unanswered call', async () => {
    const callServer = await renderOutgoingCall();
    await callServer.emitEnd('no_answer');
    await screen.findByText('No answer');
    await serveCall(server, { id: randomUUID() }).emitChanges();

    await pressControl('Decline');

    expect(screen.queryByText('No answer')).toBeNull();
  });

  it('can be answered without video', async () => {
    const callServer = await renderIncomingCall({ kind: 'video' });

    await pressControl('Answer without video');

    await waitFor(() => expect(callServer.listReceivedSignals()).toHaveLength(1));
    expect(adapters.callMedia.listOpenDevices()).toEqual(['microphone']);
  });

  it('cannot be answered without the microphone permission', async () => {
    const callServer = await renderIncomingCall();
    adapters.callMedia.permissions.microphone = false;

    await pressControl('Answer');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(callServer.listRequests('answer')).toEqual([]);
  });
});

describe('a connected call', () => {
  it('mutes the microphone', async () => {
    await renderConnectedCall();

    await pressControl('Mute', 'switch');

    expect(adapters.callMedia.openTracks).toMatchObject([{ device: 'microphone', enabled: false }]);
  });

  it('reports a muted microphone to the server', async () => {
    const callServer = await renderConnectedCall();

    await pressControl('Mute', 'switch');

    await waitFor(() => expect(callServer.listRequests('heartbeat')).toMatchObject([{ body: { isMuted: true } }]));
  });

  it('turns the speaker on', async () => {
    await renderConnectedCall();

    await pressControl('Speaker', 'switch');

    expect(adapters.callMedia.isSpeakerOn).toBe(true);
  });

  it('releases the camera when it is turned off', async () => {
    await renderConnectedCall({ kind: 'video' });

    await pressControl('Camera', 'switch');

    await waitFor(() => expect(adapters.callMedia.listOpenDevices()).toEqual(['microphone']));
  });

  it('switches to the back camera', async () => {
    await renderConnectedCall({ kind: 'video' });

    await pressControl('Switch camera');

    await waitFor(() => expect(adapters.callMedia.listOpenDevices()).toEqual(['microphone', 'environment']));
  });

  it("shows the other member's video", async () => {
    const callServer = await renderConnectedCall({ participants: [buildParticipant({ isCameraOn: true })] });

    await callServer.emitSignals(ANSWERING_PEER_ID, { type: 'answer', offerNumber: 1, sdp: 'answer' });

    expect(await screen.findByLabelText('Video of Priya Nair')).toBeOnTheScreen();
  });

  it('shows that it is reconnecting', async () => {
    await renderConnectedCall();

    act(() => adapters.callMedia.connections[0].setConnectionState('disconnected'));

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('continues behind the return bar', async () => {
    await renderConnectedCall();
    await pressControl('Minimise the call');

    await pressControl('Return to the call');

    expect(screen.getByText(/^Connected · 00:\d\d$/)).toBeOnTheScreen();
  });
});

describe('a group call', () => {
  it('shows a tile with the state of each participant', async () => {
    const participants = [buildParticipant(), buildParticipant({ name: 'Daniel Kim', peerId: OFFERING_PEER_ID })];

    await renderConnectedCall({ groupName: 'Showroom team', participants });

    expect(screen.getAllByText(/^(Priya|Daniel · Connecting…|You)$/)).toHaveLength(3);
  });

  it.each(['This call is full. Up to six people can join.', 'Try again'])(
    'shows a seventh member "%s"',
    async (text) => {
      const callServer = await renderChat({ state: 'active', ringingMemberIds: [] });
      server.respondTo(`POST /calls/${CALL_ID}/answer`, createErrorResponse(409, 'call_full'));
      await callServer.emitChanges();

      await pressControl('Join');

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );
});
