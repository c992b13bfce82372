import { MIN_BLOCK_MINUTES, type TimeBlock } from './day-layout';

export interface StackedBlock extends TimeBlock {
  /** 0 for a block that covers no other, and otherwise 1 more than the depth of the block that it covers. */
  depth: number;
  /** The number of further entries that the block includes. */
  mergedCount: number;
}

/**
 * A column of the week view is too narrow to divide, so a block covers the earlier ones that it overlaps.
 * A block that would cover the previous one's name is merged into it. `blocks` are in start order.
 */
export function stackBlocks(blocks: TimeBlock[]): StackedBlock[] {
  const stackedBlocks: StackedBlock[] = [];
  for (const block of blocks) {
    const previousBlock = stackedBlocks.at(-1);
    if (previousBlock && block.startMinute - previousBlock.startMinute < MIN_BLOCK_MINUTES) {
      previousBlock.mergedCount += 1;
      previousBlock.endMinute = Math.max(previousBlock.endMinute, block.endMinute);
    } else {
      const coveredBlock = stackedBlocks.findLast(({ endMinute }) => endMinute > block.startMinute);
      stackedBlocks.push({ ...block, depth: coveredBlock ? coveredBlock.depth + 1 : 0, mergedCount: 0 });
    }
  }
  return stackedBlocks;
}
