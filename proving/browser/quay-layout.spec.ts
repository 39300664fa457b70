import { ShiftWork } from '@port-tally/server/test-support/desk';
import {
  auditLayout,
  carLines,
  enlargeText,
  expect,
  linesOf,
  SCREENS,
  test,
  vinNumbered as vin,
} from './harness';
import { licenceOf, PIECE_LINES } from './quay-cargo';

const SETTINGS = {
  'small handheld': { viewport: SCREENS.handheld, colorScheme: 'light', textScale: 1 },
  'small handheld with large text at night': {
    viewport: SCREENS.handheld,
    colorScheme: 'dark',
    textScale: 1.3,
  },
};

for (const [name, { textScale, ...browser }] of Object.entries(SETTINGS)) {
  test.describe(() => {
    test.use(browser);
    test(`on a ${name}, every control is labelled and glove-sized and no text is cut off`, async ({
      clerk,
      terminal,
      camera,
      page,
    }) => {
      async function look(screen) {
        expect.soft(await auditLayout(page), screen).toEqual([]);
      }
      async function visit(button, landmark, leaveBy) {
        await clerk.press(button);
        await clerk.text(landmark).first().waitFor();
        await look(String(landmark));
        if (leaveBy) await clerk.press(leaveBy);
      }
      async function ask(payload, question, answer = 'Cancel') {
        await clerk.pullTrigger(payload);
        await expect(clerk.dialog).toContainText(question);
        await look(question);
        await clerk.press(answer);
      }

      const cars = carLines(1, 2, 3, 4, 5, 6).map((car) => ({
        ...car,
        description: 'Estate 2.0 hybrid, silver',
        port: 'Zeebrugge',
      }));
      const voyage = await terminal.openVoyage({ lines: cars, vesselName: 'Northern Highway' });
      await terminal.openVoyage({ lines: PIECE_LINES, vesselName: 'Baltic Trader' });
      const report = new ShiftWork(
        await terminal.server.signIn(terminal.organisation, 'supervisor'),
        voyage,
        Date.now(),
      );
      const heldLine = (await linesOf(terminal.manager, voyage)).at(-1);
      report.report({ category: 'hold', manifestLineId: heldLine.id, note: 'Customs inspection' });
      report.end();
      await report.send();

      await clerk.open('/');
      await enlargeText(page, textScale);
      await clerk.button('Sign in').waitFor();
      await look('Sign-in');
      await visit(/^Change the server/, 'Your terminal’s server', 'Cancel');
      await clerk.trySignIn('operator', 'not-the-password');
      await clerk.text('Wrong organisation code').waitFor();
      await look('Sign-in refused');
      await clerk.signIn();
      await clerk.choose(/Northern Highway/);
      await look('Site & Shift');
      await visit('Start shift', 'No scans yet this shift');
      await clerk.press(/^Position/);
      await clerk.field('Deck').fill('11');
      await clerk.field('Lane').fill('12');
      await look('Position');
      await clerk.press('Save');
      await visit('Settings', 'Screen colours');
      await visit('Sign out', 'Sign out?', 'Cancel');
      await clerk.press('Back');
      camera.showDamage();
      await visit('Scan', 'Aim at the label');
      await clerk.field('VIN, mark or B/L').fill('0000');
      await clerk.text(vin(1)).waitFor();
      await look('Search');
      await clerk.press('Back');

      await clerk.tally(vin(1));
      await look('Scan Detail');
      await visit('Add driver', 'Licence or badge number', 'Cancel');
      await ask(vin(1), 'Already tallied');
      await ask(vin(6), 'On hold', 'Leave it');
      await ask('XLVAB2C4OV0000001', 'This is not a VIN');
      await ask('WVWZZZ1JZXW000009', 'Not on the manifest', 'Record');
      await clerk.text('Unmanifested').first().waitFor();
      await look('Unmanifested');
      await clerk.pullTrigger(licenceOf('RAMP', 'DRIVER', 'T1000001'));
      await clerk.pullTrigger(licenceOf('YARD', 'DRIVER', 'T1000002'));
      await clerk.tally(vin(2));
      await clerk.choose(/ramp driver/i);
      await visit('Add photo', 'Photo 1 of 6');
      await visit('Take photo', 'Retake', 'Use photo');
      await clerk.button('Photo 1').waitFor();
      await look('Scan Detail with driver and photo');
      await visit('Correct', 'Correct this scan', 'Cancel');
      await visit('Void', 'Void this scan?', 'Cancel');
      await visit('Save', 'Scans this shift');
      await visit(/^Cars left/, 'What is left', 'Back');
      await visit('Queue: 0', 'Everything is synced', 'Back');

      await terminal.force(503);
      await clerk.tally(vin(3));
      await visit('Save', 'Server unavailable');
      await visit('Queue: 1', '1 item waiting', 'Back');
      await terminal.force(null);
      await clerk.press('Retry');

      await clerk.signOut();
      await clerk.signIn('supervisor');
      await clerk.startShift('Baltic Trader');
      await look('Supervisor’s home');
      await visit(/^Pieces left/, 'Cement in big bags');
      await visit(/Cement in big bags/, 'How many in this lift?');
      await visit('Tally', 'Repeat lift of 1');
      await ask('NORD/22', 'Which line is it?');
      await clerk.press('Save');
      await clerk.press('Back');
      await visit('Scan', 'Pieces in the next scan');
      await clerk.open('/shift');
      await enlargeText(page, textScale);
      await clerk.button('Resume shift').waitFor();
      await look('Resume');
    });
  });
}
