// Plays part of a shift on the demo, and writes the manual's pictures to docs/pictures.
import { join } from 'node:path';
import { type Browser, chromium } from '@playwright/test';
import { makeScratch } from '@port-tally/server/test-support/scratch';
import { startServerProcess } from '../bench/support/server-process';
import { CameraView } from '../browser/harness/camera-view';
import { chromiumOptions } from '../browser/harness/chromium';
import { DemoTerminal } from './demo-terminal';
import { workTheMorning } from './morning';
import { administer, reportAndHandOver, supervise, tallyCars, watchTheQuay } from './scenes';
import { writeStrip } from './strip';

// One height, so that a handheld and a desk stand level in a strip.
const HANDHELD = { width: 360, height: 800 };
const DESK = { width: 1200, height: 800 };

async function takePictures(terminal: DemoTerminal, browser: Browser): Promise<void> {
  const ashore = await workTheMorning(terminal);
  const [sound = '', damaged = '', belowDeck = '', held = ''] = ashore.flatMap(({ vin }) => vin ?? []);
  const cars = { sound, damaged, belowDeck, held };

  const clerk = await terminal.seat('operator', HANDHELD);
  const { home, detail, duplicate, offline } = await tallyCars(clerk, cars);
  const handover = await reportAndHandOver(clerk, cars);
  const { weigh, witness, review } = await supervise(await terminal.seat('supervisor', HANDHELD));
  const manager = await terminal.seat('manager', DESK);
  const { dashboard, voyage, trace } = await watchTheQuay(manager, cars);
  const { users, revision } = await administer(manager);

  await writeStrip(browser, 'overview', [home, detail, dashboard]);
  await writeStrip(browser, 'clerk', [home, detail, duplicate, offline]);
  await writeStrip(browser, 'supervisor', [weigh, witness, review, handover]);
  await writeStrip(browser, 'manager', [voyage, trace]);
  await writeStrip(browser, 'admin', [users, revision]);
}

const scratch = await makeScratch();
const camera = new CameraView(join(scratch.folder, 'view.y4m'));
camera.showDamage();
const browser = await chromium.launch(chromiumOptions(camera.file));
const server = await startServerProcess();
try {
  await takePictures(new DemoTerminal(server, browser), browser);
} finally {
  await browser.close();
  await server.stop();
  await scratch.remove();
}
