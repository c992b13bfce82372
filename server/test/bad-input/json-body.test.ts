import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { buildStep, postAutomation } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { server } from '../support/test-server.ts';

describe('a JSON body', () => {
  it.each([
    { description: '500,000 levels of nesting', json: '['.repeat(500_000) + ']'.repeat(500_000) },
    { description: 'an array in place of the object', json: '[]' },
    { description: 'null in place of the object', json: 'null' },
    { description: 'a number beyond the range of a double', json: '{"email":1e999}' },
  ])('returns 400 with $description', async ({ json }) => {
    const response = await supertest(server.url).post('/auth/login').type('json').send(json);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('has an unpaired surrogate replaced with U+FFFD', async () => {
    const actions = [buildStep('conversation.add_note', { body: 'Thanks \ud83d' })];

    const response = await postAutomation(await createTestCompany(), { actions });

    expect(response.body.actions).toMatchObject([{ params: { body: 'Thanks \ufffd' } }]);
  });
});
