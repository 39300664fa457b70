import type { Page } from '@playwright/test';
import type { StoredVoyage } from '@port-tally/domain';
import { ShiftWork, succeeded } from '@port-tally/server/test-support/desk';
import type { Clerk } from './clerk';
import type { Terminal } from './terminal';

/** Signs the manager in, and opens one of the desk's addresses. */
export async function openDesk(manager: Clerk, path = '/desk'): Promise<void> {
  await manager.signIn('manager');
  await manager.open(path);
}

/** A shift worked through `/sync`, for tests that are about the manager's side. */
export async function workShift(
  { server, organisation }: Terminal,
  voyage: StoredVoyage,
  { login = 'operator', startedAt = Date.now() - 60_000 } = {},
): Promise<ShiftWork> {
  return new ShiftWork(await server.signIn(organisation, login), voyage, startedAt);
}

/** Uploads a real JPEG: a picture of the page. */
export async function sendPhoto(shift: ShiftWork, photoId: string, page: Page): Promise<void> {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await succeeded(shift.clerk.put(`/photos/${photoId}`, jpeg, { 'content-type': 'image/jpeg' }));
}
