import type { ServerContext } from '../context';
import { tokenHash } from '../keys/secrets';
import { findLiveApiKey } from '../repositories/api-keys';
import { listSiteLinks, type SiteLink } from '../repositories/sites';
import { findToken, type TokenHolder } from '../repositories/tokens';
import type { Caller, UserCaller } from './access';

/** No user's token holds a dot, and a secret scanner can look for this. */
export const API_KEY_PREFIX = 'tally.';

const idsOf = (sites: SiteLink[], link?: SiteLink['link']): string[] =>
  sites.filter((site) => !link || site.link === link).map(({ id }) => id);

function lapsesOf(sites: SiteLink[]): Map<string, number> {
  return new Map(sites.flatMap(({ id, lapsedAt }) => (lapsedAt === null ? [] : [[id, lapsedAt]])));
}

async function userCaller(
  context: ServerContext,
  holder: TokenHolder,
  uploadOnly: boolean,
): Promise<UserCaller> {
  const sites = await listSiteLinks(context, holder.orgId, holder.userId);
  const siteIds = idsOf(sites, 'own');
  const readable = holder.role === 'manager' ? idsOf(sites) : siteIds;
  return {
    kind: 'user',
    ...holder,
    uploadOnly,
    siteIds,
    formerSiteIds: idsOf(sites, 'former'),
    readableSiteIds: uploadOnly ? [] : readable,
    lapsedSites: lapsesOf(sites),
  };
}

async function apiKeyCaller(context: ServerContext, hash: string): Promise<Caller | null> {
  const key = await findLiveApiKey(context, hash);
  if (!key) return null;
  const { id: apiKeyId, orgId, access, siteIds } = key;
  const lapsedSites = lapsesOf(await listSiteLinks(context, orgId));
  return { kind: 'apiKey', apiKeyId, orgId, access, siteIds, readableSiteIds: siteIds, lapsedSites };
}

/** Read afresh on every call, so a change to a user, a site or a device bites at once, on every node. */
export async function identifyCaller(context: ServerContext, bearer: string): Promise<Caller | null> {
  const hash = tokenHash(bearer);
  if (bearer.startsWith(API_KEY_PREFIX)) return apiKeyCaller(context, hash);
  const token = await findToken(context, hash, context.clock.now());
  return !token || token.kind === 'refresh'
    ? null
    : userCaller(context, token.holder, token.kind === 'upload');
}
