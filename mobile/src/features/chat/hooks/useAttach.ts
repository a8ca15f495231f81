import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import type { KeptFile } from '../../../core/outgoingFile';
import { currentToken } from '../../../core/signIn';
import { useServices } from '../../../services';
import { pickFilesToSend } from '../../files';

/** Opens the picker, and hands on the files that may be sent. Its result is why any were refused. */
export function useAttach(onPicked: (files: KeptFile[]) => void): Action<void, string[]> {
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
      onPicked(kept);
      return refusals;
    },
  });
}
