import { rotateMasterKey } from '../installation/rotate-key';
import { readSettings } from '../installation/settings';
import { SetupError } from '../installation/setup-error';
import { listOrganisations } from '../repositories/organisations';
import { verifyAuditTrail, type AuditVerdict } from '../services/audit-check';
import { organisationId, withInstallation } from './installation-access';
import type { DataOption } from './options';

const PROGRESS_EVERY = 100_000;

export interface VerifyOptions extends DataOption {
  holds?: string;
  json?: boolean;
}

export async function runRotateKey(options: DataOption): Promise<void> {
  for await (const step of rotateMasterKey(readSettings(options))) console.log(step);
}

function describe(code: string, { events, lastEventId, faults }: AuditVerdict): string {
  if (faults.length === 0) return `${code}: whole. ${events} events, the last of them ${lastEventId}.`;
  return [`${code}: BROKEN.`, ...faults].join('\n  ');
}

export async function runVerifyAudit(only: string | undefined, options: VerifyOptions): Promise<void> {
  if (options.holds && !only)
    throw new SetupError('--holds needs the code of the organisation whose event it is.');
  await withInstallation(options, async (context) => {
    const organisations = only
      ? [{ id: await organisationId(context, only), code: only }]
      : await listOrganisations(context);
    for (const { id, code } of organisations) {
      const onProgress = (events: number): void => {
        if (events % PROGRESS_EVERY === 0) console.error(`${code}: ${events} events checked`);
      };
      const verdict = await verifyAuditTrail(context, id, { mustHold: options.holds, onProgress });
      console.log(
        options.json ? JSON.stringify({ organisation: code, ...verdict }) : describe(code, verdict),
      );
      if (verdict.faults.length > 0) process.exitCode = 1;
    }
  });
}
