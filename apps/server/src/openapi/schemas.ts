import * as domain from '@port-tally/domain';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;
type Direction = 'input' | 'output';

const COMPONENTS = '#/components/schemas/';
const REFERENCES = new RegExp(`"${COMPONENTS}(\\w+)"`, 'g');

export const pascalCase = (text: string): string =>
  text.replace(/(?:^|\W)+(\w)/g, (_, letter: string) => letter.toUpperCase());

/** Leaves out what trips generated clients: closed replies, and patterns that other languages cannot read. */
function loosen({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
  if (jsonSchema.format || jsonSchema.pattern?.includes('\\p{')) delete jsonSchema.pattern;
}

/** The fields of a route's path or query. */
export function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { required = [] } = z.toJSONSchema(schema, { io: 'input' });
  // As parsed, since a client should be offered a boolean where the wire has the text "true".
  const { properties = {} } = z.toJSONSchema(schema, { override: loosen });
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

/** The document's schemas for requests or for replies, named as the domain exports them. */
export class NamedSchemas {
  readonly #names = z.registry<{ id: string }>();
  readonly #used = new Set<string>();

  constructor(private readonly io: Direction) {
    for (const [name, value] of Object.entries(domain)) {
      if (value instanceof z.ZodObject || value instanceof z.ZodDiscriminatedUnion) {
        this.name(value, pascalCase(name.replace(/Schema$/, '')));
      }
    }
  }

  name<Schema extends z.ZodType>(schema: Schema, id: string): Schema {
    this.#names.add<z.ZodType>(schema, { id });
    return schema;
  }

  refer(schema: z.ZodType, nameIfNone: string): { $ref: string } {
    const id = this.#names.get(schema)?.id ?? nameIfNone;
    this.name(schema, id);
    this.#used.add(id);
    return { $ref: COMPONENTS + id };
  }

  /** Those that were referred to, and all that they refer to in turn. */
  components(): Record<string, JsonSchema> {
    const { schemas } = z.toJSONSchema(this.#names, {
      io: this.io,
      // Only a request's parsed form, which no operation refers to, holds a transform.
      unrepresentable: 'any',
      uri: (id) => COMPONENTS + id,
      override: loosen,
    });
    const components: Record<string, JsonSchema> = {};
    for (const id of this.#used) {
      const { $id, $schema, ...schema } = schemas[id] ?? {};
      components[id] = schema;
      for (const [, other = id] of JSON.stringify(schema).matchAll(REFERENCES)) this.#used.add(other);
    }
    return components;
  }
}
