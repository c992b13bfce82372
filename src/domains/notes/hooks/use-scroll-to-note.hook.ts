import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import type { NoteRow, useNoteRows } from './use-note-rows.hook';

/** Loads pages until the list has `noteId`, then scrolls to it once. Returns the list's `onLoad` handler. */
export function useScrollToNote(
  listRef: RefObject<FlashListRef<NoteRow> | null>,
  { query, rows }: ReturnType<typeof useNoteRows>,
  noteId: string | undefined,
): () => void {
  const [isListLoaded, setIsListLoaded] = useState(false);
  const shownNoteIdRef = useRef<string>(undefined);
  const index = rows.findIndex(({ id }) => id === noteId);

  useEffect(() => {
    if (noteId === undefined || noteId === shownNoteIdRef.current) return;
    if (index === -1) {
      if (query.data?.nextCursor && !query.error) void query.loadNextPage();
    } else if (isListLoaded) {
      shownNoteIdRef.current = noteId;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [listRef, query, noteId, index, isListLoaded]);

  return () => setIsListLoaded(true);
}
