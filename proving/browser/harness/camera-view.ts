import { writeFileSync } from 'node:fs';
import bwip from 'bwip-js/node';

const WIDTH = 1280;
const HEIGHT = 720;
const WHITE = 235;
const BLACK = 16;
const NO_TINT = 128;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);

export type Symbology = 'code39' | 'code128' | 'qrcode' | 'datamatrix' | 'pdf417';
type Brightness = (x: number, y: number) => number;

/** What the browser's camera is pointed at. Chromium rereads the file for each frame, so changes show live. */
export class CameraView {
  constructor(readonly file: string) {
    writeFileSync(file, '');
    this.showNothing();
  }

  showNothing(): void {
    this.film(() => WHITE);
  }

  showBarcode(text: string, symbology: Symbology = 'code39'): void {
    this.film(printLabel(encode(text, symbology), symbology === 'pdf417' ? 3 : 1));
  }

  /** A red door panel with a scratch across it. */
  showDamage(): void {
    const scratched: Brightness = (x, y) => {
      const onScratch = Math.abs(x - WIDTH / 2) < 300 && Math.abs(y - 200 - x / 4 - 9 * Math.sin(x / 30)) < 5;
      return onScratch ? WHITE : 90 + 40 * Math.sin(y / 130) + x / 60;
    };
    this.film(scratched, [105, 190]);
  }

  private film(brightness: Brightness, tints = [NO_TINT, NO_TINT]): void {
    const luma = Buffer.alloc(WIDTH * HEIGHT).map((_, at) => brightness(at % WIDTH, Math.floor(at / WIDTH)));
    const chroma = tints.map((tint) => Buffer.alloc(luma.length / 4, tint));
    // Overwritten in place: a running camera must never find the file empty.
    writeFileSync(this.file, Buffer.concat([HEADER, luma, ...chroma]), { flag: 'r+' });
  }
}

/** The symbol's modules, row by row, with 1 for dark. A linear symbol has one row. */
function encode(text: string, symbology: Symbology): number[][] {
  const [symbol] = bwip.raw(symbology, text);
  if (!symbol) throw new Error(`Cannot encode "${text}" as ${symbology}.`);
  if ('sbs' in symbol) return [symbol.sbs.flatMap((width, at) => Array<number>(width).fill(1 - (at % 2)))];
  const { pixs, pixx } = symbol;
  return Array.from({ length: pixs.length / pixx }, (_, row) => pixs.slice(row * pixx, (row + 1) * pixx));
}

function printLabel(rows: number[][], rowStretch: number): Brightness {
  const columns = rows[0]?.length ?? 0;
  const across = Math.floor(Math.min((0.85 * WIDTH) / columns, (0.7 * HEIGHT) / rows.length / rowStretch));
  const down = rows.length === 1 ? HEIGHT / 3 : across * rowStretch;
  const left = Math.floor((WIDTH - across * columns) / 2);
  const top = Math.floor((HEIGHT - down * rows.length) / 2);
  return (x, y) => (rows[Math.floor((y - top) / down)]?.[Math.floor((x - left) / across)] ? BLACK : WHITE);
}
