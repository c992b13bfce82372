import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { onTestFinished, vi } from 'vitest';
import { fakeLanguageModel } from '../../dev/assistant/fake-language-model.ts';
import { uploadTestFile } from './file.factory.ts';

export function postQuestion(member, text = 'Plan my day', overrides = {}) {
  return member.client.post('/assistant/messages', { id: randomUUID(), text, ...overrides });
}

export async function getTestAnswer(member, text, overrides = {}) {
  return (await postQuestion(member, text, overrides)).body.answer;
}

export async function createTestProposal(member, text = 'Schedule a fitting on Thursday at 2') {
  const [proposal] = (await getTestAnswer(member, text)).proposals;
  return { ...proposal, path: `/assistant/proposals/${proposal.id}` };
}

export async function listHistoryTexts(member) {
  return (await member.client.get('/assistant/messages')).body.items.map(({ text }) => text);
}

export async function getRemainingCount(member) {
  return (await member.client.get('/assistant/status')).body.remainingRequestCount;
}

/** `fileName` is one of the silent recordings in test/assistant/clips. */
export async function uploadTestClip(member, fileName = '60-seconds.m4a') {
  const content = await readFile(new URL(`../assistant/clips/${fileName}`, import.meta.url));
  return uploadTestFile(member, { content, name: 'Voice note.m4a', mime: 'audio/mp4', durationSec: 1 });
}

/** Records the stand-in's requests for the current test, and lets it replace completions. */
export function spyOnModel() {
  const spy = vi.spyOn(fakeLanguageModel, 'createCompletion');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Makes the model call one tool. Returns the answer, and the tool's output as the model received it. */
export async function callTestTool(member, name, input = {}) {
  const spy = spyOnModel()
    .mockResolvedValueOnce({ text: '', toolCalls: [{ id: 'call_1', name, input }] })
    .mockResolvedValueOnce({ text: 'Here you are.', toolCalls: [] });
  const answer = await getTestAnswer(member, 'Please check');
  return { answer, output: JSON.parse(spy.mock.lastCall[0].messages.at(-1).text) };
}
