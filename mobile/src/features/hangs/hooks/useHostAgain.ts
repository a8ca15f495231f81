import { StackActions } from '@react-navigation/native';
import type { Hang } from '@stoopside/contract';
import { useStack } from '../../../core/routes';
import { showHostedAgainAlready } from './useHostActions';

/** Opens the form for the hang that follows this one, or that hang if it has been posted. */
export function useHostAgain({ id, nextHangId }: Hang): () => void {
  const stack = useStack();
  return () => {
    if (nextHangId) {
      showHostedAgainAlready();
      stack.dispatch(StackActions.push('Hang', { hangId: nextHangId }));
    } else {
      stack.navigate('CreateHang', { againFromId: id });
    }
  };
}
