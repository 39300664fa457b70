import { MINUTE } from '@port-tally/domain';
import type { ServerContext } from '../context';
import { Failure } from '../failure';
import {
  clearFailures,
  countFailure,
  findFailures,
  type FailureCount,
} from '../repositories/sign-in-failures';

const WINDOW_MS = 15 * MINUTE;
const FAILURES_FROM_ONE_ADDRESS = 10;
const FAILURES_FROM_ANYWHERE = 100;

function throttled({ expires_at }: FailureCount, now: number): Failure {
  const minutes = Math.ceil((expires_at - now) / MINUTE);
  return new Failure(
    'too_many_requests',
    `Too many wrong passwords. Try again in ${minutes} min.`,
    expires_at - now,
  );
}

/**
 * Runs one password check under the throttle. Failures count against the `account` named, whether or not it
 * exists, and never against an address alone, since a whole terminal shares one.
 */
export async function underThrottle(
  context: ServerContext,
  { account, address }: { account: string; address: string },
  checkPassword: () => Promise<boolean>,
): Promise<boolean> {
  const sealer = context.keyring.installation;
  const fromHere = {
    id: sealer.lookup('account at address', `${address} ${account}`),
    limit: FAILURES_FROM_ONE_ADDRESS,
  };
  const buckets = [fromHere, { id: sealer.lookup('account', account), limit: FAILURES_FROM_ANYWHERE }];
  const now = context.clock.now();
  const requireTriesLeft = async (): Promise<void> => {
    for (const { id, limit } of buckets) {
      const count = await findFailures(context, id, now);
      if (count && count.failures >= limit) throw throttled(count, now);
    }
  };

  await requireTriesLeft();
  if (await checkPassword()) {
    // Again, because guesses sent together all pass the first look.
    await requireTriesLeft();
    await clearFailures(context, fromHere.id);
    return true;
  }
  for (const { id, limit } of buckets) {
    const count = await countFailure(context, id, now, WINDOW_MS);
    if (count.failures > limit) throw throttled(count, now);
  }
  return false;
}
