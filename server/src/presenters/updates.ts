import type { HangType, PlanChange, Update, UpdateKind, UpdatePush } from '@stoopside/contract';
import type { Context } from '../context';
import { presentPerson, type PersonRow } from './people';
import { describeUpdate, writeTime } from './updateWording';

export interface UpdateRow {
  id: string;
  userId: string;
  kind: UpdateKind;
  change: PlanChange | null;
  read: boolean;
  createdAt: Date;
  hangId: string;
  hangTitle: string;
  hangType: HangType;
  startsAt: Date;
  timeZone: string;
  seesPlace: boolean;
  actor: PersonRow | null;
}

/** Someone who has since lost their seat no longer learns the place from an old update. */
function visibleChange({ change, seesPlace }: UpdateRow): PlanChange | null {
  return change && !seesPlace ? { startsAt: change.startsAt } : change;
}

export function presentUpdate(context: Context, row: UpdateRow): Update {
  const actor = row.actor && presentPerson(context, row.actor);
  const change = visibleChange(row);
  return {
    id: row.id,
    kind: row.kind,
    hangId: row.hangId,
    hangTitle: row.hangTitle,
    hangType: row.hangType,
    actor,
    change,
    text: describeUpdate({ kind: row.kind, actor, change }, row.timeZone),
    createdAt: row.createdAt.toISOString(),
    read: row.read,
  };
}

export function presentUpdatePush(context: Context, row: UpdateRow): UpdatePush {
  return {
    kind: row.kind,
    hangId: row.hangId,
    title: row.hangTitle,
    body: presentUpdate(context, row).text,
    when: `${writeTime(row.startsAt, row.timeZone)} (${row.timeZone})`,
  };
}
