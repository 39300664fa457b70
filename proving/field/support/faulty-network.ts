import { gunzipSync } from 'node:zlib';
import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

const GZIP_START = '1f8b';

export interface SeenRequest {
  url: URL;
  token: string;
  /** Unzipped. */
  body: Buffer;
  wireBytes: number;
  at: number;
}

type Answer = Pick<AxiosResponse<unknown>, 'status' | 'data'>;

/** What a fault may do with a request. */
interface Moves {
  /** Hands it to the real server. */
  deliver: () => Promise<Answer>;
  /** Breaks the connection. */
  drop: () => Promise<never>;
  /** Keeps it waiting for this much virtual time, or until the handheld gives up. */
  stall: (ms?: number) => Promise<void>;
}

export type Fault = (request: SeenRequest, moves: Moves) => Promise<Answer>;

export const UNAVAILABLE: Fault = async () => ({
  status: 503,
  data: JSON.stringify({ code: 'unavailable', message: 'The server is briefly unavailable.' }),
});
export const BLACK_HOLE: Fault = (_, { stall, drop }) => stall().then(drop);
export const LOST_REPLY: Fault = (_, { deliver, drop }) => deliver().then(drop);

/** The fault for paths that start this way, and a sound network for the rest. */
export function onPath(start: string, fault: Fault): Fault {
  return (request, moves) =>
    request.url.pathname.startsWith(start) ? fault(request, moves) : moves.deliver();
}

interface Timers {
  monotonic(): number;
  after(ms: number, task: () => void): () => void;
}

/** Sits between one handheld and the real server, notes each request, and misbehaves when told to. */
export class FaultyNetwork {
  requests: SeenRequest[] = [];
  fault: Fault | null = null;
  private delivering = 0;
  private stalled = 0;

  constructor(
    private readonly real: AxiosAdapter,
    private readonly timers: Timers,
  ) {}

  /** Nothing more can happen here until virtual time moves. */
  get isStalled(): boolean {
    return this.stalled > 0 && this.delivering === 0;
  }

  to(path: string): SeenRequest[] {
    return this.requests.filter(({ url }) => url.pathname.startsWith(path));
  }

  adapter: AxiosAdapter = async (config) => {
    const sent = Buffer.from((config.data ?? '') as string);
    const request = {
      url: new URL(config.url ?? ''),
      token: String(config.headers.get('Authorization') || ''),
      body: sent.toString('hex', 0, 2) === GZIP_START ? gunzipSync(sent) : sent,
      wireBytes: sent.length,
      at: this.timers.monotonic(),
    };
    this.requests.push(request);
    const moves: Moves = {
      deliver: () => this.deliver(config),
      drop: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
      stall: (ms) => this.stall(config, ms),
    };
    return {
      statusText: '',
      headers: {},
      config,
      ...(await (this.fault?.(request, moves) ?? moves.deliver())),
    };
  };

  private async deliver(config: InternalAxiosRequestConfig): Promise<Answer> {
    this.delivering += 1;
    try {
      return await this.real(config);
    } finally {
      this.delivering -= 1;
    }
  }

  private stall({ signal }: InternalAxiosRequestConfig, ms?: number): Promise<void> {
    this.stalled += 1;
    return new Promise<void>((resolve, reject) => {
      const cancel = ms === undefined ? undefined : this.timers.after(ms, resolve);
      signal?.addEventListener?.('abort', () => {
        cancel?.();
        reject(new AxiosError('Canceled', AxiosError.ERR_CANCELED));
      });
    }).finally(() => (this.stalled -= 1));
  }
}
