import type { ErrorBody, ErrorCode } from '@stoopside/contract';
import type { z } from 'zod';

/** A "no" that is meant for the user. Anything else that is thrown is a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(message);
  }

  static from({ code, message, fields }: ErrorBody): Refusal {
    return new Refusal(code, message, fields);
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid_input', message, { [field]: message });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  const message = Object.values(fields)[0] ?? 'Send a JSON object';
  throw new Refusal('invalid_input', message, fields);
}
