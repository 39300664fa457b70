import {
  type LineInput,
  type ManifestLine,
  manifestLineSchema,
  type ManifestRevision,
  manifestRevisionSchema,
  type Page,
  pageOf,
} from '@port-tally/domain';
import { type ServerList, useServerList } from '@/entities/server-data';
import { handheld } from '@/shared/api';

const LINES = { path: '/manifest-lines', reply: pageOf(manifestLineSchema) };

export function useManifestLines(voyageId: string, search: string): ServerList<Page<ManifestLine>> {
  return useServerList({ ...LINES, query: { voyageId, search: search || undefined } });
}

export function saveLine(id: string, json: LineInput): Promise<unknown> {
  return handheld.client.requestText({ method: 'PUT', path: `/manifest-lines/${id}`, json });
}

export interface ManifestFile {
  voyageId: string;
  name: string;
  bytes: Uint8Array;
}

function send(step: string, file: ManifestFile, manifestVersion?: string): Promise<ManifestRevision> {
  return handheld.client.request({
    method: 'POST',
    path: `/voyages/${file.voyageId}/manifest-${step}`,
    query: { manifestVersion },
    upload: { bytes: file.bytes, contentType: 'application/octet-stream' },
    reply: manifestRevisionSchema,
  });
}

export function previewManifest(file: ManifestFile): Promise<ManifestRevision> {
  return send('preview', file);
}

/** Refused with `conflict` if the manifest is no longer the one that was previewed. */
export function importManifest(file: ManifestFile, preview: ManifestRevision): Promise<ManifestRevision> {
  return send('import', file, preview.manifestVersion);
}
