import type { Weighing, WeighTicket } from '@port-tally/domain';
import { codeHash, plateHash } from '../code-hashes';
import type { RecordTable } from './record-table';
import { captureFromRow, captureToRow, toList } from './row-parts';

export const WEIGHINGS: RecordTable<'weighings', Weighing> = {
  name: 'weighings',
  fromRow: ({ sealer }, row) => ({
    ...captureFromRow(row),
    ...sealer.open<Pick<Weighing, 'truckPlate' | 'rawFrame' | 'voidReason'>>('weighings', row.id, row.sealed),
    voyageId: row.voyage_id,
    shiftId: row.shift_id,
    pass: row.pass,
    kg: row.kg,
    source: row.source,
    status: row.status,
  }),
  toRow: (scope, { truckPlate, rawFrame, voidReason, ...weighing }, changedSeq) => ({
    ...captureToRow(scope, weighing, changedSeq),
    voyage_id: weighing.voyageId,
    shift_id: weighing.shiftId,
    plate_hash: plateHash(scope, truckPlate),
    pass: weighing.pass,
    kg: weighing.kg,
    source: weighing.source,
    status: weighing.status,
    sealed: scope.sealer.seal('weighings', weighing.id, { truckPlate, rawFrame, voidReason }),
  }),
};

type TicketText = Pick<WeighTicket, 'ticketNo' | 'truckPlate' | 'grossFrame' | 'tareFrame' | 'voidReason'>;

export const TICKETS: RecordTable<'tickets', WeighTicket> = {
  name: 'tickets',
  fromRow: ({ sealer }, row) => ({
    ...captureFromRow(row),
    ...sealer.open<TicketText>('tickets', row.id, row.sealed),
    voyageId: row.voyage_id,
    shiftId: row.shift_id,
    grossKg: row.gross_kg,
    tareKg: row.tare_kg,
    netKg: row.net_kg,
    source: row.source,
    weighingId: row.weighing_id,
    registryTareKg: row.registry_tare_kg,
    witnessUserId: row.witness_user_id,
    status: row.status,
    scanId: row.scan_id,
    manifestLineId: row.manifest_line_id,
    photoIds: toList(row.photo_ids),
  }),
  toRow: (scope, { ticketNo, truckPlate, grossFrame, tareFrame, voidReason, ...ticket }, changedSeq) => ({
    ...captureToRow(scope, ticket, changedSeq),
    voyage_id: ticket.voyageId,
    shift_id: ticket.shiftId,
    ticket_no_hash: codeHash(scope, ticketNo),
    plate_hash: plateHash(scope, truckPlate),
    gross_kg: ticket.grossKg,
    tare_kg: ticket.tareKg,
    net_kg: ticket.netKg,
    registry_tare_kg: ticket.registryTareKg,
    source: ticket.source,
    status: ticket.status,
    weighing_id: ticket.weighingId,
    witness_user_id: ticket.witnessUserId,
    scan_id: ticket.scanId,
    manifest_line_id: ticket.manifestLineId,
    photo_ids: ticket.photoIds.join(' '),
    sealed: scope.sealer.seal('tickets', ticket.id, {
      ticketNo,
      truckPlate,
      grossFrame,
      tareFrame,
      voidReason,
    }),
  }),
};
