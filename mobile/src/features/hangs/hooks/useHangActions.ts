import type {
  Arrival,
  Hang,
  HangChanges,
  HostDecision,
  NewHang,
  Person,
} from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import { isRefusal, messageOf } from '../../../core/errors';
import type { Action } from '../../../core/loadable';
import { showFailure, showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, useServices } from '../../../services';
import type { HangCommand, HangsApi } from '../../../services/api/hangs';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { showChangedHang } from '../liveChanges';
import { positionForVisit } from '../nearby';

function useHangAction<Input = void>(
  act: (hangs: HangsApi, input: Input) => Promise<Hang>,
): Action<Input, Hang> {
  const services = useServices();
  const { api, refreshSoon } = services;

  return useMutation({
    mutationFn: (input) => act(api.hangs, input),
    onSuccess: (hang) => showChangedHang(services, hang),
    onError(error) {
      // A refusal means that the hang changed under the tap: say how, and show it as it is now.
      showFailure(error);
      if (isRefusal(error)) refreshSoon(keys.hangDetails, keys.hangLists);
    },
  });
}

async function withHaptics(action: Promise<Hang>): Promise<Hang> {
  const hang = await action;
  playSuccessHaptic();
  return hang;
}

export function useAskToJoin(hangId: string): Action<void, Hang> {
  const { queryClient } = useServices();
  return useHangAction(async (hangs) => {
    const position = await positionForVisit(queryClient, hangId);
    return withHaptics(hangs.ask(hangId, { ...position }));
  });
}

export function useRequestNote(hangId: string): Action<string | null, Hang> {
  return useHangAction((hangs, note) => hangs.ask(hangId, { note }));
}

export function useHangCommand(hangId: string, command: HangCommand): Action<void, Hang> {
  return useHangAction((hangs) => {
    const action = hangs.command(hangId, command);
    return command === 'accept' ? withHaptics(action) : action;
  });
}

export function useDecision(hangId: string, userId: string): Action<HostDecision, Hang> {
  return useHangAction((hangs, decision) => {
    const action = hangs.decide(hangId, userId, decision);
    return decision === 'approve' ? withHaptics(action) : action;
  });
}

export function useSetArrival(hangId: string): Action<Arrival | null, Hang> {
  return useHangAction((hangs, arrival) => hangs.setArrival(hangId, arrival));
}

function invite(hangs: HangsApi, hangId: string, people: Person[]): Promise<Hang> {
  return hangs.invite(
    hangId,
    people.map((person) => person.id),
  );
}

export function useInvite(hangId: string): Action<Person[], Hang> {
  return useHangAction((hangs, people) => invite(hangs, hangId, people));
}

export function useEditHang(hangId: string): Action<HangChanges, Hang> {
  return useHangAction((hangs, changes) => hangs.edit(hangId, changes));
}

export function usePostHang(): Action<{ hang: NewHang; invitees: Person[] }, Hang> {
  return useHangAction(async (hangs, { hang, invitees }) => {
    const posted = await hangs.create(hang);
    if (invitees.length === 0) return posted;

    // The hang is up either way. Failing here would tempt the host to post it a second time.
    return invite(hangs, posted.id, invitees).catch((error: unknown) => {
      showToast({
        tone: 'danger',
        title: t('hangForm.invitationsNotSent'),
        message: messageOf(error),
      });
      return posted;
    });
  });
}
