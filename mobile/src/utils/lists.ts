/** Keeps the first of the items that share an id. */
export function withoutRepeats<Item extends { id: string }>(items: Item[]): Item[] {
  const firstById = new Map<string, Item>();
  for (const item of items) {
    if (!firstById.has(item.id)) firstById.set(item.id, item);
  }
  return [...firstById.values()];
}

export function isAmong(item: { id: string }, items: { id: string }[]): boolean {
  return items.some(({ id }) => id === item.id);
}
