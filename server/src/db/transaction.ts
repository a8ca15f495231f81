/** Every query made inside `inTransaction` joins it by itself, so none can be left out. */
import { AsyncLocalStorage } from 'node:async_hooks';
import type { Context } from '../context';

type Effect = [name: string, task: () => unknown];

const scope = new AsyncLocalStorage<Map<string, unknown>>();

/** The shape that `Sequelize.useCLS` asks for. */
export const transactionNamespace = {
  run: (callback: () => void) => scope.run(new Map(), callback),
  bind: (callback: () => void) => AsyncLocalStorage.bind(callback),
  get: (key: string) => scope.getStore()?.get(key),
  set: (key: string, value: unknown) => scope.getStore()?.set(key, value),
};

export async function inTransaction<Result>(
  context: Context,
  work: () => Promise<Result>,
): Promise<Result> {
  if (scope.getStore()) throw new Error('A nested transaction could wait for its own parent');

  const effects: Effect[] = [];
  const result = await context.db.transaction(() => {
    scope.getStore()?.set('effects', effects);
    return work();
  });
  for (const [name, task] of effects) context.background.run(name, task);
  return result;
}

/** Puts off a side effect until the transaction has committed. A rollback drops it. */
export function afterCommit(...effect: Effect): void {
  const effects = scope.getStore()?.get('effects') as Effect[] | undefined;
  if (!effects) throw new Error('There is no transaction to wait for');
  effects.push(effect);
}
