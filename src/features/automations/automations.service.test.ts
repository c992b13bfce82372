import { buildAutomation } from '@test/factories/automation.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { server, startTestSession } from '@test/test-session';
import { saveAutomation } from './automations.service';

describe('saveAutomation', () => {
  it('saves the edits made after a create whose response was lost', async () => {
    const automation = buildAutomation();
    server.respondTo('POST /automations', jest.fn(() => automation).mockReturnValueOnce(DROPPED_CONNECTION));
    server.respondTo(`PUT /automations/${automation.id}`, ({ body }) => ({ ...automation, ...body }));
    await startTestSession();
    await expect(saveAutomation(automation, true)).rejects.toThrow();

    const savedAutomation = await saveAutomation({ ...automation, name: 'Edited' }, true);

    expect(savedAutomation.name).toBe('Edited');
  });
});
