import type { Duration } from 'date-fns';
import type { CallSummary } from '../../src/modules/calls/calls.schemas.ts';
import type { ReactionEmoji } from '../../src/modules/chat/chat-messages.schemas.ts';
import type { MemberKey } from './members.data.ts';

export interface SampleChatMessage {
  author: MemberKey;
  age: Duration;
  body?: string;
  file?: 'catalogue' | 'photo' | 'voiceNote';
  call?: CallSummary;
  quotesPrevious?: boolean;
  reactions?: [MemberKey, ReactionEmoji][];
}

export interface SampleChatThread {
  /** A thread without a name is the direct thread of its two members. */
  name?: string;
  /** The first one starts the thread. */
  members: [MemberKey, MemberKey, ...MemberKey[]];
  /** Oldest first. */
  messages: [SampleChatMessage, ...SampleChatMessage[]];
  /** How many of the last messages a member has not read. */
  unreadCounts?: Partial<Record<MemberKey, number>>;
}

export const SAMPLE_CHAT_THREADS: SampleChatThread[] = [
  {
    name: 'Showroom team',
    members: ['maya', 'priya', 'daniel', 'grace', 'elena', 'jonas'],
    unreadCounts: { maya: 2, elena: 4, jonas: 2 },
    messages: [
      {
        author: 'elena',
        age: { days: 1, hours: 1 },
        body: 'Best week since the summer. Thank you all!',
        reactions: [
          ['maya', '❤️'],
          ['priya', '❤️'],
          ['jonas', '🙏'],
        ],
      },
      { author: 'priya', age: { minutes: 70 }, body: 'Morning! The new catalogue is here.' },
      {
        author: 'priya',
        age: { minutes: 69 },
        file: 'catalogue',
        reactions: [
          ['maya', '👍'],
          ['grace', '👍'],
        ],
      },
      { author: 'maya', age: { minutes: 61 }, body: 'Looks great. Can someone cover the floor at 11?' },
      { author: 'daniel', age: { minutes: 49 }, file: 'voiceNote' },
      { author: 'daniel', age: { minutes: 30 }, call: { kind: 'video', endReason: 'no_answer', durationSec: 0 } },
      { author: 'grace', age: { minutes: 25 }, body: '@Maya Ortiz I can take it until one.' },
    ],
  },
  {
    members: ['maya', 'daniel'],
    unreadCounts: { maya: 1 },
    messages: [
      { author: 'maya', age: { hours: 2 }, body: 'Did you get a look at the sideboard that came back?' },
      { author: 'daniel', age: { minutes: 95 }, body: 'Short screws again, same batch.', file: 'photo' },
      { author: 'maya', age: { minutes: 90 }, body: 'Can we have it fixed by Friday?', quotesPrevious: true },
      { author: 'daniel', age: { minutes: 48 }, file: 'voiceNote' },
    ],
  },
  {
    members: ['elena', 'maya'],
    messages: [
      { author: 'elena', age: { hours: 2 }, body: 'The bank wants the showroom figures for the last quarter.' },
      { author: 'maya', age: { minutes: 96 }, body: 'I’ll send the numbers by noon.', reactions: [['elena', '🙏']] },
    ],
  },
  {
    name: 'Workshop',
    members: ['owen', 'daniel', 'jonas', 'ines', 'maya', 'elena'],
    unreadCounts: { daniel: 1 },
    messages: [
      {
        author: 'owen',
        age: { days: 1, hours: 3 },
        body: 'The spray booth is serviced next week, so finish the oiled pieces first.',
      },
      { author: 'ines', age: { days: 1, hours: 2 }, body: 'Will do. Four tables are ready.', quotesPrevious: true },
      { author: 'jonas', age: { days: 1 }, body: 'Walnut delivery is in.', reactions: [['owen', '✅']] },
    ],
  },
  {
    members: ['priya', 'maya'],
    messages: [
      { author: 'priya', age: { days: 1, hours: 2 }, body: 'May I offer the hotel 15% on the chairs?' },
      { author: 'maya', age: { days: 1, minutes: 110 }, body: 'Yes, from ten pieces.' },
      { author: 'priya', age: { days: 1, minutes: 105 }, body: 'Perfect, the quote is on its way.' },
      {
        author: 'priya',
        age: { days: 1, minutes: 40 },
        call: { kind: 'audio', endReason: 'completed', durationSec: 254 },
      },
    ],
  },
  {
    name: 'Deliveries',
    members: ['maya', 'marek', 'callum', 'priya', 'leila'],
    messages: [
      {
        author: 'maya',
        age: { days: 2, hours: 2 },
        body: 'Casa Verde takes deliveries only before 11:00, at the rear door.',
      },
      { author: 'marek', age: { days: 2 }, body: 'Van is booked for Friday.', reactions: [['maya', '👍']] },
    ],
  },
  {
    members: ['maya', 'jonas'],
    messages: [
      { author: 'maya', age: { days: 4, hours: 1 }, body: 'Your day off is approved.' },
      { author: 'jonas', age: { days: 4 }, body: 'Thanks, see you Monday' },
    ],
  },
];
