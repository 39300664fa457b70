import type { ServerContext } from '../context';
import type { AuditEventRow } from '../db/schema/audit';
import { emptyWriteLog } from '../db/scrub';
import { addToLedgers, findAccountEvents, LEDGER_ACTIONS } from '../repositories/ledger';
import { listOrganisations } from '../repositories/organisations';
import { forgetOldDigests } from './erasure/drivers';

/** Adds what a crash or an unmounted folder kept from the ledgers, and gives those still out of reach. */
export async function catchUpLedgers(context: ServerContext): Promise<string[]> {
  const events: AuditEventRow[][] = [];
  for (const { id } of await listOrganisations(context)) {
    events.push(await findAccountEvents(await context.keyring.scope(context, id), LEDGER_ACTIONS));
  }
  return addToLedgers(context, events.flat());
}

/** What a server does at its start and every hour. It gives the ledgers that are out of reach. */
export async function keepHouse(context: ServerContext): Promise<string[]> {
  await forgetOldDigests(context);
  await emptyWriteLog(context);
  return catchUpLedgers(context);
}
