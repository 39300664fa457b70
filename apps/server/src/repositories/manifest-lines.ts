import { randomUUID } from 'node:crypto';
import {
  inLineUnits,
  KG_PER_TONNE,
  LIMITS,
  MEASURE_OF,
  type LinePlan,
  type ManifestLine,
} from '@port-tally/domain';
import { insertRows, isOneOf, updateRows } from '../db/bulk';
import { toBit, type Scope } from '../db/connection';
import type { ManifestCodeRow, ManifestLineRow } from '../db/schema/desk';
import { latestSeq } from './audit';
import { codeHash, endingHash } from './code-hashes';

type LineText = Omit<LinePlan, 'id' | 'voyageId' | 'cargoType' | 'expectedQty' | 'withdrawn'>;

export interface PlacedLine {
  plan: LinePlan;
  /** Its place in the manifest's order; no two lines of a voyage share one. */
  position: number;
  /** False when `lineNo` is only a row's position, which says nothing from one revision to the next. */
  lineNoFromFile: boolean;
  /** The audit event of its last edit. Every line of one import shares it. */
  changedSeq: number;
}

/** About a week at a busy terminal. A search costs one more look-up for each era. */
const EVENTS_PER_ERA = 50_000;

function eraOf(seq: number): number {
  return Math.floor(seq / EVENTS_PER_ERA);
}

function codeKey(era: number, hash: string): string {
  return `${era}:${hash}`;
}

function toPlan({ sealer }: Scope, row: ManifestLineRow): LinePlan {
  const text = sealer.open<LineText>('manifest_lines', row.id, row.sealed);
  return {
    id: row.id,
    voyageId: row.voyage_id,
    cargoType: row.cargo_type,
    expectedQty: row.expected_qty,
    withdrawn: row.withdrawn === 1,
    ...text,
  };
}

function toManifestLine(scope: Scope, row: ManifestLineRow): ManifestLine {
  return Object.assign(toPlan(scope, row), { tallied: inLineUnits(row.cargo_type, row.tallied) });
}

export async function findLines(scope: Scope, ids: Iterable<string>): Promise<Map<string, ManifestLine>> {
  const rows = await scope.db
    .selectFrom('manifest_lines')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, toManifestLine(scope, row)]));
}

export async function readPlacedLines(scope: Scope, voyageId: string): Promise<PlacedLine[]> {
  const rows = await scope.db
    .selectFrom('manifest_lines')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('voyage_id', '=', voyageId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({
    plan: toPlan(scope, row),
    position: row.position,
    lineNoFromFile: row.line_no_from_file === 1,
    changedSeq: row.changed_seq,
  }));
}

/** The voyage's stored counts by line, as `countTally` gives them. */
export async function readLineCounts(
  scope: Scope,
  voyageId: string,
  [first, last] = [0, Number.MAX_SAFE_INTEGER],
): Promise<Map<string, number>> {
  const rows = await scope.db
    .selectFrom('manifest_lines')
    .select(['id', 'tallied'])
    .where('org_id', '=', scope.orgId)
    .where('voyage_id', '=', voyageId)
    .where((line) => line.between('position', first, last))
    .where('tallied', '!=', 0)
    .execute();
  return new Map(rows.map(({ id, tallied }) => [id, tallied]));
}

export function withTally(plan: LinePlan, counts: ReadonlyMap<string, number>): ManifestLine {
  return Object.assign({}, plan, { tallied: inLineUnits(plan.cargoType, counts.get(plan.id) ?? 0) });
}

/** Lines on any voyage that may carry this code or end like it, latest import first. The caller compares the text. */
export async function findLinesLike(scope: Scope, code: string): Promise<ManifestLine[]> {
  const eras = Array.from({ length: eraOf(await latestSeq(scope)) + 1 }, (_, era) => era);
  const keys = [codeHash(scope, code), endingHash(scope, code)].flatMap((hash) =>
    eras.map((era) => codeKey(era, hash)),
  );
  const filed = await scope.db
    .selectFrom('manifest_codes')
    .select('line_id')
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'code_key', keys))
    .orderBy('line_id', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  const ids = new Set(filed.map((row) => row.line_id));
  const lines = await findLines(scope, ids);
  return [...ids].flatMap((id) => lines.get(id) ?? []);
}

