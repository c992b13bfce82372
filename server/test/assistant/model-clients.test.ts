import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { createModelClients } from '../../src/infrastructure/models/model-clients.ts';
import {
  getRemainingCount,
  getTestAnswer,
  listHistoryTexts,
  postQuestion,
  uploadTestClip,
} from '../factories/assistant.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createClient } from '../support/http-client.ts';
import { suspendListener } from '../support/listener-outage.ts';
import { logLines, startSecondInstance } from '../support/test-server.ts';
import { buildCompletion, NO_RESPONSE, startModelServer } from './model-server.ts';

const FINAL_REPLY = buildCompletion({ content: 'Nothing yet.' }, { finish_reason: 'stop' });
const HOURS_FUNCTION = { name: 'get_hours', arguments: '{"date":"2027-01-12"}' };
const POLL_OPTIONS = { timeout: 10_000 };

/** Returns a member of an instance whose real clients point at a local model server. */
async function startWithModelServer(replies, { speechPath = '/v1/audio/transcriptions', ...environment } = {}) {
  const { url, requests, listener } = await startModelServer(replies);
  const instance = await startSecondInstance({
    LANGUAGE_MODEL_URL: `${url}/v1`,
    LANGUAGE_MODEL_NAME: 'local-model',
    SPEECH_MODEL_URL: url + speechPath,
    ...environment,
  });
  const { member } = await createTestCompany();
  return {
    requests,
    listener,
    instance,
    member: { ...member, client: createClient(member.getAccessToken, instance.url) },
  };
}

function buildToolReply(callFields = {}, choiceFields = {}) {
  const toolCall = { id: 'call_1', type: 'function', function: HOURS_FUNCTION, ...callFields };
  return buildCompletion({ content: null, tool_calls: [toolCall] }, { finish_reason: 'tool_calls', ...choiceFields });
}

describe('configuration', () => {
  const unsetAddresses = { LANGUAGE_MODEL_URL: undefined, LANGUAGE_MODEL_NAME: undefined, SPEECH_MODEL_URL: undefined };

  it('has no default host', () => {
    expect(createModelClients(loadDevConfig(unsetAddresses))).toEqual({ languageModel: null, speechRecognizer: null });
  });

  it('requires a model name with the address', () => {
    const config = loadDevConfig({ ...unsetAddresses, LANGUAGE_MODEL_URL: 'http://models.example/v1' });

    expect(() => createModelClients(config)).toThrow('LANGUAGE_MODEL_URL requires LANGUAGE_MODEL_NAME.');
  });

  it("reports the configured model's name", async () => {
    const { member } = await startWithModelServer([]);

    expect((await member.client.get('/assistant/status')).body.modelName).toBe('local-model');
  });

  it('authenticates with the API key', async () => {
    const { member, requests } = await startWithModelServer([FINAL_REPLY], { LANGUAGE_MODEL_API_KEY: 'test-key' });

    await postQuestion(member);

    expect(requests).toMatchObject([{ authorization: 'Bearer test-key', body: { model: 'local-model' } }]);
  });
});

describe('language model client', () => {
  it.each([
    ['standard fields', buildToolReply()],
    ['object arguments', buildToolReply({ function: { name: 'get_hours', arguments: { date: '2027-01-12' } } })],
    ['no id', buildToolReply({ id: undefined })],
    ['no finish_reason', buildToolReply({}, { finish_reason: undefined })],
    ['finish_reason "stop"', buildToolReply({}, { finish_reason: 'stop' })],
  ])('executes a tool call with %s', async (_description, toolReply) => {
    const { member } = await startWithModelServer([toolReply, FINAL_REPLY]);

    const answer = await getTestAnswer(member, 'My hours?');

    expect(answer).toMatchObject({ text: 'Nothing yet.', cards: [{ type: 'hours' }] });
  });

  it('links a result to its call through a generated id', async () => {
    const { member, requests } = await startWithModelServer([buildToolReply({ id: '' }), FINAL_REPLY]);

    await postQuestion(member);

    const [callMessage, resultMessage] = requests[1].body.messages.slice(-2);
    expect(resultMessage.tool_call_id).toHaveLength(36);
    expect(resultMessage.tool_call_id).toBe(callMessage.tool_calls[0].id);
  });

  it('reports invalid JSON arguments to the model without replaying them', async () => {
    const toolReply = buildToolReply({ function: { name: 'get_hours', arguments: '{"date":' } });
    const { member, requests } = await startWithModelServer([toolReply, FINAL_REPLY]);

    await postQuestion(member);

    expect(requests[1].body.messages.at(-1).content).toContain('invalid_input');
  });

  it.each([
    { content: '<think>Let me see.</think>\n\nHello.' },
    { content: 'Let me see.</think>Hello.' },
    { content: 'Hello.<think>Let me' },
    { content: 'Hello.', reasoning_content: 'Let me see.' },
    { content: 'Hello.', reasoning: 'Let me see.', tool_calls: [] },
  ])('omits the reasoning in %j', async (message) => {
    const { member } = await startWithModelServer([buildCompletion(message)]);

    expect((await getTestAnswer(member, 'Hi')).text).toBe('Hello.');
  });

  it.each([
    [
      { status: 503, body: { error: { message: 'Loading model', type: 'unavailable_error' } } },
      'assistant_unavailable',
    ],
    [
      { status: 400, body: { message: 'auto tool choice requires --enable-auto-tool-choice' } },
      'assistant_unavailable',
    ],
    [{ status: 400, body: { error: { type: 'exceed_context_size_error' } } }, 'assistant_context_exceeded'],
    [{ body: '<html>Sign in</html>' }, 'assistant_unavailable'],
    [{ body: { choices: [] } }, 'assistant_unavailable'],
  ])('converts %j to %s', async (reply, expectedCode) => {
    const { member } = await startWithModelServer([reply]);

    expect((await postQuestion(member)).body.code).toBe(expectedCode);
  });

  it('logs no prompt text that an error quotes', async () => {
    const { member } = await startWithModelServer([{ status: 500, body: { error: { message: 'at "my diagnosis"' } } }]);

    await postQuestion(member, 'my diagnosis');

    expect(logLines.join()).toContain('HTTP 500');
    expect(logLines.join()).not.toContain('diagnosis');
  });

  it('returns 502 after the timeout', async () => {
    const { member } = await startWithModelServer([NO_RESPONSE], { MODEL_TIMEOUT_SECONDS: '1' });

    expect((await postQuestion(member)).status).toBe(502);
  });
});

