/** What the HTTP client and the socket have in common. */
import { APP_VERSION_HEADER, type ErrorBody } from '@stoopside/contract';
import { useConnectivity } from '../core/connectivity';
import { currentToken, endSession } from '../core/signIn';

export interface Caller {
  apiUrl: string;
  appVersion: string;
  /** Absent while nobody is signed in. */
  token?: string;
}

export function headersFor({ appVersion, token }: Caller): Record<string, string> {
  return { [APP_VERSION_HEADER]: appVersion, ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Acts on the two refusals that concern the whole app, and not just one request. */
export function noteRefusal({ token }: Caller, { code }: ErrorBody): void {
  if (code === 'app_outdated') useConnectivity.setState({ isAppOutdated: true });
  if (code === 'not_signed_in' && token === currentToken()) endSession();
}
