/** Long enough that typing costs one write to flash, not one a letter. */
const TYPING_PAUSE_MS = 400;

/** Writes one form to one draft. Writes take turns, so that two early ones cannot each start a draft. */
export class DraftKeeper {
  private id: Promise<string | undefined>;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    id: string | undefined,
    private readonly onFailure: (failure: unknown) => void,
    private readonly write: (id: string | undefined) => Promise<string>,
  ) {
    this.id = Promise.resolve(id);
  }

  /** Resolves with the draft's id once the form, as it stands, is on disk. */
  keep(): Promise<string> {
    this.cancel();
    const before = this.id;
    const written = before.then(this.write);
    this.id = written.catch(() => before);
    return written;
  }

  /** Goes ahead even if the screen has closed by then. */
  keepSoon(): void {
    this.cancel();
    this.timer = setTimeout(() => void this.keep().catch(this.onFailure), TYPING_PAUSE_MS);
  }

  cancel(): void {
    clearTimeout(this.timer);
  }
}
