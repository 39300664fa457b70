/** Longer than a camera takes to find its focus again. */
const OUT_OF_VIEW_MS = 3000;

/** On Android `data` is a summary for display, and a missing value arrives as the word "null". */
export function decodedText({ raw, data }: { raw?: string; data: string }): string {
  return [raw, data].find((text) => text && text !== 'null') ?? '';
}

/** Answers true once for each label, and again only after the label has been out of view. */
export function labelGate(): (text: string, at: number) => boolean {
  // A sticker may carry two codes, which the camera then reports in turn.
  const lastSeen = new Map<string, number>();
  return (text, at) => {
    for (const [label, seenAt] of lastSeen) {
      if (at - seenAt > OUT_OF_VIEW_MS) lastSeen.delete(label);
    }
    const fresh = text !== '' && !lastSeen.has(text);
    lastSeen.set(text, at);
    return fresh;
  };
}
