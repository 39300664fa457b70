// The part of expo-file-system that the app uses, over real files in a temporary folder.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const deviceRoot = fs.mkdtempSync(path.join(tmpdir(), 'port-tally-device-'));

class Entry {
  readonly path: string;

  constructor(...parts: (string | Entry)[]) {
    this.path = path.join(
      ...parts.map((part) => (part instanceof Entry ? part.path : part.replace('file://', ''))),
    );
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  document: new Directory(deviceRoot, 'files'),
  cache: new Directory(deviceRoot, 'cache'),
};

/** Every byte on the device, as someone who copied its storage would see it. */
export function storedBytes() {
  const entries = fs.readdirSync(deviceRoot, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map((file) => fs.readFileSync(path.join(file.parentPath, file.name))));
}

export function wipeDevice() {
  fs.rmSync(deviceRoot, { recursive: true, force: true });
}
