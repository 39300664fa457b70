export const HSTS_SECONDS = 31_536_000;

/** Kept few and short, since a handheld's radio pays for them on every reply. */
export const API_HEADERS = {
  'strict-transport-security': `max-age=${HSTS_SECONDS}`,
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** For photos, exports and printable pages: whatever a file holds, it runs nothing and fetches nothing. */
export const FILE_POLICY =
  "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; frame-ancestors 'none'";

export const API_DOCS_POLICY =
  "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

/** For the browser app: its own origin only. Its database and barcode reader are WebAssembly. */
export const APP_POLICY = {
  'default-src': ["'self'", 'data:', 'blob:'],
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'worker-src': ["'self'", 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};
