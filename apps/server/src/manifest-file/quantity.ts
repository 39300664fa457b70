import type { CargoType } from '@port-tally/domain';
import { readCargoType } from './cargo-type';
import { isBlank } from './cells';
import { readFigure, settleFigure, type DecimalMark, type Figure, type NumberStyle } from './figures';
import { cellOf, columnsOf, type TableRow } from './layout';
import { MAX_LINE_PIECES, MAX_LINE_TONNES } from './limits';
import { quoted, type Read } from './result';
import { readUnit, type Unit } from './units';

/** A filled quantity or weight cell. */
interface Amount {
  text: string;
  heading: string;
  figure: Figure | null;
  unit: Unit | null;
}

export function amountsOf(row: TableRow, field: 'quantity' | 'weight'): Amount[] {
  return (row.layout.columns[field] ?? []).flatMap(({ index, heading, unit: headingUnit }) => {
    const text = row.cells[index] ?? '';
    if (isBlank(text)) return [];
    const figure = readFigure(text);
    const rowUnit = unitFor(row, field);
    // The unit column speaks for a lone quantity column, but a packing such as "Bags" never undoes "(MT)".
    const overrides =
      field === 'quantity' && row.layout.columns.quantity?.length === 1 && rowUnit?.kind === 'mass';
    return { text, heading, figure, unit: figure?.unit ?? (overrides ? rowUnit : (headingUnit ?? rowUnit)) };
  });
}

/** What the unit columns say of a field. In "Pkgs, Weight, Unit", a unit of mass is the weight's alone. */
function unitFor({ cells, layout }: TableRow, field: 'quantity' | 'weight'): Unit | null {
  const isFilled = ({ index }: { index: number }): boolean => !isBlank(cells[index] ?? '');
  const bareWeights = columnsOf(layout, 'weight').filter((column) => !column.unit && isFilled(column));
  const stated = columnsOf(layout, 'unit')
    .filter(isFilled)
    .map(({ index }) => {
      const unit = readUnit(cells[index] ?? '');
      return {
        unit,
        weighs: unit?.kind === 'mass' && bareWeights.some((weight) => weight.index === index - 1),
      };
    });
  const ofWeight = field === 'weight' ? stated.find(({ weighs }) => weighs) : undefined;
  return (ofWeight ?? stated.find(({ weighs }) => !weighs))?.unit ?? null;
}

/** Packages are whole, so a count such as 1,250 shows which mark groups the thousands. */
export function markShownByCounts(rows: TableRow[]): DecimalMark | null {
  for (const row of rows) {
    if (!/[.,]/.test(cellOf(row, 'quantity')) || readCargoType(cellOf(row, 'cargoType')) === 'bulk') continue;
    const { point, comma } = amountsOf(row, 'quantity').find(isCount)?.figure ?? {};
    if (Number.isInteger(point) !== Number.isInteger(comma))
      return Number.isInteger(point) ? 'point' : 'comma';
  }
  return null;
}

export function isCount({ unit }: Amount): boolean {
  return unit === null || unit.kind === 'count';
}

/** Tonnes for bulk, otherwise units or packages. */
export function readQuantity(row: TableRow, cargoType: CargoType, style: NumberStyle): Read<number> {
  return cargoType === 'bulk' ? readTonnes(row, style) : readPieces(row, cargoType === 'vehicle', style);
}

function readPieces(row: TableRow, isVehicle: boolean, style: NumberStyle): Read<number> {
  const amounts = amountsOf(row, 'quantity');
  const count = amounts.find(isCount);
  const isOneVehicle = isVehicle && cellOf(row, 'vin') !== '';
  if (!count) {
    if (isOneVehicle || (isVehicle && !row.layout.columns.quantity)) return { value: 1 };
    const [measured] = [...amounts, ...amountsOf(row, 'weight')];
    const missing = `The row has ${row.layout.columns.vin ? 'no VIN and ' : ''}no quantity of units or packages.`;
    const advice = measured && ` To tally ${named(measured)} by weight, give the row the cargo type Bulk.`;
    return { error: missing + (advice ?? '') };
  }

  const read = aboveZero(count, style, isOneVehicle ? (value) => value === 1 : Number.isInteger);
  if ('error' in read) return read;
  const refuse = (fault: string): Read<number> => ({ error: `The quantity ${quoted(count.text)} ${fault}.` });
  if (!Number.isInteger(read.value)) return refuse('is not a whole number of units or packages');
  if (isOneVehicle && read.value > 1) return refuse('is beside one chassis number. Give each vehicle a row');
  return read.value > MAX_LINE_PIECES ? refuse(`is over the limit of ${MAX_LINE_PIECES}`) : read;
}

