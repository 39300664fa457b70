import {
  matchKey,
  type LineInput,
  type LinePlan,
  type LineQuery,
  type ManifestLine,
  type Page,
  type StoredVoyage,
} from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import { readSnapshot } from '../../db/connection';
import { Failure, found } from '../../failure';
import { manifestOf, type Manifest } from '../../repositories/manifest-cache';
import { findLines, readLineCounts, saveLines, withTally } from '../../repositories/manifest-lines';
import type { Caller } from '../access';
import { audited, type AuditedScope } from '../audited';
import { describeEdit, type Edit } from '../edits';
import { encodeCursor, decodeCursor, toPage } from '../paging';
import { rematchVoyage } from '../sync/rematch';
import { requireNotClosed, voyageFor } from '../voyages';

function mentions(line: LinePlan, key: string): boolean {
  const { lineNo, vin, chassisNo, containerNo, mark, billOfLading, port, description } = line;
  return matchKey(
    [lineNo, vin, chassisNo, containerNo, mark, billOfLading, port, description].join('\0'),
  ).includes(key);
}

export async function listLines(
  context: ServerContext,
  caller: Caller,
  query: LineQuery,
): Promise<Page<ManifestLine>> {
  const after = decodeCursor(context, query.after);
  const key = matchKey(query.search ?? '');
  return readSnapshot(await scopeOf(context, caller), async (scope) => {
    const { placed } = await manifestOf(scope, await voyageFor(scope, caller, query.voyageId, 'read'));
    const rest = placed.filter(({ plan, position }) => position > after && (!key || mentions(plan, key)));
    const { items, next } = toPage(rest, query.limit, ({ position }) => encodeCursor(context, position));
    const counts = await readLineCounts(scope, query.voyageId, [
      items[0]?.position ?? 0,
      items.at(-1)?.position ?? 0,
    ]);
    return { items: items.map(({ plan }) => withTally(plan, counts)), next };
  });
}

export function auditLine(
  tx: AuditedScope,
  voyage: StoredVoyage,
  lineId: string,
  happening: 'created' | 'updated' | 'withdrawn',
  detail: Edit,
): number {
  return tx.audit({
    action: `manifest-line.${happening}`,
    entityType: 'manifest-line',
    entityId: lineId,
    siteId: voyage.siteId,
    voyageId: voyage.id,
    detail,
  });
}

/** Two lines for one car would leave its scan with no line to settle on. */
function requireOwnNumber({ placed }: Manifest, line: LinePlan): void {
  const numbersOf = ({ vin, chassisNo }: LinePlan): string[] =>
    [vin, chassisNo].filter((code) => code !== null).map(matchKey);
  const own = numbersOf(line);
  const rival = placed.find(
    ({ plan }) =>
      plan.id !== line.id && !plan.withdrawn && numbersOf(plan).some((code) => own.includes(code)),
  );
  if (rival) throw new Failure('conflict', `This vehicle is on line ${rival.plan.lineNo} already.`);
}

/** Adds the line at the manifest's end, or replaces it. Saying the same again changes nothing. */
export function putLine(
  context: ServerContext,
  caller: Caller,
  { voyageId, ...fields }: LineInput,
  id = context.random.uuid(),
): Promise<ManifestLine> {
  return audited(context, caller, async (tx) => {
    const voyage = await voyageFor(tx, caller, voyageId, 'write');
    const earlier = (await findLines(tx, [id])).get(id);
    if (earlier && earlier.voyageId !== voyageId)
      throw new Failure('conflict', 'A line cannot move to another voyage.');
    const edit = describeEdit<typeof fields>(earlier, fields);
    if (!edit) return found(earlier);
    requireNotClosed(voyage);

    const plan = { id, voyageId, ...fields };
    const manifest = await manifestOf(tx, voyage);
    if (!plan.withdrawn) requireOwnNumber(manifest, plan);
    const position =
      manifest.placed.find((line) => line.plan.id === id)?.position ??
      (manifest.placed.at(-1)?.position ?? 0) + 1;
    const change = edit.after.withdrawn ? 'withdrawn' : 'updated';
    const changedSeq = auditLine(tx, voyage, id, earlier ? change : 'created', edit);
    await saveLines(tx, voyageId, [{ plan, position, lineNoFromFile: true, changedSeq }]);
    await rematchVoyage(tx, voyageId);
    return found((await findLines(tx, [id])).get(id));
  });
}
