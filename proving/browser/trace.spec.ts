import { randomUUID } from 'node:crypto';
import { auditLayout, expect, SCREENS, test, vinNumbered } from './harness';
import { openDesk, sendPhoto, workShift } from './harness/desk';

const THUMB = 44;

async function search(manager, query) {
  await manager.field('VIN, plate or ticket').fill(query);
  await manager.press('Search');
}

/** A virtualised list reuses its rows, so their order is the one on the screen, not in the document. */
function stepsOn(page) {
  return page
    .getByRole('listitem')
    .evaluateAll((steps) =>
      steps
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((step) => step.textContent),
    );
}

test('acceptance check 12: a trace is in order of capture, though the work synced out of order', async ({
  terminal,
  clerk,
  page,
}) => {
  const voyage = await terminal.openVoyage();
  const ramp = await workShift(terminal, voyage);
  const scanId = ramp.scanCar(7);
  await ramp.send();
  ramp.weigh({ scanId, ticketNo: 'A-17' });
  const deck = await workShift(terminal, voyage, { login: 'supervisor', startedAt: ramp.at });
  const photoId = randomUUID();
  deck.report({ category: 'damage', scanId, note: 'Dented door', photoIds: [photoId] });
  deck.correct({ action: 'amend', scanId, holdPosition: 'Deck 6, lane 1' });
  await deck.send();
  await ramp.send();
  await sendPhoto(deck, photoId, page);
  await openDesk(clerk);
  await page.getByRole('link', { name: 'Trace' }).click();

  const by = (name) => `${name} · North Quay · Device H\\d+ Test handheld`;
  const story = [
    `Scanned${vinNumbered(7)}.*Deck 5, lane 3.*${by('Operator A')}`,
    `WeighedAB 123.*Net 18,000 kg.*Ticket A-17.*${by('Operator A')}`,
    `Incident logged.*Dented door.*${by('Supervisor A')}.*Damage`,
    `Scan corrected.*Deck 6, lane 1.*Wrong lane.*${by('Supervisor A')}`,
  ].map((words) => expect.stringMatching(words));
  for (const query of [vinNumbered(7), '000007', 'ab-123', 'A-17']) {
    await search(clerk, 'no such thing');
    await expect(clerk.text('Nothing found for “no such thing”')).toBeVisible();
    await search(clerk, query);
    await expect.poll(() => stepsOn(page), query).toEqual(story);
  }
  await expect(clerk.button('Photo 1')).toBeEnabled();
});

test("a shuttle truck's trace reaches back to its first ticket", async ({ terminal, clerk }) => {
  const shift = await workShift(terminal, await terminal.openVoyage(), { startedAt: Date.now() - 3_600_000 });
  for (let trip = 1; trip <= 60; trip++) shift.weigh({ ticketNo: `A-${trip}` });
  await shift.send();
  await openDesk(clerk, '/desk/trace');
  await search(clerk, 'AB123');

  await expect(clerk.button('Earlier')).toBeVisible();
  await expect(clerk.text(/Ticket A-1$/)).toBeHidden();
  await clerk.press('Earlier');
  await expect(clerk.text(/Ticket A-1$/)).toBeVisible();
});

test('on a small screen, a failed search is retried and finds a car that never moved', async ({
  terminal,
  clerk,
  page,
}) => {
  await page.setViewportSize(SCREENS.handheld);
  await terminal.openVoyage();
  await openDesk(clerk, '/desk/trace');
  await clerk.press('Search');
  await expect(clerk.text('Enter a VIN, a plate or a ticket number')).toBeVisible();

  await terminal.force(503);
  await search(clerk, vinNumbered(3));
  await expect(clerk.text('This could not be loaded')).toBeVisible();
  await terminal.force(null);
  await clerk.press('Retry');
  await expect(clerk.text('Not tallied')).toBeVisible();
  await expect(clerk.text('No movement recorded yet')).toBeVisible();
  expect(await auditLayout(page, THUMB)).toEqual([]);
});
