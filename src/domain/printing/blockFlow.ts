/** `top` is the distance from the top of the block's group. */
export type PositionedBlock<Block> = Block & { readonly top: number };

/** Stacks `blocks`, in order, into groups that are at most `maxHeight` tall. A block is never split. */
export function flowBlocks<Block extends { readonly height: number }>(
  blocks: readonly Block[],
  maxHeight: number,
): PositionedBlock<Block>[][] {
  const groups: PositionedBlock<Block>[][] = [];
  let top = 0;
  for (const block of blocks) {
    if (groups.length === 0 || top + block.height > maxHeight) {
      groups.push([]);
      top = 0;
    }
    groups[groups.length - 1].push({ ...block, top });
    top += block.height;
  }
  return groups;
}
