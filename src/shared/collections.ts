export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find(item => item.id === id);
}

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return findById(items, item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : [...items, item];
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

/** Returns those `fields` whose values differ from the same field of `original`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: object,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== Reflect.get(original, name),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function collectIds(items: readonly { id: string }[]): Set<unknown> {
  return new Set(items.map(item => item.id));
}

/** Returns whether `id` is given and no item has it. */
export function isMissing(
  items: readonly { id: string }[],
  id: string | undefined,
): boolean {
  return id !== undefined && !findById(items, id);
}
