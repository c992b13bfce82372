import type { Rejection } from '../contact-imports.schemas.ts';
import { truncateText } from './cell-text.ts';

/** Rejects one row; the rest of the file is still imported. */
export class RowRejectionError extends Error {
  readonly rejection: Rejection;

  constructor(reason: Rejection['reason'], value = '') {
    super(reason);
    this.rejection = { reason, value: truncateText(value) };
  }
}

/** Returns the rejection that `operation` throws, and rethrows any other error. */
export function catchRejection<TResult>(operation: () => TResult): TResult | RowRejectionError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof RowRejectionError) return error;
    throw error;
  }
}
