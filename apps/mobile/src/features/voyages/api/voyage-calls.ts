import {
  type ArchiveFilter,
  type ArchiveTotalsQuery,
  archiveTotalsSchema,
  type CargoList,
  type CargoListKind,
  cargoListSchema,
  type ManifestLine,
  manifestLineSchema,
  type Page,
  pageOf,
  type PeriodTotal,
  type StoredVoyage,
  storedVoyageSchema,
  type Voyage,
  type VoyageDetail,
  voyageDetailSchema,
} from '@port-tally/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ServerList, useServerList, useServerRead } from '@/entities/server-data';
import { saveTextFile } from '@/shared/device/files';
import { handheld } from '@/shared/api';
import { type StatusChange, tallyFileName } from '../model/voyage-actions';

const voyagePageSchema = pageOf(storedVoyageSchema);
const linePageSchema = pageOf(manifestLineSchema);

/** The id comes from the address bar, so it must not be able to name another path. */
const pathOf = (voyageId: string): string => `/voyages/${encodeURIComponent(voyageId)}`;

export function useVoyages(query: {
  siteId: string | undefined;
  status: Voyage['status'];
}): ServerList<Page<StoredVoyage>> {
  return useServerList({ path: '/voyages', query, reply: voyagePageSchema, live: query.status === 'open' });
}

export function useVoyage(voyageId: string): UseQueryResult<VoyageDetail> {
  return useServerRead({ path: pathOf(voyageId), reply: voyageDetailSchema, live: true });
}

export function useCargoList({ id }: Voyage, list: CargoListKind): ServerList<CargoList> {
  return useServerList({
    path: `${pathOf(id)}/cargo`,
    query: { list },
    reply: cargoListSchema,
    live: true,
  });
}

export function useLines({ id }: Voyage, search: string, enabled: boolean): ServerList<Page<ManifestLine>> {
  const query = { voyageId: id, search: search || undefined };
  return useServerList({
    path: '/manifest-lines',
    query,
    reply: linePageSchema,
    live: true,
    enabled,
  });
}

export function useArchivedVoyages(filter: ArchiveFilter, search: string): ServerList<Page<StoredVoyage>> {
  return useServerList({
    path: '/archive/voyages',
    query: { ...filter, search: search || undefined },
    reply: voyagePageSchema,
  });
}

export function useArchiveTotals(query: ArchiveTotalsQuery): UseQueryResult<{ items: PeriodTotal[] }> {
  return useServerRead({ path: '/archive/totals', query, reply: archiveTotalsSchema });
}

export async function changeStatus({ id, openShifts }: VoyageDetail, change: StatusChange): Promise<void> {
  // Said only when the dialog showed open shifts. If one began unseen, the server refuses.
  const json = change === 'close' ? { despiteOpenShifts: openShifts.length > 0 } : undefined;
  await handheld.client.requestText({ method: 'POST', path: `${pathOf(id)}/${change}`, json });
}

export async function exportTally(voyage: Voyage): Promise<void> {
  const bytes = await handheld.client.requestBytes({ path: `${pathOf(voyage.id)}/tally.csv` });
  // A byte order mark must survive, or Excel misreads every accented name.
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
  await saveTextFile({ name: tallyFileName(voyage), mimeType: 'text/csv', text });
}
