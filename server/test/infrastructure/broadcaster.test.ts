import { describe, expect, it, vi } from 'vitest';
import { emitResourceChanged } from '../../src/infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../src/infrastructure/realtime/rooms.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { connectSocket } from '../support/sockets.ts';
import { startSecondInstance } from '../support/test-server.ts';

describe('relaying socket events to another instance', () => {
  it.each([
    ['fits in a NOTIFY payload', 2],
    ['exceeds a NOTIFY payload', 200],
  ])('delivers a batch that %s unchanged', async (_description, eventCount) => {
    const company = await createTestCompany();
    const secondInstance = await startSecondInstance();
    const socket = await connectSocket(await company.agent.getAccessToken(), secondInstance.url);
    const changes = [];
    socket.on('resource:changed', (change) => {
      if (change.resource === 'contact') changes.push(change);
    });

    await runAsSystem(company, (context) => {
      for (let index = 0; index < eventCount; index += 1) {
        emitResourceChanged(context, getMemberRoom(company.agent.id), { resource: 'contact', id: undefined });
      }
    });

    await vi.waitFor(() => expect(changes).toEqual(Array(eventCount).fill({ resource: 'contact' })), 15_000);
  });
});
