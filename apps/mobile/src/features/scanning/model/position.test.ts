import { expect, test } from 'vitest';
import { readPosition, writePosition } from './position';

test.each(['Deck 4, lane 12', 'Deck MAIN', 'Deck 4A, lane P2', 'Hold 3'])(
  '%s is read back as it was written',
  (text) => {
    expect(writePosition(readPosition(text, 'deck'))).toBe(text);
    expect(writePosition(readPosition(text, 'hold'))).toBe(text);
  },
);

test('a lane with no deck is no position', () => {
  expect(writePosition({ kind: 'deck', deck: ' ', lane: '3', hold: '2' })).toBeNull();
});

test('with no position yet, the form starts from the voyage’s usual kind', () => {
  expect(readPosition('', 'hold')).toEqual({ kind: 'hold', deck: '', lane: '', hold: '' });
});
