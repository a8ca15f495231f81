/** The host's say over who comes. */
import type {
  Hang as HangReply,
  HostDecision,
  ParticipantState,
  HangUpdateKind,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import type { HangParticipant } from '../../../db/models';
import { assertMay } from '../../../policies/hangActions';
import { listAdmissible } from '../../../policies/hangVisibility';
import { personNotFound } from '../../../policies/people';
import { Refusal } from '../../../refusal';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { recipientsOfMove } from './liveEvents';
import { findParticipant, moveTo, settleSeats, type ParticipantFields } from './seats';

interface Outcome {
  state: ParticipantState;
  news: HangUpdateKind;
  fields?: ParticipantFields;
}

const APPROVED: Outcome = { state: 'joined', news: 'approved' };
const WAITLISTED: Outcome = { state: 'waitlisted', news: 'waitlisted' };
const DECLINED: Outcome = { state: 'declined', news: 'declined' };
const TAKEN_OFF_WAITLIST: Outcome = { ...DECLINED, fields: { excluded: true } };
const REMOVED: Outcome = { state: 'declined', news: 'removed', fields: { excluded: true } };
const UNINVITED: Outcome = {
  state: 'left',
  news: 'invitation_withdrawn',
  fields: { excluded: true, leftReason: 'uninvited' },
};

/** What each decision does to a person in each state. It does not apply to the states left out. */
const OUTCOMES: Record<HostDecision, Partial<Record<ParticipantState, Outcome>>> = {
  approve: { requested: APPROVED, waitlisted: APPROVED, declined: APPROVED },
  waitlist: { requested: WAITLISTED, declined: WAITLISTED },
  decline: { requested: DECLINED, waitlisted: DECLINED, invited: UNINVITED },
  remove: { joined: REMOVED, waitlisted: TAKEN_OFF_WAITLIST, invited: UNINVITED },
};

const REFUSALS: Record<ParticipantState, string> = {
  requested: 'They have asked to join, and have no seat yet',
  waitlisted: 'They are on the waitlist already',
  invited: 'They have not answered your invitation yet',
  joined: 'They have a seat already',
  declined: 'You have turned them down already',
  left: 'They have withdrawn from this hang',
};

function findOutcome(decision: HostDecision, participant: HangParticipant): Outcome | undefined {
  const { state, invitedAt, excluded } = participant;
  // Someone who said no can still change their mind, so their invitation can still be withdrawn.
  const isStillOnList = state === 'left' && invitedAt !== null && !excluded;
  return decision === 'remove' && isStillOnList ? UNINVITED : OUTCOMES[decision][state];
}

export function decide(
  context: Context,
  lookup: HangLookup,
  userId: string,
  decision: HostDecision,
): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    assertMay(decision, facts);
    if (userId === hang.hostId) throw new Refusal('wrong_state', 'The host always has a seat');

    const participant = await findParticipant(hang, userId);
    const admissible = await listAdmissible(context, hang, [userId]);
    if (!participant || admissible.length === 0) throw personNotFound();

    const outcome = findOutcome(decision, participant);
    if (!outcome) throw new Refusal('wrong_state', REFUSALS[participant.state]);

    await moveTo(context, hang, [userId], outcome.state, outcome.fields);
    await recordUpdates(context, hang, { kind: outcome.news, to: [userId], actorId: hang.hostId });
    await settleSeats(context, hang);
    return recipientsOfMove(hang, userId, participant.state, outcome.state);
  });
}
