/** Joins the functions that stop several listeners or timers into one. */
export function stopAll(stoppers: (() => void)[]): () => void {
  return () => stoppers.forEach((stop) => stop());
}
