import type {
  Correction,
  Driver,
  Incident,
  LinePlan,
  Progress,
  Scan,
  VoyageTotals,
  WriteRecord,
} from '@port-tally/domain';
import type { Live } from './live';
import type { SyncState } from './queue';

/** A scan with its amendments applied. */
export interface ScanView extends Scan {
  line: LinePlan | null;
  driverName: string | null;
  voided: boolean;
  /** False only for a VIN that fails its check digit. */
  checkDigitOk: boolean;
  syncState: SyncState;
}

export interface ScanDetail extends ScanView {
  corrections: Correction[];
  incidents: Incident[];
  /** Operators may correct their own open shift's scans, and supervisors any. */
  mayCorrect: boolean;
}

export interface LineView extends LinePlan {
  progress: Progress;
  held: boolean;
}

export interface VoyageTally {
  totals: VoyageTotals;
  progress: Progress[];
}

/** A scan that waits for the clerk's answer. Nothing of it is stored. */
export interface PendingScan extends Pick<Scan, 'id' | 'codeType' | 'value' | 'entry' | 'quantity'> {
  line: LinePlan | null;
  answered: ConfirmPrompt['kind'][];
}

export type ConfirmPrompt =
  /** `countsAgain` is false for a car, and true for pieces, where confirming adds another lift. */
  | { kind: 'duplicate'; pending: PendingScan; earlier: ScanView; countsAgain: boolean }
  | { kind: 'unmanifested'; pending: PendingScan; checkDigitOk: boolean }
  | { kind: 'hold'; pending: PendingScan; hold: Incident };

export type ScanPrompt =
  | ConfirmPrompt
  | { kind: 'choose-line'; pending: PendingScan; lines: LineView[] }
  | { kind: 'driver-name'; licenceIdHash: string }
  | { kind: 'unreadable-licence' };

export type ScanOutcome =
  | { kind: 'stored'; scan: ScanView }
  | { kind: 'driver-stored'; driver: Driver }
  | { kind: 'empty' }
  | ScanPrompt;

export type CorrectionInput = Pick<Correction, 'scanId' | 'action' | 'reason'> &
  Partial<Pick<Correction, 'holdPosition' | 'quantity'>>;

export interface Scanning {
  /** The open shift's cargo scans, newest first. An unchanged scan keeps its object. */
  scans: Live<ScanView[]>;
  /** The newest `count` of `scans`, at a cost that does not grow with the shift. */
  latest(count: number): Live<ScanView[]>;
  detail(scanId: string): Live<ScanDetail | null>;
  line(lineId: string): LineView | null;
  tally: Live<VoyageTally>;
  /** Lines with cargo still to come, in manifest order. */
  remaining: Live<LineView[]>;
  /** The shift's last standing scan of cargo that is counted by quantity. */
  lastLift: Live<ScanView | null>;
  position: Live<string>;
  setPosition(position: string): Promise<void>;
  /** Resolves with `stored` only once the scan is on disk. Calls are judged in the order made. */
  scan(raw: string, entry?: Scan['entry'], quantity?: number): Promise<ScanOutcome>;
  /** May give a further prompt. Confirming one prompt twice stores one scan. */
  confirm(prompt: ConfirmPrompt): Promise<ScanOutcome>;
  chooseLine(pending: PendingScan, lineId: string, quantity?: number): Promise<ScanOutcome>;
  /** Tallies a line found by `searchLines` or in `remaining`. */
  tallyLine(lineId: string, quantity?: number): Promise<ScanOutcome>;
  repeatLastLift(): Promise<ScanOutcome>;
  /** By any part of a VIN, chassis or container number, B/L, mark or description; endings first. */
  searchLines(text: string): LineView[];
  /** The voyage's standing scans by any part of their code, to link a ticket or incident to. */
  searchScans(text: string): ScanView[];
  correct(correction: CorrectionInput): Promise<void>;
}

export interface Drivers {
  /** This shift's drivers, most recently scanned first, then the voyage's others by name. */
  chips: Live<Driver[]>;
  assign(scanId: string, driverId: string | null): Promise<void>;
  /** Answers an unmanifested prompt with "This is a driver". */
  fromBadge(pending: PendingScan): Promise<ScanOutcome>;
  /** Answers a `driver-name` prompt. */
  name(licenceIdHash: string, name: string): Promise<Driver>;
  addTyped(driver: { name: string; licenceId: string }): Promise<Driver>;
}

export interface Photos {
  /** Resolves with the photo's id once it is sealed on disk and queued. */
  add(parent: Pick<WriteRecord<'photo'>, 'parentType' | 'parentId'>, jpeg: Uint8Array): Promise<string>;
  /** From this device, else from the server. Null when neither has it now. */
  read(photoId: string): Promise<Uint8Array | null>;
}
