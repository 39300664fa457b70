import type { SecretStore } from '../ports';

/** Keystores are only dependable for values under 2 kB. */
const PART_LENGTH = 1_900;

interface Head {
  side: string;
  parts: number;
}

/**
 * A JSON document of any size in the keystore. A new version is written beside the old one and then
 * named in one small write, so that losing power leaves one or the other whole.
 */
export class SecretDocument {
  constructor(
    private readonly secrets: SecretStore,
    private readonly name: string,
  ) {}

  async read(): Promise<unknown> {
    const head = await this.head();
    const parts = await Promise.all(this.partNames(head).map((name) => this.secrets.get(name)));
    return parts.length === 0 || parts.includes(null) ? null : JSON.parse(parts.join(''));
  }

  async write(document: unknown): Promise<void> {
    const text = toAsciiJson(document);
    const old = await this.head();
    const head = { side: old.side === 'a' ? 'b' : 'a', parts: Math.ceil(text.length / PART_LENGTH) };
    for (const [index, name] of this.partNames(head).entries()) {
      await this.secrets.set(name, text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH));
    }
    await this.secrets.set(this.name, `${head.side}.${head.parts}`);
    for (const name of this.partNames(old)) await this.secrets.remove(name);
  }

  private async head(): Promise<Head> {
    const [side = '', parts = '0'] = (await this.secrets.get(this.name))?.split('.') ?? [];
    return { side, parts: Number(parts) };
  }

  private partNames({ side, parts }: Head): string[] {
    return Array.from({ length: parts }, (_, index) => `${this.name}.${side}.${index}`);
  }
}

/** One byte a character, so that a part's length is its size and no character is cut in two. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
