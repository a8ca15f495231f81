import type { Arrival, Hang } from '@stoopside/contract';
import type { Action } from '../../../core/loadable';
import { withPosition } from '../withPosition';
import { useHangAction, withSuccessHaptic } from './useHangAction';

export function useAskToJoin(hangId: string): Action<void, Hang> {
  return useHangAction((hangs) =>
    withSuccessHaptic(withPosition((position) => hangs.ask(hangId, { ...position }))),
  );
}

export function useRequestNote(hangId: string): Action<string | null, Hang> {
  return useHangAction((hangs, note) => hangs.ask(hangId, { note }));
}

export function useAcceptInvitation(hangId: string): Action<void, Hang> {
  return useHangAction((hangs) => withSuccessHaptic(hangs.command(hangId, 'accept')));
}

export function useSetArrival(hangId: string): Action<Arrival | null, Hang> {
  return useHangAction((hangs, arrival) => hangs.setArrival(hangId, arrival));
}

/** Each tick sends the whole answer, so quick ticks must reach the server in order. */
export function useSetAvailability(hangId: string): Action<string[], Hang> {
  return useHangAction((hangs, times) => hangs.setAvailability(hangId, times), { id: hangId });
}
