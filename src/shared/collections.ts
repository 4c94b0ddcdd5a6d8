export const indexById = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map(item => [item.id, item]));

/** Groups `items` by key. Keys and items keep their input order. */
export const groupItems = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

/** Ascending code-unit order, which is chronological for ISO dates and timestamps. */
export const compareStrings = (left: string, right: string): number =>
  left < right ? -1 : Number(left > right);
