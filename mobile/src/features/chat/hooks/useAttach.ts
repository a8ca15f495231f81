import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { useServices } from '../../../services';
import { pickFilesToSend } from '../../files';
import { queueMessage } from '../store/outbox';

/** Queues each picked file as a message of its own. Its result is why any were refused. */
export function useAttach(chatId: string): Action<void, string[]> {
  const { device } = useServices();
  return useMutation({
    async mutationFn() {
      const { kept, refusals } = await pickFilesToSend(device.files);
      for (const file of kept) queueMessage(chatId, { file });
      return refusals;
    },
  });
}
