import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import type { NoteRow, NoteRowsResult } from './use-note-rows.hook';

/** Loads pages until the list has `noteId`, then scrolls to it once. Returns the list's `onLoad` handler. */
export function useScrollToNote(
  listRef: RefObject<FlashListRef<NoteRow> | null>,
  { query, rows, isLoadingPinnedNotes }: NoteRowsResult,
  noteId: string | undefined,
): () => void {
  const [isListLoaded, setIsListLoaded] = useState(false);
  const shownNoteIdRef = useRef<string>(undefined);
  const index = rows.findIndex(({ id }) => id === noteId);
  // Pinned notes come from a separate request and shift the rows below them.
  const canScroll = isListLoaded && !isLoadingPinnedNotes;

  useEffect(() => {
    if (noteId === undefined || noteId === shownNoteIdRef.current) return;
    if (index === -1) {
      if (query.data?.nextCursor && !query.error) void query.loadNextPage();
    } else if (canScroll) {
      shownNoteIdRef.current = noteId;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [listRef, query, noteId, index, canScroll]);

  return () => setIsListLoaded(true);
}
