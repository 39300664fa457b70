import type { AuditEvent, EventPage, HeldOutcome, HeldWork, Page, SignedIn } from '@port-tally/domain';
import { ACCOUNT } from './port';
import type { Reply, SimulatedServer } from './server';

/** The manager's desk, and a terminal system that follows the event feed. */
export class Office {
  /** Every event that the reader has been given since it last had to start again. */
  eventsRead: AuditEvent[] = [];
  private cursor = '';
  private token = '';

  constructor(private readonly server: SimulatedServer) {}

  async try(method: string, url: string, body?: object): Promise<Reply> {
    const reply = await this.server.call({ method, url, token: this.token, body });
    if (reply.status !== 401) return reply;
    const signedIn = await this.server.call({
      method: 'POST',
      url: '/auth/login',
      body: { ...ACCOUNT, login: 'admin' },
    });
    this.token = (signedIn.body as SignedIn).accessToken;
    return this.server.call({ method, url, token: this.token, body });
  }

  async call<Body>(method: string, url: string, body?: object): Promise<Body> {
    const reply = await this.try(method, url, body);
    if (reply.status >= 300) throw new Error(`${method} ${url}: ${JSON.stringify(reply.body)}`);
    return reply.body as Body;
  }

  async list<Item>(url: string): Promise<Item[]> {
    const { items, next } = await this.call<Page<Item>>('GET', url);
    if (next !== null) throw new Error(`${url} has more than one page`);
    return items;
  }

  /** Reads one page, and says whether there is more. */
  async readEvents(limit: number): Promise<boolean> {
    const { status, body } = await this.try(
      'GET',
      `/events?limit=${limit}${this.cursor && `&since=${this.cursor}`}`,
    );
    if (status === 410) {
      this.eventsRead = [];
      this.cursor = '';
      return true;
    }
    const { items, next, more } = body as EventPage;
    this.eventsRead.push(...items);
    this.cursor = next;
    return more;
  }

  async heldWork(): Promise<HeldWork[]> {
    return [
      ...(await this.list<HeldWork>('/held-work')),
      ...(await this.list<HeldWork>('/held-work?status=declined')),
    ];
  }

  decide(decision: 'accept' | 'decline', cards: HeldWork[]): Promise<Reply> {
    const writeIds = cards.flatMap(({ writes }) => writes.map(({ writeId }) => writeId));
    return this.try('POST', `/held-work/${decision}`, { writeIds });
  }

  /** Goes on for as long as accepting some frees more. */
  async acceptAllHeldWork(): Promise<void> {
    const cards = await this.heldWork();
    if (cards.length === 0) return;
    const { decided, stillHeld } = (await this.decide('accept', cards)).body as HeldOutcome;
    if (decided > 0 && stillHeld.length > 0) await this.acceptAllHeldWork();
  }
}
