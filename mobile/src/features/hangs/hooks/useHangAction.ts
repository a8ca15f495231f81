import type { Hang } from '@stoopside/contract';
import { useMutation, type MutationScope } from '@tanstack/react-query';
import { isRefusal } from '../../../core/errors';
import type { Action } from '../../../core/loadable';
import { showFailure } from '../../../core/toasts';
import { keys, useServices } from '../../../services';
import type { HangCommand, HangsApi } from '../../../services/api/hangs';
import { playSuccessHaptic } from '../../../services/device/haptics';
import { showChangedHang } from '../liveChanges';

/** A write to a hang, whose reply replaces the copy on screen. Writes in one `scope` take turns. */
export function useHangAction<Input = void>(
  act: (hangs: HangsApi, input: Input) => Promise<Hang>,
  scope?: MutationScope,
): Action<Input, Hang> {
  const services = useServices();
  const { api, refreshSoon } = services;

  return useMutation({
    scope,
    mutationFn: (input) => act(api.hangs, input),
    onSuccess: (hang) => showChangedHang(services, hang),
    onError(error) {
      showFailure(error);
      // A refusal usually means that the hang has changed since it was loaded.
      if (isRefusal(error)) refreshSoon(keys.hangDetails, keys.hangLists);
    },
  });
}

export function useHangCommand(hangId: string, command: HangCommand): Action<void, Hang> {
  return useHangAction((hangs) => hangs.command(hangId, command));
}

export async function withSuccessHaptic(action: Promise<Hang>): Promise<Hang> {
  const hang = await action;
  playSuccessHaptic();
  return hang;
}
