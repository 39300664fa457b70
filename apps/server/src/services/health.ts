import type { ServerContext } from '../context';
import { Failure } from '../failure';
import { readEpoch } from '../repositories/installation';

/** Ready means that the database answers, and has not been restored under this running process. */
export async function checkHealth(context: ServerContext): Promise<{ status: 'ok' }> {
  if ((await readEpoch(context)) !== context.installation.epoch) {
    throw new Failure('unavailable', 'The database was restored. Restart this server.');
  }
  return { status: 'ok' };
}
