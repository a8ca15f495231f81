import type { ErrorBody } from '@stoopside/contract';

export type Query = Record<string, string | number | boolean | undefined>;

export interface RefusalReply extends ErrorBody {
  status: number;
}

/** What a client's call rejects with: `rejects.toMatchObject({ status: 409 })`. */
export class Refused extends Error implements RefusalReply {
  readonly code: ErrorBody['code'];
  readonly fields: ErrorBody['fields'];

  constructor(
    readonly status: number,
    { code, message, fields }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export class HttpClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** The raw response, whatever its status. A body that is not a form goes as JSON. */
  fetch(method: string, path: string, body?: unknown): Promise<Response> {
    const headers = new Headers(this.token ? { Authorization: `Bearer ${this.token}` } : {});
    if (body instanceof FormData) return fetch(this.url + path, { method, headers, body });

    if (body !== undefined) headers.set('Content-Type', 'application/json');
    return fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
  }

  async call<Reply = void>(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await this.fetch(method, path, body);
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw new Refused(response.status, (reply as { error: ErrorBody }).error);
    return reply as Reply;
  }

  get<Reply>(path: string, query: Query = {}): Promise<Reply> {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
    return this.call('GET', given.length > 0 ? `${path}?${search.toString()}` : path);
  }
}

export function fileForm(fileName: string, content: Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([content as Uint8Array<ArrayBuffer>]), fileName);
  return form;
}
