import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createRingingCall, postCallAction, signInDevice } from '../factories/call.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { clock, startSecondInstance } from '../support/test-server.ts';
import { startCoturn } from './coturn.ts';

const secret = randomUUID();

/** Returns the TURN server that a member receives on answering a call. coturn reads the real time. */
async function requestIceServer(coturn, { turnSecret = secret, ageMinutes = 0 } = {}) {
  clock.setTime(subMinutes(new Date(), ageMinutes));
  const { manager, agent } = await createTestCompany();
  const instance = await startSecondInstance({ TURN_URLS: coturn.url, TURN_SECRET: turnSecret });
  const call = await createRingingCall(manager, agent);
  return (await postCallAction(await signInDevice(agent, instance.url), call, 'answer')).body.iceServers[0];
}

describe('coturn', () => {
  it("relays packets with a participant's credentials", async () => {
    const coturn = await startCoturn(secret);

    const output = await coturn.relayPackets(await requestIceServer(coturn));

    expect(output).toContain('tot_send_msgs=6, tot_recv_msgs=6');
  });

  it('refuses credentials that are 11 minutes old', async () => {
    const coturn = await startCoturn(secret);

    const output = await coturn.relayPackets(await requestIceServer(coturn, { ageMinutes: 11 }));

    expect(output).toContain('Cannot complete Allocation');
  });

  it('refuses credentials that were signed with another secret', async () => {
    const coturn = await startCoturn(secret);

    const output = await coturn.relayPackets(await requestIceServer(coturn, { turnSecret: randomUUID() }));

    expect(output).toContain('Cannot complete Allocation');
  });
});
