import { v7 } from 'uuid';

/** For the rows of a large table. Consecutive ids share an index page, whereas each random id loads and logs one. */
export function createTimeOrderedId(): string {
  return v7();
}
