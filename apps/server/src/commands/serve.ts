import { InvalidArgumentError, Option, type Command } from 'commander';
import { dataCommand } from './options';
import type { ServeOptions } from './serve-action';

const DEFAULT_PORT = 8443;

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(text);
}

export const serveCommand: Command = dataCommand('serve', 'run the server, over TLS only')
  .option('--port <n>', 'port to listen on; 0 takes a free one', parsePort, DEFAULT_PORT)
  .option(
    '--host <address>',
    'address to listen on (default: all; loopback while the demo password is in use)',
  )
  .option('--demo', 'seed the demo organisation once, in a data folder of its own')
  .option('--stand-in', 'run the demo in memory, with switches that force 503 and 403')
  .addOption(new Option('--force <status>', 'start the stand-in with a switch on').choices(['503', '403']))
  .addHelpText('after', '\nSet PORT_TALLY_DEMO_PASSWORD to open the demo to other devices.')
  .action(async (options: ServeOptions) => (await import('./serve-action')).runServe(options));
