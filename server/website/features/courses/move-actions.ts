import type { TFunction } from 'i18next';
import { IoArrowDown, IoArrowUp, IoChevronDown, IoChevronUp } from 'react-icons/io5';
import type { RowAction } from '../../components/row-menu.tsx';

/** Returns the menu actions that move `items[index]`. `onReorder` receives the whole list in its new order. */
export function listMoveActions<TItem>(
  t: TFunction,
  items: TItem[],
  index: number,
  onReorder: (items: TItem[]) => void,
): RowAction[] {
  const lastIndex = items.length - 1;
  const moves = [
    { label: t('courses.lessons.moveFirst'), icon: IoArrowUp, targetIndex: 0, isOffered: index > 1 },
    { label: t('courses.lessons.moveUp'), icon: IoChevronUp, targetIndex: index - 1, isOffered: index > 0 },
    { label: t('courses.lessons.moveDown'), icon: IoChevronDown, targetIndex: index + 1, isOffered: index < lastIndex },
    {
      label: t('courses.lessons.moveLast'),
      icon: IoArrowDown,
      targetIndex: lastIndex,
      isOffered: index < lastIndex - 1,
    },
  ];

  function moveItem(targetIndex: number): void {
    onReorder(items.toSpliced(index, 1).toSpliced(targetIndex, 0, ...items.slice(index, index + 1)));
  }

  return moves
    .filter(({ isOffered }) => isOffered)
    .map(({ label, icon, targetIndex }) => ({ label, icon, onSelect: () => moveItem(targetIndex) }));
}
