import type { Logger } from 'pino';

/** Work that a reply does not wait for, and whose failure does not fail the action. */
export interface Background {
  run: (name: string, task: () => unknown) => void;
  /** Resolves once nothing is running. */
  settled: () => Promise<void>;
}

export function createBackground(log: Logger): Background {
  const running = new Set<Promise<unknown>>();

  return {
    run(name, task) {
      const work = Promise.resolve()
        .then(task)
        .catch((error: unknown) => log.error({ error, task: name }, 'background task failed'))
        .finally(() => running.delete(work));
      running.add(work);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
