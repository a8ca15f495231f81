/** For background work that a later event repeats anyway, or whose failure a screen already shows. */
export function ignoreFailure(work: Promise<unknown>): void {
  work.catch(() => undefined);
}
