/** For benchmarks: the app's socket, cache, listeners and catch-up, with Activity not drawn. */
import type { Page, Position } from '@stoopside/contract';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createServices, keys, type Services } from '../../../services';
import { toInfiniteOptions, type ListQuery } from '../../../services/cache/listQuery';
import type { Device } from '../../../services/device/types';
import { stopAll } from '../../../utils/stopAll';
import { keepCacheCurrent } from '../signedInWork';

function listsOnActivity({ api }: Services, position: Position): ListQuery<Page<unknown>>[] {
  return [
    { queryKey: keys.board(), fetchPage: () => api.hangs.board(undefined) },
    { queryKey: keys.nearbyBoard(), fetchPage: () => api.hangs.nearby(position, undefined) },
    { queryKey: keys.myHangs('upcoming'), fetchPage: () => api.hangs.mine('upcoming') },
    { queryKey: keys.updates, fetchPage: () => api.updates.list() },
    { queryKey: keys.chats, fetchPage: () => api.chats.list() },
  ];
}

export class HeadlessPhone {
  eventCount = 0;
  readonly stop: () => void;
  private readonly services: Services;
  private readonly shownLists: ListQuery<Page<unknown>>[];

  constructor(apiUrl: string, device: Device, token: string, position: Position) {
    this.services = createServices(apiUrl, device, token);
    this.services.live.socket.onAny(() => (this.eventCount += 1));
    const stoppers = [keepCacheCurrent(this.services)];

    this.shownLists = listsOnActivity(this.services, position);
    for (const list of this.shownLists) {
      const observer = new InfiniteQueryObserver(this.services.queryClient, {
        ...toInfiniteOptions(list),
        // It only spares drawing, and all these phones share one thread.
        structuralSharing: false,
      });
      stoppers.push(observer.subscribe(() => undefined));
    }
    this.stop = stopAll(stoppers);
  }

  /** It is connected and idle, and has loaded each list in view since this time. */
  hasLoadedSince(timeMs: number): boolean {
    const { live, queryClient } = this.services;
    return (
      live.socket.connected &&
      queryClient.isFetching() === 0 &&
      this.shownLists.every(
        ({ queryKey }) => (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > timeMs,
      )
    );
  }
}
