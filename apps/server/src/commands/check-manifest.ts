import { Command } from 'commander';
import type { ManifestFileLine, ManifestFileResult, RowMessage } from '../manifest-file';
import { MAX_MANIFEST_BYTES } from '../manifest-file/limits';
import { readInputFile } from './input-file';

export const checkManifestCommand = new Command('check-manifest')
  .description('read a manifest as an import would, and store nothing')
  .argument('<file>', 'a load list saved as CSV')
  .option('--json', 'print the lines, warnings and errors as one JSON line')
  .action(async (file: string, options: { json?: boolean }) => {
    const result = await check(file);
    console.log(options.json ? JSON.stringify(result) : describe(result));
    if (result.outcome === 'refused') process.exitCode = 1;
  });

async function check(file: string): Promise<ManifestFileResult> {
  const input = await readInputFile(file, MAX_MANIFEST_BYTES);
  if ('error' in input) {
    return { outcome: 'refused', lines: [], warnings: [], errors: [{ row: 1, message: input.error }] };
  }
  const { readManifestFile } = await import('../manifest-file');
  return readManifestFile(input.bytes);
}

function describe({ outcome, lines, warnings, errors }: ManifestFileResult): string {
  const verdict =
    outcome === 'refused'
      ? ['Refused: nothing would be imported.']
      : [`Ready to import. Lines: ${lines.length}`, ...totalsByType(lines)];
  return [...listed('Warning', warnings), ...listed('Error', errors), ...verdict].join('\n');
}

function listed(severity: string, messages: RowMessage[]): string[] {
  return messages.map(({ row, message }) => `${severity}, row ${row}: ${message}`);
}

function totalsByType(lines: ManifestFileLine[]): string[] {
  const totals = new Map<string, number>();
  for (const { cargoType, expectedQty } of lines)
    totals.set(cargoType, (totals.get(cargoType) ?? 0) + expectedQty);
  return [...totals].map(
    ([type, total]) => `  ${type}: ${Number(total.toFixed(3))}${type === 'bulk' ? ' t' : ''}`,
  );
}