describe('an unreachable model server', () => {
  it('gives assistant_unavailable', async () => {
    const { member, listener } = await startWithModelServer([FINAL_REPLY]);
    await suspendListener(listener);

    const response = await postQuestion(member);

    expect(response).toMatchObject({ status: 502, body: { code: 'assistant_unavailable' } });
  });

  it('answers the repeated question once it is back', async () => {
    const { member, listener } = await startWithModelServer([FINAL_REPLY]);
    const id = randomUUID();
    const resumeListener = await suspendListener(listener);
    await postQuestion(member, 'Plan my day', { id });
    await resumeListener();

    const answer = await getTestAnswer(member, 'Plan my day', { id });

    expect(answer.text).toBe('Nothing yet.');
  });
});

describe('cancellation', () => {
  async function cancelQuestion() {
    const { member, requests, instance } = await startWithModelServer([NO_RESPONSE]);
    const controller = new AbortController();
    const pendingResponse = fetch(`${instance.url}/assistant/messages`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await member.getAccessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ id: randomUUID(), text: 'Plan my day' }),
      signal: controller.signal,
    });
    await vi.waitUntil(() => requests.length === 1, POLL_OPTIONS);
    controller.abort();
    await Promise.allSettled([pendingResponse]);
    return { member, modelRequest: requests[0] };
  }

  it('closes the connection to the model', async () => {
    const { modelRequest } = await cancelQuestion();

    await expect.poll(() => modelRequest.isClosed, POLL_OPTIONS).toBe(true);
  });

  it('leaves no trace of the request', async () => {
    const { member } = await cancelQuestion();

    await expect.poll(() => getRemainingCount(member), POLL_OPTIONS).toBe(50);
    expect(await listHistoryTexts(member)).toEqual([]);
  });

  it('fails a running request when the instance shuts down', async () => {
    const { member, requests, instance } = await startWithModelServer([NO_RESPONSE]);
    const pendingShutdown = vi.waitUntil(() => requests.length === 1, POLL_OPTIONS).then(instance.shutDown);

    const [response] = await Promise.all([postQuestion(member), pendingShutdown]);

    expect(response.body.code).toBe('assistant_unavailable');
  });
});

describe('speech recognizer client', () => {
  async function transcribeClip(reply, { fileName = undefined, speechPath = undefined } = {}) {
    const { member, requests } = await startWithModelServer([reply], { speechPath });
    const storageKey = await uploadTestClip(member, fileName);
    return { requests, response: await member.client.post('/assistant/transcribe', { storageKey, language: 'es' }) };
  }

  it.each(['/v1/audio/transcriptions', '/inference'])('posts every option to %s', async (speechPath) => {
    const { requests } = await transcribeClip({ body: { text: 'Hola' } }, { speechPath });

    const expectedBody = { model: 'whisper-1', language: 'es', response_format: 'json' };
    expect(requests).toMatchObject([{ path: speechPath, body: expectedBody }]);
  });

  it.each([
    ['60-seconds.m4a', 'clip.m4a'],
    ['60-seconds-streamed.webm', 'clip.webm'],
  ])('names %s as %s', async (fileName, expectedName) => {
    const { requests } = await transcribeClip({ body: { text: 'Hola' } }, { fileName });

    expect(requests[0].body.file.name).toBe(expectedName);
  });

  it.each([
    [' Organiza\n mi día.\n', 'Organiza mi día.'],
    [' [BLANK_AUDIO]\n', ''],
  ])('normalizes %j', async (text, expectedText) => {
    const { response } = await transcribeClip({ body: { text } });

    expect(response.body.text).toBe(expectedText);
  });

  it('returns 502 for a plain-text refusal', async () => {
    const { response } = await transcribeClip({ status: 400, body: 'Invalid request' });

    expect(response).toMatchObject({ status: 502, body: { code: 'assistant_unavailable' } });
  });
});