function toRow(scope: Scope, { plan, position, lineNoFromFile, changedSeq }: PlacedLine): ManifestLineRow {
  const { lineNo, vin, chassisNo, containerNo, mark, billOfLading, port, description } = plan;
  const text: LineText = { lineNo, vin, chassisNo, containerNo, mark, billOfLading, port, description };
  return {
    org_id: scope.orgId,
    id: plan.id,
    voyage_id: plan.voyageId,
    position,
    line_no_from_file: toBit(lineNoFromFile),
    cargo_type: plan.cargoType,
    expected_qty: plan.expectedQty,
    withdrawn: toBit(plan.withdrawn),
    tallied: 0,
    changed_seq: changedSeq,
    sealed: scope.sealer.seal('manifest_lines', plan.id, text),
  };
}

function toCodeRows(scope: Scope, { plan, changedSeq }: PlacedLine): ManifestCodeRow[] {
  const { id, vin, chassisNo, containerNo, mark, billOfLading } = plan;
  const numbers = [vin, chassisNo].filter((code) => code !== null);
  // Hundreds of cars share a bill of lading; other cargo often has nothing else to go by.
  const labels = [containerNo, mark, numbers.length === 0 ? billOfLading : null].filter(
    (code) => code !== null,
  );
  const hashes = [
    ...numbers.map((code) => endingHash(scope, code)),
    ...labels.map((code) => codeHash(scope, code)),
  ];
  return hashes.map((hash) => ({
    org_id: scope.orgId,
    code_key: codeKey(eraOf(changedSeq), hash),
    line_id: id,
  }));
}

/**
 * Adds or replaces `edited` and gives `moved` their new places, keeping every tally.
 * The voyage gets a new manifest version and new sums.
 */
export async function saveLines(
  scope: Scope,
  voyageId: string,
  edited: readonly PlacedLine[],
  moved: readonly PlacedLine[] = [],
): Promise<void> {
  await insertRows(
    scope,
    'manifest_lines',
    edited.map((line) => toRow(scope, line)),
    {
      key: ['org_id', 'id'],
      update: [
        'position',
        'line_no_from_file',
        'cargo_type',
        'expected_qty',
        'withdrawn',
        'changed_seq',
        'sealed',
      ],
    },
  );
  await insertRows(
    scope,
    'manifest_codes',
    edited.flatMap((line) => toCodeRows(scope, line)),
    { key: ['org_id', 'code_key', 'line_id'] },
  );
  const places = moved.map(({ plan, position }) => ({ org_id: scope.orgId, id: plan.id, position }));
  await updateRows(scope, 'manifest_lines', ['org_id', 'id'], places);
  await restateManifest(
    scope,
    voyageId,
    edited.reduce((latest, line) => Math.max(latest, line.changedSeq), 0),
  );
}

/** `editSeq` is 0 when lines only moved, which leaves the voyage's plan as it was. */
async function restateManifest(scope: Scope, voyageId: string, editSeq: number): Promise<void> {
  const byType = await scope.db
    .selectFrom('manifest_lines')
    .select(({ fn }) => ['cargo_type', fn.sum<number>('expected_qty').as('expected')])
    .where('org_id', '=', scope.orgId)
    .where('voyage_id', '=', voyageId)
    .where('withdrawn', '=', 0)
    .groupBy('cargo_type')
    .execute();
  const sums = { cars: 0, pieces: 0, tonnes: 0 };
  for (const { cargo_type, expected } of byType) sums[MEASURE_OF[cargo_type]] += expected;
  await scope.db
    .updateTable('voyages')
    .set({
      manifest_units: Math.round(sums.cars),
      manifest_pieces: Math.round(sums.pieces),
      manifest_tonnes: Math.round(sums.tonnes * KG_PER_TONNE) / KG_PER_TONNE,
      manifest_version: randomUUID(),
      changed_seq: editSeq || undefined,
    })
    .where('org_id', '=', scope.orgId)
    .where('id', '=', voyageId)
    .execute();
}
