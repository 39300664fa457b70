import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { CameraView } from './camera-view';
import { chromiumOptions } from './chromium';
import { Clerk } from './clerk';
import { watchForMisconduct } from './misconduct';
import { listenTo } from './senses';
import { startTerminal, type Terminal } from './terminal';

export { carLines, linesOf, vinNumbered } from '@port-tally/server/test-support/desk';
export { SCREENS } from './chromium';
export { auditLayout, enlargeText } from './layout-audit';
export { expect };

interface Fixtures {
  /** An option: also serves the demo's barcode sheet and stand-in indicator. */
  demoRoutes: boolean;
  terminal: Terminal;
  /** Puts someone at a page, and fails the test if that browser misbehaves. */
  seat: (page: Page) => Promise<Clerk>;
  clerk: Clerk;
  /** A second browser profile, which shares nothing with the first. */
  anotherDevice: () => Promise<Clerk>;
  camera: CameraView;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
export const test = base.extend<Fixtures, { cameraView: CameraView }>({
  cameraView: [
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'port-tally-camera-'));
      await use(new CameraView(join(folder, 'view.y4m')));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ cameraView }, use) => use(chromiumOptions(cameraView.file)), { scope: 'worker' }],

  async camera({ cameraView }, use) {
    await use(cameraView);
    cameraView.showNothing();
  },
  demoRoutes: [false, { option: true }],
  async terminal({ demoRoutes }, use) {
    const terminal = await startTerminal(demoRoutes);
    await use(terminal);
    await terminal.server.stop();
  },
  baseURL: ({ terminal }, use) => use(terminal.server.url),
  async seat({ terminal }, use) {
    const misconduct: string[][] = [];
    await use(async (page) => {
      misconduct.push(watchForMisconduct(page.context(), terminal.server.url));
      return new Clerk(page, terminal, await listenTo(page.context()));
    });
    expect(misconduct.flat()).toEqual([]);
  },
  clerk: async ({ seat, page }, use) => use(await seat(page)),
  async anotherDevice({ seat, browser }, use) {
    const devices: BrowserContext[] = [];
    await use(async () => {
      const device = await browser.newContext();
      devices.push(device);
      return seat(await device.newPage());
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});
