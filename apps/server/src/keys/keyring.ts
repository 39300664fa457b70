import type { Connection, Scope } from '../db/connection';
import { OrganisationSealer } from './organisation-sealer';
import { Sealer } from './sealer';

/** Unwraps each organisation's key once, with the installation key. */
export class Keyring {
  /** For what belongs to no organisation, such as the local authority. */
  readonly installation: Sealer;
  readonly #installationKey: Buffer;
  readonly #sealers = new Map<string, OrganisationSealer>();

  constructor(installationKey: Buffer) {
    this.installation = new Sealer(installationKey);
    this.#installationKey = installationKey;
  }

  /** A backup must open without this machine's master key. */
  exportForBackup(): Buffer {
    return this.#installationKey;
  }

  wrapOrganisationKey(orgId: string, key: Buffer): Buffer {
    return this.installation.sealBytes('organisation_keys', orgId, key);
  }

  async scope({ db, engine }: Connection, orgId: string): Promise<Scope> {
    let sealer = this.#sealers.get(orgId);
    if (!sealer) {
      const { wrapped_key } = await db
        .selectFrom('organisations')
        .select('wrapped_key')
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
      sealer = new OrganisationSealer(this.installation.openBytes('organisation_keys', orgId, wrapped_key));
      this.#sealers.set(orgId, sealer);
    }
    return { db, engine, orgId, sealer };
  }
}
