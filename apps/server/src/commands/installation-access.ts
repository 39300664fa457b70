import type { ServerContext } from '../context';
import { openInstallation } from '../installation/open';
import { readSettings } from '../installation/settings';
import { SetupError } from '../installation/setup-error';
import { findOrganisation } from '../repositories/organisations';
import type { DataOption } from './options';

/** Opens the data for one command. This is safe while the server runs. */
export async function withInstallation(
  options: DataOption & { mayCreate?: boolean },
  work: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const context = await openInstallation(readSettings(options), { mayCreate: options.mayCreate ?? false });
  await work(context).finally(() => context.db.destroy());
}

export async function organisationId(context: ServerContext, code: string): Promise<string> {
  const organisation = await findOrganisation(context, code);
  if (!organisation)
    throw new SetupError(`There is no organisation "${code}". "port-tally list-sites" lists them.`);
  return organisation.id;
}
