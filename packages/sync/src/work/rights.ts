import { DeviceRefusal } from '../api/failures';
import type { Clerk } from '../core';

// The server checks these again. Checking here tells the clerk at once, offline too.

export function isSupervisor({ account }: Clerk): boolean {
  return account.user.role === 'supervisor';
}

export function requireSupervisor(clerk: Clerk): void {
  if (!isSupervisor(clerk)) throw new DeviceRefusal('needs-supervisor');
}

/** An operator may void or amend what they captured in a shift that is still open. */
export function mayCorrect(clerk: Clerk, { shiftId }: { shiftId: string | null }): boolean {
  const shift = clerk.store.directory.shifts.get(shiftId ?? '');
  return isSupervisor(clerk) || (shift?.userId === clerk.account.user.id && shift.status === 'open');
}

export function requireMayCorrect(clerk: Clerk, record: { shiftId: string | null }): void {
  if (!mayCorrect(clerk, record)) throw new DeviceRefusal('needs-supervisor');
}
