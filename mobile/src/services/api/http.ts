import { SECOND_MS, type ErrorBody } from '@stoopside/contract';
import axios, { isAxiosError, isCancel, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { noteServerAnswers, useConnectivity } from '../../core/connectivity';
import { RequestFailure } from '../../core/errors';
import { authorizationHeader, currentToken, endSession } from '../../core/signIn';

// Android has no timeout of its own.
const TIMEOUT_MS = 15 * SECOND_MS;

function toFailure(error: unknown): RequestFailure {
  // Anything without our error body, such as a proxy's or a captive portal's page, is no answer.
  const body = isAxiosError<{ error?: ErrorBody } | null>(error)
    ? error.response?.data?.error
    : undefined;
  if (!isCancel(error)) noteServerAnswers(body !== undefined);
  return new RequestFailure(body);
}

/** The one HTTP client. Whatever goes wrong, it rejects with a RequestFailure. */
export class Http {
  private readonly client: AxiosInstance;

  constructor(readonly baseUrl: string) {
    this.client = axios.create({
      baseURL: baseUrl,
      timeout: TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  async request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    if (!useConnectivity.getState().hasNetwork) throw new RequestFailure();

    const token = currentToken();
    const headers = authorizationHeader();
    const response = await this.client
      .request<Reply>({ ...config, headers })
      .catch((error: unknown) => {
        const failure = toFailure(error);
        if (failure.code === 'not_signed_in' && token === currentToken()) endSession();
        throw failure;
      });

    noteServerAnswers(true);
    // A reply that outlived its sign-in must not reach the next person's screens.
    if (token !== currentToken()) throw new RequestFailure();
    return response.data;
  }

  get<Reply>(url: string, params?: object): Promise<Reply> {
    return this.request({ method: 'GET', url, params });
  }

  post<Reply = void>(url: string, data?: object): Promise<Reply> {
    return this.request({ method: 'POST', url, data });
  }

  put<Reply = void>(url: string, data?: object): Promise<Reply> {
    return this.request({ method: 'PUT', url, data });
  }

  patch<Reply>(url: string, data: object): Promise<Reply> {
    return this.request({ method: 'PATCH', url, data });
  }

  delete<Reply = void>(url: string): Promise<Reply> {
    return this.request({ method: 'DELETE', url });
  }
}
