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
  const key = `${scope.orgId}/${voyage.id}`;
  const cached = manifests.get(key);
  if (cached?.version === voyage.manifestVersion) return cached.manifest;

  const placed = await readPlacedLines(scope, voyage.id);
  const manifest = { ...indexManifest(placed.map(({ plan }) => plan)), placed };
  manifests.set(key, { version: voyage.manifestVersion, manifest });
  return manifest;
}
