import {
  isVin,
  LIMITS,
  readCode,
  WRITE_FORMAT,
  WRITE_RECORDS,
  writeEnvelopeSchema,
  type RefusedCode,
  type Write,
  type WriteEnvelope,
  type WriteKind,
  type WriteRecord,
} from '@port-tally/domain';
import { z } from 'zod';

// Compiled, because nearly every write passes through these two.
const ENVELOPE = z.compile(writeEnvelopeSchema);
const RECORDS = { ...WRITE_RECORDS, scan: z.compile(WRITE_RECORDS.scan) };

/** `sentId` is the write's id as it was spelled, which is how the sender will look for it in the reply. */
export type ReadWrite =
  | { sentId: string; write: Write; envelope: WriteEnvelope; reread: boolean; refusal?: never }
  | { sentId: string; write?: never; refusal: { code: RefusedCode; message?: string } };

function isKind(kind: string): kind is WriteKind {
  return Object.hasOwn(WRITE_RECORDS, kind);
}

function sentIdOf(sent: unknown): string {
  const id = typeof sent === 'object' && sent !== null && 'writeId' in sent ? sent.writeId : null;
  return typeof id === 'string' ? id.slice(0, LIMITS.nameLength) : '';
}

/** The server reads every code for itself, so a licence's payload goes no further whatever it was labelled. */
function readScanCode(scan: WriteRecord<'scan'>): Pick<WriteRecord<'scan'>, 'codeType' | 'value'> {
  if (scan.codeType === 'vin' && isVin(scan.value)) return scan;
  if (scan.codeType === 'licence') return { codeType: 'licence', value: '' };
  const reading = readCode(scan.value) ?? { codeType: 'qr', value: '' };
  const value = reading.codeType === 'licence' ? '' : reading.value;
  return { codeType: scan.entry === 'picked' && scan.codeType === 'qr' ? 'qr' : reading.codeType, value };
}

/** Typed clients spell an absent field as null or "", so a field that fails that way is left out. */
function parseWithoutBlanks<Value>(schema: z.ZodType<Value>, sent: unknown): z.ZodSafeParseResult<Value> {
  const parsed = schema.safeParse(sent);
  if (parsed.success || typeof sent !== 'object' || sent === null) return parsed;
  const failed = new Set(parsed.error.issues.map(({ path }) => path[0]));
  const given = Object.entries(sent).filter(([field, value]) => !failed.has(field) || (value ?? '') !== '');
  return schema.safeParse(Object.fromEntries(given));
}

function refused(sentId: string, message: string, code: RefusedCode = 'invalid_write'): ReadWrite {
  return { sentId, refusal: { code, message } };
}

function firstFault({ issues: [issue] }: z.ZodError, within: string): string {
  return `${[within, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
}

/** Checks one write on its own, so that a bad one never fails its batch. */
export function readWrite(sent: unknown): ReadWrite {
  const sentId = sentIdOf(sent);
  const { data: envelope, error: badEnvelope } = parseWithoutBlanks(ENVELOPE, sent);
  if (badEnvelope) return refused(sentId, firstFault(badEnvelope, 'write'));
  if (envelope.format > WRITE_FORMAT) {
    return refused(sentId, `write.format: this server reads up to ${WRITE_FORMAT}`, 'newer_format');
  }
  if (!isKind(envelope.kind)) return refused(sentId, 'write.kind: not a kind of write');

  const { data: record, error } = parseWithoutBlanks<Write['record']>(
    RECORDS[envelope.kind],
    envelope.record,
  );
  if (error) {
    const tooMany = error.issues.some(({ code, path }) => code === 'too_big' && path[0] === 'photoIds');
    return refused(sentId, firstFault(error, 'record'), tooMany ? 'too_many_photos' : 'invalid_write');
  }

  const write = { writeId: envelope.writeId, kind: envelope.kind, record } as Write;
  if (write.kind !== 'scan') return { sentId, write, envelope, reread: false };
  const scan = write.record;
  const { codeType, value } = readScanCode(scan);
  if (codeType !== 'licence' && value === '' && !scan.manifestLineId)
    return refused(sentId, 'record.value: a scan needs a code or a manifest line');
  const reread = codeType !== scan.codeType || value !== scan.value;
  if (reread) write.record = { ...scan, codeType, value };
  return { sentId, write, envelope, reread };
}

/** When the handheld says that the write was made. */
export function claimedTime({ kind, record }: Write): string | undefined {
  if (kind === 'shift') return record.startedAt;
  if (kind === 'shift-close') return record.endedAt;
  return kind === 'photo' ? record.takenAt : record.capturedAt;
}
