import type { Connection } from '../db/connection';

export interface FailureCount {
  failures: number;
  expires_at: number;
}

export function findFailures(
  { db }: Connection,
  bucket: string,
  now: number,
): Promise<FailureCount | undefined> {
  return db
    .selectFrom('sign_in_failures')
    .selectAll()
    .where('bucket', '=', bucket)
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

/** Counts in one statement, so that tries sent at once, to any node, are all counted. */
export async function countFailure(
  { db }: Connection,
  bucket: string,
  now: number,
  windowMs: number,
): Promise<FailureCount> {
  await db.deleteFrom('sign_in_failures').where('expires_at', '<=', now).execute();
  return db
    .insertInto('sign_in_failures')
    .values({ bucket, failures: 1, expires_at: now + windowMs })
    .onConflict((conflict) =>
      conflict
        .column('bucket')
        .doUpdateSet((row) => ({ failures: row('sign_in_failures.failures', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function clearFailures({ db }: Connection, bucket: string): Promise<void> {
  await db.deleteFrom('sign_in_failures').where('bucket', '=', bucket).execute();
}
