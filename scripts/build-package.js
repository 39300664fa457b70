// Builds the command and the browser app, in a checkout whose dependencies are installed.
import { readdirSync, rmSync } from 'node:fs';
import { bundleTo } from './command-bundle.js';
import './refresh-web.js';
import { COMMAND_BUILD, inCheckout } from './staleness.js';

const { folder, entry } = COMMAND_BUILD;
const bundle = await bundleTo(inCheckout(folder, entry));
// The parts of earlier bundles are otherwise kept, for any server that is still running one.
for (const name of readdirSync(inCheckout(folder))) {
  if (!bundle.includes(inCheckout(folder, name))) rmSync(inCheckout(folder, name), { force: true });
}
