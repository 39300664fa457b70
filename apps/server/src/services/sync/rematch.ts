import { countTally, settleLine } from '@port-tally/domain';
import { found } from '../../failure';
import { INCIDENTS } from '../../repositories/cargo/incidents';
import { RecordSet } from '../../repositories/cargo/record-set';
import { findRecords } from '../../repositories/cargo/record-table';
import { CORRECTIONS, SCANS } from '../../repositories/cargo/scans';
import { TICKETS } from '../../repositories/cargo/weights';
import { manifestOf } from '../../repositories/manifest-cache';
import { replaceStoredTally } from '../../repositories/stored-tally';
import { findVoyage } from '../../repositories/voyages';
import type { AuditedScope } from '../audited';

/** Call in the transaction that changed a voyage's lines: settles each scan's line again, and recounts. */
export async function rematchVoyage(tx: AuditedScope, voyageId: string): Promise<void> {
  const manifest = await manifestOf(tx, found(await findVoyage(tx, voyageId)));
  const scans = new RecordSet(tx, SCANS);
  await scans.load('voyage_id', [voyageId]);
  for (const scan of scans.before()) {
    const manifestLineId = settleLine(manifest, scan)?.id ?? null;
    if (manifestLineId === scan.manifestLineId) continue;
    const seq = tx.audit({
      action: 'scan.matched',
      entityType: 'scan',
      entityId: scan.id,
      siteId: scan.siteId,
      voyageId,
      detail: { manifestLineId, previousManifestLineId: scan.manifestLineId },
    });
    scans.put({ ...scan, manifestLineId, unmanifested: manifestLineId === null }, seq);
  }
  await scans.save();

  const tally = countTally({
    lines: manifest.byId,
    scans: scans.now(),
    corrections: await findRecords(tx, CORRECTIONS, 'voyage_id', [voyageId]),
    incidents: await findRecords(tx, INCIDENTS, 'voyage_id', [voyageId]),
    tickets: await findRecords(tx, TICKETS, 'voyage_id', [voyageId]),
  });
  await replaceStoredTally(tx, voyageId, tally);
}
