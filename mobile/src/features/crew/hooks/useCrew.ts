import type {
  Connection,
  ConnectionsQuery,
  CrewMember,
  CrewSuggestion,
  Person,
} from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import type { Action, PagedList } from '../../../core/loadable';
import { showFailure, showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, usePagedList, useServices, type Services } from '../../../services';
import { lastPosition } from '../../location';

/** The whole Crew, so that search works on the phone, offline too. */
export function useCrew(): PagedList<CrewMember> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.crew,
    fetchPage: (cursor) => api.people.crew(lastPosition(), cursor),
    eagerPages: Infinity,
  });
}

export function useSuggestions(hangId?: string): PagedList<CrewSuggestion> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.suggestions(hangId),
    fetchPage: (cursor) => api.people.suggestions(hangId, cursor),
  });
}

export function useConnections(filter: Partial<ConnectionsQuery>): PagedList<Connection> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.connections(filter),
    fetchPage: (cursor) => api.people.connections(filter, cursor),
    isTransient: true,
  });
}

async function changeCrew({ queryClient }: Services, change: Promise<void>): Promise<void> {
  await change;
  // Hangs mark who is from your Crew.
  void queryClient.invalidateQueries({ queryKey: keys.hangLists });
  void queryClient.invalidateQueries({ queryKey: keys.hangDetails });
  await queryClient.invalidateQueries({ queryKey: keys.people });
}

export function useAddToCrew({ id }: Person): Action {
  const services = useServices();
  return useMutation({ mutationFn: () => changeCrew(services, services.api.people.addToCrew(id)) });
}

function offerUndo(message: string, undo: () => Promise<void>): void {
  const action = { label: t('common.undo'), onPress: () => void undo().catch(showFailure) };
  showToast({ tone: 'warm', message, action });
}

export function useRemoveFromCrew({ id, displayName: name }: Person): Action {
  const services = useServices();
  const { people } = services.api;
  return useMutation({
    mutationFn: () => changeCrew(services, people.removeFromCrew(id)),
    onSuccess: () =>
      offerUndo(t('crew.removed', { name }), () => changeCrew(services, people.undoRemoval(id))),
  });
}

async function changeSuggestions({ queryClient }: Services, change: Promise<void>): Promise<void> {
  await change;
  await queryClient.invalidateQueries({ queryKey: keys.people });
}

export function useDismissSuggestion({ id, displayName: name }: Person): Action {
  const services = useServices();
  const { people } = services.api;
  return useMutation({
    mutationFn: () => changeSuggestions(services, people.dismissSuggestion(id)),
    onSuccess: () =>
      offerUndo(t('crew.dismissed', { name }), () =>
        changeSuggestions(services, people.undoDismissal(id)),
      ),
  });
}
