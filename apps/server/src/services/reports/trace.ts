import { matchKey, type LinePlan, type Trace, type TraceQuery } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import { readSnapshot, type Scope } from '../../db/connection';
import { findNewestLinks, type CaptureTable, type Links } from '../../repositories/cargo-search';
import type { ColumnOf } from '../../repositories/cargo/record-table';
import { CODE_ENDING_LENGTH, codeHash, endingHash, plateHash } from '../../repositories/code-hashes';
import { readEventsAbout } from '../../repositories/event-feed';
import { findLines, findLinesLike } from '../../repositories/manifest-lines';
import { findVoyages } from '../../repositories/voyages';
import type { Caller } from '../access';
import { truckWithPlate } from '../trucks';
import { describeEvents } from './event-context';
import { toAuditEvent } from './events';
import { idsIn } from '../../collections';

/** For each look-up. Far more than one car gathers, and a few days of a shuttle truck. */
const NEWEST_RECORDS = 50;

/** Gathers the records of one movement, at the sites that the caller may read. */
class Movement {
  readonly records: Links[] = [];
  truncated = false;

  constructor(
    readonly scope: Scope,
    readonly siteIds: string[],
    readonly before: number | undefined,
  ) {}

  async gather<Name extends CaptureTable>(
    table: Name,
    column: ColumnOf<Name>,
    values: string[],
  ): Promise<Links[]> {
    const { scope, siteIds, before } = this;
    const kept = this.keepNewest(
      await findNewestLinks(scope, table, { column, values, siteIds, before, limit: NEWEST_RECORDS + 1 }),
    );
    this.records.push(...kept);
    return kept;
  }

  keepNewest<Item>(newestFirst: Item[]): Item[] {
    this.truncated ||= newestFirst.length > NEWEST_RECORDS;
    return newestFirst.slice(0, NEWEST_RECORDS);
  }
}

function isNamedBy({ vin, chassisNo, containerNo, mark, billOfLading }: LinePlan, key: string): boolean {
  const codes = [vin, chassisNo, containerNo, mark, billOfLading].map((code) => matchKey(code ?? ''));
  return codes.some((code) => code === key || code.slice(-CODE_ENDING_LENGTH) === key);
}

async function linesNamed(movement: Movement, query: string): Promise<Trace['lines']> {
  const { scope, siteIds } = movement;
  const lines = (await findLinesLike(scope, query)).filter((line) => isNamedBy(line, matchKey(query)));
  const voyages = await findVoyages(
    scope,
    idsIn(lines, (line) => line.voyageId),
  );
  const readable = lines.flatMap((line) => {
    const voyage = voyages.get(line.voyageId);
    return voyage && siteIds.includes(voyage.siteId) ? { line, voyage } : [];
  });
  return movement.keepNewest(readable);
}

/** From what the query names up to its cargo, then down again to everything else about that cargo. */
async function followLinks(movement: Movement, query: string, namedLineIds: string[]): Promise<void> {
  const { scope } = movement;
  const tickets = [
    ...(await movement.gather('tickets', 'ticket_no_hash', [codeHash(scope, query)])),
    ...(await movement.gather('tickets', 'plate_hash', [plateHash(scope, query)])),
  ];
  const isEnding = matchKey(query).length === CODE_ENDING_LENGTH;
  const scans = [
    ...(await movement.gather('scans', isEnding ? 'tail_hash' : 'code_hash', [
      (isEnding ? endingHash : codeHash)(scope, query),
    ])),
    ...(await movement.gather(
      'scans',
      'id',
      idsIn(tickets, (ticket) => ticket.scanId),
    )),
  ];

  // A link to one car leads to that car's story. A link to 6,000 tonnes of wheat does not lead to every truck.
  const linkedLines = await findLines(
    scope,
    idsIn([...tickets, ...scans], (record) => record.manifestLineId),
  );
  const cars = [...linkedLines.values()].filter(({ vin, chassisNo }) => vin ?? chassisNo);
  const lineIds = [...namedLineIds, ...cars.map(({ id }) => id)];
  scans.push(...(await movement.gather('scans', 'manifest_line_id', lineIds)));

  const scanIds = scans.map(({ id }) => id);
  tickets.push(...(await movement.gather('tickets', 'scan_id', scanIds)));
  tickets.push(...(await movement.gather('tickets', 'manifest_line_id', lineIds)));
  await movement.gather('incidents', 'scan_id', scanIds);
  await movement.gather('incidents', 'manifest_line_id', lineIds);
  await movement.gather('weighings', 'plate_hash', [plateHash(scope, query)]);
  await movement.gather(
    'weighings',
    'id',
    idsIn(tickets, (ticket) => ticket.weighingId),
  );
}

export async function traceMovement(
  context: ServerContext,
  caller: Caller,
  { query, before }: TraceQuery,
): Promise<Trace> {
  return readSnapshot(await scopeOf(context, caller), async (scope) => {
    const movement = new Movement(scope, caller.readableSiteIds, before ? Date.parse(before) : undefined);
    const lines = await linesNamed(movement, query);
    const lineIds = lines.map(({ line }) => line.id);
    await followLinks(movement, query, lineIds);

    const recordIds = movement.records.flatMap(({ id, photoIds }) => [id, ...photoIds]);
    const rows = (await readEventsAbout(scope, new Set([...lineIds, ...recordIds])))
      // Handhelds choose ids, so one id may also name some other record at another site.
      .filter((row) => movement.siteIds.includes(row.site_id ?? ''))
      .sort((a, b) => a.at - b.at);
    return {
      lines,
      truck: (await truckWithPlate(scope, query)) ?? null,
      events: await describeEvents(scope, rows.map(toAuditEvent)),
      truncated: movement.truncated,
    };
  });
}
