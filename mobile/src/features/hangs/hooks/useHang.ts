import { useIsFocused } from '@react-navigation/native';
import { ARRIVAL_WINDOW_MS, MINUTE_MS, type Hang, type HangSummary } from '@stoopside/contract';
import type { Loadable } from '../../../core/loadable';
import { findInLists, keys, useDetail, useNow, usePolling, useServices } from '../../../services';
import { hangQuery } from '../hangQuery';
import { isOver } from '../status';
import { POLL_EVERY_MS } from './useHangLists';

const UNKNOWN_DETAILS: Omit<Hang, keyof HangSummary> = {
  myNote: null,
  myConfirmation: null,
  myTimes: null,
  cancelReason: null,
  announcements: null,
  documents: null,
  earlierChat: null,
  nextHangId: null,
  listedOn: { board: false, mine: null, community: null },
  fileCount: null,
  hasAvoidedGuest: false,
  requests: null,
  waitlist: null,
  invited: null,
  cannotCome: null,
  declined: null,
  bestTime: null,
  communityTold: null,
};

function fromCard(card: HangSummary): Hang {
  const participants = card.participants.map((guest) => ({
    ...guest,
    note: null,
    confirmation: null,
  }));
  return { ...UNKNOWN_DETAILS, ...card, participants };
}

/** An outsider gets no live events, and in the last hour the clock changes what its people can do. */
function needsPolling(hang: Hang, now: Date): boolean {
  if (isOver(hang)) return false;
  if (hang.myState === null) return hang.community === null;
  const soonestStart = hang.timeOptions?.[0]?.startsAt ?? hang.startsAt;
  return Date.parse(soonestStart) - now.getTime() <= ARRIVAL_WINDOW_MS + MINUTE_MS;
}

/** Until the hang has loaded, and offline, it gives what the hang's card in a list knows. */
export function useHang(hangId: string): Loadable<Hang> {
  const services = useServices();
  const isShown = useIsFocused();
  const now = useNow();
  const source = useDetail({
    ...hangQuery(services, hangId),
    findListed() {
      const { queryClient } = services;
      const card = findInLists<HangSummary>(queryClient, keys.hangLists, ({ id }) => id === hangId);
      return card && fromCard(card);
    },
  });
  const isPolled = isShown && source.data !== undefined && needsPolling(source.data, now);
  usePolling(source.refetch, isPolled ? POLL_EVERY_MS : undefined);
  return source;
}

/** For a form, which needs the documents and the waitlist that a card lacks. */
export function useWholeHang(hangId: string): Loadable<Hang> {
  return useDetail(hangQuery(useServices(), hangId));
}
