/** Long enough that typing costs one write to flash, not one a letter. */
const TYPING_PAUSE_MS = 400;

/** Writes one form to one draft. Writes take turns, so that two early ones cannot each start a draft. */
export class DraftKeeper {
  private id: Promise<string | undefined>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private finished = false;

  constructor(
    id: string | undefined,
    private readonly onFailure: (failure: unknown) => void,
    private readonly write: (id: string | undefined) => Promise<string>,
  ) {
    this.id = Promise.resolve(id);
  }

  /** Resolves with the draft's id once the form, as it stands, is on disk. */
  keep(): Promise<string> {
    clearTimeout(this.timer);
    const before = this.id;
    const written = before.then(this.write);
    this.id = written.catch(() => before);
    return written;
  }

  /** Goes ahead even if the screen has closed by then. */
  keepSoon(): void {
    clearTimeout(this.timer);
    if (this.finished) return;
    this.timer = setTimeout(() => void this.keep().catch(this.onFailure), TYPING_PAUSE_MS);
  }

  /** The draft has become an incident, so a late keystroke has nothing to be written to. */
  finish(): void {
    this.finished = true;
    clearTimeout(this.timer);
  }
}
