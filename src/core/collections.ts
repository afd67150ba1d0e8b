export function chunkItems<Item>(items: readonly Item[], size: number) {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

/** Keys and items keep their order of first appearance. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
) {
  const itemsByKey = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const existingItems = itemsByKey.get(key);
    if (existingItems) existingItems.push(item);
    else itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}

/** Keeps the first item of each key. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Item[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const key = getKey(item);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

/** Returns the items of `next` that are not, by identity, in `previous`. */
export function getChangedItems<Item>(
  previous: readonly Item[],
  next: readonly Item[]
): Item[] {
  const previousItems = new Set(previous);
  return next.filter((item) => !previousItems.has(item));
}
