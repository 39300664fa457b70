import { RequestFailure, type Handheld } from '@port-tally/sync';
import type { Chance } from '../../support/chance';
import type { Changing, List, Making, Records } from '../model/ledger';
import type { Terminal } from '../terminal';
import type { SimulatedDevice } from '../world/device';
import { ACCOUNT, type Port } from '../world/port';

const JPEG_START = Buffer.from('ffd8ffe000104a464946', 'hex');

/** One thing that a clerk on shift may do. It does nothing if the screen offers nothing to do it to. */
export interface Move {
  name: string;
  weight: number;
  make(clerk: Clerk): Promise<unknown>;
}

/** Someone signed in on a handheld. They see only what its screens would show. */
export class Clerk {
  readonly app: Handheld;
  readonly chance: Chance;
  readonly port: Port;
  /** What every record of theirs must say of its author. */
  readonly author: { userId: string; deviceId: string };

  constructor(
    private readonly terminal: Terminal,
    readonly device: SimulatedDevice,
    readonly login: string,
    userId: string,
  ) {
    this.app = device.app;
    this.chance = terminal.world.chance;
    this.port = terminal.port;
    this.author = { userId, deviceId: this.app.session.settings.get().deviceId };
  }

  static holding(terminal: Terminal, device: SimulatedDevice): Clerk | null {
    const state = device.app.session.state.get();
    return state.status === 'signed-in'
      ? new Clerk(terminal, device, state.user.username, state.user.id)
      : null;
  }

  get voyageId(): string {
    return this.app.shifts.current.get()?.voyage.id ?? '';
  }

  /** Words that no other capture has, by which a record can be known without its id. */
  remark(): string {
    return `Remark ${this.terminal.world.steps.length}`;
  }

  jpeg(): Buffer {
    return Buffer.concat([JPEG_START, this.chance.bytes(24)]);
  }

  attempt<Result>(meant: (Making | Changing)[], act: () => Promise<Result>): Promise<Result> {
    return this.terminal.ledger.attempt(this, meant, act);
  }

  /** Makes one record under their own name. `act` gives its id, if the handheld shows one. */
  make<Name extends Exclude<List, 'drivers'>>(
    list: Name,
    entered: Partial<Records[Name]>,
    act: () => Promise<{ id: string } | undefined>,
    bytes?: Buffer,
  ): Promise<string | undefined> {
    const fields = { ...entered, ...this.author };
    return this.attempt([{ list, fields, bytes } as Making], async () => {
      const id = (await act())?.id;
      if (id) Object.assign(fields, { id });
      return id;
    });
  }
}

/** Does whatever stands between `login` and an open shift. Someone already signed in stays. */
export async function getToWork(terminal: Terminal, device: SimulatedDevice, login: string): Promise<void> {
  const { world, port } = terminal;
  const { launch, session, shifts } = device.app;
  if (session.state.get().status === 'storage-fault') await launch();
  const state = session.state.get();
  if (state.status !== 'signed-in' || state.passwordNeeded) {
    const who = state.status === 'signed-in' ? state.user.username : login;
    world.note(device.name, `${who} signs in`);
    await session.signIn({ ...ACCOUNT, login: who });
  }
  if (shifts.current.get()) return;

  await shifts.refresh().catch((error: unknown) => {
    if (!(error instanceof RequestFailure)) throw error;
  });
  const resumable = shifts.resumable.get();
  world.note(device.name, resumable ? `resumes shift ${resumable.shift.id}` : 'starts a shift');
  if (resumable) return shifts.resume(resumable.shift.id);
  const voyageId = port.voyageIds[world.chance.odds(0.85) ? 0 : 1];
  await Clerk.holding(terminal, device)?.make('shifts', { voyageId }, async () => {
    await shifts.start(voyageId);
    return shifts.current.get()?.shift;
  });
}
