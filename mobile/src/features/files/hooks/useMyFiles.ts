import type { ChatFile, FilesFilter } from '@stoopside/contract';
import type { PagedList } from '../../../core/loadable';
import { keys, usePagedList, useServices } from '../../../services';

export function useMyFiles(filter: FilesFilter): PagedList<ChatFile> {
  const { api } = useServices();
  return usePagedList({
    queryKey: keys.myFiles(filter),
    fetchPage: (cursor) => api.files.list(filter, cursor),
    isTransient: Boolean(filter.search ?? filter.family),
  });
}
