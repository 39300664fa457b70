import type { Weighing, WeighTicket } from '@port-tally/domain';
import type { RecordTable } from './record-table';
import { captureFromRow, captureToRow, plateHash, ticketNoHash, toList } from './row-parts';

export const WEIGHINGS: RecordTable<'weighings', Weighing> = {
  name: 'weighings',
  fromRow: ({ sealer }, row) => ({
    ...captureFromRow(row),
    ...sealer.open<Pick<Weighing, 'truckPlate' | 'rawFrame'>>('weighings', row.id, row.sealed),
    voyageId: row.voyage_id,
    shiftId: row.shift_id,
    pass: row.pass,
    kg: row.kg,
    source: row.source,
    status: row.status,
  }),
  toRow: (keys, { truckPlate, rawFrame, ...weighing }, changedSeq) => ({
    ...captureToRow(keys, weighing, changedSeq),
    voyage_id: weighing.voyageId,
    shift_id: weighing.shiftId,
    plate_hash: plateHash(keys, truckPlate),
    pass: weighing.pass,
    kg: weighing.kg,
    source: weighing.source,
    status: weighing.status,
    sealed: keys.sealer.seal('weighings', weighing.id, { truckPlate, rawFrame }),
  }),
};

type TicketText = Pick<WeighTicket, 'ticketNo' | 'truckPlate' | 'grossFrame' | 'tareFrame'>;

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
  toRow: (keys, { ticketNo, truckPlate, grossFrame, tareFrame, ...ticket }, changedSeq) => ({
    ...captureToRow(keys, ticket, changedSeq),
    voyage_id: ticket.voyageId,
    shift_id: ticket.shiftId,
    ticket_no_hash: ticketNoHash(keys, ticketNo),
    plate_hash: plateHash(keys, truckPlate),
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
    sealed: keys.sealer.seal('tickets', ticket.id, { ticketNo, truckPlate, grossFrame, tareFrame }),
  }),
};
