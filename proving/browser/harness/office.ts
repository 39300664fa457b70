import { expect, type Locator } from '@playwright/test';
import type { Clerk } from './clerk';

/** Signs a manager in, and walks to a section of Admin. Needs a desk-wide window. */
export async function openAdmin(manager: Clerk, section: string, login = 'admin'): Promise<void> {
  await manager.signIn(login);
  await manager.press('Open dashboard');
  await manager.page.getByRole('link', { name: 'Admin' }).click();
  await openSection(manager, section);
}

export function openSection({ page }: Clerk, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function rowOf({ page }: Clerk, text: string | RegExp): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

export function pressInRow(manager: Clerk, text: string | RegExp, name: string): Promise<void> {
  return rowOf(manager, text).getByRole('button', { name, exact: true }).click();
}

export async function fillIn(manager: Clerk, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) await manager.field(label).fill(text);
}

/** Presses a dialog's button, and waits for the dialog to close on success. */
export async function finish(manager: Clerk, button = 'Save'): Promise<void> {
  await manager.dialog.getByRole('button', { name: button, exact: true }).click();
  await expect(manager.dialog).toBeHidden();
}

export async function pickCsv(manager: Clerk, rows: string[], button = 'Import CSV'): Promise<void> {
  const picker = manager.page.waitForEvent('filechooser');
  await manager.press(button);
  await (
    await picker
  ).setFiles({ name: 'load-list.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) });
}
