/** The host's say over who comes. */
import type {
  Hang as HangReply,
  HostDecision,
  ParticipantState,
  UpdateKind,
} from '@stoopside/contract';
import type { Context } from '../../../context';
import { assertMay } from '../../../policies/hangActions';
import { listAdmissible } from '../../../policies/hangVisibility';
import { personNotFound } from '../../../policies/people';
import { Refusal } from '../../../refusal';
import { recordUpdates } from '../../updates/commands';
import type { Visit } from '../queries/detail';
import { changeHang } from './changeHang';
import { findState, moveTo, settleSeats } from './seats';

interface Outcome {
  state: ParticipantState;
  news: UpdateKind;
}

const APPROVED: Outcome = { state: 'joined', news: 'approved' };
const WAITLISTED: Outcome = { state: 'waitlisted', news: 'waitlisted' };
const DECLINED: Outcome = { state: 'declined', news: 'declined' };
const REMOVED: Outcome = { state: 'declined', news: 'removed' };
const UNINVITED: Outcome = { state: 'left', news: 'invitation_withdrawn' };

/** What each decision does to a person in each state. It does not apply to the states left out. */
const OUTCOMES: Record<HostDecision, Partial<Record<ParticipantState, Outcome>>> = {
  approve: { requested: APPROVED, waitlisted: APPROVED, declined: APPROVED },
  waitlist: { requested: WAITLISTED, declined: WAITLISTED },
  decline: { requested: DECLINED, waitlisted: DECLINED, invited: UNINVITED },
  remove: { joined: REMOVED, waitlisted: DECLINED, invited: UNINVITED },
};

const WHERE_THEY_STAND: Record<ParticipantState, string> = {
  requested: 'They have asked to join, and have no seat yet',
  waitlisted: 'They are on the waitlist already',
  invited: 'They have not answered your invitation yet',
  joined: 'They have a seat already',
  declined: 'You have turned them down already',
  left: 'They have withdrawn from this hang',
};

export function decide(
  context: Context,
  visit: Visit,
  userId: string,
  decision: HostDecision,
): Promise<HangReply> {
  return changeHang(context, visit, 'board', async (hang, standing) => {
    assertMay(decision, standing);
    if (userId === hang.hostId) throw new Refusal('wrong_state', 'The host always has a seat');

    const state = await findState(hang, userId);
    const admissible = await listAdmissible(context, hang, [userId]);
    if (!state || admissible.length === 0) throw personNotFound();

    const outcome = OUTCOMES[decision][state];
    if (!outcome) throw new Refusal('wrong_state', WHERE_THEY_STAND[state]);

    await moveTo(context, hang, userId, outcome.state);
    await recordUpdates(context, hang, { kind: outcome.news, to: [userId], actorId: hang.hostId });
    await settleSeats(context, hang);
  });
}
