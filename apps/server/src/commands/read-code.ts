import { readCode, type CodeReading } from '@port-tally/domain';
import { Command } from 'commander';
import { reportOnFiles } from './input-file';

// The densest barcodes hold about 7 kB.
const MAX_PAYLOAD_BYTES = 2 ** 20;

export const readCodeCommand = new Command('read-code')
  .description('show how a scanner payload is read')
  .argument('<file...>', 'one payload per file, as UTF-8 text')
  .option('--json', 'print one JSON line per file')
  .action((files: string[], options: { json?: boolean }) =>
    reportOnFiles(files, MAX_PAYLOAD_BYTES, (file, bytes) => {
      const reading = readCode(bytes.toString('utf8'));
      if (options.json) return JSON.stringify({ file, ...(reading ?? { codeType: null, value: null }) });
      return `${file}: ${describe(reading)}`;
    }),
  );

/** Free text is printed as a JSON string, so that its control characters show instead of acting. */
function describe(reading: CodeReading | null): string {
  if (!reading) return 'empty, so the scan is ignored';
  if (reading.codeType === 'qr') return `label ${JSON.stringify(reading.value)}`;
  if (reading.codeType === 'vin') {
    return `VIN ${reading.value}, check digit ${reading.checkDigitOk ? 'passes' : 'fails'}`;
  }
  if (reading.value === '') return 'identity document that cannot be read; scan it again or type the driver';
  return `licence ${reading.value}${reading.name ? ` of ${JSON.stringify(reading.name)}` : ''}`;
}
