import type { ApiKey, Role } from '@port-tally/domain';
import { Failure } from '../failure';

/** Whom an audit event names. A command run on the server has an organisation and nothing else. */
export interface Actor {
  orgId: string;
  userId?: string | undefined;
  deviceId?: string | undefined;
  apiKeyId?: string | undefined;
}

interface SiteRights {
  /** Their own sites, where they may write. */
  siteIds: string[];
  /** Filter every list by these: a manager's whole organisation, and none for an upload credential. */
  readableSiteIds: string[];
  /** Each of the organisation's unlicensed sites, with the time its licence lapsed. */
  lapsedSites: ReadonlyMap<string, number>;
}

export interface UserCaller extends Actor, SiteRights {
  kind: 'user';
  userId: string;
  deviceId: string;
  role: Role;
  isAdmin: boolean;
  /** Sites they once had and have lost. */
  formerSiteIds: string[];
  /** Came with an upload credential. Only then can `disabled` or `deviceRevoked` be true in a handler. */
  uploadOnly: boolean;
  disabled: boolean;
  deviceRevoked: boolean;
}

interface ApiKeyCaller extends Actor, SiteRights {
  kind: 'apiKey';
  apiKeyId: string;
  access: ApiKey['access'];
}

export type Caller = UserCaller | ApiKeyCaller;

/** Who may call a route. Whatever it leaves out is refused. */
export interface Policy {
  roles: readonly Role[];
  admin?: true;
  /** Also takes an upload credential. */
  upload?: true;
  /** Also takes an API key with at least this access. */
  apiKey?: ApiKey['access'];
}

export function requireGoodStanding(user: Pick<UserCaller, 'disabled' | 'deviceRevoked'>): void {
  if (user.disabled) throw new Failure('account_disabled');
  if (user.deviceRevoked) throw new Failure('device_revoked');
}

function meets(caller: Caller, policy: Policy): boolean {
  if (caller.kind === 'apiKey') return policy.apiKey === 'read' || policy.apiKey === caller.access;
  if (caller.uploadOnly) return policy.upload === true;
  return policy.roles.includes(caller.role) && (caller.isAdmin || !policy.admin);
}

export function requirePolicy(caller: Caller | null, policy: Policy): void {
  if (!caller) throw new Failure('not_signed_in');
  if (caller.kind === 'user' && !caller.uploadOnly) requireGoodStanding(caller);
  if (!meets(caller, policy)) throw new Failure('forbidden');
}

/** The one site check. Another organisation's site, or none at all, is refused like any other. */
export function requireSite(caller: Caller, siteId: string, intent: 'read' | 'write'): void {
  const allowed = intent === 'read' ? caller.readableSiteIds : caller.siteIds;
  if (!allowed.includes(siteId)) throw new Failure('forbidden');
  if (intent === 'write' && caller.lapsedSites.has(siteId)) throw new Failure('licence_inactive');
}

/** The sites a list covers: the one asked for, or else all that the caller may read. */
export function sitesToRead(caller: Caller, siteId: string | undefined): string[] {
  if (siteId === undefined) return caller.readableSiteIds;
  requireSite(caller, siteId, 'read');
  return [siteId];
}
