import type { Hang } from '@stoopside/contract';
import { keys, type DetailQuery, type Services } from '../../services';
import { withPosition } from './withPosition';

export function hangQuery({ api }: Services, hangId: string): DetailQuery<Hang> {
  return {
    queryKey: keys.hang(hangId),
    fetch: () => withPosition((position) => api.hangs.get(hangId, position)),
  };
}
