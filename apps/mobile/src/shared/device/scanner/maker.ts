/**
 * An intent extra. Scanner services ignore an extra of the wrong Java type without a word, so
 * containers name theirs. A number is sent as an int.
 */
type Extra =
  | string
  | number
  | boolean
  | { bundle: Extras }
  | { bundleArray: Extras[] }
  | { bundleList: Extras[] }
  | { stringArray: string[] };

export interface Extras {
  [name: string]: Extra;
}

export interface Broadcast {
  action: string;
  toPackage?: string;
  extras?: Extras;
}

/** Any app can send one, so nothing about the extras is certain. Bytes arrive one to a character. */
export interface HeardBroadcast {
  action: string;
  extras: Record<string, unknown>;
}

/** All that we know about one maker's built-in scanner. */
export interface ScannerMaker {
  /** Matches Android's `Build.MANUFACTURER`. */
  manufacturer: RegExp;
  /** Where scans arrive, and the names of the extras that hold them. */
  result: { action: string; category?: string; text: string; bytes: string; state?: string };
  /** Points the scanner at this app. Sent whole on every resume, since other apps change it. */
  claim(appId: string): Broadcast[];
  /** The action on which the service answers a claim, if it does. */
  claimAnswer?: string;
  release: Broadcast[];
  beamOn: Broadcast;
  beamOff: Broadcast;
}
