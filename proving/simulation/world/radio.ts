import { MINUTE, SECOND, FAILURES, type SyncReply } from '@port-tally/domain';
import { parseJsonBody, unzipBody } from '@port-tally/server/http/request-body';
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Call, Reply, SimulatedServer } from './server';
import type { World } from './world';

export const SERVER_ADDRESS = 'https://tally.invalid';

const LARGEST_BODY = 1_000_000;

interface Answer {
  status: number;
  data: string;
}

/** What can happen to one request. An answer of null is a broken connection. */
interface Passage {
  deliver(): Promise<Answer | null>;
  wait(least: number, most: number): Promise<void>;
}

const silence = (): Promise<never> => new Promise(() => undefined);

async function forced(code: keyof typeof FAILURES): Promise<Answer> {
  const [status, message] = FAILURES[code];
  return { status, data: JSON.stringify({ code, message }) };
}

const FATES = {
  'request dropped': silence,
  'request cut': async () => null,
  'request delayed': ({ wait, deliver }) => wait(SECOND, 12 * SECOND).then(deliver),
  'request delivered after the handheld gave up': ({ wait, deliver }) =>
    wait(20 * SECOND, 3 * MINUTE).then(deliver),
  'request repeated at once': ({ deliver }) => Promise.race([deliver(), deliver()]),
  'request repeated later': ({ wait, deliver }) =>
    Promise.race([deliver(), wait(2 * SECOND, 3 * MINUTE).then(deliver)]),
  'reply dropped': ({ deliver }) => deliver().then(silence),
  'connection broken before the reply': ({ deliver }) => deliver().then(() => null),
  'reply cut': ({ deliver }) =>
    deliver().then((answer) => answer && { ...answer, data: answer.data.slice(0, answer.data.length / 2) }),
  'reply delayed': ({ wait, deliver }) =>
    deliver().then((answer) => wait(SECOND, 20 * SECOND).then(() => answer)),
  'forced 503': () => forced('unavailable'),
  'forced 403': () => forced('forbidden'),
  'captive portal': async () => ({ status: 200, data: '<html>Welcome aboard</html>' }),
} satisfies Record<string, (passage: Passage) => Promise<Answer | null>>;

type Fate = keyof typeof FATES;
export const EVERY_FATE = Object.keys(FATES) as [Fate, ...Fate[]];

function callOf(config: InternalAxiosRequestConfig): Call {
  const headers = { 'content-type': String(config.headers.get('Content-Type')) };
  const sent = config.data ? unzipBody(Buffer.from(config.data as string), headers, LARGEST_BODY) : undefined;
  return {
    method: (config.method ?? 'get').toUpperCase(),
    url: (config.params ? axios.getUri(config) : (config.url ?? '')).slice(SERVER_ADDRESS.length),
    token: String(config.headers.get('Authorization') || '').replace('Bearer ', ''),
    body: sent && headers['content-type'] === 'application/json' ? parseJsonBody(sent, headers) : sent,
  };
}

function describe(call: Call, reply: Reply | null): string {
  if (!reply) return 'no server';
  if (reply.status >= 400) return `${reply.status} ${(reply.body as { code: string }).code}`;
  if (call.url !== '/sync') return String(reply.status);
  const { writes } = call.body as { writes: { kind: string; record: { id: string } }[] };
  const { results, pulled } = reply.body as SyncReply;
  const verdicts = results.map(({ status, code }, index) =>
    [writes[index]?.kind, writes[index]?.record.id, status, code].filter(Boolean).join(' '),
  );
  const news = Object.entries(pulled?.changes ?? {}).map(([list, items]) => ` ${items.length} ${list}`);
  return [reply.status, ...verdicts, ...(pulled ? [`pulled${news.join('') || ' nothing'}`] : [])].join(', ');
}

/** One handheld's way to the server. */
export class Radio {
  /** The share of requests that meet some ill fate. */
  faultRate = 0;
  /** While set, every request meets this one. */
  spell: Fate | null = null;
  /** Requests and replies that have yet to arrive. */
  underWay = 0;
  longestTransit = 0;

  constructor(
    private readonly world: World,
    private readonly server: SimulatedServer,
    private readonly name: string,
  ) {}

  adapter: AxiosAdapter = async (config) => {
    const { world, server, name } = this;
    const call = callOf(config);
    const sentAt = world.clock.now();
    const wait: Passage['wait'] = (least, most) =>
      this.carry(new Promise((resolve) => world.after(world.chance.between(least, most), resolve)));
    const deliver: Passage['deliver'] = async () => {
      const reply = await this.carry(new Promise<Reply | null>((answer) => server.receive({ call, answer })));
      this.longestTransit = Math.max(this.longestTransit, world.clock.now() - sentAt);
      world.note(name, `  ${call.method} ${call.url}: ${describe(call, reply)}`);
      const answer = reply && { status: reply.status, data: JSON.stringify(reply.body) ?? '' };
      await wait(5, 150);
      return answer;
    };

    const fate = this.spell ?? (world.chance.odds(this.faultRate) ? world.chance.pick(EVERY_FATE) : null);
    if (fate) world.note(name, `  ${call.method} ${call.url}: ${fate}`);
    const answer = await (fate ? FATES[fate]({ wait, deliver }) : deliver());
    if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return { ...answer, statusText: '', headers: {}, config };
  };

  private carry<Value>(leg: Promise<Value>): Promise<Value> {
    this.underWay += 1;
    return leg.finally(() => (this.underWay -= 1));
  }
}
