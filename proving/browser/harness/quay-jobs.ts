import { expect, type Locator } from '@playwright/test';
import type { StandInWeight } from '@port-tally/domain';
import { TEST_PIN, type TestUsername } from '@port-tally/server/test-support';
import { succeeded } from '@port-tally/server/test-support/desk';
import type { Clerk } from './clerk';
import type { Terminal } from './terminal';

export const WHEAT = { cargoType: 'bulk', description: 'Milling wheat', expectedQty: 5_000 } as const;

export function region({ page }: Clerk, name: string | RegExp): Locator {
  return page.getByRole('region', { name, exact: true });
}

/** Signs in, starts a shift and presses one of Tally Home's job buttons. */
export async function startAt(clerk: Clerk, job: string, login: TestUsername = 'operator'): Promise<void> {
  await clerk.signIn(login);
  await clerk.startShift();
  await clerk.press(job);
}

export async function setIndicator({ server }: Terminal, hold: StandInWeight['hold']): Promise<void> {
  await succeeded(server.client().put('/demo/indicator', { hold }));
}

export async function captureWeight(
  clerk: Clerk,
  terminal: Terminal,
  pass: 'gross' | 'tare',
  kg: number,
): Promise<void> {
  await setIndicator(terminal, { kg, stable: true });
  await expect(region(clerk, 'Live weight')).toContainText(`${kg.toLocaleString('en-GB')} kg`);
  await clerk.press(`Capture ${pass}`);
}

export async function typeWeights(clerk: Clerk, gross: string, tare: string): Promise<void> {
  await clerk.press('Enter manually');
  await clerk.field('Gross weight').fill(gross);
  await clerk.field('Tare weight').fill(tare);
  await clerk.press('Use weights');
}

export async function enterPin(clerk: Clerk, pin = TEST_PIN): Promise<void> {
  for (const digit of pin) await clerk.press(digit);
  await clerk.press('OK');
}

/** From the Incident form, for the first cargo that `search` finds. Ends on Tally Home. */
export async function logIncident(clerk: Clerk, category: string, search: string, note = ''): Promise<void> {
  await clerk.choose(category);
  await chooseCargo(clerk, 'Scan or choose cargo', search);
  await clerk.field('Note (optional)').fill(note);
  await clerk.takePhoto();
  await clerk.press('Save incident');
  await clerk.button('Handover').waitFor();
}

export async function chooseCargo(clerk: Clerk, button: string, search: string): Promise<void> {
  await clerk.press(button);
  await clerk.dialog.getByRole('textbox').fill(search);
  await clerk.dialog.getByRole('button').filter({ hasText: search }).first().click();
}
