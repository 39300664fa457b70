import type { Terminal } from '../terminal';
import { describe, type Attempt, type ChangeAction, type Changing } from './ledger';
import type { Stock } from './stocktake';

/** The statuses in which a record shows that the change was made, or that another overtook it. */
const SHOWN_BY: Record<Exclude<ChangeAction, 'scan.driver-assigned'>, string[]> = {
  'shift.closed': ['closed'],
  'weighing.voided': ['void', 'closed'],
  'ticket.witnessed': ['confirmed', 'rival', 'void'],
  'ticket.voided': ['void'],
  'incident.released': ['released', 'closed'],
  'incident.closed': ['closed'],
};

/** The server's own record of a PIN goes with a restore, and no handheld may vouch for it. It is asked for again. */
function needsPinAgain({ server }: Terminal, stock: Stock, { action, id }: Changing): boolean {
  const isHold = stock.incidents.some((incident) => incident.id === id && incident.category === 'hold');
  return server.wasRestored && (action === 'ticket.witnessed' || isHold);
}

/** Handhelds may disagree on a car's driver, but the server must end with the last word of one of them. */
function checkDrivers({ world, ledger, server }: Terminal, { scans, events }: Stock): void {
  for (const { id, driverId, codeType } of scans) {
    if (codeType === 'licence') continue;
    const said = ledger.changes.filter((change) => change.id === id && change.outcome !== 'turned down');
    // Held work takes effect when the manager accepts it.
    const wasHeld = events.some(({ action, detail }) => action === 'write.held' && detail?.recordId === id);
    const overrules = (later: Attempt, earlier: Attempt): boolean =>
      later.outcome === 'beeped' &&
      later.device === earlier.device &&
      (!server.wasRestored || later.login === earlier.login);
    const lastWords = said.filter(
      (word, index) => wasHeld || !said.slice(index + 1).some((later) => overrules(later, word)),
    );
    const isRight = driverId
      ? lastWords.some((word) => word.driverId === driverId)
      : said.every(({ outcome }) => outcome !== 'beeped');
    if (!isRight)
      world.fault('lost', `scan ${id} ends with driver ${driverId}, which is no handheld's last word`);
  }
}

export function checkChanges(terminal: Terminal, stock: Stock): void {
  const { world, ledger } = terminal;
  const records = [...stock.shifts, ...stock.weighings, ...stock.tickets, ...stock.incidents];
  for (const change of ledger.changes) {
    const { action, id, outcome } = change;
    const tried = ledger.changes.filter(
      (each) => each.action === action && each.id === id && each.outcome !== 'turned down',
    );
    const made = stock.events.filter((event) => event.action === action && event.entityId === id);
    if (made.length > tried.length)
      world.fault('doubled', `${describe(change)} was made ${made.length} times`);

    if (outcome !== 'beeped' || action === 'scan.driver-assigned') continue;
    const status = records.find((record) => record.id === id)?.status ?? 'missing';
    if (!SHOWN_BY[action].includes(status) && !needsPinAgain(terminal, stock, change)) {
      world.fault('lost', `${describe(change)} from ${change.device.name} left it ${status}`);
    }
  }
  checkDrivers(terminal, stock);
}
