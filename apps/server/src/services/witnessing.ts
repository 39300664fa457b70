import {
  HOUR,
  MINUTE,
  type PinCheck,
  type PinHolder,
  plateKey,
  type Witnessed,
  type WitnessSubject,
} from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { Failure, found } from '../failure';
import { matchesSlowHash } from '../keys/secrets';
import { findUser, listPinHolders, readSecrets, setPinFailures, type User } from '../repositories/users';
import { bindWitness, findWitness, insertWitness } from '../repositories/witnesses';
import { sitesToRead, type UserCaller } from './access';
import { auditAccount } from './accounts';
import { audited, type AuditedScope } from './audited';

const FAILURES_BEFORE_LOCK = 5;
const LOCK_MS = 15 * MINUTE;
// An id that names no record is a blank signature, so it does not outlast the shift.
const UNBOUND_WITNESS_MS = 12 * HOUR;

function hashSubject({ sealer }: Scope, subject: WitnessSubject): string {
  const values =
    subject.kind === 'ticket' ? [plateKey(subject.truckPlate), subject.grossKg, subject.tareKg] : [];
  return sealer.lookup('witnessed', JSON.stringify([subject.kind, subject.id, ...values]));
}

export async function readPinHolders(
  context: ServerContext,
  caller: UserCaller,
  siteId: string | undefined,
): Promise<PinHolder[]> {
  const holders = await listPinHolders(await scopeOf(context, caller), sitesToRead(caller, siteId));
  return holders
    .map(({ id, displayName }) => ({ id, displayName }))
    .sort((one, other) => one.displayName.localeCompare(other.displayName));
}

async function chooseSupervisor(
  scope: Scope,
  caller: UserCaller,
  supervisorId: string | undefined,
): Promise<User> {
  const holders = await listPinHolders(scope, caller.siteIds);
  const named = holders.find(({ id }) => id === (supervisorId ?? caller.userId));
  if (named) return named;
  const [only, another] = holders;
  if (supervisorId || !only) throw new Failure('forbidden', 'No such supervisor holds a PIN at your sites.');
  if (another) throw new Failure('invalid_request', 'supervisorId: say whose PIN this is.');
  return only;
}

function requireUnlocked({ pinLockedUntil }: User, now: number): void {
  if (pinLockedUntil && pinLockedUntil > now)
    throw new Failure('pin_locked', undefined, pinLockedUntil - now);
}

async function countWrongPin(tx: AuditedScope, { id, pinFailures }: User): Promise<void> {
  if (pinFailures + 1 < FAILURES_BEFORE_LOCK) return setPinFailures(tx, id, pinFailures + 1, null);
  await setPinFailures(tx, id, 0, tx.now + LOCK_MS);
  auditAccount(tx, 'user.pin-locked', id);
}

export async function verifyPin(
  context: ServerContext,
  caller: UserCaller,
  { pin, supervisorId, subject }: PinCheck,
): Promise<Witnessed> {
  const scope = await scopeOf(context, caller);
  const chosen = await chooseSupervisor(scope, caller, supervisorId);
  requireUnlocked(chosen, context.clock.now());
  const { pinHash } = await readSecrets(scope, chosen.id);
  const matches = await matchesSlowHash(context, pinHash, pin, scope.sealer.pinSecret);

  // Tries sent together are judged here one at a time, so only five wrong ones ever get an answer.
  const witnessed = await audited(context, caller, async (tx) => {
    const supervisor = found(await findUser(tx, chosen.id));
    requireUnlocked(supervisor, tx.now);
    if (!matches) {
      await countWrongPin(tx, supervisor);
      return null;
    }
    await setPinFailures(tx, supervisor.id, 0, null);
    const id = context.random.uuid();
    const siteIds = supervisor.siteIds.filter((siteId) => caller.siteIds.includes(siteId));
    const subjectHash = subject ? hashSubject(tx, subject) : null;
    await insertWitness(tx, { id, userId: supervisor.id, siteIds, subjectHash, createdAt: tx.now });
    tx.audit({
      action: 'witness.created',
      entityType: 'witness',
      entityId: id,
      // With several sites in common, the record's own event names the site when the id is spent.
      siteId: (siteIds.length === 1 && siteIds[0]) || null,
      detail: { witnessUserId: supervisor.id, subjectKind: subject?.kind, subjectId: subject?.id },
    });
    return { witnessId: id, witnessUserId: supervisor.id };
  });
  // Thrown out here, so that the failure just counted is committed.
  if (!witnessed) throw new Failure('wrong_pin');
  return witnessed;
}

/** Who witnessed `subject`; null if the id is unknown, or is for another site, record or set of values. */
export async function spendWitness(
  tx: AuditedScope,
  { witnessId, siteId, subject }: { witnessId: string; siteId: string; subject: WitnessSubject },
): Promise<string | null> {
  const witness = await findWitness(tx, witnessId);
  if (!witness?.siteIds.includes(siteId)) return null;
  const subjectHash = hashSubject(tx, subject);
  if (witness.subjectHash !== null) return witness.subjectHash === subjectHash ? witness.userId : null;
  if (tx.now - witness.createdAt > UNBOUND_WITNESS_MS) return null;
  await bindWitness(tx, witnessId, subjectHash);
  return witness.userId;
}
