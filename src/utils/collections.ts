/** Groups and their items keep the order of `items`. */
export const groupBy = <Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> => {
  const groupsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key) ?? [];
    group.push(item);
    groupsByKey.set(key, group);
  }
  return groupsByKey;
};

/** The last of several items with the same id wins. */
export const indexById = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));
