import { buildCall, buildParticipant, CALL_ID } from './factories/call.factory';
import { CURRENT_MEMBER_ID } from './factories/member.factory';

const EVENT_NAMES_BY_STATE = { ringing: 'call:ring', active: 'call:answer', ended: 'call:end' };

/** Serves one call, which the app enters by starting or answering it. */
export function serveCall(server, overrides = {}) {
  function applyChanges(changes) {
    fake.call = { ...fake.call, ...changes, version: fake.call.version + 1 };
    return fake.call;
  }

  function getAccess() {
    return { call: fake.call, iceServers: fake.iceServers };
  }

  function joinCall({ body: { peerId } }) {
    fake.ownParticipant = buildParticipant({ peerId, memberId: CURRENT_MEMBER_ID, name: 'Maya Ortiz' });
    const participants = [...fake.call.participants, fake.ownParticipant];
    applyChanges({ participants, ringingMemberIds: [], state: participants.length > 1 ? 'active' : 'ringing' });
    return getAccess();
  }

  const fake = {
    call: buildCall(overrides),
    iceServers: [],
    ownParticipant: undefined,
    joinCall,
    /** Changes the call without telling the app. */
    applyChanges,
    emitChanges: (changes = {}) => {
      const call = applyChanges(changes);
      return server.sockets.replayEvents([EVENT_NAMES_BY_STATE[call.state], call]);
    },
    emitEnd: (endReason) =>
      fake.emitChanges({
        state: 'ended',
        endReason,
        endedAt: fake.call.startedAt,
        participants: [],
        ringingMemberIds: [],
      }),
    emitSignals: (fromPeerId, ...signals) => {
      const address = { roomName: fake.call.roomName, fromPeerId, toPeerId: fake.ownParticipant.peerId };
      return server.sockets.replayEvents(...signals.map((signal) => ['call:signal', { ...address, signal }]));
    },
    listReceivedSignals: () =>
      server.sockets.receivedEvents.filter(([name]) => name === 'call:signal').map(([, { signal }]) => signal),
    listRequests: (action) => server.listRequests(`POST /calls/${CALL_ID}/${action}`),
  };

  server.respondTo('POST /calls', joinCall);
  server.respondTo(`POST /calls/${CALL_ID}/answer`, joinCall);
  server.respondTo(`POST /calls/${CALL_ID}/heartbeat`, getAccess);
  server.respondTo(`POST /calls/${CALL_ID}/decline`);
  server.respondTo(`POST /calls/${CALL_ID}/leave`);
  return fake;
}
