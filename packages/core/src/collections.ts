/** Keeps the first item of each key, in the original order. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  const itemsByKey = new Map<unknown, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
