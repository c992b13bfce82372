import { randomUUID } from 'node:crypto';
import { buildPeer, createRingingCall } from '../factories/call.factory.ts';
import { openTestDirectThread } from '../factories/chat.factory.ts';

async function createCallCase(owner) {
  const call = await createRingingCall(owner.agent, owner.admin);
  return { params: { callId: call.id }, body: buildPeer(owner.admin) };
}

export const accessCases = {
  listLiveCalls: async (owner) => ({ privateText: (await createRingingCall(owner.agent, owner.admin)).id }),
  startCall: async (owner) => {
    const thread = await openTestDirectThread(owner.admin, owner.agent);
    return { body: { ...buildPeer(owner.admin), id: randomUUID(), threadId: thread.id, kind: 'audio' } };
  },
  answerCall: createCallCase,
  declineCall: createCallCase,
  leaveCall: createCallCase,
  sendCallHeartbeat: createCallCase,
};
