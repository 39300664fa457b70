import type { Scope } from '../db/connection';

export interface Witness {
  id: string;
  userId: string;
  siteIds: string[];
  subjectHash: string | null;
  createdAt: number;
}

export async function insertWitness({ db, orgId }: Scope, witness: Witness): Promise<void> {
  await db
    .insertInto('witnesses')
    .values({
      org_id: orgId,
      id: witness.id,
      user_id: witness.userId,
      site_ids: JSON.stringify(witness.siteIds),
      subject_hash: witness.subjectHash,
      created_at: witness.createdAt,
    })
    .execute();
}

export async function findWitness({ db, orgId }: Scope, id: string): Promise<Witness | undefined> {
  const row = await db
    .selectFrom('witnesses')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const siteIds = JSON.parse(row.site_ids) as string[];
  return { id, userId: row.user_id, siteIds, subjectHash: row.subject_hash, createdAt: row.created_at };
}

export async function bindWitness({ db, orgId }: Scope, id: string, subjectHash: string): Promise<void> {
  await db
    .updateTable('witnesses')
    .set({ subject_hash: subjectHash })
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .execute();
}
