import { useCallback, useRef } from 'react';
import { useServices } from '../services';

const DOUBLE_TAP_MS = 500;

/** Runs the action, unless it came too soon after another. The action reports its own failure. */
export type DoubleTapGuard = (action: () => Promise<unknown>) => void;

/**
 * For a list in which answering a row removes it. The next row then moves under the finger, and
 * the second half of a double tap would answer that one too. All rows share one guard.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const { clock } = useServices().device;
  const isBlocked = useRef(false);

  return useCallback(
    (action) => {
      function unblock(): void {
        isBlocked.current = false;
      }

      if (isBlocked.current) return;
      isBlocked.current = true;
      action().then(() => clock.after(DOUBLE_TAP_MS, unblock), unblock);
    },
    [clock],
  );
}
