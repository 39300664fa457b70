import { indexManifest, type LinePlan, type ManifestIndex, type StoredVoyage } from '@port-tally/domain';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../db/connection';
import { readPlacedLines, type PlacedLine } from './manifest-lines';

/** Shared between requests, so nothing in it may be changed. */
export interface Manifest extends ManifestIndex<LinePlan> {
  /** In manifest order, withdrawn lines included. */
  placed: readonly PlacedLine[];
}

/** A dozen full car carriers, in about 60 MB. A larger manifest is kept too, alone. */
const CACHED_LINES = 100_000;

const manifests = new LRUCache<string, { version: string; manifest: Manifest }>({
  maxSize: CACHED_LINES,
  sizeCalculation: ({ manifest }) => Math.min(manifest.placed.length + 1, CACHED_LINES),
});

/**
 * A voyage's lines, unsealed and indexed. The version is read from the database with the voyage,
 * so another process's edit is seen at once. Call it in the transaction or snapshot that read `voyage`.
 */
export async function manifestOf(
  scope: Scope,
  voyage: Pick<StoredVoyage, 'id' | 'manifestVersion'>,
): Promise<Manifest> {
  const cached = manifests.get(`${scope.orgId}/${voyage.id}`);
  if (cached?.version === voyage.manifestVersion) return cached.manifest;
  return rememberManifest(scope, voyage, await readPlacedLines(scope, voyage.id));
}

/** For whoever has just stored every line of this version, and would otherwise unseal them all again. */
export function rememberManifest(
  scope: Scope,
  voyage: Pick<StoredVoyage, 'id' | 'manifestVersion'>,
  placed: readonly PlacedLine[],
): Manifest {
  const manifest = { ...indexManifest(placed.map(({ plan }) => plan)), placed };
  manifests.set(`${scope.orgId}/${voyage.id}`, { version: voyage.manifestVersion, manifest });
  return manifest;
}
