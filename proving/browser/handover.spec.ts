import { HOUR, LIMITS } from '@port-tally/domain';
import { carLines, expect, test, vinNumbered } from './harness';
import { workShift } from './harness/desk';
import { logIncident, region, startAt } from './harness/quay-jobs';

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

test('acceptance check 10: handover shows the counts and 2 open incidents, and closes the shift', async ({
  terminal,
  clerk,
  anotherDevice,
}) => {
  const voyage = await terminal.openVoyage();
  await startAt(clerk, 'Incident');
  await clerk.setOffline(true);
  await logIncident(clerk, 'Damage', vinNumbered(1), 'Cracked mirror');
  await clerk.press('Incident');
  await logIncident(clerk, 'Hold', vinNumbered(2), 'Customs');
  await clerk.tally(vinNumbered(3));
  await clerk.press('Save');

  await clerk.press('Handover');
  await expect(region(clerk, 'Counts')).toContainText(/Scans1Vehicles1.*Incidents logged2Unsynced items3/);
  await expect(region(clerk, 'Open incidents (2)')).toContainText(/Hold.*Customs.*Damage.*Cracked mirror/);
  await clerk.field('Handover note').fill('Ramp 2 is wet');
  await clerk.press('End shift');
  await expect(clerk.dialog).toContainText('3 items are not synced');
  await clerk.press('End shift');
  await expect(clerk.text('Shift closed')).toBeVisible();
  await clerk.press('Done');
  await expect(clerk.button('Start shift')).toBeVisible();

  await clerk.setOffline(false);
  await expect
    .poll(async () => (await terminal.manager.get(`/shifts?voyageId=${voyage.id}`)).body)
    .toMatchObject({ items: [{ status: 'closed', handoverNote: 'Ramp 2 is wet' }] });
  const next = await anotherDevice();
  await next.signIn('supervisor');
  await next.press(/Last handover/);
  await expect(region(next, 'Handover note')).toContainText('Ramp 2 is wet');
  await expect(region(next, 'Open incidents (2)')).toContainText('Cracked mirror');
});

test('a 500-scan, 30-incident shift prints on one A4 page, and markup in a note stays text', async ({
  terminal,
  clerk,
  context,
}, testInfo) => {
  const markup = '<img src=x><b>Mind</b> the "ramp" & {{title}}';
  const longNote = `${markup} ${'Lashings on deck five were checked twice.\n'.repeat(100)}`.slice(
    0,
    LIMITS.noteLength,
  );
  const voyage = await terminal.openVoyage({
    lines: carLines(...upTo(500)),
    vesselName: 'Long Name '.repeat(20).trim(),
  });
  const work = await workShift(terminal, voyage, { startedAt: Date.now() - HOUR });
  const scanIds = upTo(500).map((serial) => work.scanCar(serial));
  for (const scanId of scanIds.slice(0, 30)) work.report({ category: 'damage', scanId, note: longNote });
  for (const truck of upTo(40)) {
    work.weigh({ truckPlate: `BX-${truck}-KD` });
    work.write('weighing', { truckPlate: `BT-${truck}-LN`, pass: 'gross', kg: 38_460, source: 'indicator' });
  }
  await work.send();

  await clerk.signIn();
  await clerk.press('Resume shift');
  await clerk.press('Handover');
  await clerk.field('Handover note').fill(longNote);
  await clerk.press('Print');
  const paper = await context.newPage();
  await paper.setContent((await clerk.page.getByTitle('Shift handover').getAttribute('srcdoc')) ?? '');

  await expect(paper.locator('dl')).toContainText('Scans500');
  await expect(paper.getByRole('listitem').filter({ hasText: markup })).toHaveCount(30);
  await expect(paper.locator('.note')).toContainText(markup);
  await expect(paper.locator('img')).toHaveCount(0);
  await expect(
    paper.getByRole('heading', { name: 'Weigh tickets (40) 28 of them are only in the app' }),
  ).toBeVisible();
  const pdf = (
    await paper.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('handover.pdf') })
  ).toString('latin1');
  expect(pdf.match(/\/MediaBox \[.*?\]/g)).toEqual([expect.stringMatching(/0 0 59[45]\S* 84[12]/)]);
});
