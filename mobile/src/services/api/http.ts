import { REPEAT_HEADER, SECOND_MS, type Created, type ErrorBody } from '@stoopside/contract';
import axios, { isAxiosError, isCancel } from 'axios';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { noteServerAnswers, useConnectivity } from '../../core/connectivity';
import { RequestFailure } from '../../core/errors';
import { headersFor, noteRefusal, type Caller } from '../caller';
import type { ServerClock } from '../serverClock';

// Android has no timeout of its own.
const TIMEOUT_MS = 15 * SECOND_MS;

interface HttpOptions extends Caller {
  /** Each reply sets this clock. */
  clock?: ServerClock;
  /** Each GET waits for this first. */
  beforeRead?: () => Promise<void>;
}

/** The HTTP client of one sign-in. Whatever goes wrong, it rejects with a RequestFailure. */
export class Http {
  readonly baseUrl: string;
  private readonly client: AxiosInstance;
  private isClosed = false;

  constructor(private readonly options: HttpOptions) {
    this.baseUrl = options.apiUrl;
    this.client = axios.create({
      baseURL: options.apiUrl,
      headers: headersFor(options),
      timeout: TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  /** Fails every request from now on, so that no late reply reaches the next person's screens. */
  close(): void {
    this.isClosed = true;
  }

  async request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const { data } = await this.send<Reply>(config);
    return data;
  }

  async get<Reply>(url: string, params?: object): Promise<Reply> {
    await this.options.beforeRead?.();
    return this.request({ method: 'GET', url, params });
  }

  post<Reply = void>(url: string, data?: object): Promise<Reply> {
    return this.request({ method: 'POST', url, data });
  }

  /** A POST whose `data` has a `clientId`. */
  async create<Reply>(url: string, data: object): Promise<Created<Reply>> {
    const response = await this.send<Reply>({ method: 'POST', url, data });
    return { created: response.data, isRepeat: REPEAT_HEADER in response.headers };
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

  private async send<Reply>(config: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
    if (this.isClosed || !useConnectivity.getState().hasNetwork) throw new RequestFailure();

    const syncClock = this.options.clock?.startSync();
    const response = await this.client.request<Reply>(config).catch((error: unknown) => {
      throw this.toFailure(error);
    });
    if (this.isClosed) throw new RequestFailure();

    noteServerAnswers(true);
    syncClock?.(String(response.headers.date));
    return response;
  }

  private toFailure(error: unknown): RequestFailure {
    if (this.isClosed || isCancel(error)) return new RequestFailure();

    // Anything without our error body, such as a proxy's or a captive portal's page, is no answer.
    const body = isAxiosError<{ error?: ErrorBody } | null>(error)
      ? error.response?.data?.error
      : undefined;
    noteServerAnswers(body !== undefined);
    if (body) noteRefusal(this.options, body);
    return new RequestFailure(body);
  }
}
