import { waitFor } from '@testing-library/react-native';
import {
  ANSWERING_PEER_ID,
  buildParticipant,
  CALL_ID,
  CALL_TARGET,
  OFFERING_PEER_ID,
} from '@test/factories/call.factory';
import { serveCall } from '@test/fake-call-server';
import { createErrorResponse, DROPPED_CONNECTION } from '@test/fake-server';
import { adapters, server, startTestSession } from '@test/test-session';
import { signOut } from '../../session/session.service';
import { acceptCall, hangUpCall, setCamera, startOutgoingCall } from '../calls.service';
import { callsService } from '../calls-session.service';
import { useCurrentCallStore } from '../current-call.store';

const OFFER = { type: 'offer', offerNumber: 1, sdp: 'offer' };
const ANSWER = { type: 'answer', offerNumber: 1, sdp: 'answer' };
const RESTART_OFFER = { type: 'offer', offerNumber: 2, sdp: 'restart offer' };

beforeEach(async () => {
  await startTestSession({ services: [callsService] });
  await waitFor(() => expect(server.listRequests('GET /calls/live')).toHaveLength(1));
});

afterEach(() => jest.useRealTimers());

async function joinCallWith(peerId) {
  const callServer = serveCall(server, { participants: [buildParticipant({ peerId })] });
  await acceptCall(CALL_ID, CALL_TARGET, 'video');
  if (peerId === ANSWERING_PEER_ID) await waitForSignal(callServer, OFFER);
  return { callServer, connection: adapters.callMedia.connections[0] };
}

async function connectAsOfferer() {
  const { callServer, connection } = await joinCallWith(ANSWERING_PEER_ID);
  await callServer.emitSignals(ANSWERING_PEER_ID, ANSWER);
  await waitFor(() => expect(connection.remoteDescription).not.toBeNull());
  connection.setConnectionState('connected');
  return { callServer, connection };
}

function waitForSignal(callServer, signal) {
  return waitFor(() => expect(callServer.listReceivedSignals()).toContainEqual(signal));
}

function buildCandidate(offerNumber, candidate) {
  return { type: 'candidate', offerNumber, candidate: { candidate, sdpMid: '0' } };
}

function getCurrentCall() {
  return useCurrentCallStore.getState().call;
}

describe('negotiation', () => {
  it('only answers when the other peer has the lower id', async () => {
    const { callServer } = await joinCallWith(OFFERING_PEER_ID);

    await callServer.emitSignals(OFFERING_PEER_ID, OFFER);

    await waitFor(() => expect(callServer.listReceivedSignals()).toEqual([ANSWER]));
  });

  it('adds a candidate that arrives before its offer', async () => {
    const { callServer, connection } = await joinCallWith(OFFERING_PEER_ID);

    await callServer.emitSignals(OFFERING_PEER_ID, buildCandidate(1, 'early'), OFFER);

    await waitFor(() => expect(connection.addedCandidates).toEqual(['early']));
  });

  it('drops a candidate of an earlier offer', async () => {
    const { callServer, connection } = await joinCallWith(OFFERING_PEER_ID);

    await callServer.emitSignals(
      OFFERING_PEER_ID,
      RESTART_OFFER,
      buildCandidate(1, 'stale'),
      buildCandidate(2, 'current'),
    );

    await waitFor(() => expect(connection.addedCandidates).toEqual(['current']));
  });

  it('answers an offer that arrives before the event that lists its sender', async () => {
    const callServer = serveCall(server, { participants: [] });
    await startOutgoingCall(CALL_TARGET, 'audio');

    await callServer.emitSignals(OFFERING_PEER_ID, OFFER);
    await callServer.emitChanges({
      participants: [callServer.ownParticipant, buildParticipant({ peerId: OFFERING_PEER_ID })],
    });

    await waitFor(() => expect(callServer.listReceivedSignals()).toEqual([ANSWER]));
  });

  it('sends the back camera without a new offer', async () => {
    const { callServer, connection } = await joinCallWith(ANSWERING_PEER_ID);

    setCamera('environment');

    await waitFor(() => expect(connection.transceivers[1].sender.track.device).toBe('environment'));
    expect(callServer.listReceivedSignals()).toEqual([OFFER]);
  });
});

