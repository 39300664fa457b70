/** Every stated limit, each set well above real use. docs/security.md lists them for operators. */
export const LIMITS = {
  writesPerSync: 5_000,
  /** A JSON body, both as sent and once unzipped. */
  bodyBytes: 1024 * 1024,
  /** The same for routes that take batches and files: sync, imports and upserts. */
  batchBytes: 16 * 1024 * 1024,
  jsonDepth: 32,
  jsonValues: 1_000_000,
  photosPerRecord: 6,
  photoBytes: 8 * 1024 * 1024,
  nameLength: 200,
  /** A QR code holds at most 7,089 characters. */
  codeLength: 7_089,
  noteLength: 4_000,
  quantity: 1_000_000,
  weightKg: 1_000_000,
  passwordLength: 1_024,
  pageSize: 10_000,
} as const;