function readTonnes(row: TableRow, style: NumberStyle): Read<number> {
  const quantities = amountsOf(row, 'quantity');
  const amounts = [...quantities, ...amountsOf(row, 'weight')];
  const unreadable = quantities.find(({ figure, unit }) => !figure && unit?.kind !== 'count');
  if (unreadable && !/bulk|loose/i.test(unreadable.text)) return aboveZero(unreadable, style);

  const weighed = amounts.find(({ unit }) => unit?.kind === 'mass');
  // A bare quantity of bulk is in tonnes, unless the unit column says something else.
  const unitIsOpen = /^$|bulk|loose/i.test(cellOf(row, 'unit'));
  const bare = quantities.find(({ figure, unit }) => figure && !unit && unitIsOpen);
  if (bare && weighed) return checkedAgainst(inTonnes(bare, style, plainKg(amounts)), bare, weighed, style);

  const amount = bare ?? weighed;
  if (amount) return inTonnes(amount, style, plainKg(amounts));
  const [other] = amounts;
  const cause = other ? `${named(other)} is not marked as tonnes or kg` : 'the row has no quantity';
  return { error: `Bulk is tallied by weight, but ${cause}.` };
}

/** A bare quantity far from the row's stated weight is a count of lots, or is in kg. */
function checkedAgainst(read: Read<number>, bare: Amount, weighed: Amount, style: NumberStyle): Read<number> {
  const weight = inTonnes(weighed, style);
  const isZero = !bare.figure?.point && !bare.figure?.comma;
  if ('error' in weight || isZero) return read;
  if ('value' in read && Math.abs(read.value - weight.value) <= weight.value / 2) return read;
  return {
    ...weight,
    warning: `${named(bare)} does not fit the row's weight, so ${named(weighed)} was used.`,
  };
}

/** A weight on the row that reads the same under either decimal mark. */
function plainKg(amounts: Amount[]): number | undefined {
  for (const { figure, unit } of amounts) {
    if (unit?.kind === 'mass' && figure?.point && figure.point === figure.comma)
      return figure.point * unit.kg;
  }
  return undefined;
}

/** The two readings of a figure are a thousand times apart, so at most one is near `rowKg`. */
function inTonnes(amount: Amount, style: NumberStyle, rowKg?: number): Read<number> {
  const unitKg = amount.unit?.kind === 'mass' ? amount.unit.kg : 1000;
  const read = aboveZero(amount, style, (value) => !rowKg || Math.abs(value * unitKg - rowKg) <= rowKg / 2);
  if ('error' in read) return read;
  const tonnes = Number(((read.value * unitKg) / 1000).toPrecision(14));
  if (tonnes <= MAX_LINE_TONNES) return { ...read, value: tonnes };
  return {
    error: `${named(amount)} is over ${MAX_LINE_TONNES} tonnes. If it is in kg, say so in the heading.`,
  };
}

function aboveZero(amount: Amount, style: NumberStyle, possible?: (value: number) => boolean): Read<number> {
  const read = amount.figure && settleFigure(amount.figure, style, possible);
  if (read && ('error' in read || read.value > 0)) return read;
  const isDate = /^\d{1,2}[-./] ?\p{L}{3}\b|^\p{L}{3}-\d\d|^\d+([-./])\d{1,2}\1\d+/u.test(amount.text);
  return {
    error: `The quantity ${quoted(amount.text)} is ${isDate ? 'a date, ' : ''}not a number above zero.`,
  };
}

function named({ text, heading }: Amount): string {
  return `${quoted(text)} under ${quoted(heading)}`;
}
