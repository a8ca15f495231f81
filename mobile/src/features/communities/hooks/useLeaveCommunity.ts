import type { Community } from '@stoopside/contract';
import { useAsk } from '../../../services';
import { useQuitCommunity } from './useCommunityActions';

interface Leaving {
  askAndLeave: () => void;
  isPending: boolean;
}

/** The only member cannot leave, so they are offered to delete the community. */
export function useLeaveCommunity({ id, name, memberCount }: Community): Leaving {
  const ask = useAsk();
  const isOnlyMember = memberCount === 1;
  const quit = useQuitCommunity(id, isOnlyMember ? 'delete' : 'leave');

  function askAndLeave(): void {
    ask(isOnlyMember ? 'leaveAsOnlyMember' : 'leaveCommunity', { name, onYes: quit.mutate });
  }

  return { askAndLeave, isPending: quit.isPending };
}
