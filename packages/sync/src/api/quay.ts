import type {
  Incident,
  PinHolder,
  Shift,
  ShiftCounts,
  Site,
  VoyagePlan,
  Weighing,
  WeighTicket,
} from '@port-tally/domain';
import type { Live } from './live';
import type { SyncState } from './queue';
import type { ScanView, VoyageTally } from './scanning';

export interface ShiftView {
  shift: Shift;
  site: Site;
  voyage: VoyagePlan;
}

export interface SiteView extends Site {
  openVoyages: VoyagePlan[];
  /** False until this device has once fetched the site's voyages. */
  known: boolean;
  lastHandover: ShiftView | null;
}

/** What the handheld holds for working with no network. */
export interface Readiness {
  lines: number;
  /** When it last had every change. Null while the voyage has never been fetched in full. */
  asOf: string | null;
}

export interface HandoverSummary extends ShiftView {
  counts: ShiftCounts;
  tally: VoyageTally;
  /** Earlier shifts' too: compare `shiftId`. */
  openIncidents: IncidentView[];
  openWeighings: WeighingView[];
  tickets: TicketView[];
  drafts: IncidentDraft[];
  /** When this device last heard of other devices' work. */
  asOf: string | null;
}

export interface Shifts {
  /** The user's own sites, from the device's cache. */
  sites: Live<SiteView[]>;
  /** The shift being worked on this device. It comes back by itself after a restart. */
  current: Live<ShiftView | null>;
  /** The user's open shift, from this device or another, while none is being worked. */
  resumable: Live<ShiftView | null>;
  readiness: Live<Readiness>;
  handover: Live<HandoverSummary | null>;
  /** Fetches sites, voyages and shifts. On a `RequestFailure` the cache stands. */
  refresh(): Promise<void>;
  /** Fetches the voyage if the server answers, and starts either way. */
  start(voyageId: string): Promise<void>;
  resume(shiftId: string): Promise<void>;
  close(handoverNote: string): Promise<HandoverSummary>;
  /** Any known shift's summary, brought up to date if the server answers. */
  handoverOf(shiftId: string): Promise<HandoverSummary>;
  /** For supervisors: closes a shift that its operator cannot. */
  closeOther(shiftId: string, note: string): Promise<void>;
}

export interface PinEntry {
  supervisorId: string;
  pin: string;
}

/** `rawFrame` is the indicator's frame in hex, or null for a typed weight or the registry's tare. */
export type Weight = Pick<Weighing, 'kg' | 'rawFrame'>;

export interface TicketInput extends Partial<Pick<WeighTicket, 'weighingId' | 'scanId' | 'manifestLineId'>> {
  truckPlate: string;
  gross: Weight;
  tare: Weight;
}

export type WeighingView = Weighing & { syncState: SyncState };
export type TicketView = WeighTicket & { syncState: SyncState };

export interface Weighbridge {
  /** First passes that wait for their second, from every device, oldest first. */
  openWeighings: Live<WeighingView[]>;
  /** The open shift's tickets, newest first. */
  tickets: Live<TicketView[]>;
  ticket(ticketId: string): Live<TicketView | null>;
  /** Null for a plate that is not in the registry. */
  registryTare(plate: string): number | null;
  saveFirstPass(pass: Weight & Pick<Weighing, 'truckPlate' | 'pass'>): Promise<WeighingView>;
  /** A ticket that needs a witness and has no PIN awaits one. A PIN that fails stores nothing. */
  saveTicket(ticket: TicketInput, witness?: PinEntry): Promise<TicketView>;
  witnessTicket(ticketId: string, witness: PinEntry): Promise<void>;
  voidTicket(ticketId: string, reason: string): Promise<void>;
  voidWeighing(weighingId: string, reason: string): Promise<void>;
  /** For supervisors: makes one ticket of two open weighings. The heavier is the gross. */
  pair(weighingId: string, otherId: string, witness?: PinEntry): Promise<TicketView>;
  /** Who can witness at this site. Needs the server, as checking their PIN does. */
  pinHolders(): Promise<PinHolder[]>;
}

export type IncidentFields = Pick<Incident, 'category' | 'scanId' | 'manifestLineId' | 'quantity' | 'note'>;
export type IncidentDraft = IncidentFields & Pick<Incident, 'id' | 'photoIds'>;
/** `label` is the linked cargo's VIN, mark or description. The author is known while their shift is. */
export type IncidentView = Incident & {
  label: string;
  authorName: string | null;
  vesselName: string | null;
  syncState: SyncState;
};

export interface Incidents {
  /** The site's open incidents, on any voyage, newest first. */
  open: Live<IncidentView[]>;
  /** Unfinished forms on this voyage. They survive restart and handover. */
  drafts: Live<IncidentDraft[]>;
  /** With no `draftId`, starts a draft. */
  saveDraft(fields: Partial<IncidentFields>, draftId?: string): Promise<IncidentDraft>;
  addDraftPhoto(draftId: string, jpeg: Uint8Array): Promise<string>;
  removeDraftPhoto(draftId: string, photoId: string): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** Refuses a draft that has no photo. */
  submit(draftId: string): Promise<IncidentView>;
  release(incidentId: string, witness: PinEntry): Promise<void>;
  /** For supervisors. A hold must be released first. */
  close(incidentId: string, note: string): Promise<void>;
}

/** What a supervisor has to settle at the site. Duplicate scans are the current voyage's only. */
export interface ReviewList {
  incidents: IncidentView[];
  awaitingWitness: TicketView[];
  rivalTickets: TicketView[];
  /** Open weighings that share a plate. */
  doubleWeighings: WeighingView[][];
  /** Open for over 12 hours. */
  staleWeighings: WeighingView[];
  /** The standing scans of each car that has more than one, oldest first. */
  duplicateScans: ScanView[][];
  otherOpenShifts: ShiftView[];
}
