import { useMutation, useQuery } from '@tanstack/react-query';
import { withOlderPage, type History } from '../../../core/history';
import type { Loadable } from '../../../core/loadable';
import { keys, useServices, useStandingError } from '../../../services';
import { historyQuery } from '../sync/historyQuery';

interface LoadableHistory extends Loadable<History> {
  isLoadingOlder: boolean;
  loadOlder: () => void;
}

export function useHistory(chatId: string): LoadableHistory {
  const services = useServices();
  const query = useQuery(historyQuery(services, chatId));
  const error = useStandingError(query);
  const { data, isPaused, refetch } = query;

  const older = useMutation({
    mutationFn: (before: number) => services.api.chats.messages(chatId, before),
    onSuccess(page, before) {
      services.queryClient.setQueryData<History>(keys.history(chatId), (held) => {
        // The history may have been replaced while the page was on its way.
        const stillFits = held?.revision === page.revision && held.messages[0]?.seq === before;
        return stillFits ? withOlderPage(held, page) : held;
      });
    },
    // The Offline strip says why, and the next scroll to the top tries again.
    onError: undefined,
  });

  function loadOlder(): void {
    const oldest = data?.messages[0];
    if (oldest && data.hasOlder && !older.isPending) older.mutate(oldest.seq);
  }

  return { data, error, isPaused, refetch, isLoadingOlder: older.isPending, loadOlder };
}
