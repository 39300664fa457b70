import type { Role } from '@port-tally/domain';
import type { Bit } from '../connection';
import { table, type SchemaStep } from './table';

interface InstallationRow {
  only_row: 1;
  id: string;
  epoch: string;
  region: string;
  /** PostgreSQL only. An embedded database is opened with this key, so there it lies beside the file. */
  wrapped_key: Buffer | null;
  authority: Buffer | null;
}

export interface OrganisationRow {
  id: string;
  code: string;
  region: string;
  active: Bit;
  wrapped_key: Buffer;
  sealed: Buffer;
}

interface SiteRow {
  org_id: string;
  id: string;
  /** Sites are listed in the order they were added. */
  added_seq: number;
  timezone: string;
  /** Null while the licence is active. */
  licence_lapsed_at: number | null;
  sealed: Buffer;
}

export interface UserRow {
  org_id: string;
  id: string;
  role: Role;
  is_admin: Bit;
  disabled: Bit;
  username_hash: string;
  email_hash: string | null;
  /** Rises with each new password, which tells handhelds to drop an offline sign-in. */
  password_version: number;
  has_pin: Bit;
  pin_failures: number;
  pin_locked_until: number | null;
  sealed: Buffer;
  /** Password and PIN hashes, apart from `sealed` so that reading a name never opens them. */
  sealed_secrets: Buffer;
}

/** Never deleted: work from a site its author once had is held, not refused. */
interface UserSiteRow {
  org_id: string;
  user_id: string;
  site_id: string;
  removed_at: number | null;
}

export interface AccountTables {
  installation: InstallationRow;
  organisations: OrganisationRow;
  sites: SiteRow;
  users: UserRow;
  user_sites: UserSiteRow;
}

export const accountsSchema: SchemaStep[] = [
  table<InstallationRow>('installation', {
    columns: {
      only_row: 'flag',
      id: 'text',
      epoch: 'text',
      region: 'text',
      wrapped_key: 'bytes?',
      authority: 'bytes?',
    },
    key: ['only_row'],
  }),
  table<OrganisationRow>('organisations', {
    columns: {
      id: 'text',
      code: 'text',
      region: 'text',
      active: 'flag',
      wrapped_key: 'bytes',
      sealed: 'bytes',
    },
    key: ['id'],
    indexes: [{ on: ['code'], unique: true }],
  }),
  table<SiteRow>('sites', {
    columns: {
      org_id: 'text',
      id: 'text',
      added_seq: 'integer',
      timezone: 'text',
      licence_lapsed_at: 'integer?',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
  }),
  table<UserRow>('users', {
    columns: {
      org_id: 'text',
      id: 'text',
      role: 'text',
      is_admin: 'flag',
      disabled: 'flag',
      username_hash: 'text',
      email_hash: 'text?',
      password_version: 'integer',
      has_pin: 'flag',
      pin_failures: 'integer',
      pin_locked_until: 'integer?',
      sealed: 'bytes',
      sealed_secrets: 'bytes',
    },
    key: ['org_id', 'id'],
    indexes: [
      { on: ['org_id', 'username_hash'], unique: true },
      { on: ['org_id', 'email_hash'], unique: true },
    ],
  }),
  table<UserSiteRow>('user_sites', {
    columns: { org_id: 'text', user_id: 'text', site_id: 'text', removed_at: 'integer?' },
    key: ['org_id', 'user_id', 'site_id'],
  }),
];
