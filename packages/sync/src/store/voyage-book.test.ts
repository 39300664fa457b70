import { countTally, standingScans } from '@port-tally/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyShelf } from './records';
import { VoyageBook } from './voyage-book';

const BLANK = { vin: null, chassisNo: null, containerNo: null, mark: null, withdrawn: false };
const LINES = [
  { ...BLANK, id: 'car', cargoType: 'vehicle', vin: 'VINA', mark: 'STICKER' },
  { ...BLANK, id: 'late-car', cargoType: 'vehicle', vin: 'VINB' },
  { ...BLANK, id: 'late-car', cargoType: 'vehicle', vin: 'VINB', withdrawn: true },
  { ...BLANK, id: 'bags', cargoType: 'breakbulk', mark: 'BAGS' },
  { ...BLANK, id: 'wheat', cargoType: 'bulk', mark: 'WHEAT' },
];
const CODES = ['VINA', 'VINA', 'STICKER', 'VINB', 'VINB', 'BAGS', 'BAGS', 'WHEAT', 'STRAY'];

const place = fc.nat(CODES.length - 1);
const common = {
  capturedAt: fc.nat(9).map(String),
  quantity: fc.integer({ min: 1, max: 4 }),
  holdPosition: fc.constant(''),
};

/** A record keeps its id and its link while its other fields change, as on the server. */
function arrivals(
  kind,
  fields,
  fixed = (at) => ({ scanId: at === 0 && kind !== 'corrections' ? null : `scans-${at}` }),
) {
  return fc
    .tuple(place, fc.record({ ...common, ...fields }))
    .map(([at, record]) => [kind, { ...record, id: `${kind}-${at}`, manifestLineId: null, ...fixed(at) }]);
}

const arrival = fc.oneof(
  fc.constantFrom(...LINES).map((line) => ['lines', line]),
  {
    weight: 3,
    arbitrary: arrivals('scans', {}, (at) => ({
      value: CODES[at],
      codeType: CODES[at].startsWith('VIN') ? 'vin' : 'qr',
      shiftId: 'shift',
    })),
  },
  arrivals('corrections', { action: fc.constantFrom('mistake', 'taken-off', 'amend') }),
  arrivals('incidents', { category: fc.constantFrom('refusal', 'damage') }),
  arrivals('tickets', {
    status: fc.constantFrom('confirmed', 'void'),
    netKg: fc.nat(9),
    voyageId: fc.constant('voyage'),
  }),
);

test('the running tally equals a recount after every record, whatever order they arrive in', () => {
  const property = fc.property(
    fc.array(arrival, { minLength: 10, maxLength: 40 }),
    place,
    (records, refusedAt) => {
      const isCounted = (id) => id !== `scans-${refusedAt}`;
      const book = new VoyageBook('voyage', emptyShelf(), isCounted);
      for (const [kind, record] of records) {
        book.put(kind, [record]);
        const { tally, standing } = book.index;
        const { lines } = book.shelf;
        const [scans, corrections, incidents, tickets] = ['scans', 'corrections', 'incidents', 'tickets'].map(
          (each) => [...book.shelf[each].values()].filter(({ id }) => isCounted(id)),
        );
        const byLine = new Map([...tally.byLine].filter(([, count]) => count !== 0));
        expect({ ...tally, byLine }).toEqual(countTally({ lines, scans, corrections, incidents, tickets }));
        expect([...standing.keys()].sort()).toEqual(
          standingScans(scans, corrections, lines)
            .map(({ id }) => id)
            .sort(),
        );
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});
