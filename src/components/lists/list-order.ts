export function moveItem<TItem>(items: TItem[], fromIndex: number, toIndex: number): TItem[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** A row that is dragged by `distance` passes another row at that row's middle. */
export function getDropIndex(rowHeights: number[], fromIndex: number, distance: number): number {
  const heightsAhead = distance > 0 ? rowHeights.slice(fromIndex + 1) : rowHeights.slice(0, fromIndex).reverse();
  let remainingDistance = Math.abs(distance);
  let dropIndex = fromIndex;
  for (const height of heightsAhead) {
    if (remainingDistance <= height / 2) break;
    remainingDistance -= height;
    dropIndex += Math.sign(distance);
  }
  return dropIndex;
}
