import type { Role } from '@port-tally/domain';
import type { SessionState } from '@port-tally/sync';
import { createContext } from 'react';
import { useProvided } from '@/shared/lib/use-provided';

type SignedInState = Extract<SessionState, { status: 'signed-in' }>;

export const QUAY_ROLES: readonly Role[] = ['operator', 'supervisor'];

export const SignedInContext = createContext<SignedInState | null>(null);

/** The user and their own sites, for any screen behind the guard. */
export function useSignedIn(): SignedInState {
  return useProvided(SignedInContext, 'Guard');
}
