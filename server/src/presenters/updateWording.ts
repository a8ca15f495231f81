/** The sentence for each update. The list, the live notification and the e-mail all use it. */
import { isolate } from '@stoopside/contract';
import type { ParticipantState, PlanChange, UpdateKind } from '@stoopside/contract';

/** Only what the reader may know. */
interface Facts {
  /** Of the user who caused the update. */
  name: string;
  /** The hang's start, written out. Null while it is finding a time. */
  start: string | null;
  /** The host's own words. */
  quote: string | null;
  state?: ParticipantState;
  isReturn?: boolean;
  isWeekly?: boolean;
  change: PlanChange | null;
  hasPlaceChanged: boolean;
  timeZone: string;
}

// Building a format costs far more than using one.
const formatsByZone = new Map<string, Intl.DateTimeFormat>();

export function writeTime(time: string, timeZone: string): string {
  // Zone names ignore case, and each spelling would otherwise add an entry.
  const zone = timeZone.toLowerCase();
  const format =
    formatsByZone.get(zone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
  formatsByZone.set(zone, format);
  return format.format(new Date(time));
}

function quoted(text: string): string {
  return `“${isolate(text)}”`;
}

function describePlaceChange({ from, to }: NonNullable<PlanChange['placeText']>): string {
  if (to === null) return 'The place was removed';
  return `Place changed ${from === null ? '' : `from ${quoted(from)} `}to ${quoted(to)}`;
}

function describeChange({ change, hasPlaceChanged, timeZone }: Facts): string {
  const { startsAt, placeText, note } = change ?? {};
  const sentences: string[] = [];
  if (startsAt) {
    const from = writeTime(startsAt.from, timeZone);
    sentences.push(`Time changed from ${from} to ${writeTime(startsAt.to, timeZone)}`);
  }
  if (placeText) {
    sentences.push(describePlaceChange(placeText));
  } else if (hasPlaceChanged) {
    sentences.push('The place changed');
  }
  if (note) sentences.push(note.to ? `Note changed to ${quoted(note.to)}` : 'The note was removed');
  return sentences.join('. ');
}

function describeCancellation({ isWeekly, quote }: Facts): string {
  const news = isWeekly ? "This week's hang was cancelled" : 'This hang was cancelled';
  return quote ? `${news}: ${quoted(quote)}` : news;
}

function describeInvitation({ name, start, isWeekly }: Facts): string {
  if (!start) return `${name} invited you. Finding a time: which can you make?`;
  // It arrives just as the week before has ended or been cancelled, under the same title.
  return isWeekly ? `${name} invited you for ${start}` : `${name} invited you`;
}

function describePick({ name, start, state }: Facts): string {
  const pick = `${name} picked ${start ?? 'a time'}`;
  if (state === 'joined') return `${pick}. You're in!`;
  if (state === 'waitlisted') return `${pick}. It's full, so you're on the waitlist`;
  return state === 'invited' ? `${pick}. Can you come?` : pick;
}

const SENTENCES: Record<UpdateKind, (facts: Facts) => string> = {
  posted: ({ name }) => `${name} posted a new hang`,
  asked: ({ name }) => `${name} asked to join`,
  request_withdrawn: ({ name }) => `${name} withdrew their request`,
  approved: ({ name }) => `You're in! ${name} approved your request`,
  declined: () => "The host couldn't fit you in this time",
  waitlisted: ({ name }) => `${name} put you on the waitlist`,
  waitlist_left: ({ name }) => `${name} left the waitlist`,
  seat_freed: () => "A seat opened up, and it's yours",
  guest_left: ({ name }) => `${name} can no longer come`,
  removed: () => "You no longer have a seat. The host couldn't fit you in this time",
  request_ended: ({ name }) => `${name} closed this hang to new guests`,
  request_lapsed: () => 'This hang passed before you got a seat',
  changed: describeChange,
  announced: ({ name, quote }) =>
    quote ? `${name} says: ${quoted(quote)}` : `${name} wrote to the guests`,
  still_coming: ({ start }) => `Still coming? It starts ${start ?? 'soon'}`,
  running_late: ({ name }) => `${name} is running late`,
  cancelled: describeCancellation,
  chat_opened: ({ name }) => `${name} opened the group chat`,
  invited: describeInvitation,
  invitation_accepted: ({ name, state }) =>
    state === 'waitlisted'
      ? `${name} wants to come, and is on the waitlist`
      : `${name} accepted your invitation`,
  invitation_declined: ({ name }) => `${name} can't make it`,
  invitation_withdrawn: ({ name }) => `${name} withdrew the invitation`,
  times_answered: () => 'Everyone has answered. Pick a time',
  time_picked: describePick,
  weekly_stopped_empty: () => 'This hang stopped repeating after three weeks with no guests',
  weekly_stopped_left: () => 'This hang stopped repeating, since you left its community',

  reported: () => 'There is a new report to review',
  member_joined: ({ name, isReturn }) =>
    isReturn ? `${name}, who was removed, has joined again` : `${name} joined`,
  made_admin: () => 'You are now an admin',
  removed_from_community: () => 'An admin removed you from this community',
};

export function describeUpdate(kind: UpdateKind, facts: Facts): string {
  return SENTENCES[kind]({ ...facts, name: isolate(facts.name) });
}
