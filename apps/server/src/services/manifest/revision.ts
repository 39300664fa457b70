import { REVISION_SAMPLE_SIZE, type LineContent, type ManifestRevision } from '@port-tally/domain';
import { withTally, type PlacedLine } from '../../repositories/manifest-lines';
import { describeEdit, type Edit } from '../edits';
import { pairLines, type IncomingLine } from './pairing';

/** A manifest as it was read, from a file or from a request. With any errors it has no lines. */
export interface IncomingManifest extends Pick<ManifestRevision, 'warnings' | 'errors'> {
  lines: readonly IncomingLine[];
}

export interface RevisedLine extends Omit<PlacedLine, 'plan' | 'changedSeq'> {
  content: LineContent;
  withdrawn: boolean;
  /** Undefined for a line that is new. */
  known: PlacedLine | undefined;
  /** What changes in a known line. A new line number alone is no change: one insertion renumbers thousands. */
  edit: Edit | null;
  byLineNumber: boolean;
}

/** Drops whatever else the object carries, such as a plan's ids. */
function contentOf(line: LineContent): LineContent {
  return {
    lineNo: line.lineNo,
    cargoType: line.cargoType,
    vin: line.vin,
    chassisNo: line.chassisNo,
    containerNo: line.containerNo,
    mark: line.mark,
    billOfLading: line.billOfLading,
    port: line.port,
    description: line.description,
    expectedQty: line.expectedQty,
  };
}

/** The whole manifest as it would stand: the incoming lines in their order, then the withdrawn ones. */
export function reviseLines(placed: readonly PlacedLine[], lines: readonly IncomingLine[]): RevisedLine[] {
  const { pairings, unpaired } = pairLines(placed, lines);
  const dropped = unpaired.map((known) => ({
    known,
    incoming: { ...known.plan, lineNoFromFile: known.lineNoFromFile },
    byLineNumber: false,
  }));
  return [...pairings, ...dropped].map(({ known, incoming, byLineNumber }, index) => {
    const content = contentOf(incoming);
    const withdrawn = index >= pairings.length;
    const edit = known
      ? describeEdit<object>(known.plan, { ...content, lineNo: known.plan.lineNo, withdrawn })
      : null;
    return {
      content,
      withdrawn,
      known,
      edit,
      byLineNumber,
      position: index + 1,
      lineNoFromFile: incoming.lineNoFromFile,
    };
  });
}

function sample<Item>(items: Item[]): Item[] {
  return items.slice(0, REVISION_SAMPLE_SIZE);
}

/** `lineCounts` are the voyage's stored counts by line. */
export function summariseRevision(
  revised: readonly RevisedLine[],
  { warnings, errors }: IncomingManifest,
  lineCounts: ReadonlyMap<string, number>,
): Omit<ManifestRevision, 'outcome' | 'manifestVersion'> {
  const added: ManifestRevision['added'] = [];
  const changed: ManifestRevision['changed'] = [];
  const removed: ManifestRevision['removed'] = [];
  let unchanged = 0;
  for (const { content, withdrawn, known, edit, byLineNumber } of revised) {
    if (!known || (edit && known.plan.withdrawn)) added.push(content);
    else if (edit && withdrawn)
      removed.push({ ...content, tallied: withTally(known.plan, lineCounts).tallied });
    else if (edit) changed.push({ before: contentOf(known.plan), after: content, byLineNumber });
    else if (!withdrawn) unchanged++;
  }
  return {
    counts: {
      added: added.length,
      changed: changed.length,
      removed: removed.length,
      unchanged,
      warnings: warnings.length,
      errors: errors.length,
    },
    added: sample(added),
    changed: sample(changed.sort((a, b) => Number(b.byLineNumber) - Number(a.byLineNumber))),
    removed: sample(removed.sort((a, b) => b.tallied - a.tallied)),
    warnings: sample(warnings),
    errors: sample(errors),
  };
}
