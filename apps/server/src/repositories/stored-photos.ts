import { sql, type SqlBool } from 'kysely';
import type { Connection } from '../db/connection';

interface PhotoName {
  orgId: string;
  id: string;
}

const NAMES_PER_READ = 1_000;

/** Every organisation's photos whose bytes have arrived. */
export async function* everyStoredPhoto({ db }: Connection): AsyncGenerator<PhotoName> {
  for (let last: PhotoName | undefined = { orgId: '', id: '' }; last;) {
    const page: PhotoName[] = await db
      .selectFrom('photos')
      .select(['org_id as orgId', 'id'])
      .where(sql<SqlBool>`(org_id, id) > (${last.orgId}, ${last.id})`)
      .where('stored_at', 'is not', null)
      .orderBy('org_id')
      .orderBy('id')
      .limit(NAMES_PER_READ)
      .execute();
    yield* page;
    last = page.at(-1);
  }
}
