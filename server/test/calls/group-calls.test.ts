import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActiveCall,
  createGroupCall,
  findLiveCall,
  listCallEntries,
  listParticipantNames,
  postCallAction,
  runCallFor,
} from '../factories/call.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { waitForEvent } from '../support/sockets.ts';
import { listTablesContaining } from '../support/table-search.ts';

let company;
let caller;
let agent;
let member;

beforeEach(async () => {
  company = await createTestCompany();
  ({ manager: caller, agent, member } = company);
});

describe('a group call', () => {
  it('refuses the seventh of those who answer at once', async () => {
    const ringingMembers = await Promise.all(Array.from({ length: 6 }, () => addTestMember(company)));
    const call = await createGroupCall(caller, { ringingMembers });

    const responses = await Promise.all(ringingMembers.map((callee) => postCallAction(callee, call, 'answer')));

    expect(responses.map(({ body }) => body.code).filter(Boolean)).toEqual(['call_full']);
  });

  it('keeps ringing the others after one member declines', async () => {
    const call = await createGroupCall(caller, { ringingMembers: [agent, member] });

    await postCallAction(agent, call, 'decline');

    expect((await findLiveCall(caller, call)).ringingMemberIds).toEqual([member.id]);
  });

  it('does not ring a member who is in another call', async () => {
    await createActiveCall(company.admin, agent);

    const call = await createGroupCall(caller, { ringingMembers: [agent, member] });

    expect(call.ringingMemberIds).toEqual([member.id]);
  });

  it('continues after its caller leaves', async () => {
    const call = await createGroupCall(caller, { joinedMembers: [agent, member] });

    await postCallAction(caller, call, 'leave');

    expect(await listParticipantNames(caller, call)).toEqual(['Jonas Meyer', 'Priya Nair']);
  });

  it('ends when one member is left', async () => {
    const call = await createGroupCall(caller, { joinedMembers: [agent, member] });

    await postCallAction(agent, call, 'leave');
    await postCallAction(member, call, 'leave');

    expect(await listCallEntries(caller, call)).toMatchObject([{ endReason: 'completed' }]);
  });

  it('continues without ringing after 45 seconds', async () => {
    const call = await createGroupCall(caller, { joinedMembers: [agent], ringingMembers: [member] });

    await runCallFor(call, 45, [caller, agent]);

    expect(await findLiveCall(caller, call)).toMatchObject({ state: 'active', ringingMemberIds: [] });
  });

  it('admits a member who declined earlier', async () => {
    const call = await createGroupCall(caller, { joinedMembers: [agent], ringingMembers: [member] });
    await postCallAction(member, call, 'decline');

    await postCallAction(member, call, 'answer');

    expect(await listParticipantNames(caller, call)).toContain('Jonas Meyer');
  });

  it('immediately tells a member who is removed from the group that they are out of the call', async () => {
    const call = await createGroupCall(caller, { joinedMembers: [agent, member] });
    const updateEvent = waitForEvent(await member.connectSocket(), 'call:answer');

    await caller.client.delete(`/chat/threads/${call.threadId}/members/${member.id}`);
    await runDueJobs();

    expect((await updateEvent).participants.map(({ name }) => name)).toEqual(['Maya Ortiz', 'Priya Nair']);
  });
});

describe('member erasure', () => {
  it('removes the member from a call in progress', async () => {
    const call = await createGroupCall(caller, { joinedMembers: [agent, member] });

    await eraseTestMember(company, member);

    expect(await listParticipantNames(caller, call)).toEqual(['Maya Ortiz', 'Priya Nair']);
  });

  it("deletes the member's call history", async () => {
    await postCallAction(member, await createActiveCall(agent, member), 'leave');
    await createActiveCall(member, agent);

    await eraseTestMember(company, member);

    expect((await listTablesContaining([member.id])).filter((table) => table.includes('call'))).toEqual([]);
  });
});
