import type { Context } from '../../infrastructure/context.ts';
import { type MentionCandidate, selectMentionCandidates } from './mentions.repository.ts';
import type { Mention } from './mentions.schemas.ts';

// An "@" after a letter or digit belongs to an email address.
const MENTION_START_PATTERN = /(?<![\p{L}\p{N}])@/gu;

function startsWithName(text: string, name: string): boolean {
  const isWholeWord = !/[\p{L}\p{N}]/u.test(text.charAt(name.length));
  return isWholeWord && text.slice(0, name.length).toLowerCase() === name.toLowerCase();
}

/** Finds each "@Full Name" of an active member. The longest name wins; members who share it are all mentioned. */
export async function resolveMentions(
  context: Context,
  text: string,
  canBeMentioned: (member: MentionCandidate) => boolean,
): Promise<Mention[]> {
  if (!text.includes('@')) return [];
  const candidates = await selectMentionCandidates(context, text);

  return [...text.matchAll(MENTION_START_PATTERN)].flatMap(({ index: start }) => {
    const namedMembers = candidates.filter(({ name }) => startsWithName(text.slice(start + 1), name));
    const nameLength = Math.max(...namedMembers.map(({ name }) => name.length));
    return namedMembers
      .filter((member) => member.name.length === nameLength && canBeMentioned(member))
      .map(({ id }) => ({ memberId: id, start, end: start + 1 + nameLength }));
  });
}

/** Lists each mentioned member once, without those of `previousMentions`, so that an edit notifies nobody twice. */
export function listMentionedMemberIds(mentions: Mention[], previousMentions: Mention[] = []): string[] {
  const memberIds = new Set(mentions.map(({ memberId }) => memberId));
  for (const { memberId } of previousMentions) memberIds.delete(memberId);
  return [...memberIds];
}
