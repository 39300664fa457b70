// Writes assets/sounds. Run it after changing a tune: node scripts/make-sounds.mjs
import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const FADE_SAMPLES = 60;

// Notes are [hertz, milliseconds], and 0 Hz is a rest. Tunes differ in rhythm as well as pitch, to
// be told apart over engines, and stay within what a handheld's small speaker plays loudly.
// prettier-ignore
const TUNES = {
  success: [[2700, 130]],
  duplicate: [[1800, 90], [0, 70], [1800, 90]],
  unmanifested: [[1200, 120], [1600, 120], [2400, 220]],
  hold: [[3000, 160], [2000, 160], [3000, 160], [2000, 160], [3000, 160], [2000, 160]],
  error: [[800, 220], [550, 400]],
};

/** Nearly a square wave: louder than a sine of the same peak. */
function note([hertz, ms]) {
  const length = Math.round((RATE * ms) / 1000);
  return Array.from({ length }, (_, n) => {
    const fade = Math.min(1, n / FADE_SAMPLES, (length - n) / FADE_SAMPLES);
    return Math.round(32_000 * fade * Math.tanh(3 * Math.sin((2 * Math.PI * hertz * n) / RATE)));
  });
}

/** 16-bit mono PCM. */
function wav(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, n) => file.writeInt16LE(sample, 44 + n * 2));
  return file;
}

for (const [outcome, tune] of Object.entries(TUNES)) {
  writeFileSync(new URL(`../assets/sounds/${outcome}.wav`, import.meta.url), wav(tune.flatMap(note)));
}
