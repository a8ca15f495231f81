import type { ChatFile, FilesFilter } from '@stoopside/contract';
import { useEffect } from 'react';
import type { PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices } from '../../../services';
import { stopAll } from '../../../utils/stopAll';

export function useMyFiles(filter: FilesFilter): PagedList<ChatFile> {
  const { api, live, refreshSoon } = useServices();

  useEffect(() => {
    const refresh = (): void => refreshSoon(keys.allMyFiles);
    return stopAll([
      live.on('message:new', ({ attachment }) => attachment && refresh()),
      live.on('chat:changed', refresh),
      live.on('pins:changed', refresh),
    ]);
  }, [live, refreshSoon]);

  return usePagedList({
    queryKey: keys.myFiles(filter),
    fetchPage: (cursor) => api.files.list(filter, cursor),
    isTransient: Boolean(filter.search ?? filter.family),
  });
}
