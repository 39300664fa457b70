#!/usr/bin/env node
import { Command } from 'commander';
import { version } from './version';
import { backupCommands } from './commands/backup';
import { checkManifestCommand } from './commands/check-manifest';
import { importManifestCommand } from './commands/import-manifest';
import { provisioningCommands } from './commands/provisioning';
import { readCodeCommand } from './commands/read-code';
import { readFramesCommand } from './commands/read-frames';
import { safekeepingCommands } from './commands/safekeeping';
import { serveCommand } from './commands/serve';
import { errorCode, SetupError } from './installation/setup-error';

const program = new Command('port-tally')
  .description('Cargo tally and weighbridge capture for ports: the server and its tools')
  .version(version);

const commands = [
  serveCommand,
  ...provisioningCommands,
  checkManifestCommand,
  importManifestCommand,
  readCodeCommand,
  readFramesCommand,
  ...backupCommands,
  ...safekeepingCommands,
];
for (const command of commands) program.addCommand(command);

program.parseAsync().catch((error: unknown) => {
  // Refusals and system errors carry a code, and their message says enough. Anything else is our fault.
  const isExpected = error instanceof SetupError || (error instanceof Error && errorCode(error));
  console.error(isExpected ? (error as Error).message : error);
  process.exitCode = 1;
});
