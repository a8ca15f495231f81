/** The sentence for each update. The list, the live notification and the e-mail all use it. */
import type { PlanChange, Update, UpdateKind } from '@stoopside/contract';

const SENTENCES: Record<UpdateKind, (name: string) => string> = {
  asked: (name) => `${name} asked to join`,
  approved: (name) => `You're in! ${name} approved your request`,
  declined: () => "The host couldn't fit you in this time",
  waitlisted: (name) => `${name} put you on the waitlist`,
  seat_freed: () => "A seat opened up, and it's yours",
  guest_left: (name) => `${name} can no longer come`,
  removed: () => "You no longer have a seat. The host couldn't fit you in this time",
  request_ended: (name) => `${name} closed this hang to new guests`,
  changed: (name) => `${name} changed the plan`,
  cancelled: () => 'This hang was cancelled',
  chat_opened: (name) => `${name} opened the group chat`,
  invited: (name) => `${name} invited you`,
  invitation_accepted: (name) => `${name} accepted your invitation`,
  invitation_declined: (name) => `${name} can't make it`,
  invitation_withdrawn: (name) => `${name} withdrew the invitation`,
};

// Building a format costs far more than using one.
const formatsByZone = new Map<string, Intl.DateTimeFormat>();

export function writeTime(time: Date | string, timeZone: string): string {
  // A zone's name is valid in any case, and each spelling would otherwise stay in memory.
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

function writePlace(place: string | null): string {
  return place === null ? 'none' : `“${place}”`;
}

function describeChange({ startsAt, placeText }: PlanChange, timeZone: string): string {
  const sentences = [
    startsAt &&
      `Time changed from ${writeTime(startsAt.from, timeZone)} to ${writeTime(startsAt.to, timeZone)}`,
    placeText && `Place changed from ${writePlace(placeText.from)} to ${writePlace(placeText.to)}`,
  ];
  return sentences.filter(Boolean).join('. ');
}

export function describeUpdate(
  { kind, actor, change }: Pick<Update, 'kind' | 'actor' | 'change'>,
  timeZone: string,
): string {
  const details = change && describeChange(change, timeZone);
  return details || SENTENCES[kind](actor?.displayName ?? 'The host');
}
