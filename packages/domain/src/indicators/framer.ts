import type { IndicatorReading } from './reading';

export const STX = 0x02;
export const ETX = 0x03;
export const LF = 0x0a;
export const CR = 0x0d;

/** The most that is ever buffered: three times the longest frame. */
export const MAX_FRAME_BYTES = 64;
/** A line feed or an unread checksum between two frames is not a bad frame. */
const MAX_STRAY_BYTES = 2;

export interface FrameFormat {
  /** Null where a frame starts straight after the one before. */
  start: number | null;
  end: number;
  /** One byte follows `end` and brings the sum of the frame to 0 modulo 128. It may equal a marker. */
  checksum?: boolean;
  /** Reads the characters between the markers. Null rejects the frame. */
  parse(body: string): IndicatorReading | null;
}

export interface IndicatorFrame {
  /** Null for a rejected frame or a stretch of noise. */
  reading: IndicatorReading | null;
  /** The bytes as they arrived, in hex. */
  raw: string;
}

export interface FrameReader {
  /** Takes bytes in chunks of any size, and gives the frames that they complete. */
  push(chunk: Uint8Array): IndicatorFrame[];
}

/** A 7-bit indicator behind an 8-bit adapter delivers its parity as the top bit. */
function withoutParity(byte: number): number {
  return byte & 0x7f;
}

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export class Framer implements FrameReader {
  private pending: number[] = [];
  private place: 'between' | 'body' | 'checksum' | 'overlong' = 'between';

  constructor(private readonly format: FrameFormat) {}

  push(chunk: Uint8Array): IndicatorFrame[] {
    const frames: IndicatorFrame[] = [];
    for (const byte of chunk) {
      const frame = this.take(byte);
      if (frame) frames.push(frame);
    }
    return frames;
  }

  private take(byte: number): IndicatorFrame | null {
    if (this.place === 'checksum') return this.takeChecksum(byte);
    if (this.format.start === null) return this.takeLineByte(byte);
    if (withoutParity(byte) === this.format.start) return this.begin(byte);

    this.pending.push(byte);
    if (this.pending.length >= MAX_FRAME_BYTES) return this.close(null);
    if (this.place !== 'body' || withoutParity(byte) !== this.format.end) return null;
    if (!this.format.checksum) return this.close(this.parse(1, -1));
    this.place = 'checksum';
    return null;
  }

  private begin(marker: number): IndicatorFrame | null {
    const interrupted = this.pending.length > MAX_STRAY_BYTES ? this.close(null) : null;
    this.pending = [marker];
    this.place = 'body';
    return interrupted;
  }

  private takeChecksum(byte: number): IndicatorFrame | null {
    const sound = this.pending.reduce((sum, each) => sum + each, byte) % 128 === 0;
    if (!sound && withoutParity(byte) === this.format.start) return this.begin(byte);
    this.pending.push(byte);
    return this.close(sound ? this.parse(1, -2) : null);
  }

  /** With no start marker, only a whole line is trusted: the tail of one can look like a smaller weight. */
  private takeLineByte(byte: number): IndicatorFrame | null {
    if (this.pending.length === 0 && withoutParity(byte) === LF) return null;
    this.pending.push(byte);
    if (withoutParity(byte) === this.format.end) {
      return this.close(this.place === 'overlong' ? null : this.parse(0, -1));
    }
    if (this.pending.length < MAX_FRAME_BYTES) return null;
    const noise = this.close(null);
    this.place = 'overlong';
    return noise;
  }

  private parse(from: number, to: number): IndicatorReading | null {
    return this.format.parse(String.fromCharCode(...this.pending.slice(from, to).map(withoutParity)));
  }

  private close(reading: IndicatorReading | null): IndicatorFrame {
    const raw = this.pending.map((byte) => HEX[byte]).join('');
    this.pending = [];
    this.place = 'between';
    return { reading, raw };
  }
}
