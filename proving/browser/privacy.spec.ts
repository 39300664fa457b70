import { ERASED_USER_NAME } from '@port-tally/domain';
import { expect, SCREENS, test, vinNumbered } from './harness';
import type { Clerk } from './harness/clerk';
import { fillIn, finish, openAdmin, pressInRow, rowOf } from './harness/office';

test.use({ viewport: SCREENS.desk });

async function openPrivacy(clerk: Clerk) {
  await clerk.page.setViewportSize(SCREENS.handheld);
  await clerk.press('Settings');
  await clerk.press('Request deletion of my data');
}

test('deletion requests for a driver and a user are lodged and carried out, and the tally is kept', async ({
  terminal,
  clerk,
  anotherDevice,
}) => {
  const voyage = await terminal.openVoyage();
  const trace = async () =>
    JSON.stringify((await terminal.manager.get(`/trace?query=${vinNumbered(1)}`)).body);
  await clerk.signIn();
  await clerk.startShift();
  await clerk.tally(vinNumbered(1));
  await clerk.press('Add driver');
  await fillIn(clerk, { 'Driver’s name': 'Ramp Driver', 'Licence or badge number': 'NL-5550001' });
  await finish(clerk);
  await clerk.press('Save');
  await expect.poll(trace).toContain('Ramp Driver');

  await openPrivacy(clerk);
  await clerk.press('Request deletion');
  await clerk.choose('A driver’s');
  await fillIn(clerk, { 'Driver’s name': 'ramp driver' });
  await finish(clerk, 'Send request');
  await clerk.press('Request deletion');
  await fillIn(clerk, { 'Note (optional)': 'Leaving on Friday' });
  await finish(clerk, 'Send request');
  await expect(clerk.text('Waiting')).toHaveCount(2);

  const admin = await anotherDevice();
  await openAdmin(admin, 'Privacy 2');
  await pressInRow(admin, 'ramp driver', 'Anonymise');
  await admin.press(/^Ramp Driver/);
  await expect(admin.dialog).toContainText('This cannot be undone');
  await finish(admin, 'Anonymise');
  await pressInRow(admin, 'Leaving on Friday', 'Anonymise');
  await finish(admin, 'Anonymise');

  await expect(rowOf(admin, 'Anonymised')).toContainText([ERASED_USER_NAME, 'Erased driver']);
  await expect(admin.text(/Operator A|Ramp Driver/i)).toHaveCount(0);
  expect(await trace()).toContain(ERASED_USER_NAME);
  expect(await trace()).not.toMatch(/Operator A|Ramp Driver/);
  expect((await terminal.manager.get(`/voyages/${voyage.id}`)).body).toMatchObject({ talliedUnits: 1 });
});

test('a request that cannot be sent is kept, and a declined one shows its reason', async ({
  clerk,
  anotherDevice,
}) => {
  await clerk.signIn();
  await openPrivacy(clerk);
  await clerk.press('Request deletion');
  await clerk.setOffline(true);
  await clerk.press('Send request');
  await expect(clerk.dialog).toContainText('This device has no network.');
  await clerk.setOffline(false);
  await fillIn(clerk, { 'Note (optional)': 'Leaving on Friday' });
  await finish(clerk, 'Send request');

  const admin = await anotherDevice();
  await openAdmin(admin, 'Privacy');
  await admin.press('Decline');
  await fillIn(admin, { Reason: 'Needed for an open cargo claim' });
  await finish(admin, 'Decline request');

  await clerk.page.reload();
  await expect(clerk.page.getByRole('region', { name: 'Your requests' })).toContainText(
    /Declined.*open cargo claim/,
  );
});
