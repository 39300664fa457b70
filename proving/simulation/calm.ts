import { MINUTE } from '@port-tally/domain';
import { setLicence } from '@port-tally/server/services/provisioning';
import { getToWork } from './moves/clerk';
import type { Terminal } from './terminal';
import type { SimulatedDevice } from './world/device';
import { ACCOUNT, CLERKS } from './world/port';

/** Longer than the longest backoff and a request's deadline together. */
const PATIENCE = 15 * MINUTE;

/** Has every clerk do `work`, and lets time pass until they all have. */
export async function onEveryDevice(
  { world, devices }: Terminal,
  work: (device: SimulatedDevice, login: string) => Promise<unknown>,
): Promise<void> {
  const areFree = (): boolean => devices.every(({ isBusy }) => !isBusy);
  await world.passUntil(areFree, PATIENCE);
  devices.forEach((device, index) => device.begin(() => work(device, CLERKS[index] ?? CLERKS[0])));
  if (!(await world.passUntil(areFree, PATIENCE))) world.fault('diverged', 'a handheld hangs');
}

/** A restore, or a lapsed licence, can undo or refuse what the manager put right. */
async function reinstateEveryone({ office, server, port }: Terminal): Promise<void> {
  await setLicence(server.context, port.orgId, port.siteId, true);
  await office.try('POST', `/voyages/${port.voyageIds[0]}/reopen`);
  if (!server.wasRestored) return;
  for (const { id } of port.clerks)
    await office.call('PATCH', `/users/${id}`, { disabled: false, siteIds: [port.siteId] });
}

/** What a site is told to do after a restore: everyone who has work on a handheld signs in, and taps Retry all. */
async function recoverFromRestore(terminal: Terminal): Promise<void> {
  const { makings, changes } = terminal.ledger;
  await onEveryDevice(terminal, async (device) => {
    const { session, queue, launch } = device.app;
    await launch();
    const attempts = [...makings, ...changes].filter((attempt) => attempt.device === device);
    for (const login of new Set(attempts.map((attempt) => attempt.login))) {
      await session.signOut();
      await session.signIn({ ...ACCOUNT, login });
      await queue.sendQueued();
    }
  });
  // One handheld's refused work may wait on another's.
  for (let round = 0; round < terminal.devices.length; round += 1) {
    await onEveryDevice(
      terminal,
      async ({ app: { queue } }) => queue.status.get().unsynced > 0 && queue.retryAll(),
    );
  }
}

/** Ends all trouble, and brings the terminal to rest so that it can be judged. */
export async function calmDown(terminal: Terminal): Promise<void> {
  const { world, server, office, devices } = terminal;
  server.crashAfter(Infinity);
  for (const device of devices) {
    device.ambush = null;
    device.radio.faultRate = 0;
  }
  await world.passUntil(() => !server.isDown, PATIENCE);
  await onEveryDevice(
    terminal,
    async ({ app }) => app.session.state.get().status === 'storage-fault' && app.launch(),
  );

  if (server.wasRestored) {
    await reinstateEveryone(terminal);
    await recoverFromRestore(terminal);
  } else {
    const areEmpty = (): boolean => devices.every(({ app }) => app.queue.status.get().unsynced === 0);
    if (!(await world.passUntil(areEmpty, PATIENCE)))
      world.fault('diverged', 'a queue does not empty by itself');
    await reinstateEveryone(terminal);
  }
  await world.passUntil(() => devices.every(({ radio }) => radio.underWay === 0), PATIENCE);

  await office.acceptAllHeldWork();
  world.note('office', 'has accepted all held work');

  // A sync may bring the news that the sign-in or the shift has ended, and then the clerk starts again.
  await onEveryDevice(terminal, async (device, login) => {
    const { queue, shifts } = device.app;
    for (let tries = 0; tries === 0 || (tries < 5 && !shifts.current.get()); tries += 1) {
      await getToWork(terminal, device, login).catch(device.excuse);
      await queue.sendQueued();
    }
  });
}
