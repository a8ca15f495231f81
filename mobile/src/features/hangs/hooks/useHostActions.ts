import type { Cancellation, Hang, HangChanges, HostDecision, Person } from '@stoopside/contract';
import type { Action } from '../../../core/loadable';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useClientId, useServices } from '../../../services';
import { toNewHang, type HangFormValues } from '../formValues';
import { describeWhoWasTold } from '../wording';
import { useHangAction, withSuccessHaptic } from './useHangAction';

export function showHostedAgainAlready(): void {
  showToast({ tone: 'warm', message: t('hangs.hostedAgainAlready') });
}

export function usePostHang(): Action<HangFormValues, Hang> {
  const { clock } = useServices();
  const { submit } = useClientId();
  return useHangAction((hangs, values) =>
    submit(values, async (clientId) => {
      const result = await hangs.create({ ...toNewHang(values, clock.now()), clientId });
      if (result.isRepeat && values.hostAgainOf) showHostedAgainAlready();
      return result;
    }),
  );
}

export function useEditHang(hangId: string): Action<HangChanges, Hang> {
  return useHangAction((hangs, changes) => hangs.edit(hangId, changes));
}

export function useOpenToCommunity(hangId: string): Action<void, Hang> {
  return useHangAction(async (hangs) => {
    const hang = await hangs.edit(hangId, { inviteOnly: false });
    showToast({ tone: hang.communityTold ? 'good' : 'warm', message: describeWhoWasTold(hang) });
    return hang;
  });
}

export function useCancelHang(hangId: string): Action<Cancellation, Hang> {
  return useHangAction(async (hangs, cancellation) => {
    const hang = await hangs.cancel(hangId, cancellation);
    showToast({ message: hang.weekly ? t('cancelHang.skipped') : t('cancelHang.done') });
    return hang;
  });
}

export function useTellGuests(hangId: string): Action<string, Hang> {
  const { submit, wasEarlierTry } = useClientId();
  return useHangAction(async (hangs, text) => {
    const hang = await submit({ text }, (clientId) => hangs.announce(hangId, { text, clientId }));
    if (!wasEarlierTry()) showToast({ message: t('tellGuests.sent') });
    return hang;
  });
}

export function usePickTime(hangId: string): Action<string, Hang> {
  return useHangAction((hangs, startsAt) => withSuccessHaptic(hangs.pickTime(hangId, startsAt)));
}

export function useDecision(hangId: string, userId: string): Action<HostDecision, Hang> {
  return useHangAction((hangs, decision) => {
    const action = hangs.decide(hangId, userId, decision);
    return decision === 'approve' ? withSuccessHaptic(action) : action;
  });
}

export function useInvite(hangId: string): Action<Person[], Hang> {
  return useHangAction((hangs, people) => {
    const userIds = people.map((person) => person.id);
    return hangs.invite(hangId, userIds);
  });
}
