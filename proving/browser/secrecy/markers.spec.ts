import { mkdirSync } from 'node:fs';
import { chromium, expect, test as base } from '@playwright/test';
import { copyOf, findMarkers } from '../../support/markers';
import { CameraView } from '../harness/camera-view';
import { chromiumOptions, SCREENS } from '../harness/chromium';
import { Clerk } from '../harness/clerk';
import { enterPin, logIncident, typeWeights } from '../harness/quay-jobs';
import { listenTo } from '../harness/senses';
import { licenceOf } from '../quay-cargo';
import { serveCarelessly, workCarelessly } from './careless-terminal';
import { MARKED, ORGANISATION_CODE, planMarkedVoyage, publicKeyHash, serveTerminal } from './marked-terminal';
import { tap } from './wiretap';

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
const test = base.extend({
  async served({}, use) {
    const served = await serveTerminal();
    await use(served);
    await served.stop();
    await served.remove();
  },
});

/** An everyday browser, which keeps its history, cache and storage in a folder. */
async function openProfile(...switches) {
  const folder = test.info().outputPath('profile');
  const camera = new CameraView(test.info().outputPath('view.y4m'));
  camera.showDamage();
  const options = chromiumOptions(camera.file);
  // Chromium caches nothing from a server whose certificate error was merely waved through.
  const browser = await chromium.launchPersistentContext(folder, {
    ...options,
    args: [...options.args, ...switches],
    ignoreHTTPSErrors: false,
  });
  return { folder, browser, page: browser.pages()[0] };
}

/** No page can stop the browser's password manager from noting whose password it offered to save. */
function leaks(markers, haul) {
  const isPasswordManager = ({ marker, place }) => marker === 'username' && place.includes('Login Data');
  return findMarkers(markers, haul).filter((finding) => !isPasswordManager(finding));
}

async function weigh(clerk, plate) {
  await clerk.press('Weigh');
  await clerk.field('Truck plate').fill(plate);
  await typeWeights(clerk, '30000', '12000');
  await clerk.press('Save ticket');
}

async function workWithNetwork(clerk) {
  await clerk.trySignIn(`${MARKED.username}-operator`, MARKED.password);
  await clerk.startShift();
  await clerk.setPosition(MARKED.position, '2');
  await clerk.tally(MARKED.manifestedVin);
  await clerk.press('Save');
  await weigh(clerk, MARKED.registeredPlate);
  await enterPin(clerk, MARKED.pin);
  await expect(clerk.dialog).toContainText('Witnessed');
  await clerk.press('Done');
  await clerk.press('Back');
}

/** Gives a run of bytes from the middle of the photo that was taken. */
async function workBelowDeck(clerk) {
  await clerk.tally(MARKED.offlineVin);
  expect(await clerk.pullTrigger(licenceOf('RAMP', MARKED.driverName, MARKED.licenceNumber))).toBe('success');
  await clerk.choose(new RegExp(MARKED.driverName, 'i'));
  await clerk.takePhoto();
  const shown = await clerk.page.locator('img[src^="data:image/jpeg"]').first().getAttribute('src');
  const photo = Buffer.from(shown.split(',')[1], 'base64');
  expect(await clerk.pullTrigger(MARKED.strayVin)).toBe('unmanifested');
  await clerk.press('Record');
  await expect(clerk.page.getByRole('region', { name: 'Scan result' })).toContainText(MARKED.strayVin);
  await clerk.press('Save');

  await weigh(clerk, MARKED.strayPlate);
  await clerk.press('Witness later');
  await expect(clerk.dialog).toContainText('Awaiting witness');
  await clerk.press('Done');
  await clerk.press('Back');

  await clerk.press('Incident');
  await logIncident(clerk, 'Damage', MARKED.offlineVin, MARKED.incidentNote);
  await clerk.press('Handover');
  await clerk.field('Handover note').fill(MARKED.handoverNote);
  await clerk.press('Print');
  await clerk.press('End shift');
  await clerk.dialog.getByRole('button', { name: 'End shift' }).click();
  await clerk.press('Done');
  return photo.subarray(photo.length / 2, photo.length / 2 + 48);
}

