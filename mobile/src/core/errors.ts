import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@stoopside/contract';
import { t } from '../i18n';

/** The server's "no", or `offline` when no answer came. Its message is fit to show. */
export class RequestFailure extends Error {
  readonly code: ErrorCode | 'offline';
  readonly fields: Record<string, string>;

  constructor(body?: ErrorBody) {
    super(body?.message ?? t('common.unreachable'));
    this.name = 'RequestFailure';
    this.code = body?.code ?? 'offline';
    this.fields = body?.fields ?? {};
  }
}

/** The same request may work later: with a network, a mended server or an updated app. */
export function isTemporaryFailure(error: unknown): boolean {
  if (!(error instanceof RequestFailure)) return false;
  const { code } = error;
  return code === 'offline' || code === 'app_outdated' || ERROR_STATUS[code] >= 500;
}

/** A rule said no, so asking again would change nothing. */
export function isRefusal(error: unknown): boolean {
  return error instanceof RequestFailure && !isTemporaryFailure(error);
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestFailure && error.code === code;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : t('common.wentWrong');
}
