import type { Person } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import type { Action, PagedList } from '../../../core/loadable';
import { useStack } from '../../../core/routes';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import {
  keys,
  refreshAfterAccessChange,
  useAsk,
  usePagedList,
  useServices,
} from '../../../services';

export function useBlockedPeople(): PagedList<Person> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.blocked,
    fetchPage: (cursor) => api.safety.blocked(cursor),
  });
}

/** Blocks after a question, and returns to the tabs: the screens in between may be about them. */
export function useBlock(
  userId: string,
  name: string = t('safety.thisPerson'),
): { askToBlock: () => void; isBlocking: boolean } {
  const { api, queryClient } = useServices();
  const stack = useStack();
  const ask = useAsk();
  const block = useMutation({
    mutationFn: () => api.safety.block(userId),
    onSuccess() {
      stack.navigate('Home', undefined, { pop: true });
      showToast({ message: t('safety.blocked') });
      void refreshAfterAccessChange(queryClient);
    },
  });
  return {
    askToBlock: () => ask('block', { name, onYes: block.mutate }),
    isBlocking: block.isPending,
  };
}

export function useUnblock(userId: string): Action {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.safety.unblock(userId),
    onSuccess: () => refreshAfterAccessChange(queryClient),
  });
}
