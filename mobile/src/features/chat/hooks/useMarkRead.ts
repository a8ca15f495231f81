import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConnectivity } from '../../../core/connectivity';
import { useServices } from '../../../services';
import { markRead } from '../sync/readMarks';

/** Marks a chat read up to `seq`, while it is on screen. */
export function useMarkRead(chatId: string, seq: number | undefined): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const inForeground = useConnectivity((state) => state.inForeground);

  useEffect(() => {
    if (isFocused && inForeground && seq !== undefined) markRead(services, chatId, seq);
  }, [services, chatId, seq, isFocused, inForeground]);
}
