import { SECOND } from '@port-tally/domain';
import { calmDown, onEveryDevice } from './calm';
import { checkAgreement } from './model/agreement';
import { checkChanges } from './model/changes';
import { checkExactlyOnce } from './model/exactly-once';
import { takeStock } from './model/stocktake';
import { CARGO_MOVES, SCAN_A_CAR } from './moves/cargo';
import { Clerk, getToWork, type Move } from './moves/clerk';
import { MISHAPS, REVOCATION_OR_RESTORE, type Remedy } from './moves/mishaps';
import { SHIFT_MOVES } from './moves/shift';
import { WEIGHBRIDGE_MOVES } from './moves/weighbridge';
import { openTerminal, type Sabotage, type Terminal } from './terminal';
import type { SimulatedDevice } from './world/device';
import { CLERKS } from './world/port';
import type { Fault } from './world/world';

export interface Outcome {
  seed: number;
  /** Records and changes that a clerk was told were saved. */
  writes: number;
  faults: Fault[];
}

function setClerkToWork(terminal: Terminal, device: SimulatedDevice, moves: Move[]): void {
  const { world, devices } = terminal;
  const clerk = Clerk.holding(terminal, device);
  const move = world.chance.weighted(moves);
  if (clerk?.voyageId && move) {
    world.note(device.name, `${clerk.login} ${move.name}`);
    device.begin(() => move.make(clerk));
    return;
  }
  // Each handheld has two regulars, one shared with the next, so that offline sign-ins and resumed shifts are common.
  const regular = devices.indexOf(device) + world.chance.between(0, 1);
  device.begin(() => getToWork(terminal, device, CLERKS[regular] ?? CLERKS[0]));
}

/** Each seed leaves some moves and mishaps out, so that the rest meet each other far more often. */
async function workThroughTrouble(terminal: Terminal): Promise<void> {
  const { world, office, devices } = terminal;
  const { chance } = world;
  const some = <Item>(items: Item[]): Item[] => items.filter(() => chance.odds(0.6));
  const moves = [SCAN_A_CAR, ...some([...CARGO_MOVES, ...WEIGHBRIDGE_MOVES, ...SHIFT_MOVES])];
  const mishaps = some([...MISHAPS, ...chance.pick(REVOCATION_OR_RESTORE)]);
  const mishapShare = chance.pick([0.1, 0.2, 0.3]);
  for (const { radio } of devices) radio.faultRate = chance.pick([0, 0.1, 0.3, 0.5]);

  const steps = chance.between(20, 70);
  const remedies: { step: number; remedy: Remedy }[] = [];
  for (let step = 1; step <= steps; step += 1) {
    const device = chance.pick(devices);
    if (device && chance.odds(mishapShare)) {
      const remedy = await chance.weighted(mishaps)?.strike(terminal, device);
      if (remedy) remedies.push({ step: Math.min(steps, step + chance.between(3, 30)), remedy });
    } else if (device && !device.isBusy) {
      setClerkToWork(terminal, device, moves);
    }
    await world.pass(chance.between(0, chance.pick([0.05, 0.3, 0.3, 1, 1, 3, 20]) * SECOND));
    if (chance.odds(0.08)) await office.readEvents(chance.between(1, 30));
    for (const due of remedies) if (due.step === step) await due.remedy();
    await world.pass(0);
  }
}

/** Plays one seed from sign-in to the final count. The same seed always takes the same steps. */
export async function play(seed: number, sabotage: Sabotage = {}): Promise<Outcome & { steps: string[] }> {
  const terminal = await openTerminal(seed, sabotage);
  const { world, server, devices, ledger } = terminal;
  process.on('unhandledRejection', world.threw);
  try {
    await onEveryDevice(terminal, (device, login) => getToWork(terminal, device, login));
    if (world.chance.odds(0.7)) server.backUp();
    await workThroughTrouble(terminal);
    world.note('all', 'trouble ends');
    await calmDown(terminal);
    const stock = await takeStock(terminal);
    await checkExactlyOnce(terminal, stock);
    checkChanges(terminal, stock);
    await checkAgreement(terminal, stock);
  } catch (error) {
    world.threw(error);
  } finally {
    process.off('unhandledRejection', world.threw);
    for (const device of devices) device.discard();
    await server.close();
  }
  return { seed, writes: ledger.beeps, faults: world.faults, steps: world.steps };
}