async function lookFromTheDesk(manager) {
  const { page } = manager;
  await manager.trySignIn(`${MARKED.username}-manager`, MARKED.password);
  await page.getByRole('heading', { name: 'Site & Shift' }).waitFor();
  await page.setViewportSize(SCREENS.desk);
  await manager.open('/desk');
  await expect(manager.text(MARKED.registeredPlate).first()).toBeVisible();
  await page.getByRole('link', { name: /trace/i }).click();
  await page.getByRole('textbox').fill(MARKED.offlineVin);
  await manager.press('Search');
  for (const words of [MARKED.driverName, MARKED.incidentNote])
    await expect(manager.text(words).first()).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]').first()).toBeAttached();
}

test('a whole shift leaves nothing readable on the server, in a backup, in the browser or on the wire', async ({
  served,
}) => {
  const admin = await planMarkedVoyage(served);
  const wire = await tap(served.port);
  const profile = await openProfile(`--ignore-certificate-errors-spki-list=${await publicKeyHash(served)}`);
  const terminal = {
    server: { url: `https://127.0.0.1:${wire.port}` },
    organisation: { code: ORGANISATION_CODE },
  };
  const clerk = new Clerk(profile.page, terminal, await listenTo(profile.browser));

  await workWithNetwork(clerk);
  await clerk.setOffline(true);
  const markers = { ...MARKED, photo: await workBelowDeck(clerk) };
  expect.soft(leaks(markers, copyOf(profile.folder)), 'the browser, with work queued').toEqual([]);

  await clerk.setOffline(false);
  await expect
    .poll(async () => (await admin.get('/shifts')).body)
    .toMatchObject({ items: [{ status: 'closed', handoverNote: MARKED.handoverNote }] });
  await expect(clerk.button(/waiting to sync/)).toBeHidden();
  await clerk.press('Settings');
  await clerk.press('Sign out');
  await lookFromTheDesk(clerk);
  await profile.browser.close();
  await served.run('backup', `${served.folder}/backups`);

  const hauls = { browser: copyOf(profile.folder), wire: wire.recording(), running: copyOf(served.folder) };
  await served.stop();
  for (const [name, haul] of Object.entries({ ...hauls, stopped: copyOf(served.folder) }))
    expect.soft(leaks(markers, haul), name).toEqual([]);

  // Each of these places was written to, and gives up what is no secret.
  const placesOf = (text, haul) =>
    findMarkers({ text }, haul)
      .map(({ place }) => place)
      .join();
  for (const place of ['History', 'Sessions'])
    expect(placesOf('/desk/trace', hauls.browser)).toContain(place);
  expect(placesOf('database-worker.js', hauls.browser)).toContain('Cache_Data');
  expect(placesOf('/sync', hauls.running)).toContain('server.log');
  for (const file of [/photos/, /\.tar\.age/]) expect([...hauls.running.keys()].join()).toMatch(file);
});

test('the same search finds every marker where there is no encryption', async () => {
  const markers = { ...MARKED, photo: Buffer.from('ffd8ffe000104a46494600c3a9f01e7b88d2', 'hex') };
  const data = test.info().outputPath('data');
  mkdirSync(data);
  const wire = await tap(await serveCarelessly(data));
  const { folder, browser, page } = await openProfile();
  await page.goto(`http://127.0.0.1:${wire.port}`);
  await workCarelessly(page, markers);
  await browser.close();

  for (const haul of [copyOf(data), copyOf(folder), wire.recording()])
    expect(new Set(findMarkers(markers, haul).map(({ marker }) => marker))).toEqual(
      new Set(Object.keys(markers)),
    );
});
