import { SECOND } from '@port-tally/domain';
import axios, { isAxiosError, type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { strFromU8 } from 'fflate';
import { RequestFailure } from '../api/failures';
import type { ServerCall } from '../api/session';
import type { PowerMonitor } from '../power/monitor';
import type { Runtime } from '../runtime/runtime';
import { connectionFailureKind, failureOfReply } from './replies';

const BASE_DEADLINE = 15 * SECOND;
/** 64 kbit/s: the slowest link on which a request is still given time to finish. */
const SLOWEST_BYTES_PER_MS = 8;

export interface Call extends ServerCall {
  /** A large reply that the deadline should allow for. */
  expectedBytes?: number;
}

export interface Destination {
  address: string;
  token?: string;
}

type Body = string | ArrayBuffer;

/** The one axios instance. It adds our deadline, and turns whatever goes wrong into a `RequestFailure`. */
export class Transport {
  private readonly http: AxiosInstance;
  private readonly inFlight = new Set<(failure: RequestFailure) => void>();
  private closed = false;

  constructor(
    private readonly runtime: Runtime,
    private readonly power: PowerMonitor,
  ) {
    this.http = axios.create({
      adapter: runtime.ports.network,
      maxRedirects: 0,
      validateStatus: () => true,
      transformRequest: [],
      transformResponse: [],
    });
    power.changes.add(() => {
      if (!power.conditions.networked) this.abandonAll();
    });
  }

  async text(to: Destination, call: Call): Promise<string> {
    return asText(await this.send(to, call, 'text'));
  }

  async bytes(to: Destination, call: Call): Promise<Uint8Array> {
    const body = await this.send(to, call, 'arraybuffer');
    if (typeof body === 'string') throw new RequestFailure('invalid');
    return new Uint8Array(body);
  }

  close(): void {
    this.closed = true;
    this.abandonAll();
  }

  private abandonAll(): void {
    for (const abandon of this.inFlight) abandon(new RequestFailure('no-network'));
  }

  private send(to: Destination, call: Call, responseType: 'text' | 'arraybuffer'): Promise<Body> {
    if (this.closed || !this.power.conditions.networked)
      return Promise.reject(new RequestFailure('no-network'));
    const controller = new AbortController();
    const size = (call.upload?.bytes.length ?? 0) + (call.expectedBytes ?? 0);

    return new Promise((resolve, reject) => {
      const finish = (): void => {
        cancelDeadline();
        this.inFlight.delete(abandon);
        call.signal?.removeEventListener('abort', giveUp);
      };
      const abandon = (failure: RequestFailure): void => {
        finish();
        reject(failure);
        controller.abort();
      };
      const giveUp = (): void => abandon(new RequestFailure('unavailable'));
      const cancelDeadline = this.runtime.ports.clock.after(
        BASE_DEADLINE + Math.ceil(size / SLOWEST_BYTES_PER_MS),
        giveUp,
      );
      this.inFlight.add(abandon);
      call.signal?.addEventListener('abort', giveUp);

      this.http.request<Body>({ ...describe(to, call), responseType, signal: controller.signal }).then(
        ({ status, data }) => {
          finish();
          if (status >= 200 && status < 300) resolve(data);
          else reject(failureOfReply(status, asText(data)));
        },
        (error: unknown) => abandon(this.connectionFailure(error)),
      );
    });
  }

  private connectionFailure(error: unknown): RequestFailure {
    const detail = isAxiosError(error) ? wordsOf(error) : String(error);
    return new RequestFailure(connectionFailureKind(detail, this.runtime.time.deviceClockLooksWrong()));
  }
}

/** React Native leaves the system's own words in `responseText`, which throws if bytes were asked for. */
function wordsOf({ code, message, request }: AxiosError): string {
  const sent = request as XMLHttpRequest | undefined;
  return `${code} ${message} ${sent?.responseType === 'text' ? sent.responseText : ''}`;
}

function describe({ address, token }: Destination, call: Call): AxiosRequestConfig<Body> {
  const { json, upload } = call;
  const text = json === undefined ? undefined : JSON.stringify(json);
  return {
    url: address + call.path,
    method: call.method ?? (upload || text ? 'POST' : 'GET'),
    params: call.query,
    // A copy, because a view may cover only part of its buffer.
    data: upload ? new Uint8Array(upload.bytes).buffer : text,
    // False leaves a header out. An idle handheld's traffic is mostly headers.
    headers: {
      Accept: false,
      'User-Agent': false,
      Authorization: token ? `Bearer ${token}` : false,
      'Content-Type': upload?.contentType ?? (text ? 'application/json' : false),
    },
  };
}

function asText(body: Body): string {
  return typeof body === 'string' ? body : strFromU8(new Uint8Array(body));
}
