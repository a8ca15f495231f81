import { MutationObserver } from '@tanstack/react-query';
import { createQueryClient } from '../cache/queryClient';

async function finishWrite() {
  const queryClient = createQueryClient();
  const write = new MutationObserver(queryClient, { mutationFn: () => Promise.resolve('Saved') });
  await write.mutate();
  return { queryClient, write };
}

describe('a finished write', () => {
  it('is not kept in the cache', async () => {
    const { queryClient } = await finishWrite();

    expect(queryClient.getMutationCache().getAll()).toEqual([]);
  });

  it('still gives its screen the result', async () => {
    const { write } = await finishWrite();

    expect(write.getCurrentResult()).toMatchObject({ isSuccess: true, data: 'Saved' });
  });
});
