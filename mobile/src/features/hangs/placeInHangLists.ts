import type { Hang, HangSummary } from '@stoopside/contract';
import type { QueryClient } from '@tanstack/react-query';
import { keys, placeInList, removeFromLists } from '../../services';

function soonestFirst(a: HangSummary, b: HangSummary): number {
  return Date.parse(a.startsAt) - Date.parse(b.startsAt) || (a.id < b.id ? -1 : 1);
}

function latestFirst(a: HangSummary, b: HangSummary): number {
  return soonestFirst(b, a);
}

const ORDER = { upcoming: soonestFirst, past: latestFirst };

/** Puts a hang in the cached lists that the server says hold it, and takes it out of the others. */
export function placeInHangLists(queryClient: QueryClient, hang: Hang): void {
  const { board, mine, community } = hang.listedOn;

  for (const lists of [keys.boards, keys.allMyHangs, keys.allCommunityHangs]) {
    removeFromLists(queryClient, lists, hang.id);
  }
  if (board) {
    placeInList(queryClient, keys.board(), hang, soonestFirst);
    placeInList(queryClient, keys.board(hang.type), hang, soonestFirst);
  }
  if (mine) placeInList(queryClient, keys.myHangs(mine), hang, ORDER[mine]);
  if (community && hang.communityId) {
    const list = keys.communityHangs(hang.communityId, community);
    placeInList(queryClient, list, hang, ORDER[community]);
  }
}
