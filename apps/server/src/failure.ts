import { FAILURES, type FailureCode } from '@port-tally/domain';

/** A refusal from the catalogue. Thrown anywhere, it becomes `{code, message}` with the code's status. */
export class Failure extends Error {
  readonly status: number;

  constructor(
    readonly code: FailureCode,
    message: string = FAILURES[code][1],
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.status = FAILURES[code][0];
  }
}

/** The record, or `not_found`. */
export function found<Found>(record: Found | null | undefined): Found {
  if (record === null || record === undefined) throw new Failure('not_found');
  return record;
}
