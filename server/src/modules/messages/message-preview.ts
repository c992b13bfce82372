import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import { removeFormattingMarks } from '../whatsapp/formatting-marks.ts';

// Longer than any preview. It bounds the search for pairs of marks, whose cost is quadratic.
const MAX_SOURCE_LENGTH = 1000;

/** Returns the start of a message's body as plain text. */
export function getMessagePreview(channel: ChannelType, body: string): string {
  const source = body.slice(0, MAX_SOURCE_LENGTH);
  return channel === 'whatsapp' ? removeFormattingMarks(source) : source;
}
