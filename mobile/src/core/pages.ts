/** Changes to the loaded pages of a list. */
import type { Page } from '@stoopside/contract';
import { withoutRepeats } from '../utils/lists';

export function withoutItem<Item extends { id: string }>(
  pages: Page<Item>[],
  id: string,
): Page<Item>[] {
  return pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) }));
}

/**
 * An item that sorts after all the loaded ones goes last, even if more pages follow. The next page
 * starts at a cursor that only the server can read, so it may or may not bring the item.
 */
export function withItem<Item extends { id: string }>(
  pages: Page<Item>[],
  item: Item,
  compare: (a: Item, b: Item) => number,
): Page<Item>[] {
  const others = withoutItem(pages, item.id);
  const itsPage =
    others.find((page) => page.items.some((other) => compare(item, other) < 0)) ?? others.at(-1);
  return others.map((page) =>
    page === itsPage ? { ...page, items: [...page.items, item].sort(compare) } : page,
  );
}

/** An item that is on two pages keeps its place on the later one, which was loaded more recently. */
export function itemsOf<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const lastFirst = pages.flatMap((page) => page.items).reverse();
  return withoutRepeats(lastFirst).reverse();
}
