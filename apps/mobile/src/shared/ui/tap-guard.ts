/** A glove that bounces lands again within this time. */
const BOUNCE_MS = 400;

let lastTap: { control: string; at: number } | null = null;

/**
 * Whether a tap counts. Only a repeat on the same control, with nothing else touched or typed in
 * between, is taken for a bounce. A refused tap does not prolong the wait.
 */
export function admitTap(control: string, at: number = performance.now()): boolean {
  if (lastTap?.control === control && at - lastTap.at < BOUNCE_MS) return false;
  lastTap = { control, at };
  return true;
}

/** Any other input shows that the next tap is meant. */
export function noteOtherInput(): void {
  lastTap = null;
}
