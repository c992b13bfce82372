import { type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { saveDraft, useDraft } from '../drafts.store';
import { subscribeToQuote } from '../quote-draft';

/** What suggestion lists and input buttons see of a composer. */
export interface ComposerInput {
  text: string;
  cursorIndex: number;
  /** Replaces `text.slice(startIndex, endIndex)`, focuses the input and puts the cursor after the replacement. */
  replaceRange: (startIndex: number, endIndex: number, replacement: string) => void;
}

type InputProps = TextInputProps & { value: string; ref: RefObject<TextInput | null> };

export function useComposerInput(
  draftKey: string,
  onTyping?: () => void,
): { input: ComposerInput; inputProps: InputProps } {
  const text = useDraft(draftKey);
  const inputRef = useRef<TextInput>(null);
  // Null until the input reports a selection; the cursor is then at the end.
  const [reportedIndex, setReportedIndex] = useState<number | null>(null);
  // The selection is controlled only until the input has applied it, since a controlled one fights the keyboard.
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);
  const cursorIndex = Math.min(reportedIndex ?? text.length, text.length);

  useEffect(() => subscribeToQuote(draftKey, () => inputRef.current?.focus()), [draftKey]);

  function replaceRange(startIndex: number, endIndex: number, replacement: string): void {
    saveDraft(draftKey, text.slice(0, startIndex) + replacement + text.slice(endIndex));
    inputRef.current?.focus();
    setReportedIndex(startIndex + replacement.length);
    setRequestedIndex(startIndex + replacement.length);
  }

  function handleTextChange(changedText: string): void {
    saveDraft(draftKey, changedText);
    // Platforms report the text and the selection in different orders, so an edit at the end does not wait for both.
    if (cursorIndex === text.length) setReportedIndex(null);
    setRequestedIndex(null);
    onTyping?.();
  }

  return {
    input: { text, cursorIndex, replaceRange },
    inputProps: {
      ref: inputRef,
      value: text,
      selection: requestedIndex === null ? undefined : { start: cursorIndex, end: cursorIndex },
      onChangeText: handleTextChange,
      onSelectionChange: ({ nativeEvent }) => {
        setReportedIndex(nativeEvent.selection.end);
        setRequestedIndex(null);
      },
    },
  };
}
