export interface ScannedCode {
  /** The payload as decoded. It may be a whole driving licence, so never log or store it. */
  text: string;
  source: 'hardware' | 'wedge' | 'camera';
}

export type OnScan = (code: ScannedCode) => void;
