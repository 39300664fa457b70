import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { SCHEMA_VERSION } from '../db/migrate';
import { rewriteTables } from '../db/scrub';
import { allowLongPauses, insertPage } from '../db/whole-tables';
import { newEpoch, SYSTEM_DEPENDENCIES } from '../installation/open';
import type { StorageSettings } from '../installation/settings';
import { SetupError } from '../installation/setup-error';
import { Keyring } from '../keys/keyring';
import { saveBackupPlan } from '../repositories/backup-plan';
import { beginEpoch } from '../repositories/installation';
import { ledgerIn, readLedger, type LedgerEntry } from '../repositories/ledger';
import { listOrganisations } from '../repositories/organisations';
import { findUser, listAdmins } from '../repositories/users';
import { withAuditTrail, type AuditedScope } from '../services/audited';
import { PERSONAL_TABLES } from '../services/erasure/erase';
import { readArchive, type ArchiveEntry } from './archive';
import { HEADER_NAME, headerSchema, unpackRows, type BackupHeader, type Progress } from './contents';
import type { RecoveryKey } from './recovery-key';
import { replayLedger } from './replay';
import { buildInstallation, type Stage } from './staging';

const PHOTOS_WRITTEN_AT_ONCE = 8;

interface RestoreOrder {
  file: string;
  recoveryKey: RecoveryKey;
  /** Left out, it is the one beside the backup. False restores without one. */
  ledger?: string | false | undefined;
  /** A trial copy must not add its own erasures to the ledger of the real installation. */
  rehearsal?: boolean | undefined;
  /** Counted up as the work goes on. */
  progress: Progress;
}

/** What the ledger changed in one organisation, and what its administrator must now put right. */
export interface Aftermath {
  code: string;
  replayed: number;
  needPassword: string[];
  needPin: string[];
  hasAdmin: boolean;
}

function readHeader(
  entry: ArchiveEntry | undefined,
  file: string,
  { region }: StorageSettings,
): BackupHeader {
  const header =
    entry?.name === HEADER_NAME && headerSchema.safeParse(JSON.parse(entry.content.toString())).data;
  if (!header) throw new SetupError(`${file} is not a Port Cargo Tally backup.`);
  if (header.schemaVersion !== SCHEMA_VERSION) {
    throw new SetupError(
      `Version ${header.version} made this backup. Restore it with that version, then upgrade.`,
    );
  }
  if (header.region !== region) {
    throw new SetupError(
      `This backup must stay in region "${header.region}", but PORT_TALLY_REGION is "${region}".`,
    );
  }
  return header;
}

function findLedger({ file, ledger }: RestoreOrder, { installationId }: BackupHeader): string | undefined {
  if (ledger === false) return undefined;
  const path = resolve(ledger ?? ledgerIn(dirname(file), installationId));
  if (existsSync(path)) return path;
  throw new SetupError(
    `The ledger ${path} is missing. Name it with --ledger. If it is lost, --no-ledger restores without it, ` +
      'which brings back whoever was erased or revoked after the backup.',
  );
}

async function load(stage: Stage, entries: AsyncIterable<ArchiveEntry>, progress: Progress): Promise<void> {
  const writing: Promise<void>[] = [];
  try {
    for await (const { name, content } of entries) {
      const [kind, group = '', id = ''] = name.split('/');
      if (kind === 'rows') {
        const rows = unpackRows(content);
        await insertPage(stage, group, rows);
        progress.rows += rows.length;
      } else {
        const written = stage.photos.put(group, id, content);
        // Its failure is raised when its turn comes to be awaited.
        written.then(
          () => progress.photos++,
          () => undefined,
        );
        if (writing.push(written) === PHOTOS_WRITTEN_AT_ONCE) await writing.shift();
      }
    }
    await Promise.all(writing);
  } finally {
    await Promise.allSettled(writing);
  }
}

async function settle(
  tx: AuditedScope,
  code: string,
  ledger: LedgerEntry[],
  madeAt: string,
): Promise<Aftermath> {
  tx.audit({
    action: 'organisation.restored',
    entityType: 'organisation',
    entityId: tx.orgId,
    siteId: null,
    detail: { madeAt },
  });
  const replayed = await replayLedger(tx, ledger);
  const usernames = async (action: LedgerEntry['action']): Promise<string[]> => {
    const ids = new Set(replayed.filter((entry) => entry.action === action).map(({ entityId }) => entityId));
    const users = await Promise.all([...ids].map((id) => findUser(tx, id)));
    return users.flatMap((user) => (user && !user.disabled ? user.username : []));
  };
  return {
    code,
    replayed: replayed.length,
    needPassword: await usernames('user.password-reset'),
    needPin: await usernames('user.pin-set'),
    hasAdmin: (await listAdmins(tx)).length > 0,
  };
}

/** Makes a new installation where `settings` say, on either engine, under that machine's own master key. */
export async function restore(
  settings: StorageSettings,
  order: RestoreOrder,
): Promise<{ madeAt: string; organisations: Aftermath[] }> {
  const { file, recoveryKey, rehearsal, progress } = order;
  const entries = readArchive(file, recoveryKey.identity);
  try {
    const header = readHeader((await entries.next()).value ?? undefined, file, settings);
    const { madeAt } = header;
    const installationKey = Buffer.from(header.installationKey, 'hex');
    const keyring = new Keyring(installationKey);
    const ledgerFile = findLedger(order, header);
    const ledger = ledgerFile ? await readLedger(keyring, ledgerFile) : [];

    return await buildInstallation(settings, installationKey, async (stage) => {
      await allowLongPauses(stage);
      await load(stage, entries, progress);
      await beginEpoch(stage, newEpoch(SYSTEM_DEPENDENCIES.random), stage.sharedWrappedKey);
      const ledgers = ledgerFile && !rehearsal ? [ledgerFile] : [];
      await saveBackupPlan({ ...stage, keyring }, { recipient: recoveryKey.recipient, ledgers });

      const organisations: Aftermath[] = [];
      for (const { id: orgId, code } of await listOrganisations(stage)) {
        const scope = await keyring.scope(stage, orgId);
        organisations.push(
          await withAuditTrail(SYSTEM_DEPENDENCIES, scope, { orgId }, (tx) =>
            settle(tx, code, ledger, madeAt),
          ),
        );
      }
      await rewriteTables(stage, PERSONAL_TABLES);
      return { madeAt, organisations };
    });
  } finally {
    await entries.return();
  }
}
