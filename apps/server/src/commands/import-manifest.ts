import type { ImportOptions } from './import-manifest-action';
import { dataCommand } from './options';

export const importManifestCommand = dataCommand(
  'import-manifest',
  "replace a voyage's manifest with a load list, all or nothing; safe while serving",
)
  .argument('<organisation>', 'organisation code')
  .argument('<voyage>', 'number or id of a voyage that is not closed')
  .argument('<file>', 'a load list saved as CSV')
  .option('--preview', 'show what would be added, changed and removed, and store nothing')
  .option('--manifest-version <version>', 'confirm a preview; refused if the manifest has changed since')
  .option('--demo', "use the demo's data folder")
  .option('--json', 'print the revision as one JSON line')
  .action(async (organisation: string, voyage: string, file: string, options: ImportOptions) => {
    const { runImport } = await import('./import-manifest-action');
    await runImport({ organisation, voyage, file }, options);
  });
