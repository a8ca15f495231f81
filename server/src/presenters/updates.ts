import { linkPath } from '@stoopside/contract';
import type { PlanChange, ScreenLink, Update, UpdatePush } from '@stoopside/contract';
import type { Context } from '../context';
import type { UpdateRow } from '../policies/updates';
import { presentPerson } from './people';
import { describeUpdate, writeTime } from './updateWording';

function visibleTitle({ hang, community, details }: UpdateRow): string {
  if (community) return community.name;
  return hang?.isVisible ? hang.title : (details.hangTitle ?? 'A hang');
}

function visibleChange({ change, hang }: UpdateRow): PlanChange | null {
  return change && !hang?.isPlaceVisible ? { ...change, placeText: undefined } : change;
}

function visibleQuote({ kind, hang, details }: UpdateRow): string | null {
  if (kind === 'announced' && !hang?.areAnnouncementsVisible) return null;
  return details.text ?? null;
}

function visibleStart({ hang, timeZone }: UpdateRow): string | null {
  return hang?.isVisible && !hang.isFindingTime ? writeTime(hang.startsAt, timeZone) : null;
}

/** Never a screen that would refuse the reader. */
function linkFor({ kind, hang, community }: UpdateRow): ScreenLink {
  if (community && kind === 'reported') return { screen: 'reports', id: community.id };
  if (community && kind === 'member_joined') return { screen: 'members', id: community.id };
  if (community && kind === 'made_admin') return { screen: 'community', id: community.id };
  if (kind === 'chat_opened' && hang?.chatId && hang.readerState === 'joined') {
    return { screen: 'chat', id: hang.chatId };
  }
  return hang?.isVisible ? { screen: 'hang', id: hang.id } : { screen: 'updates' };
}

export function presentUpdate(context: Context, row: UpdateRow): Update {
  const actor = row.actor && presentPerson(context, row.actor);
  const change = visibleChange(row);
  const text = describeUpdate(row.kind, {
    name: actor?.displayName ?? 'The host',
    start: visibleStart(row),
    quote: visibleQuote(row),
    state: row.details.state,
    isReturn: row.details.isReturn,
    isWeekly: row.hang?.isWeekly,
    change,
    hasPlaceChanged: row.change?.placeText !== undefined,
    timeZone: row.timeZone,
  });

  return {
    id: row.id,
    kind: row.kind,
    hangId: row.hang?.id ?? null,
    hangTitle: row.hang && visibleTitle(row),
    hangType: row.hang?.type ?? null,
    communityId: row.community?.id ?? null,
    title: visibleTitle(row),
    actor,
    change,
    text,
    url: context.config.publicUrl + linkPath(linkFor(row)),
    createdAt: row.createdAt.toISOString(),
    read: row.read,
  };
}

function writeWhen(row: UpdateRow): string | null {
  if (!row.hang?.isVisible) return null;
  const start = visibleStart(row);
  return start ? `${start} (${row.timeZone})` : 'Finding a time';
}

export function presentUpdatePush(context: Context, row: UpdateRow): UpdatePush {
  const update = presentUpdate(context, row);
  return {
    kind: update.kind,
    updateId: update.id,
    hangId: update.hangId,
    communityId: update.communityId,
    title: update.title,
    body: update.text,
    when: writeWhen(row),
    url: update.url,
    createdAt: update.createdAt,
  };
}
