import {
  byCaptureTime,
  cargoLabel,
  type Correction,
  type Incident,
  isOpenHold,
  type Scan,
  type WeighTicket,
} from '@port-tally/domain';
import { CargoIndex } from './cargo-index';
import { shelve, type AnyRecord, type RecordKind, type Shelf } from './records';

type Link = Pick<Incident, 'scanId' | 'manifestLineId'>;

/** All that the device knows of one voyage, in memory: the server's records under its own. */
export class VoyageBook {
  private built: CargoIndex | null = null;
  private holdsByCargo: Map<string, Incident> | null = null;

  constructor(
    private readonly voyageId: string,
    readonly shelf: Shelf,
    readonly isCounted: (recordId: string) => boolean,
  ) {}

  /** Built when first needed, so that a manifest arriving in many parts is indexed once. */
  get index(): CargoIndex {
    return (this.built ??= new CargoIndex(this.voyageId, this.shelf, this.isCounted));
  }

  /** Counts everything again at the next look. */
  reindex(): void {
    this.built = null;
    this.holdsByCargo = null;
  }

  put(kind: RecordKind, records: AnyRecord[]): void {
    if (kind === 'lines') this.reindex();
    for (const record of records) {
      if (!this.putInIndex(kind, record)) shelve(this.shelf, kind, [record]);
    }
  }

  /** The open hold on this cargo, if it has one. */
  holdOn(cargoKey: string): Incident | undefined {
    this.holdsByCargo ??= new Map(
      [...this.shelf.incidents.values()]
        .filter((incident) => isOpenHold(incident) && this.isCounted(incident.id))
        .map((hold) => [this.cargoKeyOf(hold) ?? hold.id, hold]),
    );
    return this.holdsByCargo.get(cargoKey);
  }

  /** Oldest first. */
  standingScansOf(cargoKey: string): Scan[] {
    const { byCargo, standing } = this.index;
    return byCargo
      .of(cargoKey)
      .flatMap((id) => standing.get(id) ?? [])
      .sort(byCaptureTime);
  }

  /** What a clerk would call the cargo that an incident or ticket is linked to. */
  labelOf({ scanId, manifestLineId, label }: Link & { label?: string | undefined }): string {
    const scan = this.shelf.scans.get(scanId ?? '');
    const line = this.shelf.lines.get(scan?.manifestLineId ?? manifestLineId ?? '');
    return label ?? cargoLabel(scan, line);
  }

  private cargoKeyOf({ scanId, manifestLineId }: Link): string | null {
    const { index } = this;
    const scan = this.shelf.scans.get(scanId ?? '');
    return scan ? index.cargoKey(scan) : manifestLineId;
  }

  /** False when the record is left for the caller to shelve. */
  private putInIndex(kind: RecordKind, record: AnyRecord): boolean {
    const index = this.built;
    if (kind === 'incidents' || index?.linkedTo(record.id, this.shelf.incidents).length)
      this.holdsByCargo = null;
    if (!index) return false;
    if (kind === 'corrections') index.putLinked(record as Correction, this.shelf.corrections);
    else if (kind === 'incidents') index.putLinked(record as Incident, this.shelf.incidents);
    else if (kind === 'tickets') index.putLinked(record as WeighTicket, this.shelf.tickets);
    else if (kind !== 'scans') return false;
    else if (!index.putScan(record as Scan)) this.reindex();
    return this.built !== null;
  }
}
