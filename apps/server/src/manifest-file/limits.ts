// The largest car carriers hold about 10,000 vehicles, which is a list of about 1 MB.
export const MAX_MANIFEST_BYTES = 16 * 1024 * 1024;
export const MAX_MANIFEST_ROWS = 200_000;
export const MAX_MANIFEST_COLUMNS = 500;
export const MAX_CELL_LENGTH = 4000;
export const MAX_TITLE_ROWS = 100;

/** More than any ship carries: a larger figure is in the wrong unit or the wrong column. */
export const MAX_LINE_TONNES = 500_000;
export const MAX_LINE_PIECES = 10_000_000;
