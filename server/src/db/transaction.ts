/** Every query made inside `inTransaction` joins it by itself, so none can be left out. */
import { AsyncLocalStorage } from 'node:async_hooks';
import type { Context } from '../context';
import { isDeadlock } from './sql';

const MAX_TRIES = 3;

type Effect = [name: string, task: () => unknown];

const scope = new AsyncLocalStorage<Map<string, unknown>>();

/** The shape that `Sequelize.useCLS` asks for. */
export const transactionNamespace = {
  run: (callback: () => void) => scope.run(new Map(), callback),
  bind: (callback: () => void) => AsyncLocalStorage.bind(callback),
  get: (key: string) => scope.getStore()?.get(key),
  set: (key: string, value: unknown) => scope.getStore()?.set(key, value),
};

async function runOnce<Result>(context: Context, work: () => Promise<Result>): Promise<Result> {
  const effects: Effect[] = [];
  const result = await context.db.transaction(() => {
    scope.getStore()?.set('effects', effects);
    return work();
  });
  for (const [name, task] of effects) context.background.run(name, task);
  return result;
}

/** `work` runs again if PostgreSQL rolls it back to end a deadlock. */
export async function inTransaction<Result>(
  context: Context,
  work: () => Promise<Result>,
): Promise<Result> {
  if (scope.getStore()) throw new Error('A nested transaction could wait for its own parent');

  for (let tries = 1; tries < MAX_TRIES; tries += 1) {
    try {
      return await runOnce(context, work);
    } catch (error) {
      if (!isDeadlock(error)) throw error;
    }
  }
  return runOnce(context, work);
}

/** Puts off a side effect until the transaction has committed. A rollback drops it. */
export function afterCommit(...effect: Effect): void {
  const effects = scope.getStore()?.get('effects') as Effect[] | undefined;
  if (!effects) throw new Error('There is no transaction to wait for');
  effects.push(effect);
}
