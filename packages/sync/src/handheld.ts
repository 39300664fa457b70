import type { Handheld, HandheldOptions } from './api/handheld';
import { createCore } from './core';
import { normaliseAddress } from './net/address';
import type { HandheldPorts, Unsubscribe } from './ports';
import { powerStatus } from './power/status';
import { createQueue } from './sending/queue';
import { Scheduler } from './sending/scheduler';
import { createSession } from './session/session';
import { createDrivers } from './work/drivers';
import { createIncidents } from './work/incidents';
import { createPhotos } from './work/photos';
import { createReview } from './work/review';
import { createScanning } from './work/scanning';
import { createShifts } from './work/shifts';
import { createWeighbridge } from './work/weighbridge';

/** Everything a handheld does, short of drawing it. Nothing is read or sent until `launch`. */
export function createHandheld(ports: HandheldPorts, { serverAddress }: HandheldOptions = {}): Handheld {
  const core = createCore(
    ports,
    serverAddress?.startsWith('https://') ? normaliseAddress(serverAddress) : null,
  );
  const { errands, pulse, notices } = core.runtime;
  const scheduler = new Scheduler(core);
  const { restore, ...session } = createSession(core, scheduler);
  let stopWatching: Unsubscribe | null = null;

  return {
    launch() {
      stopWatching ??= ports.conditions.subscribe(() => errands.run(core.power.read()));
      return restore();
    },
    settled: () => errands.settled(),
    async stop() {
      stopWatching?.();
      scheduler.stop();
      core.transport.close();
      await errands.settled();
      await core.storage.database.close();
    },
    session,
    client: core.client,
    shifts: createShifts(core, scheduler),
    scanning: createScanning(core),
    drivers: createDrivers(core),
    photos: createPhotos(core),
    weighbridge: createWeighbridge(core),
    incidents: createIncidents(core),
    review: createReview(core),
    queue: createQueue(core, scheduler),
    power: pulse.live(() => powerStatus(core, scheduler)),
    onNotice: notices.add,
  };
}
