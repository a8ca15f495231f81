/** Short phrases about a hang, shared by its card and its detail. */
import type { Hang, HangSummary, Person, TimeOption } from '@stoopside/contract';
import { isMe } from '../../core/signIn';
import { t } from '../../i18n';
import { dateAndTime, dayAndTime } from '../../utils/time';
import { dotted } from '../../utils/words';
import { hasTimesOnOffer, isFindingTime } from './status';

export function describeWhen(hang: HangSummary, now: Date): string {
  if (hasTimesOnOffer(hang)) return t('findTime.finding');
  if (isFindingTime(hang)) return t('findTime.notPicked');
  return dotted(dayAndTime(hang.startsAt, now), hang.weekly && t('hangs.weekly'));
}

export function describeHeadcount({ joinedCount, cap }: HangSummary): string {
  return cap === null
    ? t('hangs.joined', { joinedCount })
    : t('hangs.joinedOf', { joinedCount, cap });
}

/** The community, or for an outsider the distance to it. */
export function describeLocation({ community, distanceKm }: HangSummary): string | undefined {
  if (community) return community.name;
  return distanceKm === null ? undefined : t('hangs.away', { distanceKm });
}

export function describeWhoWasTold({ communityTold, community }: Hang): string {
  const values = { community: community?.name ?? '' };
  return communityTold ? t('postedHang.told', values) : t('postedHang.notTold', values);
}

/** For a group chat outside the app, so it leaves out the place. */
export function textToShare(hang: HangSummary): string {
  const when = isFindingTime(hang) ? t('findTime.finding') : dateAndTime(hang.startsAt);
  return [hang.title, when, hang.url].join('\n');
}

export function nameOf({ id, displayName }: Person): string {
  return isMe(id) ? t('common.you') : displayName;
}

export function namesOf(people: Person[]): string {
  return people.map(nameOf).join(', ');
}

export function describeWhoCan({ people }: TimeOption): string {
  return people.length > 0
    ? t('findTime.whoCan', { count: people.length, names: namesOf(people) })
    : t('findTime.nobodyYet');
}
