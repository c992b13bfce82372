import { addHours, isAfter } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';

const DELETION_WINDOW_HOURS = 24;

export function assertWithinDeletionWindow(context: Context, sentAt: Date): void {
  if (isAfter(context.clock.now(), addHours(sentAt, DELETION_WINDOW_HOURS))) {
    throw new ApiError('deletion_window_expired', `A message can be deleted for ${DELETION_WINDOW_HOURS} hours.`);
  }
}

export function assertQuoteExists(
  { lastSequence }: { lastSequence: number },
  { quotedSequence = 0 }: { quotedSequence?: number },
): void {
  if (quotedSequence > lastSequence) {
    throw new ApiError(
      'invalid_input',
      `quotedSequence: expected at most ${lastSequence}, received ${quotedSequence}.`,
    );
  }
}
