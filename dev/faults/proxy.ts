/** A TCP proxy on loopback, whose connections a test can break. */
import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { Transform } from 'node:stream';

const REQUEST_LINE = /(GET|POST|PUT|PATCH|DELETE) \/(?!socket\.io)[^?\s]*/g;

export interface Proxy {
  port: number;
  /** Closes every connection, new ones too, as a restart of the other side does. */
  cut: () => void;
  /** Passes nothing on and closes nothing, as a lost network does. */
  silence: () => void;
  /** What is sent still arrives, on new connections too, and nothing comes back. */
  loseReplies: () => void;
  /** Holds up each connection on which a client sends this text. The others go on. */
  holdAt: (text: string) => void;
  isHolding: () => boolean;
  /** Closes each connection on which a client sends this text. The others go on. */
  cutAt: (text: string) => void;
  /** New and held connections work again. Those that were cut or silenced stay dead. */
  restore: () => void;
  /** Whether a client has sent this text through. */
  hasCarried: (text: string) => boolean;
  timesCarried: (text: string) => number;
  /** The method and path of each HTTP request that a client has sent. */
  requests: () => string[];
  close: () => Promise<void>;
}

export async function startProxy(target: NetConnectOpts): Promise<Proxy> {
  const clients = new Set<Socket>();
  const upstreams = new Map<Socket, Socket>();
  const silenced: Socket[] = [];
  const carried: Buffer[] = [];
  let state: 'open' | 'oneWay' | 'cut' | 'silent' = 'open';
  let holdText: string | undefined;
  let cutText: string | undefined;
  const held: (() => void)[] = [];

  function createGate(client: Socket): Transform {
    return new Transform({
      transform(chunk: Buffer, _encoding, pass) {
        if (cutText && chunk.includes(cutText)) client.destroy();
        else if (holdText && chunk.includes(holdText)) held.push(() => pass(null, chunk));
        else pass(null, chunk);
      },
    });
  }

  function forward(client: Socket): void {
    const upstream = connect(target).setNoDelay();
    upstreams.set(client, upstream);
    upstream.on('error', () => client.destroy());
    client.on('close', () => upstream.destroy());
    client.on('data', (chunk) => carried.push(chunk));
    client.pipe(createGate(client)).pipe(upstream);
    if (state === 'open') upstream.pipe(client);
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    clients.add(client);
    client.on('error', () => client.destroy());
    if (state === 'open' || state === 'oneWay') forward(client);
    if (state === 'cut') client.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut(): void {
    state = 'cut';
    for (const client of clients) client.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    cut,
    silence() {
      state = 'silent';
      for (const [client, upstream] of upstreams) {
        client.unpipe();
        upstream.unpipe(client);
        silenced.push(upstream);
      }
    },
    loseReplies() {
      state = 'oneWay';
      for (const [client, upstream] of upstreams) upstream.unpipe(client);
    },
    holdAt(text) {
      holdText = text;
    },
    isHolding: () => held.length > 0,
    cutAt(text) {
      cutText = text;
    },
    restore() {
      state = 'open';
      holdText = undefined;
      cutText = undefined;
      for (const release of held.splice(0)) release();
      for (const upstream of silenced.splice(0)) upstream.destroy();
    },
    hasCarried: (text) => Buffer.concat(carried).includes(text),
    timesCarried: (text) => Buffer.concat(carried).toString().split(text).length - 1,
    requests: () => Buffer.concat(carried).toString().match(REQUEST_LINE) ?? [],
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}

/** A proxy in front of a database, with the address that leads through it. */
export async function startDatabaseProxy(databaseUrl: string): Promise<Proxy & { url: string }> {
  const url = new URL(databaseUrl);
  const port = Number(url.port || 5432);
  const host = url.searchParams.get('host') ?? url.hostname;
  const proxy = await startProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );

  url.searchParams.delete('host');
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
