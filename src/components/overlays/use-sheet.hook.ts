import { useState } from 'react';
import type { SheetControlProps } from './sheet';

/** The open state of one sheet. Spread `controlProps` on it. */
export function useSheet(): { openSheet: () => void; closeSheet: () => void; controlProps: SheetControlProps } {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return { openSheet: () => setIsOpen(true), closeSheet, controlProps: { isOpen, onClose: closeSheet } };
}
