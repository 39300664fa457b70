import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND, type ManifestLine } from '@port-tally/domain';
import { DEMO_TRUCKS } from '@port-tally/server/demo/cargo';
import { ShiftWork } from '@port-tally/server/test-support/desk';
import { Chance } from '../support/chance';
import type { DemoTerminal } from './demo-terminal';

export const CAR_CARRIER = 'Meridian Petrel';
export const BULK_CARRIER = 'Amber Plover';

const HOURS_WORKED = 9;
const CARS_PER_LANE = 28;
const DIVISION_KG = 20;
const DECK_GANG = [
  { deck: 3, model: 'Zebra TC58' },
  { deck: 5, model: 'Honeywell CT47' },
  { deck: 7, model: 'Datalogic Memor 35' },
  { deck: 9, model: 'Zebra TC58' },
];

const chance = new Chance(1);

/** Repeats a job from the start of the shift until a minute ago, at a pace that changes by the hour. */
async function workUntilNow(
  work: ShiftWork,
  usualSeconds: number,
  job: (done: number) => void,
): Promise<void> {
  for (let done = 0; work.at < Date.now() - MINUTE; done++) {
    job(done);
    const slowness = 1 + Math.sin((Date.now() - work.at) / HOUR - 2.5) / 3;
    work.at += Math.round(chance.between(usualSeconds / 2, usualSeconds * 1.5) * slowness) * SECOND;
  }
  const clocks = { sentAt: new Date().toISOString(), launchId: randomUUID(), monotonicMs: 0 };
  const batteryLevel = chance.between(30, 60) / 100;
  await work.send({ report: { ...clocks, batteryLevel, queueLength: 0, refusedCount: 0 } });
}

/** The hours before the pictures are taken, sent through the API. Gives the cars that are still ashore. */
export async function workTheMorning(terminal: DemoTerminal): Promise<ManifestLine[]> {
  const startedAt = Date.now() - HOURS_WORKED * HOUR;
  const shiftOn = async (vessel: string, name: string, model: string): Promise<ShiftWork> =>
    new ShiftWork(await terminal.hire(name, model), await terminal.ship(vessel), startedAt);

  await terminal.sail(await terminal.ship('Skarven Lift'));

  const hatch = await shiftOn('Halden Trader', 'Hatch clerk', 'Newland N7');
  await workUntilNow(hatch, 360, () => hatch.scanMark(chance.pick(['HRC-7741', 'TMB-0932', 'TMB-0932']), 4));

  const scale = await shiftOn(BULK_CARRIER, 'Weighbridge clerk', 'Zebra TC58');
  await workUntilNow(scale, 240, () => {
    const { plate: truckPlate, registryTareKg: tareKg } = chance.pick(DEMO_TRUCKS) ?? {};
    scale.weigh({ truckPlate, tareKg, grossKg: chance.between(1_900, 2_100) * DIVISION_KG });
  });

  const ashore = (await terminal.ship(CAR_CARRIER)).lines;
  for (const { deck, model } of DECK_GANG) {
    const work = await shiftOn(CAR_CARRIER, `Deck ${deck} clerk`, model);
    await workUntilNow(work, 70, (done) =>
      work.write('scan', {
        codeType: 'vin',
        value: ashore.shift()?.vin ?? '',
        holdPosition: `Deck ${deck}, lane ${1 + Math.floor(done / CARS_PER_LANE)}`,
      }),
    );
  }
  return ashore;
}