describe('recovery', () => {
  it('repeats an unanswered offer instead of replacing it', async () => {
    const { callServer } = await joinCallWith(ANSWERING_PEER_ID);

    await callServer.emitSignals(ANSWERING_PEER_ID, { type: 'restart' });

    await waitFor(() => expect(callServer.listReceivedSignals()[1]).toEqual(OFFER));
  });

  it('repeats its answer for a repeated offer', async () => {
    const { callServer } = await joinCallWith(OFFERING_PEER_ID);

    await callServer.emitSignals(OFFERING_PEER_ID, OFFER, OFFER);

    await waitFor(() => expect(callServer.listReceivedSignals()).toEqual([ANSWER, ANSWER]));
  });

  it('restarts ICE when the connection fails', async () => {
    const { callServer, connection } = await connectAsOfferer();

    connection.setConnectionState('failed');

    await waitFor(() => expect(callServer.listReceivedSignals()).toEqual([OFFER, RESTART_OFFER]));
  });

  it("restarts ICE with the last heartbeat's TURN credentials", async () => {
    const { callServer, connection } = await connectAsOfferer();
    callServer.iceServers = [{ urls: ['turn:relay.example'], username: 'renewed', credential: 'signature' }];
    callServer.applyChanges({ participants: [buildParticipant({ isMuted: true }), callServer.ownParticipant] });
    await server.sockets.replayEvents(['call:ping', { callId: CALL_ID }]);
    await waitFor(() => expect(getCurrentCall().participants[0].isMuted).toBe(true));

    await callServer.emitSignals(ANSWERING_PEER_ID, { type: 'restart' });

    await waitFor(() => expect(connection.configuration.iceServers).toMatchObject([{ username: 'renewed' }]));
  });

  it('asks for a new offer after the socket reconnects', async () => {
    const { callServer } = await joinCallWith(OFFERING_PEER_ID);

    server.sockets.disconnectAll();

    await waitFor(() => expect(callServer.listReceivedSignals()).toEqual([{ type: 'restart' }]));
  });

  it('learns after the socket reconnects that the call has ended', async () => {
    const { callServer } = await joinCallWith(OFFERING_PEER_ID);
    callServer.applyChanges({ state: 'ended', endReason: 'completed' });

    server.sockets.disconnectAll();

    await waitFor(() => expect(getCurrentCall().outcome).toBe('completed'));
  });

  it('ends a call that stays disconnected for 55 seconds', async () => {
    const { connection } = await joinCallWith(OFFERING_PEER_ID);
    connection.setConnectionState('connected');
    jest.useFakeTimers();

    connection.setConnectionState('disconnected');
    jest.advanceTimersByTime(55_000);

    expect(getCurrentCall().outcome).toBe('connection_lost');
  });
});

describe('the camera and microphone', () => {
  it.each([
    ['hanging up', () => hangUpCall()],
    ["the other member's hanging up", (callServer) => callServer.emitEnd('completed')],
    ['removal from the call', (callServer) => callServer.emitChanges({ participants: [buildParticipant()] })],
    ['signing out', () => signOut()],
  ])('are released on %s', async (_exitName, exitCall) => {
    const { callServer } = await joinCallWith(OFFERING_PEER_ID);
    expect(adapters.callMedia.listOpenDevices()).toEqual(['microphone', 'user']);

    await exitCall(callServer);

    await waitFor(() => expect(adapters.callMedia.listOpenDevices()).toEqual([]));
  });

  it('are released when a heartbeat finds the chat inaccessible', async () => {
    await joinCallWith(OFFERING_PEER_ID);
    server.respondTo(`POST /calls/${CALL_ID}/heartbeat`, createErrorResponse(404, 'not_found'));

    await server.sockets.replayEvents(['call:ping', { callId: CALL_ID }]);

    await waitFor(() => expect(adapters.callMedia.listOpenDevices()).toEqual([]));
  });

  it('are released when the call cannot be started', async () => {
    server.respondTo('POST /calls', DROPPED_CONNECTION);

    await startOutgoingCall(CALL_TARGET, 'video');

    expect(adapters.callMedia.listOpenDevices()).toEqual([]);
  });

  it('are released when the camera opens after hanging up', async () => {
    const { openCamera } = adapters.callMedia;
    adapters.callMedia.openCamera = (facing) => {
      hangUpCall();
      return openCamera(facing);
    };

    await startOutgoingCall(CALL_TARGET, 'video');

    expect(adapters.callMedia.listOpenDevices()).toEqual([]);
  });
});

describe('starting a call', () => {
  it('leaves a call that the server accepts after hanging up', async () => {
    const callServer = serveCall(server, { participants: [] });
    server.respondTo('POST /calls', (request) => {
      hangUpCall();
      return callServer.joinCall(request);
    });

    await startOutgoingCall(CALL_TARGET, 'audio');

    await waitFor(() => expect(callServer.listRequests('leave')).toHaveLength(1));
  });

  it('starts one call for a double tap', async () => {
    serveCall(server, { participants: [] });

    await Promise.all([startOutgoingCall(CALL_TARGET, 'audio'), startOutgoingCall(CALL_TARGET, 'audio')]);

    expect(server.listRequests('POST /calls')).toHaveLength(1);
  });
});
