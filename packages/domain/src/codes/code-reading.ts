/** An empty `value` is an identity document that could not be read: ask for a re-scan or a typed entry. */
export interface LicenceReading {
  codeType: 'licence';
  value: string;
  name?: string;
  /** Two states can issue the same number, so hash this together with `value`. */
  issuer?: string;
}

export type CodeReading =
  | { codeType: 'vin'; value: string; checkDigitOk: boolean }
  | { codeType: 'qr'; value: string }
  | LicenceReading;

export const UNREADABLE_LICENCE: Readonly<LicenceReading> = { codeType: 'licence', value: '' };
