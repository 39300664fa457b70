import { DAY, HOUR, MINUTE, SECOND } from '@port-tally/domain';
import { setLicence } from '@port-tally/server/services/provisioning';
import type { Terminal } from '../terminal';
import type { SimulatedDevice } from '../world/device';
import { CAR_SERIALS, manifestOf } from '../world/port';
import { EVERY_FATE } from '../world/radio';

/** Puts right what a mishap did. It may be called more than once. */
export type Remedy = () => unknown;

/** Something that befalls the terminal, or the one device given. */
export interface Mishap {
  weight: number;
  strike(terminal: Terminal, device: SimulatedDevice): Promise<Remedy | undefined>;
}

function ambush(weight: number, trouble: 'power cut' | 'disk error'): Mishap {
  return {
    weight,
    async strike({ world: { chance } }, device) {
      device.ambush = { trouble, callsToGo: chance.between(0, 8), afterEffect: chance.odds(0.5) };
      return undefined;
    },
  };
}

function condition(weight: number, what: string, during: object, after: object): Mishap {
  return {
    weight,
    async strike({ world }, { name, conditions }) {
      world.note(name, `is ${what}`);
      conditions.set(during);
      return () => {
        world.note(name, `is no longer ${what}`);
        conditions.set(after);
      };
    },
  };
}

type Order = [method: string, url: string, body?: object];

/** The manager does something, and later undoes it. Either may be refused, as under a lapsed licence. */
function byManager(
  weight: number,
  orders: (terminal: Terminal, device: SimulatedDevice) => [Order, Order?],
): Mishap {
  return {
    weight,
    async strike(terminal, device) {
      const give = async ([method, url, body]: Order): Promise<void> => {
        const { status } = await terminal.office.try(method, url, body);
        terminal.world.note(
          'office',
          `${method} ${url} ${JSON.stringify(body ?? {}).slice(0, 60)}: ${status}`,
        );
      };
      const [order, undoing] = orders(terminal, device);
      await give(order);
      return undoing && (() => give(undoing));
    },
  };
}

function changeOfAccount(change: (terminal: Terminal) => [object, object]): Mishap {
  return byManager(2, (terminal, { app }) => {
    const state = app.session.state.get();
    const user = state.status === 'signed-in' ? state.user : terminal.world.chance.pick(terminal.port.clerks);
    const [during, after] = change(terminal);
    return [
      ['PATCH', `/users/${user?.id}`, during],
      ['PATCH', `/users/${user?.id}`, after],
    ];
  });
}

function once(weight: number, strike: (terminal: Terminal, device: SimulatedDevice) => unknown): Mishap {
  return { weight, strike: async (terminal, device) => void (await strike(terminal, device)) };
}

const BAD_SPELL: Mishap = {
  weight: 4,
  async strike({ world }, { radio }) {
    radio.spell = world.chance.pick(EVERY_FATE);
    return () => (radio.spell = null);
  },
};

const CLOCK_JUMP: Mishap = {
  weight: 3,
  async strike({ world }, device) {
    const set = (error: number): void => {
      world.note(device.name, `has its clock ${error === 0 ? 'put right' : `out by ${error / SECOND} s`}`);
      device.setClockError(error);
    };
    const slip = world.chance.pick([40 * SECOND, 10 * MINUTE, 3 * HOUR]);
    set(world.chance.pick([slip, -slip, 365 * DAY, -world.clock.now()]));
    return () => set(0);
  },
};

async function decideHeldWork({ world, office }: Terminal): Promise<void> {
  const card = world.chance.pick(await office.heldWork());
  if (!card) return;
  const decision = world.chance.pick(['accept', 'accept', 'decline'] as const);
  const { body } = await office.decide(decision, [card]);
  world.note('office', `${decision}s the held work of ${card.userName}: ${JSON.stringify(body)}`);
}

/** Long enough for every access token to expire. */
async function hoursBelowDeck({ world, devices }: Terminal): Promise<void> {
  world.note('all', 'go below deck for hours');
  for (const { conditions } of devices) conditions.set({ networked: false });
  await world.pass(world.chance.between(HOUR, 6 * HOUR));
  for (const { conditions } of devices) conditions.set({ networked: true });
}

export const MISHAPS: Mishap[] = [
  condition(10, 'out of range', { networked: false }, { networked: true }),
  condition(2, 'low on battery', { batteryLevel: 0.15 }, { batteryLevel: 0.9 }),
  condition(1, 'in the background', { foreground: false }, { foreground: true }),
  BAD_SPELL,
  CLOCK_JUMP,
  ambush(5, 'power cut'),
  ambush(2, 'disk error'),
  once(2, (_, device) => device.cutPower()),
  once(4, ({ world, server }) => server.crashAfter(world.chance.between(0, 40))),
  once(1, hoursBelowDeck),
  once(3, decideHeldWork),
  changeOfAccount(() => [{ disabled: true }, { disabled: false }]),
  changeOfAccount(({ port }) => [{ siteIds: [port.otherSiteId] }, { siteIds: [port.siteId] }]),
  byManager(2, ({ port: { voyageIds } }) => [
    ['POST', `/voyages/${voyageIds[0]}/close`, { despiteOpenShifts: true }],
    ['POST', `/voyages/${voyageIds[0]}/reopen`],
  ]),
  byManager(3, ({ world, port }) => [
    [
      'PUT',
      `/voyages/${port.voyageIds[0]}/manifest`,
      manifestOf(CAR_SERIALS.filter(() => world.chance.odds(0.75))),
    ],
  ]),
  {
    weight: 1,
    async strike({ world, server, port }) {
      const set = (active: boolean): Promise<void> => {
        world.note('office', active ? 'the licence is renewed' : 'the licence lapses');
        return setLicence(server.context, port.orgId, port.siteId, active);
      };
      await set(false);
      return () => set(true);
    },
  },
];

/** A revoked handheld gives up the synced work that a restore would need, so no seed has both. */
export const REVOCATION_OR_RESTORE: [Mishap[], Mishap[]] = [
  [
    byManager(1, (_, { app }) => {
      const url = `/devices/${app.session.settings.get().deviceId}`;
      return [
        ['PATCH', url, { revoked: true }],
        ['PATCH', url, { revoked: false }],
      ];
    }),
  ],
  [
    once(3, ({ world, server }) => {
      world.note('server', 'is backed up');
      server.backUp();
    }),
    once(3, ({ world, server }) => {
      world.note('server', 'is restored from its last backup');
      return server.restore();
    }),
  ],
];
