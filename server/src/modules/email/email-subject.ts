import { MAX_SUBJECT_LENGTH } from './email.schemas.ts';

const REPLY_PREFIX_PATTERN = /^((re|aw|sv|res) ?: *)+/i;

/** A subject that continues the thread gets one "Re:"; a new one stays as typed. */
export function formatSubject(chosenSubject: string, threadSubject = ''): string {
  const topic = threadSubject.replace(REPLY_PREFIX_PATTERN, '');
  const isSameTopic = chosenSubject === '' || chosenSubject.replace(REPLY_PREFIX_PATTERN, '') === topic;
  return topic && isSameTopic ? `Re: ${topic}`.slice(0, MAX_SUBJECT_LENGTH) : chosenSubject;
}
