/** The most that the server takes in one request. */
export const MAX_BODY_BYTES = 1024 * 1024;

/** Splits a list in order, by count and by size. An item above the size stands alone. */
export function inBatches<Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => number,
  most: { count: number; size: number },
): Item[][] {
  const batches: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const size = sizeOf(item);
    const last = batches.at(-1);
    if (last && last.length < most.count && size <= room) last.push(item);
    else {
      batches.push([item]);
      room = most.size;
    }
    room -= size;
  }
  return batches;
}
