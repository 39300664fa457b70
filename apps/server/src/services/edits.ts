export interface Edit {
  before: Record<string, unknown>;
  after: Record<string, unknown>;
  /** Fields of sealed text that changed. Their values stay out of the audit trail, which is never erased. */
  textChanged: string[];
}

/** Text that is one of our own words, not a user's. */
const FIXED_WORDS = new Set(['status', 'direction', 'cargoType']);

/** What an audit event may keep of a creation or an edit, or null if nothing changed. */
export function describeEdit<Fields extends object>(before: Fields | undefined, after: Fields): Edit | null {
  const changed = Object.entries<unknown>(after as Record<string, unknown>).filter(
    ([field, value]) => value !== (before?.[field as keyof Fields] ?? null),
  );
  if (changed.length === 0) return null;

  const edit: Edit = { before: {}, after: {}, textChanged: [] };
  for (const [field, value] of changed) {
    const earlier = before?.[field as keyof Fields] ?? null;
    if (typeof (value ?? earlier) === 'string' && !FIXED_WORDS.has(field)) {
      edit.textChanged.push(field);
    } else {
      if (before) edit.before[field] = earlier;
      edit.after[field] = value;
    }
  }
  return edit;
}
