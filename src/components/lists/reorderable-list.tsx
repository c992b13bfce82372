import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { OptionSheet } from '../overlays/option-sheet';
import { useSheet } from '../overlays/use-sheet.hook';
import { getDropIndex } from './list-order';
import { ReorderableRow } from './reorderable-row';

const MOVE_ICONS = {
  first: 'chevron-up-circle-outline',
  up: 'arrow-up',
  down: 'arrow-down',
  last: 'chevron-down-circle-outline',
} as const;
const MOVES = ['up', 'down', 'first', 'last'] as const;

interface ReorderableListProps<TItem> {
  items: TItem[];
  getLabel: (item: TItem) => string;
  renderItem: (item: TItem, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The rows of a card, each with a handle. Dragging the handle moves the row; pressing it offers the moves in a menu. */
export function ReorderableList<TItem>({
  items,
  getLabel,
  renderItem,
  onMove,
}: ReorderableListProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const menu = useSheet();
  const [menuRow, setMenuRow] = useState({ index: 0, label: '' });
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({});
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const heights = items.map((_item, index) => rowHeights[index] ?? 0);
  const indexesByMove = { first: 0, up: menuRow.index - 1, down: menuRow.index + 1, last: items.length - 1 };
  const availableMoves = MOVES.filter((move) => indexesByMove[move] in items && indexesByMove[move] !== menuRow.index);

  /** The rows between the dragged row and its drop position make room for it. */
  function getRowOffset(index: number): number {
    if (!drag) return 0;
    const draggedHeight = heights[drag.fromIndex] ?? 0;
    if (index > drag.fromIndex && index <= drag.toIndex) return -draggedHeight;
    return index < drag.fromIndex && index >= drag.toIndex ? draggedHeight : 0;
  }

  function handleDrag(fromIndex: number, distance: number): void {
    const toIndex = getDropIndex(heights, fromIndex, distance);
    if (toIndex === drag?.toIndex) return;
    playSelectionHaptic();
    setDrag({ fromIndex, toIndex });
  }

  function handleDrop(fromIndex: number, distance: number): void {
    const toIndex = getDropIndex(heights, fromIndex, distance);
    setDrag(null);
    if (toIndex !== fromIndex) onMove(fromIndex, toIndex);
  }

  return (
    <>
      {items.map((item, index) => (
        <ReorderableRow
          key={index}
          handleLabel={items.length > 1 ? t('reordering.move', { name: getLabel(item) }) : undefined}
          hasDivider={index > 0}
          isDragged={index === drag?.fromIndex}
          offset={getRowOffset(index)}
          onMeasure={(height) => setRowHeights((current) => ({ ...current, [index]: height }))}
          onDrag={(distance) => handleDrag(index, distance)}
          onDrop={(distance) => handleDrop(index, distance)}
          onPressHandle={() => {
            setMenuRow({ index, label: getLabel(item) });
            menu.openSheet();
          }}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
      <OptionSheet
        {...menu.controlProps}
        title={menuRow.label}
        options={availableMoves.map((move) => ({
          value: move,
          label: t(`reordering.${move}`),
          icon: MOVE_ICONS[move],
        }))}
        onSelect={(move) => onMove(menuRow.index, indexesByMove[move])}
      />
    </>
  );
}
