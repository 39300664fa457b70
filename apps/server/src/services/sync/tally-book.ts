import type { Flag, LinePlan, Scan, StoredVoyage, Truck, WeighTicket } from '@port-tally/domain';
import type { ServerRandomness } from '../../context';
import { countCaptures, type CountedCapture } from '../../repositories/capture-hours';
import { STORED_DRIVERS } from '../../repositories/cargo/drivers';
import {
  raiseExceptions,
  withdrawExceptions,
  type RaisedException,
} from '../../repositories/cargo/exceptions';
import { saveHeldWrites, type HeldWrite } from '../../repositories/cargo/held-writes';
import { INCIDENTS } from '../../repositories/cargo/incidents';
import { PHOTOS } from '../../repositories/cargo/photos';
import { RecordSet } from '../../repositories/cargo/record-set';
import { CORRECTIONS, scansMarking } from '../../repositories/cargo/scans';
import { SHIFTS } from '../../repositories/cargo/shifts';
import { TICKETS, WEIGHINGS } from '../../repositories/cargo/weights';
import { saveReceipts, type Receipts } from '../../repositories/cargo/write-receipts';
import { manifestOf, type Manifest } from '../../repositories/manifest-cache';
import { findVoyages } from '../../repositories/voyages';
import type { AuditedScope } from '../audited';

/**
 * The part of an organisation's tally that one transaction works on. It is read with a few set-based
 * queries, changed in memory write by write, and saved with one statement for each table.
 */
export class TallyBook {
  readonly shifts;
  readonly scans;
  readonly corrections;
  readonly drivers;
  readonly weighings;
  readonly tickets;
  readonly incidents;
  readonly photos;

  readonly voyages = new Map<string, StoredVoyage>();
  /** Lines that tickets and incidents name. Scans find theirs in the voyage's manifest. */
  lines: ReadonlyMap<string, LinePlan> = new Map();
  /** By `plateKey`. */
  trucks: ReadonlyMap<string, Truck> = new Map();
  receipts: Receipts = new Map();
  readonly heldByWrite = new Map<string, HeldWrite>();
  /** Held writes that would create a record, by that record's id. */
  readonly heldByRecord = new Map<string, HeldWrite>();

  readonly scansAsSent = new Set<Scan>();
  readonly newlyHeld: HeldWrite[] = [];
  readonly captures: CountedCapture[] = [];
  /** Each voided ticket's id, with who voided it. */
  readonly voidedTickets = new Map<string, string>();
  readonly #exceptions: RaisedException[] = [];
  readonly #manifests = new Map<string, Manifest>();

  constructor(
    readonly tx: AuditedScope,
    private readonly random: ServerRandomness,
  ) {
    this.shifts = new RecordSet(tx, SHIFTS);
    this.scans = new RecordSet(tx, scansMarking(this.scansAsSent));
    this.corrections = new RecordSet(tx, CORRECTIONS);
    this.drivers = new RecordSet(tx, STORED_DRIVERS);
    this.weighings = new RecordSet(tx, WEIGHINGS);
    this.tickets = new RecordSet(tx, TICKETS);
    this.incidents = new RecordSet(tx, INCIDENTS);
    this.photos = new RecordSet(tx, PHOTOS);
  }

  async loadVoyages(ids: Iterable<string | null>): Promise<void> {
    const wanted = [...new Set(ids)].filter((id): id is string => id !== null && !this.voyages.has(id));
    if (wanted.length === 0) return;
    for (const [id, voyage] of await findVoyages(this.tx, wanted)) this.voyages.set(id, voyage);
  }

  async loadManifests(voyageIds: ReadonlySet<string>): Promise<void> {
    await this.loadVoyages(voyageIds);
    for (const id of voyageIds) {
      const voyage = this.voyages.get(id);
      if (voyage && !this.#manifests.has(id)) this.#manifests.set(id, await manifestOf(this.tx, voyage));
    }
  }

  manifest(voyageId: string): Manifest {
    const manifest = this.#manifests.get(voyageId);
    if (!manifest) throw new Error(`The manifest of voyage ${voyageId} was not loaded`);
    return manifest;
  }

  raiseException(kind: Flag, about: Scan | WeighTicket): void {
    this.#exceptions.push({ id: this.random.uuid(), kind, about, seq: this.tx.nextSeq() });
  }

  async save(): Promise<void> {
    const { tx, shifts, scans, corrections, drivers, weighings, tickets, incidents, photos } = this;
    for (const records of [shifts, scans, corrections, drivers, weighings, tickets, incidents, photos]) {
      await records.save();
    }
    await saveReceipts(tx, this.receipts);
    await saveHeldWrites(tx, this.newlyHeld);
    await countCaptures(tx, this.captures);
    await raiseExceptions(tx, this.#exceptions);
    for (const [ticketId, userId] of this.voidedTickets)
      await withdrawExceptions(tx, ticketId, userId, tx.now);
  }
}
