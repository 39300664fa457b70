import { readCode } from '@port-tally/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { keyRunJudge } from './key-run';
import { wedgePayloads } from './wedge-payloads';

const VIN = '1HGCM82633A004352';
const LICENCE = '@\n\x1e\nANSI 636014040002DL00410278ZC03190008DLDAQD1234567\nDCSMARK\nDACANN\nDAG12 QUAY ST';

function keyboard() {
  const scans = [];
  const judge = keyRunJudge();
  const join = wedgePayloads((text) => scans.push(text));
  let at = 1000;
  return {
    scans,
    /** `handledAfter` is the time that passes in the app between keys, which a stall makes uneven. */
    type(text, gap, handledAfter = gap) {
      for (const character of text) {
        at += gap;
        vi.advanceTimersByTime(handledAfter);
        const { scanned } = judge(character, at);
        if (scanned !== null) join(scanned, at);
      }
      return this;
    },
    wait(ms) {
      at += ms;
      vi.advanceTimersByTime(ms);
      return this;
    },
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each(['\n', '\t', '\n\n'])('gives a VIN that ends in %j at once, and once', (suffix) => {
  const keys = keyboard().type(VIN + suffix, 8);
  expect(keys.scans).toEqual([VIN]);
  expect(keys.wait(1000).scans).toEqual([VIN]);
});

it('leaves a quick typist alone', () => {
  expect(keyboard().type(`${VIN}\n`, 90).wait(1000).type('12\n', 30).wait(1000).scans).toEqual([]);
});

it('keeps what was typed before the trigger out of the scan', () => {
  expect(keyboard().type('D4', 150).wait(600).type(`${VIN}\n`, 8).scans).toEqual([VIN]);
});

it('reads through a stutter in the radio link, even just before Enter', () => {
  expect(keyboard().type(VIN[0], 8).wait(250).type(VIN.slice(1), 8).wait(250).type('\n', 8).scans).toEqual([
    VIN,
  ]);
});

it.each([
  ['an idle app', 5],
  ['an app that handles them all at once after a stall', 0],
])('loses none of 500 scans at three a second in %s', (_, handledAfter) => {
  const labels = Array.from({ length: 500 }, (_, n) => (n % 3 ? `CRATE ${n}` : `1HGCM82633A${100000 + n}`));
  const keys = keyboard();
  for (const label of labels)
    keys.type(label[0], 240, handledAfter * 48).type(`${label.slice(1)}\n`, 5, handledAfter);
  expect(keys.wait(1000).scans).toEqual(labels);
});

it('gives a licence whole wherever it stutters, so that no line of it is taken for cargo', () => {
  for (let cut = 2; cut < LICENCE.length; cut += 1) {
    const keys = keyboard()
      .type(LICENCE.slice(0, cut), 8)
      .wait(300)
      .type(`${LICENCE.slice(cut)}\n`, 8);
    expect(keys.wait(1000).scans).toEqual([LICENCE]);
  }
});

it.each([
  ['has no "@" line', `${LICENCE.slice(4)}\n`],
  ['does not end in Enter', LICENCE],
])('gives one licence when the payload %s', (_, payload) => {
  const { scans } = keyboard().type(payload, 8).wait(1000);
  expect(scans.map(readCode)).toMatchObject([{ codeType: 'licence', value: 'D1234567' }]);
});

it.each(['\n', '\n\n'])(
  'gives one scan, at once, for a label of lines that end in %j and begin with a VIN',
  (end) => {
    const keys = keyboard().type(VIN + end, 8);
    expect(keys.scans).toEqual([VIN]);
    keys.type(`ACCORD EX${end}SILVER${end}`, 8).wait(1000);
    expect(keys.type('CRATE 7\n', 8).wait(1000).scans).toEqual([VIN, 'CRATE 7']);
  },
);

it('gives every VIN of a batch that a scanner kept while out of range', () => {
  const vins = [VIN, '1HGCM82633A004353', '1HGCM82633A004354'];
  expect(keyboard().type(`${vins.join('\n')}\n`, 8).scans).toEqual(vins);
});
