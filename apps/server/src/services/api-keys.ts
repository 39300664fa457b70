import type { ApiKey, IssuedApiKey, NewApiKey } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import { toInstant } from '../db/times';
import { found } from '../failure';
import { newToken, tokenHash } from '../keys/secrets';
import { insertApiKey, listApiKeys, markApiKeyRevoked } from '../repositories/api-keys';
import { requireSite, type UserCaller } from './access';
import { audited } from './audited';
import { API_KEY_PREFIX } from './authentication';

export async function readApiKeys(context: ServerContext, caller: UserCaller): Promise<ApiKey[]> {
  return listApiKeys(await scopeOf(context, caller));
}

export function issueApiKey(
  context: ServerContext,
  caller: UserCaller,
  { name, access, ...asked }: NewApiKey,
): Promise<IssuedApiKey> {
  const siteIds = [...new Set(asked.siteIds)];
  // A key never holds more than the person who made it.
  for (const siteId of siteIds) requireSite(caller, siteId, access);
  return audited(context, caller, async (tx) => {
    const secret = API_KEY_PREFIX + newToken(context);
    const key = {
      id: context.random.uuid(),
      name,
      access,
      siteIds,
      createdAt: toInstant(tx.now),
      revokedAt: null,
    };
    await insertApiKey(tx, key, tokenHash(secret));
    tx.audit({
      action: 'api-key.created',
      entityType: 'api-key',
      entityId: key.id,
      siteId: null,
      detail: { access, siteIds },
    });
    return { ...key, secret };
  });
}

export function revokeApiKey(context: ServerContext, caller: UserCaller, id: string): Promise<void> {
  return audited(context, caller, async (tx) => {
    const key = found((await listApiKeys(tx)).find((each) => each.id === id));
    if (key.revokedAt) return;
    await markApiKeyRevoked(tx, id, tx.now);
    tx.audit({ action: 'api-key.revoked', entityType: 'api-key', entityId: id, siteId: null });
  });
}
