import { randomUUID } from 'node:crypto';
import { createReadContext } from '../../src/infrastructure/context.ts';
import { answerQuestion } from '../../src/modules/assistant/assistant.service.ts';
import { fakeLanguageModel } from '../assistant/fake-language-model.ts';
import { createMemberScope, type Seed } from './seed-context.ts';

const QUESTIONS = ['How many hours have I worked this week?', 'Who do I need to follow up with?'];

/** Always uses the stand-in, so that the seed never waits on a real model. */
export async function seedAssistant({ runtime, members }: Seed): Promise<void> {
  const context = createReadContext(
    { ...runtime, languageModel: fakeLanguageModel },
    {
      ...createMemberScope(members.maya),
      signal: new AbortController().signal,
    },
  );
  for (const text of QUESTIONS) {
    await answerQuestion(context, { id: randomUUID(), text, language: 'en', isDictated: false });
  }
}
