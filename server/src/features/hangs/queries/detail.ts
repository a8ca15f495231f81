import type { Asker, Hang, ParticipantState, Person, Position } from '@stoopside/contract';
import type { Context } from '../../../context';
import { positionBindings } from '../../../db/geography';
import { Block } from '../../../db/models';
import { selectRow } from '../../../db/sql';
import { presentGuests, presentHangSummary, shownPeopleIn } from '../../../presenters/hangs';
import { peopleIn, viewAt, type HangView } from '../../../presenters/hangView';
import { presentPerson } from '../../../presenters/people';
import { Refusal } from '../../../refusal';
import { countFiles } from '../../chats/queries/messages';
import { findAcquaintances } from '../../people/queries';
import { FROM_VISIBLE_HANGS, HANG_VIEW_COLUMNS } from './view';

/** Someone looking at a hang. An outsider needs a position near it. */
export interface Visit {
  userId: string;
  hangId: string;
  position?: Partial<Position>;
}

type HostLists = Pick<Hang, 'requests' | 'waitlist' | 'invited' | 'declined'>;

const NO_HOST_LISTS: HostLists = { requests: null, waitlist: null, invited: null, declined: null };
const VISIBLE_HANG = `SELECT ${HANG_VIEW_COLUMNS} ${FROM_VISIBLE_HANGS} AND h.id = $hangId`;

export function hangNotFound(): Refusal {
  return new Refusal('not_found', 'This hang is not available');
}

export async function requireHangView(
  context: Context,
  visit: Visit,
  now: Date,
): Promise<HangView> {
  const view = await selectRow<HangView>(context.db, VISIBLE_HANG, {
    viewerId: visit.userId,
    hangId: visit.hangId,
    ...positionBindings(visit.position),
  });
  if (!view) throw hangNotFound();
  return viewAt(view, now);
}

async function findHostLists(context: Context, view: HangView): Promise<HostLists> {
  const waiting = [...shownPeopleIn(view, 'requested'), ...shownPeopleIn(view, 'waitlisted')];
  const waitingIds = waiting.map((person) => person.id);
  const known = waiting.length > 0 ? await findAcquaintances(context, view.hostId, waitingIds) : [];
  const knownById = new Map(known.map((person) => [person.id, person]));

  function askers(state: ParticipantState): Asker[] {
    return shownPeopleIn(view, state).flatMap(({ id, note }) => {
      const person = knownById.get(id);
      return person ? [{ ...person, note }] : [];
    });
  }

  function people(state: ParticipantState): Person[] {
    return shownPeopleIn(view, state).map((person) => presentPerson(context, person));
  }

  return {
    requests: askers('requested'),
    waitlist: askers('waitlisted'),
    invited: people('invited'),
    declined: people('declined'),
  };
}

async function hasBlockedAGuest(view: HangView, blockerId: string): Promise<boolean> {
  const hiddenIds = peopleIn(view, 'joined').flatMap((guest) => (guest.hidden ? [guest.id] : []));
  if (hiddenIds.length === 0) return false;
  return (await Block.count({ where: { blockerId, blockedId: hiddenIds } })) > 0;
}

export async function getHang(context: Context, visit: Visit): Promise<Hang> {
  const { userId } = visit;
  const now = context.clock.now();
  const view = await requireHangView(context, visit, now);
  const summary = presentHangSummary(context, view, userId, now);
  const hasSeat = summary.myState === 'joined';

  return {
    ...summary,
    participants: presentGuests(context, shownPeopleIn(view, 'joined'), hasSeat),
    ...(view.hostId === userId ? await findHostLists(context, view) : NO_HOST_LISTS),
    myNote: view.people.find((person) => person.id === userId)?.note ?? null,
    fileCount: summary.chatId === null ? null : await countFiles(context, userId, summary.chatId),
    hasAvoidedGuest: hasSeat && (await hasBlockedAGuest(view, userId)),
  };
}
