import type { CargoType } from '@port-tally/domain';
import { readCargoType } from './cargo-type';
import type { NumberStyle } from './figures';
import { cellOf, DESCRIBING_FIELDS } from './layout';
import { readQuantity } from './quantity';
import { quoted, quotedRow, type Findings, type ManifestFileLine, type Read } from './result';
import type { Entry } from './table';
import { readUnit } from './units';
import { readVehicleNumber, type VehicleNumber } from './vehicle-number';

const NO_MARKS = /^(?:n[/.]?m\.?|no marks?|nil|none|unmarked)$/i;

/** Turns cargo rows into lines, in the file's order, and reports every fault of each. */
export class LineReader {
  private position = 0;
  private readonly rowOfVehicle = new Map<string, number>();

  constructor(
    private readonly style: NumberStyle,
    private readonly findings: Findings,
  ) {}

  /** Null when the row has an error. */
  read(entry: Entry): ManifestFileLine | null {
    this.position += 1;
    const { row, section } = entry;
    const vehicle = this.vehicleOf(entry);
    const description = this.take(row, descriptionOf(entry));
    const cargoType = this.take(row, cargoTypeOf(entry));
    if (description === null || !cargoType) return null;
    const expectedQty = this.take(row, readQuantity(entry, cargoType, this.style));
    if (!vehicle || !expectedQty) return null;

    const lineNo = cellOf(entry, 'lineNo');
    return {
      row,
      lineNo: lineNo || String(this.position),
      lineNoFromFile: lineNo !== '',
      cargoType,
      vin: vehicle.vin,
      chassisNo: vehicle.chassisNo,
      containerNo: cellOf(entry, 'containerNo').toUpperCase() || null,
      mark: cellOf(entry, 'mark').replace(NO_MARKS, '') || null,
      billOfLading: cellOf(entry, 'billOfLading') || section.billOfLading,
      port: cellOf(entry, 'port') || section.port,
      description: vehicle.chassisNo ? `${description} ${vehicle.chassisNo}`.trim() : description,
      expectedQty,
    };
  }

  private vehicleOf(entry: Entry): VehicleNumber | null {
    const { row } = entry;
    const cell = cellOf(entry, 'vin');
    const vehicle = cell ? this.take(row, readVehicleNumber(cell)) : { vin: null, chassisNo: null };
    const number = vehicle?.vin ?? vehicle?.chassisNo;
    if (!number) return vehicle;

    const otherRow = this.rowOfVehicle.get(number);
    if (otherRow === undefined) {
      this.rowOfVehicle.set(number, row);
      return vehicle;
    }
    this.findings.errors.push({
      row,
      otherRow,
      message: `${number} is repeated: it is also on row ${otherRow}.`,
    });
    return null;
  }

  private take<T>(row: number, read: Read<T>): T | null {
    if ('error' in read) {
      this.findings.errors.push({ row, message: read.error });
      return null;
    }
    if (read.warning) this.findings.warnings.push({ row, message: read.warning });
    return read.value;
  }
}

function descriptionOf(entry: Entry): Read<string> {
  const { cells, layout } = entry;
  const value = cellOf(entry, 'description') || `${cellOf(entry, 'make')} ${cellOf(entry, 'model')}`.trim();
  const hasVin = cellOf(entry, 'vin') !== '';

  if (cells.findLastIndex(Boolean) >= layout.width) {
    const message =
      'The row has more cells than the header, so its columns may have shifted. Put quotation marks around any cell that contains the delimiter.';
    // A vehicle is proven by its number, but a shifted quantity could pass unnoticed.
    return hasVin ? { value, warning: message } : { error: message };
  }
  if (hasVin || value) return { value };
  if (cellOf(entry, 'cargoType') || DESCRIBING_FIELDS.some((field) => cellOf(entry, field))) {
    return { value, warning: 'The row has no description.' };
  }
  return { error: `The row ${quotedRow(cells)} has no VIN, description or mark in its columns.` };
}

function cargoTypeOf(entry: Entry): Read<CargoType> {
  const cell = cellOf(entry, 'cargoType');
  const stated = cell ? readCargoType(cell) : null;
  if (stated) return { value: stated };
  if (cellOf(entry, 'vin')) return { value: 'vehicle' };
  if (!cell || readUnit(cell)?.kind === 'count') return { value: 'breakbulk' };
  return { error: `The cargo type ${quoted(cell)} is not known. Use Vehicle, Bulk, Breakbulk or Project.` };
}
