import type { ApiKey, KnownDevice } from '@port-tally/domain';
import { table, type SchemaStep } from './table';

export interface DeviceRow {
  org_id: string;
  id: string;
  ticket_prefix: string;
  scanner_type: KnownDevice['scannerType'];
  last_seen_at: number;
  last_user_id: string;
  revoked_at: number | null;
  battery_level: number | null;
  queue_length: number;
  refused_count: number;
  sealed: Buffer;
}

/** Who has signed in on a device, and with which of their passwords. */
interface DeviceUserRow {
  org_id: string;
  device_id: string;
  user_id: string;
  password_version: number;
}

export interface TokenRow {
  hash: string;
  kind: 'access' | 'refresh' | 'upload';
  sign_in_id: string;
  org_id: string;
  user_id: string;
  device_id: string;
  expires_at: number;
}

interface ApiKeyRow {
  org_id: string;
  id: string;
  hash: string;
  access: ApiKey['access'];
  /** JSON. */
  site_ids: string;
  created_at: number;
  revoked_at: number | null;
  sealed: Buffer;
}

interface WitnessRow {
  org_id: string;
  id: string;
  user_id: string;
  /** JSON: the supervisor's sites when they entered the PIN. */
  site_ids: string;
  /** Keyed hash of the record and values witnessed; null until the id is bound to one. */
  subject_hash: string | null;
  created_at: number;
}

interface SignInFailureRow {
  bucket: string;
  failures: number;
  expires_at: number;
}

export interface CredentialTables {
  devices: DeviceRow;
  device_users: DeviceUserRow;
  tokens: TokenRow;
  api_keys: ApiKeyRow;
  witnesses: WitnessRow;
  sign_in_failures: SignInFailureRow;
}

export const credentialsSchema: SchemaStep[] = [
  table<DeviceRow>('devices', {
    columns: {
      org_id: 'text',
      id: 'text',
      ticket_prefix: 'text',
      scanner_type: 'text',
      last_seen_at: 'integer',
      last_user_id: 'text',
      revoked_at: 'integer?',
      battery_level: 'real?',
      queue_length: 'integer',
      refused_count: 'integer',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
  }),
  table<DeviceUserRow>('device_users', {
    columns: { org_id: 'text', device_id: 'text', user_id: 'text', password_version: 'integer' },
    key: ['org_id', 'device_id', 'user_id'],
  }),
  table<TokenRow>('tokens', {
    columns: {
      hash: 'text',
      kind: 'text',
      sign_in_id: 'text',
      org_id: 'text',
      user_id: 'text',
      device_id: 'text',
      expires_at: 'integer',
    },
    key: ['hash'],
    indexes: [{ on: ['expires_at'] }, { on: ['kind'] }],
  }),
  table<ApiKeyRow>('api_keys', {
    columns: {
      org_id: 'text',
      id: 'text',
      hash: 'text',
      access: 'text',
      site_ids: 'text',
      created_at: 'integer',
      revoked_at: 'integer?',
      sealed: 'bytes',
    },
    key: ['org_id', 'id'],
    indexes: [{ on: ['hash'], unique: true }],
  }),
  table<WitnessRow>('witnesses', {
    columns: {
      org_id: 'text',
      id: 'text',
      user_id: 'text',
      site_ids: 'text',
      subject_hash: 'text?',
      created_at: 'integer',
    },
    key: ['org_id', 'id'],
  }),
  table<SignInFailureRow>('sign_in_failures', {
    columns: { bucket: 'text', failures: 'integer', expires_at: 'integer' },
    key: ['bucket'],
    indexes: [{ on: ['expires_at'] }],
  }),
];
