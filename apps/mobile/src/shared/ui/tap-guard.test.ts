import { beforeEach, expect, it } from 'vitest';
import { admitTap, noteOtherInput } from './tap-guard';

beforeEach(noteOtherInput);

it('drops a bounce, and never locks out someone who keeps tapping', () => {
  expect([0, 150, 300, 450].map((at) => admitTap('save', at))).toEqual([true, false, false, true]);
});

it('admits quick taps that move between controls', () => {
  expect([admitTap('save', 0), admitTap('next', 50), admitTap('save', 100)]).toEqual([true, true, true]);
});

it('admits a quick second tap once something was typed', () => {
  admitTap('record', 0);
  noteOtherInput();
  expect(admitTap('record', 50)).toBe(true);
});
