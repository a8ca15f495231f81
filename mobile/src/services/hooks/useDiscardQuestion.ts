import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStack } from '../../core/routes';
import { useAsk } from './useAsk';

/** Asks before leaving a form with unsaved changes. Call the function returned once it is saved. */
export function useDiscardQuestion(hasChanges: boolean): () => void {
  const stack = useStack();
  const ask = useAsk();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => stack.dispatch(data.action);
    if (isSaved.current) leave();
    else ask('discard', { onYes: leave });
  });

  return () => {
    isSaved.current = true;
  };
}
