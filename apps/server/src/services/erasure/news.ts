import type { ErasedPeople, Erasure } from '@port-tally/domain';
import type { ServerContext } from '../../context';
import type { Scope } from '../../db/connection';
import { erasuresAfter } from '../../repositories/erasures';
import { decodePlace, encodePlace } from '../sync/pull-cursor';

/** Whom a handheld must forget, whichever voyage it is on. A cursor from before a restore starts over. */
export async function erasedSince(
  context: ServerContext,
  scope: Scope,
  cursor: string | undefined,
): Promise<ErasedPeople | undefined> {
  const erasures = await erasuresAfter(scope, decodePlace(context, cursor)?.sinceSeq ?? 0);
  const last = erasures.at(-1);
  const idsOf = (kind: Erasure['kind']): string[] =>
    erasures.filter((erasure) => erasure.kind === kind).map(({ person_id }) => person_id);
  return (
    last && {
      userIds: idsOf('user'),
      driverIds: idsOf('driver'),
      cursor: encodePlace(context, { sinceSeq: last.seq }),
    }
  );
}
