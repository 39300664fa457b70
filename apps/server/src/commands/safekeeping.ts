import type { Command } from 'commander';
import { dataCommand, type DataOption } from './options';
import type { VerifyOptions } from './safekeeping-actions';

const actions = (): Promise<typeof import('./safekeeping-actions')> => import('./safekeeping-actions');

export const safekeepingCommands: Command[] = [
  dataCommand('rotate-key', 'replace the master key; safe while serving, and if interrupted').action(
    async (options: DataOption) => (await actions()).runRotateKey(options),
  ),

  dataCommand('verify-audit', 'check that no audit event was changed or removed')
    .argument('[organisation]', 'organisation code (default: all)')
    .option('--holds <event>', 'also require this event id, noted from an earlier run for that organisation')
    .option('--demo', "use the demo's data folder")
    .option('--json', 'print one JSON line per organisation')
    .action(async (code: string | undefined, options: VerifyOptions) =>
      (await actions()).runVerifyAudit(code, options),
    ),
];
