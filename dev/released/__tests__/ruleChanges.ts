/** The replies to format 1's data that differ on purpose under today's rules. */
import { isolate } from '@stoopside/contract';
import { expect } from 'vitest';
import { released } from '..';

const { hangs, people } = released;

function hidePlaceInHome(items) {
  return items.map((item) =>
    item.id === hangs.open && !['joined', 'invited'].includes(item.myState)
      ? { ...item, placeText: null }
      : item,
  );
}

function disconnectFormerMember(items, person) {
  return person === 'gus' ? [] : items.filter(({ id }) => id !== people.gus.id);
}

function isolateNames(items) {
  const { name } = people.emi;
  return items.map((update) => ({ ...update, text: update.text.replace(name, isolate(name)) }));
}

function listLapsedRequest(items, person) {
  return person === 'gus' ? [expect.objectContaining({ id: hangs.expired })] : items;
}

const CHANGES = {
  '/board/mine': hidePlaceInHome,
  '/me/hangs?when=upcoming': hidePlaceInHome,
  '/me/hangs?when=past': listLapsedRequest,
  '/connections': disconnectFormerMember,
  '/updates': isolateNames,
};

export function underTodaysRules({ person, path, reply }) {
  const change = CHANGES[path];
  return change ? { ...reply, items: change(reply.items, person) } : reply;
}
