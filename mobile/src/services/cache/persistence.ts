/** Keeps the lists that are worth reading offline in AsyncStorage, within a bounded size. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, DEFAULT_PAGE_SIZE, SECOND_MS } from '@stoopside/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  partialMatchKey,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { useConnectivity } from '../../core/connectivity';
import { latestOf, type History } from '../../core/history';
import { stopAll } from '../../utils/stopAll';
import { keys } from './keys';

type StoredQuery = DehydratedState['queries'][number];

const CACHE_KEY = 'stoopside.cache';
/** Raise it when a stored reply's shape changes. The old cache is then dropped and fetched again. */
const CACHE_FORMAT = '2';
// Android holds about 2 MB in one entry, and a character takes up to three bytes.
const MAX_STORED_CHARACTERS = 600_000;
const SAVE_DELAY_MS = SECOND_MS;

function isSameKey(a: QueryKey, b: QueryKey): boolean {
  return partialMatchKey(a, b) && partialMatchKey(b, a);
}

/** The most needed come first. It is -1 for a query that is not stored. */
function rankOf(queryKey: QueryKey): number {
  const [, id = '', communityId = ''] = queryKey.map(String);
  const keptOffline = [
    keys.myHangs('upcoming'),
    keys.myHangs('past'),
    keys.chats,
    keys.myCommunities,
    keys.crew,
    keys.board(),
    keys.nearbyBoard(),
    keys.updates,
    keys.chat(id),
    keys.pins(id),
    keys.chatFiles(id),
    keys.members(id),
    keys.communityHangs(communityId, 'upcoming'),
    keys.communityHangs(communityId, 'past'),
    keys.history(id),
    keys.myFiles({}),
    keys.hang(id),
  ];
  return keptOffline.findIndex((key) => isSameKey(key, queryKey));
}

export function isKeptOffline(queryKey: QueryKey): boolean {
  return rankOf(queryKey) !== -1;
}

function shorten({ queryKey, queryType, state }: StoredQuery): unknown {
  if (partialMatchKey(queryKey, keys.histories)) {
    return latestOf(state.data as History, DEFAULT_PAGE_SIZE);
  }
  if (queryType !== 'infinite') return state.data;

  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 2), pageParams: pageParams.slice(0, 2) };
}

function serialize(client: PersistedClient): string {
  const byNeed = [...client.clientState.queries].sort(
    (a, b) =>
      rankOf(a.queryKey) - rankOf(b.queryKey) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );

  const queries: StoredQuery[] = [];
  let room = MAX_STORED_CHARACTERS;
  for (const query of byNeed) {
    const stored: StoredQuery = {
      ...query,
      state: {
        ...query.state,
        data: shorten(query),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    };
    const size = JSON.stringify(stored).length;
    if (size > room) continue;
    room -= size;
    queries.push(stored);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: CACHE_KEY,
  serialize,
  // Its own delay cannot be cancelled, so a write could land after a sign-out.
  throttleTime: 0,
});

/** What is restored counts as stale, since the app heard no events while it was closed. */
export async function restoreCache(queryClient: QueryClient): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: CACHE_FORMAT,
    maxAge: 30 * DAY_MS,
  });
  await queryClient.invalidateQueries();
}

export function eraseStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}

function storeCache(queryClient: QueryClient): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: CACHE_FORMAT,
    dehydrateOptions: {
      // The default keeps only successes, so one start without a server would empty the store.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && isKeptOffline(queryKey),
      shouldDehydrateMutation: () => false,
    },
  });
}

/** Stores the cache shortly after each change. Returns a function that stops doing so. */
export function keepStoringCache(queryClient: QueryClient): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function storeNow(): void {
    clearTimeout(timer);
    timer = undefined;
    void storeCache(queryClient);
  }

  return stopAll([
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') timer ??= setTimeout(storeNow, SAVE_DELAY_MS);
    }),
    // Timers stand still in the background, where the app may be ended.
    useConnectivity.subscribe(({ inForeground }, previous) => {
      if (previous.inForeground && !inForeground) storeNow();
    }),
    () => clearTimeout(timer),
  ]);
}
