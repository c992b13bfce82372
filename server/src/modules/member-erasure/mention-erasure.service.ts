import type { Mention } from '../mentions/mentions.schemas.ts';
import { updateNotificationPreviews } from '../notifications/notifications.service.ts';
import { ERASED_MEMBER_NAME, type MemberDataSource } from './member-data-source.ts';
import {
  MENTION_TABLES,
  type MentioningText,
  selectMentioningTextsForUpdate,
  updateMentioningText,
} from './mention-erasure.repository.ts';

const REPLACEMENT = `@${ERASED_MEMBER_NAME}`;

function replaceMention({ id, body, mentions }: MentioningText, { start, end }: Mention): MentioningText {
  const offset = REPLACEMENT.length - (end - start);
  const laterMentions = mentions.filter((mention) => mention.start >= end);
  return {
    id,
    body: body.slice(0, start) + REPLACEMENT + body.slice(end),
    mentions: [
      ...mentions.filter((mention) => mention.end <= start),
      ...laterMentions.map((mention) => ({ ...mention, start: mention.start + offset, end: mention.end + offset })),
    ],
  };
}

/** Replaces the member's name wherever a colleague mentioned them. */
export const mentionSource: MemberDataSource = {
  eraseRecords: async (context, member) => {
    for (const table of MENTION_TABLES) {
      for (const text of await selectMentioningTextsForUpdate(context, table, member.id)) {
        // From last to first, so that a replacement does not move the ranges that are still to be replaced.
        const redactedText = text.mentions
          .filter(({ memberId }) => memberId === member.id)
          .reduceRight(replaceMention, text);
        await updateMentioningText(context, table, redactedText);
        await updateNotificationPreviews(context, text.id, redactedText.body);
      }
    }
  },
};
