import {
  byCaptureTime,
  carKey,
  countTally,
  emptyTally,
  indexManifest,
  matchKey,
  settleLine,
  standingScans,
  type Correction,
  type Incident,
  type LinePlan,
  type ManifestIndex,
  type Scan,
  type Tally,
  type VoyageTotals,
  type WeighTicket,
} from '@port-tally/domain';
import type { Shelf } from './records';

type Cargo = Pick<Scan, 'codeType' | 'value' | 'manifestLineId'>;
type Linked = Correction | Incident | WeighTicket;

/** Records whose count depends on each other and on nothing else: a car's scans and their links. */
interface Circle {
  scans: Scan[];
  corrections: Correction[];
  incidents: Incident[];
  tickets: WeighTicket[];
}

export class Lists<Item> extends Map<string, Item[]> {
  add(key: string, item: Item): void {
    const list = this.get(key);
    if (list) list.push(item);
    else this.set(key, [item]);
  }

  of(key: string): readonly Item[] {
    return this.get(key) ?? [];
  }
}

/**
 * A voyage's look-ups and running tally. A new record is counted as its own circle after less its
 * circle before, so a scan costs the same however many came before it.
 */
export class CargoIndex {
  readonly manifest: ManifestIndex<LinePlan>;
  /** How many lines are not withdrawn. */
  readonly currentLines: number;
  readonly tally: Tally = emptyTally();
  /** Cargo scans that still stand, with their amendments applied. */
  readonly standing = new Map<string, Scan>();
  // Scan ids, oldest first.
  readonly byCargo = new Lists<string>();
  readonly cargoByShift = new Lists<string>();
  readonly liftsByShift = new Lists<string>();
  readonly licencesByShift = new Lists<string>();
  private readonly linksByScan = new Lists<string>();

  constructor(
    private readonly voyageId: string,
    private readonly shelf: Shelf,
    private readonly isCounted: (recordId: string) => boolean,
  ) {
    this.manifest = indexManifest(shelf.lines.values());
    this.currentLines = [...shelf.lines.values()].filter(({ withdrawn }) => !withdrawn).length;
    for (const scan of [...shelf.scans.values()].sort(byCaptureTime)) this.file(this.settled(scan));
    const linked = [...shelf.corrections.values(), ...shelf.incidents.values(), ...shelf.tickets.values()];
    for (const { id, scanId } of linked) if (scanId) this.linksByScan.add(scanId, id);
    this.count(
      this.circleOf(
        [...shelf.scans.keys()],
        linked.map(({ id }) => id),
      ),
      1,
    );
  }

  /** Shared by all scans of one car, one line, or one unmanifested code. */
  cargoKey({ manifestLineId, value }: Cargo): string {
    return manifestLineId ?? matchKey(value);
  }

  isCar(cargo: Cargo): boolean {
    return carKey(cargo, this.shelf.lines) !== null;
  }

  linkedTo<Each extends Linked>(scanId: string, records: Map<string, Each>): Each[] {
    return this.linksByScan.of(scanId).flatMap((id) => records.get(id) ?? []);
  }

  /** False when the scan has moved to another line, which takes a new index. */
  putScan(incoming: Scan): boolean {
    const scan = this.settled(incoming);
    const known = this.shelf.scans.get(scan.id);
    if (known && known.manifestLineId !== scan.manifestLineId) return false;
    this.recount(this.scansCountedWith(scan), [], () => {
      if (known) this.shelf.scans.set(scan.id, scan);
      else this.file(scan);
    });
    return true;
  }

  putLinked<Each extends Linked>(record: Each, records: Map<string, Each>): void {
    const { id, scanId } = record;
    const scan = this.shelf.scans.get(scanId ?? '');
    const put = (): void => {
      if (scanId && !records.has(id)) this.linksByScan.add(scanId, id);
      records.set(id, record);
    };
    if (scan) this.recount(this.scansCountedWith(scan), [], put);
    else this.recount([], [id], put);
  }

  /** As the server does, so that a revised manifest takes in the cars that were scanned before it came. */
  private settled(scan: Scan): Scan {
    const line = settleLine(this.manifest, scan);
    const awaitsItsLine = scan.manifestLineId !== null && !this.shelf.lines.has(scan.manifestLineId);
    if ((line?.id ?? null) === scan.manifestLineId || (!line && awaitsItsLine)) return scan;
    return { ...scan, manifestLineId: line?.id ?? null, unmanifested: !line };
  }

  private file(scan: Scan): void {
    this.shelf.scans.set(scan.id, scan);
    if (scan.codeType === 'licence') return this.licencesByShift.add(scan.shiftId, scan.id);
    this.byCargo.add(this.cargoKey(scan), scan.id);
    this.cargoByShift.add(scan.shiftId, scan.id);
    if (scan.manifestLineId && !this.isCar(scan)) this.liftsByShift.add(scan.shiftId, scan.id);
  }

  private scansCountedWith(scan: Scan): string[] {
    return this.isCar(scan) ? [...new Set([...this.byCargo.of(this.cargoKey(scan)), scan.id])] : [scan.id];
  }

  private recount(scanIds: string[], looseIds: string[], change: () => void): void {
    const circle = (): Circle =>
      this.circleOf(scanIds, [...looseIds, ...scanIds.flatMap((id) => this.linksByScan.of(id))]);
    this.count(circle(), -1);
    change();
    this.count(circle(), 1);
  }

  private circleOf(scanIds: string[], linkedIds: string[]): Circle {
    const pick = <Each>(ids: string[], records: Map<string, Each>): Each[] =>
      ids.flatMap((id) => (this.isCounted(id) ? (records.get(id) ?? []) : []));
    return {
      scans: pick(scanIds, this.shelf.scans),
      corrections: pick(linkedIds, this.shelf.corrections),
      incidents: pick(linkedIds, this.shelf.incidents),
      // The site's other voyages send their unsettled tickets too, for the supervisor.
      tickets: pick(linkedIds, this.shelf.tickets).filter(({ voyageId }) => voyageId === this.voyageId),
    };
  }

  private count(circle: Circle, sign: 1 | -1): void {
    const { lines } = this.shelf;
    const { totals, byLine } = countTally({ lines, ...circle });
    for (const name of Object.keys(totals) as (keyof VoyageTotals)[]) {
      this.tally.totals[name] += sign * totals[name];
    }
    for (const [id, count] of byLine)
      this.tally.byLine.set(id, (this.tally.byLine.get(id) ?? 0) + sign * count);
    for (const scan of standingScans(circle.scans, circle.corrections, lines)) {
      if (sign > 0) this.standing.set(scan.id, scan);
      else this.standing.delete(scan.id);
    }
  }
}
