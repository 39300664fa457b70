import {
  LIMITS,
  matchKey,
  type LineContent,
  type ManifestRevision,
  type StoredVoyage,
} from '@port-tally/domain';
import { scopeOf } from '../context';
import type { Scope } from '../db/connection';
import { SetupError } from '../installation/setup-error';
import { MAX_MANIFEST_BYTES } from '../manifest-file/limits';
import { listSites } from '../repositories/sites';
import { listVoyagesBefore } from '../repositories/voyages';
import { importManifest, previewManifest } from '../services/manifest/importing';
import { readInputFile } from './input-file';
import { organisationId, withInstallation } from './installation-access';
import type { DataOption } from './options';

export interface ImportOptions extends DataOption {
  preview?: boolean;
  manifestVersion?: string;
  demo?: boolean;
  json?: boolean;
}

async function voyageNamed(scope: Scope, name: string): Promise<StoredVoyage> {
  const filter = { siteIds: (await listSites(scope)).map(({ id }) => id), limit: LIMITS.pageSize };
  const current = [
    ...(await listVoyagesBefore(scope, { ...filter, status: 'open' })),
    ...(await listVoyagesBefore(scope, { ...filter, status: 'planned' })),
  ].map(({ voyage }) => voyage);
  const named = current.filter(({ id, voyageNo }) => [id, voyageNo].map(matchKey).includes(matchKey(name)));
  if (named[0] && named.length === 1) return named[0];

  const problem = named[0]
    ? `Several voyages are numbered "${name}". Give the id of one.`
    : `No open or planned voyage is called "${name}".`;
  const choices = (named[0] ? named : current).map(
    ({ id, voyageNo, vesselName, direction }) => `  ${id}  ${voyageNo}  ${vesselName}, ${direction}`,
  );
  throw new SetupError([problem, ...choices].join('\n'));
}

function nameOf({ lineNo, vin, chassisNo, mark, description, expectedQty }: LineContent): string {
  return `line ${lineNo}, ${expectedQty} × ${JSON.stringify([vin ?? chassisNo ?? mark, description].join(' ').trim())}`;
}

function describe({
  outcome,
  manifestVersion,
  counts,
  changed,
  removed,
  warnings,
  errors,
}: ManifestRevision): string {
  const sums = `${counts.added} added, ${counts.changed} changed, ${counts.removed} removed, ${counts.unchanged} unchanged`;
  const verdicts = {
    imported: `Imported: ${sums}.`,
    previewed: `Preview: ${sums}.\nTo import it, replace --preview with --manifest-version ${manifestVersion}`,
    refused: 'This file would be refused.',
  };
  return [
    ...changed.map(
      ({ before, after, byLineNumber }) =>
        `Changed${byLineNumber ? ', matched by line number alone' : ''}: ${nameOf(before)} becomes ${nameOf(after)}`,
    ),
    ...removed.map((line) => `Removed: ${nameOf(line)}, with ${line.tallied} tallied`),
    ...warnings.map(({ row, message }) => `Warning, row ${row}: ${message}`),
    ...errors.map(({ row, message }) => `Error, row ${row}: ${message}`),
    verdicts[outcome],
  ].join('\n');
}

export async function runImport(
  { organisation, voyage, file }: Record<'organisation' | 'voyage' | 'file', string>,
  options: ImportOptions,
): Promise<void> {
  const input = await readInputFile(file, MAX_MANIFEST_BYTES);
  if ('error' in input) throw new SetupError(input.error);
  await withInstallation(options, async (context) => {
    const actor = { orgId: await organisationId(context, organisation) };
    const reviser = { actor, voyageId: (await voyageNamed(await scopeOf(context, actor), voyage)).id };
    const revision = await (options.preview
      ? previewManifest(context, reviser, input.bytes)
      : importManifest(context, reviser, input.bytes, options.manifestVersion));
    console.log(options.json ? JSON.stringify(revision) : describe(revision));
    if (revision.outcome === 'refused') process.exitCode = 1;
  });
}
