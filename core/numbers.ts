export const clamp = (least: number, value: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Binary search in a list whose matching items all come first. Gives 0 if none matches. */
export function lastIndexThat<T>(items: readonly T[], holds: (item: T) => boolean): number {
  let [low, high] = [0, items.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (holds(items[middle] as T)) low = middle;
    else high = middle - 1;
  }
  return low;
}
