import type { UseMutationResult } from '@tanstack/react-query';

/** A write as screens see it. Its failure shows as a toast, unless its hook says otherwise. */
export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Server data as screens see it. Cached `data` stays while a later load fails. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Waiting for a network. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface PagedList<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}
