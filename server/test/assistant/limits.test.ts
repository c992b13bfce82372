import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { ModelError } from '../../src/infrastructure/models/model-error.ts';
import { getRemainingCount, postQuestion, spyOnModel, uploadTestClip } from '../factories/assistant.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { countStoredObjects, uploadTestFile } from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server } from '../support/test-server.ts';

let company;
let member;

beforeEach(async () => {
  company = await createTestCompany({ timeZone: 'America/New_York' });
  member = company.member;
});

function setUsedCount(kind, usedCount) {
  const usage = { companyId: company.id, memberId: member.id, date: '2027-01-12', kind, usedCount };
  return server.runtime.database.insertInto('assistantUsage').values(usage).execute();
}

function postTranscription(storageKey) {
  return member.client.post('/assistant/transcribe', { storageKey });
}

describe('request limits', () => {
  it('accepts exactly 50 of 55 concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 55 }, () => postQuestion(member, 'Hello')));

    expect(responses.filter(({ ok }) => ok)).toHaveLength(50);
  });

  it('returns 429 for the 51st request', async () => {
    await setUsedCount('request', 50);

    const response = await postQuestion(member);

    expect(response).toMatchObject({ status: 429, body: { code: 'assistant_daily_limit_reached' } });
  });

  it.each([
    { time: '2027-01-13T04:59:00Z', expectedCount: 0 },
    { time: '2027-01-13T05:00:00Z', expectedCount: 50 },
  ])('has $expectedCount requests left at $time in New York', async ({ time, expectedCount }) => {
    await setUsedCount('request', 50);

    clock.setTime(time);

    expect(await getRemainingCount(member)).toBe(expectedCount);
  });

  it('counts no request when the model fails', async () => {
    spyOnModel().mockRejectedValue(new ModelError('The server returned HTTP 503.'));

    await postQuestion(member);

    expect(await getRemainingCount(member)).toBe(50);
  });

  it.each([
    { seconds: 119, expectedCount: 49 },
    { seconds: 120, expectedCount: 50 },
  ])('has $expectedCount requests left $seconds s after one that never ends', async ({ seconds, expectedCount }) => {
    let failCompletion;
    spyOnModel().mockImplementation(() => new Promise((_resolve, reject) => (failCompletion = reject)));
    const pendingResponse = postQuestion(member);
    await vi.waitUntil(() => failCompletion, { timeout: 15_000 });
    onTestFinished(async () => {
      failCompletion(new ModelError('The test has ended.'));
      await pendingResponse;
    });

    clock.advanceTime({ seconds });

    expect(await getRemainingCount(member)).toBe(expectedCount);
  });

  it('counts a repeated id once', async () => {
    const id = randomUUID();

    await postQuestion(member, 'Plan my day', { id });
    await postQuestion(member, 'Plan my day', { id });

    expect(await getRemainingCount(member)).toBe(49);
  });

  it('restores no request when the history is cleared', async () => {
    await postQuestion(member);

    await member.client.delete('/assistant/messages');

    expect(await getRemainingCount(member)).toBe(49);
  });

  it('accepts 4,000 characters', async () => {
    const response = await postQuestion(member, 'a'.repeat(4000));

    expect(response.status).toBe(200);
  });

  it('returns 429 for 4,001 characters', async () => {
    const response = await postQuestion(member, 'a'.repeat(4001));

    expect(response).toMatchObject({ status: 429, body: { code: 'assistant_input_too_long' } });
  });

  it('returns 503 without a language model', async () => {
    const spy = vi.spyOn(server.runtime, 'languageModel', 'get').mockReturnValue(null);
    onTestFinished(() => spy.mockRestore());

    const response = await postQuestion(member);

    expect(response).toMatchObject({ status: 503, body: { code: 'assistant_not_configured' } });
  });
});

describe('transcription', () => {
  it.each(['60-seconds.m4a', '60-seconds-streamed.webm'])('transcribes %s', async (fileName) => {
    const response = await postTranscription(await uploadTestClip(member, fileName));

    expect(response.body).toEqual({ text: 'Put a team meeting in my calendar for tomorrow at 2' });
  });

  it.each(['61-seconds.m4a', '61-seconds-streamed.webm'])('returns 429 for %s declared as 1 s', async (fileName) => {
    const response = await postTranscription(await uploadTestClip(member, fileName));

    expect(response).toMatchObject({ status: 429, body: { code: 'assistant_clip_too_long' } });
  });

  it('refuses a file that is not audio', async () => {
    const response = await postTranscription(await uploadTestFile(member));

    expect(response.body.code).toBe('assistant_clip_unreadable');
  });

  it("returns 404 for a colleague's upload", async () => {
    const response = await postTranscription(await uploadTestClip(company.agent));

    expect(response.status).toBe(404);
  });

  it('returns 429 for the 151st clip', async () => {
    await setUsedCount('transcription', 150);

    const response = await postTranscription(await uploadTestClip(member));

    expect(response).toMatchObject({ status: 429, body: { code: 'assistant_clip_limit_reached' } });
  });

  it('counts no request', async () => {
    await postTranscription(await uploadTestClip(member));

    expect(await getRemainingCount(member)).toBe(50);
  });

  it('deletes the clip', async () => {
    await postTranscription(await uploadTestClip(member));
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});
