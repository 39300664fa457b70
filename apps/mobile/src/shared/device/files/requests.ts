export interface FileWanted {
  /** MIME types. Android gives CSV files several, so the any-file type is the safe one for them. */
  types: string[];
  maxBytes: number;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface HtmlPage {
  name: string;
  html: string;
}

export class FileTooLarge extends Error {
  override readonly name = 'FileTooLarge';

  constructor(maxBytes: number) {
    super(`The file is larger than ${maxBytes} bytes.`);
  }
}
