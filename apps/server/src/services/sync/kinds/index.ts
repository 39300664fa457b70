import type { WriteKind } from '@port-tally/domain';
import type { Entry, Planned } from '../entry';
import { planIncident, planIncidentClose, planIncidentRelease } from './incidents';
import { planPhoto } from './photos';
import { planCorrection, planDriver, planScan, planScanDriver } from './scans';
import { planShift, planShiftClose } from './shifts';
import { planTicket, planTicketVoid, planTicketWitness } from './tickets';
import { planWeighing, planWeighingVoid } from './weighings';

export const RECORD_SETS = [
  'scans',
  'corrections',
  'drivers',
  'tickets',
  'weighings',
  'incidents',
  'photos',
  'shifts',
] as const;
export type RecordSetName = (typeof RECORD_SETS)[number];

/** Each kind of write: the set that its record's id belongs to, and whether it makes or changes that record. */
export const KINDS: {
  [Kind in WriteKind]: { set: RecordSetName; creates: boolean; plan(entry: Entry<Kind>): Planned };
} = {
  shift: { set: 'shifts', creates: true, plan: planShift },
  'shift-close': { set: 'shifts', creates: false, plan: planShiftClose },
  scan: { set: 'scans', creates: true, plan: planScan },
  'scan-driver': { set: 'scans', creates: false, plan: planScanDriver },
  correction: { set: 'corrections', creates: true, plan: planCorrection },
  driver: { set: 'drivers', creates: true, plan: planDriver },
  photo: { set: 'photos', creates: true, plan: planPhoto },
  weighing: { set: 'weighings', creates: true, plan: planWeighing },
  'weighing-void': { set: 'weighings', creates: false, plan: planWeighingVoid },
  ticket: { set: 'tickets', creates: true, plan: planTicket },
  'ticket-witness': { set: 'tickets', creates: false, plan: planTicketWitness },
  'ticket-void': { set: 'tickets', creates: false, plan: planTicketVoid },
  incident: { set: 'incidents', creates: true, plan: planIncident },
  'incident-release': { set: 'incidents', creates: false, plan: planIncidentRelease },
  'incident-close': { set: 'incidents', creates: false, plan: planIncidentClose },
};
