import { setImmediate as nextTurn } from 'node:timers/promises';

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Sharing<Job, Result> {
  /** Runs the jobs as one transaction, and gives their results in the same order. */
  commit(jobs: Job[]): Promise<Result[]>;
  sizeOf(job: Job): number;
  /** Bounds how long one commit keeps everyone else waiting. */
  maxSize: number;
}

/** Jobs that arrive during one commit share the next, so a busy server flushes its disk no more often. */
export class SharedCommits<Job, Result> {
  readonly #waiting: Waiting<Job, Result>[] = [];
  #isRunning = false;

  constructor(private readonly sharing: Sharing<Job, Result>) {}

  /** Resolves only once the job is on disk. */
  run(job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ job, resolve, reject });
      if (!this.#isRunning) void this.#drain();
    });
  }

  async #drain(): Promise<void> {
    this.#isRunning = true;
    while (this.#waiting.length > 0) {
      // Lets the requests that are already at the socket join in.
      await nextTurn();
      await this.#commit(this.#takeGroup());
    }
    this.#isRunning = false;
  }

  #takeGroup(): Waiting<Job, Result>[] {
    let size = 0;
    const firstOver = this.#waiting.findIndex(
      ({ job }) => (size += this.sharing.sizeOf(job)) > this.sharing.maxSize,
    );
    return this.#waiting.splice(0, firstOver === -1 ? this.#waiting.length : Math.max(1, firstOver));
  }

  async #commit(group: Waiting<Job, Result>[]): Promise<void> {
    try {
      const results = await this.sharing.commit(group.map(({ job }) => job));
      results.forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // Everything was rolled back. Alone, only the job at fault fails.
      for (const alone of group) await this.#commit([alone]);
    }
  }
}
