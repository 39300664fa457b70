// Runs `port-tally` from a checkout, in this process so that signals reach it.
import { pathToFileURL } from 'node:url';
import { commandBundle } from './command-bundle.js';

await import(pathToFileURL(await commandBundle()).href);
