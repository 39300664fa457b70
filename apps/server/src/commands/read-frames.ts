import {
  createFrameReader,
  INDICATOR_PROTOCOLS,
  type IndicatorFrame,
  type IndicatorProtocol,
} from '@port-tally/domain';
import { Command, Option } from 'commander';
import { reportOnFiles } from './input-file';

// About six hours at 20 frames a second.
const MAX_CAPTURE_BYTES = 8 * 2 ** 20;

export const readFramesCommand = new Command('read-frames')
  .description('show the readings in a byte capture from a weighbridge indicator')
  .argument('<file...>', 'raw bytes as they came from the serial port')
  .addOption(
    new Option('--protocol <id>', "the indicator's output format")
      .choices(INDICATOR_PROTOCOLS)
      .makeOptionMandatory(),
  )
  .option('--json', 'print one JSON line per file')
  .action((files: string[], options: { protocol: IndicatorProtocol; json?: boolean }) =>
    reportOnFiles(files, MAX_CAPTURE_BYTES, (file, bytes) => {
      const frames = createFrameReader(options.protocol).push(bytes);
      const readings = frames.flatMap(({ reading }) => reading ?? []);
      if (options.json) return JSON.stringify({ file, readings });

      const summary = `${file}: bytes ${bytes.length}, readings ${readings.length}, rejected ${frames.length - readings.length}`;
      return [summary, ...frames.map(describe), ...advice(bytes.length, readings.length)].join('\n  ');
    }),
  );

function describe({ reading, raw }: IndicatorFrame): string {
  if (!reading) return `rejected: ${raw}`;
  if (reading.kg === null) return 'out of range';
  return `${Number(reading.kg.toFixed(3))} kg ${reading.mode}, ${reading.stable ? 'stable' : 'not stable'}`;
}

function advice(bytes: number, readings: number): string[] {
  if (bytes === 0) return ['No bytes: check the cable, and that the indicator is set to continuous output.'];
  return readings === 0 ? ['No valid frame: check the protocol, baud rate and unit.'] : [];
}
