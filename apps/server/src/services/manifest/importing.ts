import type { ManifestRevision, StoredVoyage } from '@port-tally/domain';
import { v7 as timeOrderedId } from 'uuid';
import { scopeOf, type ServerContext } from '../../context';
import { readSnapshot } from '../../db/connection';
import { Failure, found } from '../../failure';
import { manifestOf, rememberManifest } from '../../repositories/manifest-cache';
import { readLineCounts, saveLines, type PlacedLine } from '../../repositories/manifest-lines';
import { findVoyage } from '../../repositories/voyages';
import type { Actor, Caller } from '../access';
import { audited, type AuditedScope } from '../audited';
import { rematchVoyage } from '../sync/rematch';
import { auditVoyage, requireNotClosed, voyageFor } from '../voyages';
import { auditLine } from './lines';
import { reviseLines, summariseRevision, type IncomingManifest, type RevisedLine } from './revision';

/** Someone who may revise this voyage's manifest. */
interface Reviser {
  actor: Actor;
  voyageId: string;
}

/** A file's bytes, or lines that came as data. */
type ManifestSource = Uint8Array | IncomingManifest['lines'];

const ERRORS_IN_MESSAGE = 10;
const ID_BYTES = 16;

export async function asReviser(context: ServerContext, caller: Caller, voyageId: string): Promise<Reviser> {
  await voyageFor(await scopeOf(context, caller), caller, voyageId, 'write');
  return { actor: caller, voyageId };
}

async function readSource(source: ManifestSource): Promise<IncomingManifest> {
  if (!(source instanceof Uint8Array)) return { lines: source, warnings: [], errors: [] };
  // Its character-set tables are large, and most runs of the server never import a file.
  const { readManifestFile } = await import('../../manifest-file');
  return readManifestFile(source);
}

export async function previewManifest(
  context: ServerContext,
  { actor, voyageId }: Reviser,
  source: ManifestSource,
): Promise<ManifestRevision> {
  const incoming = await readSource(source);
  const refused = incoming.errors.length > 0;
  return readSnapshot(await scopeOf(context, actor), async (scope) => {
    const voyage = found(await findVoyage(scope, voyageId));
    requireNotClosed(voyage);
    const revised = refused ? [] : reviseLines((await manifestOf(scope, voyage)).placed, incoming.lines);
    return {
      outcome: refused ? 'refused' : 'previewed',
      manifestVersion: voyage.manifestVersion,
      ...summariseRevision(revised, incoming, await readLineCounts(scope, voyageId)),
    };
  });
}

/** All or nothing. `previewedVersion` is the manifest version that the importer last saw. */
export async function importManifest(
  context: ServerContext,
  { actor, voyageId }: Reviser,
  source: ManifestSource,
  previewedVersion?: string,
): Promise<ManifestRevision> {
  const incoming = await readSource(source);
  requireNoErrors(incoming);
  return audited(context, actor, async (tx) =>
    applyManifest(context, tx, found(await findVoyage(tx, voyageId)), incoming, previewedVersion),
  );
}

function requireNoErrors({ errors }: IncomingManifest): void {
  if (errors.length === 0) return;
  const causes = errors.slice(0, ERRORS_IN_MESSAGE).map(({ row, message }) => `Row ${row}: ${message}`);
  if (errors.length > causes.length) causes.push(`And ${errors.length - causes.length} more.`);
  throw new Failure('invalid_request', ['Nothing was imported.', ...causes].join('\n'));
}

function needsRewriting({ known, edit, content, lineNoFromFile }: RevisedLine): boolean {
  return edit !== null || known?.plan.lineNo !== content.lineNo || known.lineNoFromFile !== lineNoFromFile;
}

function requirePreviewed(
  voyage: StoredVoyage,
  touched: RevisedLine[],
  previewedVersion: string | undefined,
): void {
  if (previewedVersion === voyage.manifestVersion) return;
  if (previewedVersion !== undefined) {
    throw new Failure('conflict', 'The manifest has changed since the preview. Preview the file again.');
  }
  if (touched.some(({ byLineNumber, edit }) => byLineNumber && edit)) {
    throw new Failure(
      'conflict',
      'Some lines match earlier ones by line number alone. Preview the import, then confirm it with the manifest version.',
    );
  }
}

export async function applyManifest(
  context: ServerContext,
  tx: AuditedScope,
  voyage: StoredVoyage,
  incoming: IncomingManifest,
  previewedVersion?: string,
): Promise<ManifestRevision> {
  const revised = reviseLines((await manifestOf(tx, voyage)).placed, incoming.lines);
  const summary = summariseRevision(revised, incoming, await readLineCounts(tx, voyage.id));
  const touched = revised.filter((line) => needsRewriting(line) || line.known?.position !== line.position);
  // The same file sent again, as after a lost reply, succeeds and leaves no trace.
  if (touched.length === 0)
    return { outcome: 'imported', manifestVersion: voyage.manifestVersion, ...summary };
  requireNotClosed(voyage);
  requirePreviewed(voyage, touched, previewedVersion);

  const importSeq = auditVoyage(tx, voyage, 'manifest.imported', summary.counts);
  const placed = await storeLines(context, tx, voyage, revised, importSeq);
  const stored = found(await findVoyage(tx, voyage.id));
  rememberManifest(tx, stored, placed);
  await rematchVoyage(tx, voyage.id);
  return { outcome: 'imported', manifestVersion: stored.manifestVersion, ...summary };
}

/** Writes only the lines that differ, and gives the whole manifest as it then stands. */
async function storeLines(
  { random }: ServerContext,
  tx: AuditedScope,
  voyage: StoredVoyage,
  revised: RevisedLine[],
  importSeq: number,
): Promise<PlacedLine[]> {
  // Ids that ascend keep a voyage's lines, and the scans indexed by them, together on disk.
  const idBytes = random.bytes(ID_BYTES);
  const edited: PlacedLine[] = [];
  const moved: PlacedLine[] = [];
  const placed = revised.map((line) => {
    const { known, edit, content, withdrawn, position, lineNoFromFile } = line;
    if (known && !needsRewriting(line)) {
      const kept = { ...known, position };
      if (known.position !== position) moved.push(kept);
      return kept;
    }
    const id = known?.plan.id ?? timeOrderedId({ msecs: tx.now, random: idBytes, seq: position });
    const changedSeq = edit
      ? auditLine(tx, voyage, id, withdrawn ? 'withdrawn' : 'updated', edit)
      : importSeq;
    const rewritten = {
      plan: { id, voyageId: voyage.id, withdrawn, ...content },
      position,
      lineNoFromFile,
      changedSeq,
    };
    edited.push(rewritten);
    return rewritten;
  });
  await saveLines(tx, voyage.id, edited, moved);
  return placed;
}
