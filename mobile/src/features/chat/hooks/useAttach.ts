import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { currentToken } from '../../../core/signIn';
import { useServices } from '../../../services';
import { pickFilesToSend } from '../../files';
import { queueMessage } from '../store/outbox';

/** Queues each picked file as a message of its own. Its result is why any were refused. */
export function useAttach(chatId: string): Action<void, string[]> {
  const { device } = useServices();
  return useMutation({
    async mutationFn() {
      const token = currentToken();
      const { kept, refusals } = await pickFilesToSend(device.files);

      // A pick that outlived its sign-in must not be sent in the next person's name.
      if (token !== currentToken()) {
        await Promise.all(kept.map(({ id }) => device.files.discard(id)));
        return [];
      }
      for (const file of kept) queueMessage(chatId, { file });
      return refusals;
    },
  });
}
