import { openVoyage } from '@port-tally/server/test-support/desk';
import { expect, test } from 'vitest';
import { storageInMemory } from '../support/handheld-storage';
import { everythingStored } from './support/storage-probes';
import { cars, MINUTE, SECOND, Terminal } from './support/terminal';

const DRIVER = { name: 'Erasable Driver', licenceId: 'NL-77' };

/** Storage whose database and keystore can both be read as text. */
function readableStorage() {
  const secrets = new Map();
  const storage = {
    ...storageInMemory(),
    secrets: {
      get: async (name) => secrets.get(name) ?? null,
      set: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
  };
  return { storage, text: async () => (await everythingStored(storage)) + [...secrets.values()].join('') };
}

test('a handheld forgets an erased driver and clerk, though it has moved to another site and user', async () => {
  const terminal = await Terminal.open();
  const { org, server } = terminal;
  const { storage, text } = readableStorage();
  const device = await terminal.onShift('operator', storage);
  const driver = await device.app.drivers.addTyped(DRIVER);
  await terminal.wait(2 * SECOND);
  await device.app.session.signOut();
  const elsewhere = await openVoyage(await server.signIn(org, 'manager-b'), org.siteB, cars(1));
  await device.startShift('operator-b', elsewhere.id);
  const personal = [DRIVER.name, driver.licenceIdHash, 'Operator A', 'operator@'];
  const kept = () => text().then((all) => personal.filter((value) => all.includes(value)));
  expect(await kept()).toEqual(personal);

  await terminal.manage('post', '/erasures', { kind: 'driver', id: driver.id });
  await terminal.manage('post', '/erasures', { kind: 'user', id: org.users.operator.id });
  await terminal.wait(2 * MINUTE);
  expect(await kept()).toEqual([]);

  await device.app.session.signOut();
  await device.setNetworked(false);
  await expect(device.signIn('operator')).rejects.toMatchObject({ code: 'first-sign-in-needs-network' });
});

test.each(['accepted', 'held'])(
  'a late sync that is %s brings no name back, and the handheld drops its own copy',
  async (fate) => {
    const terminal = await Terminal.open();
    const [clerk, belowDeck] = [await terminal.onShift(), await terminal.onShift('supervisor')];
    await belowDeck.setNetworked(false);
    await belowDeck.app.drivers.addTyped(DRIVER);
    const { id } = await clerk.app.drivers.addTyped(DRIVER);
    await terminal.wait(MINUTE);
    await terminal.manage('post', '/erasures', { kind: 'driver', id });
    await terminal.manage('patch', `/users/${terminal.org.users.supervisor.id}`, {
      disabled: fate === 'held',
    });

    await belowDeck.setNetworked(true);
    await terminal.wait(2 * MINUTE);
    expect(belowDeck.status).toMatchObject({
      unsynced: 0,
      held: fate === 'held' ? expect.toSatisfy(Boolean) : 0,
    });
    expect(await terminal.manage('get', '/people?kind=driver')).toMatchObject({ items: [] });
    expect(await everythingStored(belowDeck.storage)).not.toContain(DRIVER.name);
    expect(clerk.app.drivers.chips.get()).toEqual([]);
  },
);
