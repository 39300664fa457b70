import { matchKey, type LinePlan, type Scan } from '@port-tally/domain';

const MOST_RESULTS = 50;
const END = '\n';

const searchTexts = new WeakMap<object, string>();

/** Items with a field that ends in the text come first, since a torn label is read from its end. */
function search<Item extends object>(
  items: Iterable<Item>,
  typed: string,
  fieldsOf: (item: Item) => (string | null)[],
): Item[] {
  const key = matchKey(typed);
  const endings: Item[] = [];
  const others: Item[] = [];
  for (const item of items) {
    if (endings.length === MOST_RESULTS) break;
    let text = searchTexts.get(item);
    if (text === undefined) {
      text = fieldsOf(item)
        .map((field) => matchKey(field ?? '') + END)
        .join('');
      searchTexts.set(item, text);
    }
    if (text.includes(key + END)) endings.push(item);
    else if (text.includes(key)) others.push(item);
  }
  return [...endings, ...others].slice(0, MOST_RESULTS);
}

export function searchLines(lines: Iterable<LinePlan>, typed: string): LinePlan[] {
  return search(lines, typed, (line) => [
    line.vin,
    line.chassisNo,
    line.containerNo,
    line.mark,
    line.billOfLading,
    line.description,
  ]);
}

export function searchScans(scans: Iterable<Scan>, typed: string): Scan[] {
  return search([...scans].reverse(), typed, ({ value }) => [value]);
}
