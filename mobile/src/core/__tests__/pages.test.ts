import fc from 'fast-check';
import { itemsOf, withItem } from '../pages';

const byRank = (a, b) => a.rank - b.rank || a.id.localeCompare(b.id);
const item = fc.record({ id: fc.constantFrom(...'abcdefghij'), rank: fc.nat(5) });

function pageOf(items) {
  return { items, nextCursor: null };
}

it('holds a placed item once, where the order has it', () => {
  const list = fc.uniqueArray(item, { selector: ({ id }) => id });

  fc.assert(
    fc.property(list, fc.nat(10), item, (items, pageSize, placed) => {
      const sorted = [...items].sort(byRank);
      const pages = [pageOf(sorted.slice(0, pageSize)), pageOf(sorted.slice(pageSize))];
      const others = items.filter(({ id }) => id !== placed.id);

      expect(itemsOf(withItem(pages, placed, byRank))).toEqual([...others, placed].sort(byRank));
    }),
    { seed: 19 },
  );
});

it('moves an item that was placed last to where the next page has it', () => {
  const [a, b, c] = [...'abc'].map((id, rank) => ({ id, rank }));

  const pages = [...withItem([pageOf([a])], c, byRank), pageOf([b, c])];

  expect(itemsOf(pages)).toEqual([a, b, c]);
});
