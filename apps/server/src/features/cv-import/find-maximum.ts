/** Returns the first item with the highest score. */
export function findMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map((item) => getScore(item));
  return items[scores.indexOf(Math.max(...scores))];
}
