import type { Hang, HangSummary } from '@stoopside/contract';
import type { Loadable } from '../../../core/loadable';
import { findInLists, keys, useDetail, useServices } from '../../../services';
import { hangQuery } from '../hangQuery';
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

/** Until the hang has loaded, and offline, it gives what the hang's card in a list knows. */
export function useHang(hangId: string): Loadable<Hang> {
  const services = useServices();
  return useDetail({
    ...hangQuery(services, hangId),
    pollEveryMs: POLL_EVERY_MS,
    findListed() {
      const { queryClient } = services;
      const card = findInLists<HangSummary>(queryClient, keys.hangLists, ({ id }) => id === hangId);
      return card && fromCard(card);
    },
  });
}

/** For a form, which needs the documents and the waitlist that a card lacks. */
export function useWholeHang(hangId: string): Loadable<Hang> {
  return useDetail(hangQuery(useServices(), hangId));
}
