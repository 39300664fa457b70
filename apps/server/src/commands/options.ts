import { Command } from 'commander';

export interface DataOption {
  data?: string;
  demo?: boolean;
}

/** A command that works on an installation's data. */
export function dataCommand(name: string, description: string): Command {
  return new Command(name)
    .description(description)
    .option('--data <dir>', "data folder (default: PORT_TALLY_DATA_DIR, or one in the user's data folder)");
}
