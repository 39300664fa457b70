import { writeSync } from 'node:fs';
import { TirelessClerk, type Posting } from './tireless-clerk';

// A handheld that comes back to its open shift by itself, and works until it is killed.

const [posting = '', folder = '', hold] = process.argv.slice(2);
const STDOUT = 1;
const clerk = new TirelessClerk(JSON.parse(posting) as Posting, folder, (what) =>
  writeSync(STDOUT, `${what}\n`),
);
await clerk.app.launch();
await clerk.work(Number(hold), () => true);
