import { describe, expect, it } from 'vitest';
import { plateKey, reconcile, witnessReasons } from './weighing';

describe('weighing rules', () => {
  it('reads one plate in any spelling, in any script', () => {
    expect(['AB 123', 'ab-123', 'ＡＢ·１２３'].map(plateKey)).toEqual(Array(3).fill('AB123'));
    expect(plateKey('品川 500')).toBe('品川500');
  });

  it.each([
    [{ grossKg: 80_000 }, []],
    [{ grossKg: 80_001 }, ['overweight']],
    [{ tareKg: 29_999 }, []],
    [{ tareKg: 30_000 }, ['net-not-positive']],
    [{ source: 'manual' }, ['manual']],
  ])('asks a witness for %j because of %j', (change, reasons) => {
    expect(witnessReasons({ grossKg: 30_000, tareKg: 12_000, source: 'indicator', ...change })).toEqual(
      reasons,
    );
  });

  it.each([
    [12_000, 11_500, ['tare-mismatch']],
    [11_730, 11_500, []],
    [11_269, 11_500, ['tare-mismatch']],
    [5_200, 5_000, []],
    [5_201, 5_000, ['tare-mismatch']],
    [12_000, null, ['unknown-plate']],
    [30_000, 30_000, ['net-not-positive']],
  ])('reconciles a tare of %i with a registry tare of %s as %j', (tareKg, registryTareKg, flags) => {
    expect(reconcile({ grossKg: 30_000, tareKg, registryTareKg })).toEqual(flags);
  });
});
