import { useState } from 'react';
import type { PagedList } from '../../core/loadable';

const SHOWN_AT_FIRST = 3;

interface ShortList<Item> {
  shown: Item[];
  hasMore: boolean;
  showMore: () => void;
}

/** For a list inside a longer screen: a few items at first, then a page more at each tap. */
export function useShowMore<Item>(list: PagedList<Item>): ShortList<Item> {
  const [isExpanded, setIsExpanded] = useState(false);
  const items = list.data ?? [];

  if (isExpanded) return { shown: items, hasMore: list.hasMore, showMore: list.loadMore };
  return {
    shown: items.slice(0, SHOWN_AT_FIRST),
    hasMore: items.length > SHOWN_AT_FIRST,
    showMore: () => setIsExpanded(true),
  };
}
