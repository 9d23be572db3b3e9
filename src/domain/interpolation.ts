export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns the index of the first item whose key is at least `value`, or `items.length`. */
export function findLowerBound<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
  value: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(items[middle]) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export interface Interval<Item> {
  from: Item;
  to: Item;
  fraction: number;
}

/**
 * Returns the two neighbouring items where the key first reaches `value`, clamped to the ends.
 * `items` is not empty and is sorted by `getKey`.
 */
export function findInterval<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
  value: number,
): Interval<Item> {
  const index = Math.min(findLowerBound(items, getKey, value), items.length - 1);
  const from = items[Math.max(0, index - 1)];
  const to = items[index];
  const span = getKey(to) - getKey(from);
  return { from, to, fraction: span > 0 ? clamp((value - getKey(from)) / span, 0, 1) : 1 };
}

/** Returns the `outputKey` field where the ascending `inputKey` field first reaches `value`. */
export function interpolateField<Key extends string>(
  items: readonly Record<NoInfer<Key>, number>[],
  inputKey: Key,
  outputKey: Key,
  value: number,
): number {
  const { from, to, fraction } = findInterval(items, (item) => item[inputKey], value);
  return interpolateNumber(from[outputKey], to[outputKey], fraction);
}
