/** For native calls that may never answer. */
export function withTimeout<Result>(work: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The phone did not answer')), timeoutMs);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
