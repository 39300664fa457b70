import type { HandheldPorts } from '@port-tally/sync';
import { Ledger } from './model/ledger';
import { SimulatedDevice } from './world/device';
import { Office } from './world/office';
import { thePort, type Port } from './world/port';
import { SimulatedServer, type AroundCall } from './world/server';
import { World } from './world/world';

/** Everything in one seed's run. */
export interface Terminal {
  world: World;
  port: Port;
  server: SimulatedServer;
  office: Office;
  devices: SimulatedDevice[];
  ledger: Ledger;
}

/** Plants a fault from outside the product, to show that the model would catch it. */
export interface Sabotage {
  aroundCall?: AroundCall;
  refitDevice?: (ports: HandheldPorts) => HandheldPorts;
}

export async function openTerminal(seed: number, { aroundCall, refitDevice }: Sabotage): Promise<Terminal> {
  const port = await thePort();
  const world = new World(seed);
  const server = new SimulatedServer(world, port, aroundCall);
  const devices = Array.from(
    { length: world.chance.pick([2, 2, 2, 3, 3, 4]) },
    (_, index) => new SimulatedDevice(world, server, `H${index + 1}`, refitDevice),
  );
  return { world, port, server, office: new Office(server), devices, ledger: new Ledger(world) };
}
