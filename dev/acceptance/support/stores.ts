/** Lets a test empty the app's memory, as the end of its process would. */
import type * as Zustand from 'zustand';

const resetters: (() => void)[] = [];

export function trackStores(zustand: typeof Zustand): object {
  function createTracked<State>(creator: Zustand.StateCreator<State>): Zustand.StoreApi<State> {
    return zustand.create<State>((set, get, store) => {
      // This `set` is from before any middleware, so a reset writes nothing to storage.
      resetters.push(() => set(store.getInitialState(), true));
      return creator(set, get, store);
    });
  }

  return {
    ...zustand,
    create: <State>(creator?: Zustand.StateCreator<State>) =>
      creator ? createTracked(creator) : createTracked,
  };
}

export function resetStores(): void {
  for (const reset of resetters) reset();
}
