import { useState } from 'react';
import { isRefusal } from '../../core/errors';

interface QueryOutcome {
  data: unknown;
  error: Error | null;
  isFetched: boolean;
}

/** react-query forgets an error while it asks again. Here a refusal stands until data comes. */
export function useStandingError({ data, error, isFetched }: QueryOutcome): Error | null {
  const [refusal, setRefusal] = useState<Error | null>(null);
  const latest = isRefusal(error) ? error : refusal;
  const standing = isFetched && data === undefined ? latest : null;
  if (standing !== refusal) setRefusal(standing);
  return standing ?? error;
}
