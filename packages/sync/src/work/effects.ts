import {
  netKgOf,
  plateKey,
  reconcile,
  statusIfUnrivalled,
  type WeighTicket,
  type WriteKind,
  type WriteRecord,
} from '@port-tally/domain';
import type { Post } from '../core';
import type { Patch, RecordKind, RecordOf } from '../store/records';
import type { VoyageBook } from '../store/voyage-book';

export type CheckedWrite = { [Kind in WriteKind]: { kind: Kind; record: WriteRecord<Kind> } }[WriteKind];

/** What a write does to the device's own records, until the server's copies replace them. */
export interface Effect {
  made?: { [Kind in RecordKind]: { kind: Kind; record: RecordOf<Kind> } }[RecordKind];
  patches?: Patch[];
}

export interface Circumstances {
  post: Post;
  deviceId: string;
  at: string;
  witnessUserId: string | null;
}

export function registryTareOf(book: VoyageBook, plate: string): number | null {
  const key = plateKey(plate);
  for (const truck of book.shelf.trucks.values()) {
    if (!truck.retired && plateKey(truck.plate) === key) return truck.registryTareKg;
  }
  return null;
}

export function effectOf({ kind, record }: CheckedWrite, circumstances: Circumstances): Effect {
  const { post, deviceId, at, witnessUserId } = circumstances;
  const { user } = post.account;
  const origin = { userId: user.id, deviceId, flags: [] };
  const capture = { ...origin, siteId: post.site.id, voyageId: post.voyage.id, capturedAt: at };
  const change = (of: RecordKind, fields: object): Effect => ({
    patches: [{ kind: of, id: record.id, fields }],
  });

  switch (kind) {
    case 'shift':
      return { made: { kind: 'shifts', record: { ...post.shift, startedAt: at } } };
    case 'shift-close':
      return change('shifts', { ...record, endedAt: at, status: 'closed' });
    case 'scan': {
      const { confirmed, ...scan } = record;
      const unmanifested = scan.codeType !== 'licence' && scan.manifestLineId === null;
      return { made: { kind: 'scans', record: { ...scan, ...capture, unmanifested } } };
    }
    case 'scan-driver':
      return change('scans', { driverId: record.driverId });
    case 'correction':
      return { made: { kind: 'corrections', record: { ...record, ...capture } } };
    case 'driver': {
      const { id, licenceIdHash, name } = record;
      return { made: { kind: 'drivers', record: { id, orgId: user.orgId, licenceIdHash, name } } };
    }
    case 'photo':
      return { patches: [{ kind: `${record.parentType}s`, id: record.parentId, addPhotoId: record.id }] };
    case 'weighing':
      return { made: { kind: 'weighings', record: { ...record, ...capture, status: 'open' } } };
    case 'weighing-void':
      return change('weighings', { status: 'void' });
    case 'ticket':
      return {
        made: { kind: 'tickets', record: { ...capture, ...ticketOf(record, circumstances), capturedAt: at } },
        patches: [record.weighingId, record.pairedWeighingId].flatMap((id) =>
          id ? { kind: 'weighings', id, fields: { status: 'closed' } } : [],
        ),
      };
    case 'ticket-witness':
      return change('tickets', { status: 'confirmed', witnessUserId });
    case 'ticket-void':
      return change('tickets', { status: 'void' });
    case 'incident': {
      const opened = { status: 'open', releasedBy: null, closingNote: '' } as const;
      return { made: { kind: 'incidents', record: { ...record, ...capture, ...opened } } };
    }
    case 'incident-release':
      return change('incidents', { status: 'released', releasedBy: witnessUserId });
    case 'incident-close':
      return change('incidents', { status: 'closed', closingNote: record.note });
  }
}

function ticketOf(
  { witnessId, pairedWeighingId, ticketNo = '', ...ticket }: WriteRecord<'ticket'>,
  { post, witnessUserId }: Circumstances,
): Omit<WeighTicket, 'userId' | 'deviceId'> {
  const registryTareKg = registryTareOf(post.book, ticket.truckPlate);
  const isRival = post.book.shelf.weighings.get(ticket.weighingId ?? '')?.status === 'closed';

  return {
    ...ticket,
    ticketNo,
    netKg: netKgOf(ticket),
    registryTareKg,
    witnessUserId,
    status: isRival ? 'rival' : statusIfUnrivalled({ ...ticket, witnessUserId }),
    flags: reconcile({ ...ticket, registryTareKg }),
  };
}
