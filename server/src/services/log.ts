import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an error's kind and where it was thrown. Its message and other fields can quote a query's
 * values or an e-mail address.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, parent } = error as { code?: string; parent?: { code?: string } };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  return { type: error.name, code: parent?.code ?? code, at: frames?.map((line) => line.trim()) };
}

export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
