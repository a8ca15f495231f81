import type { Background } from '../services/background';

export interface TaskLine {
  add: (task: () => Promise<void>) => void;
  length: () => number;
}

/** Runs tasks one after another, so that messages are handled in the order they came. */
export function createTaskLine(background: Background, name: string): TaskLine {
  const waiting: (() => Promise<void>)[] = [];

  function runFirst(): void {
    background.run(name, async () => {
      try {
        await waiting[0]?.();
      } finally {
        waiting.shift();
        if (waiting.length > 0) runFirst();
      }
    });
  }

  return {
    add(task) {
      waiting.push(task);
      if (waiting.length === 1) runFirst();
    },
    length: () => waiting.length,
  };
}
