import {
  type Account,
  type AccountChange,
  accountSchema,
  type ApiKey,
  apiKeySchema,
  type IssuedApiKey,
  issuedApiKeySchema,
  type KnownDevice,
  knownDeviceSchema,
  type NewAccount,
  type NewApiKey,
  type Page,
  pageOf,
  type StoredVoyage,
  storedVoyageSchema,
  type Truck,
  type TruckInput,
  truckSchema,
  type VoyageInput,
} from '@port-tally/domain';
import { useWholeList } from '@/entities/register';
import { type ServerList, useServerList } from '@/entities/server-data';
import { handheld } from '@/shared/api';

const { request, requestText: send } = handheld.client;

const VOYAGES = { path: '/voyages', reply: pageOf(storedVoyageSchema) };

export function useVoyages(siteId: string | undefined): ServerList<Page<StoredVoyage>> {
  return useServerList({ ...VOYAGES, query: { siteId } });
}

export function saveVoyage(id: string, json: VoyageInput): Promise<unknown> {
  return send({ method: 'PUT', path: `/voyages/${id}`, json });
}

const TRUCKS = { path: '/trucks', reply: pageOf(truckSchema) };
const plateOf = ({ plate }: Truck): string => plate;

export function useTrucks(search: string): ServerList<Page<Truck>> {
  return useWholeList(useServerList(TRUCKS), plateOf, search);
}

export function saveTruck(id: string | undefined, json: TruckInput): Promise<unknown> {
  return send(
    id ? { method: 'PUT', path: `/trucks/${id}`, json } : { method: 'POST', path: '/trucks', json },
  );
}

const ACCOUNTS = { path: '/users', reply: pageOf(accountSchema) };
const namesOf = ({ displayName, username, email }: Account): string =>
  [displayName, username, email].join(' ');

export function useAccounts(search?: string): ServerList<Page<Account>> {
  return useWholeList(useServerList(ACCOUNTS), namesOf, search);
}

export function createAccount(json: NewAccount): Promise<unknown> {
  return send({ method: 'POST', path: '/users', json });
}

export function changeAccount(id: string, json: AccountChange): Promise<unknown> {
  return send({ method: 'PATCH', path: `/users/${id}`, json });
}

export function resetPassword(id: string, password: string): Promise<unknown> {
  return send({ method: 'PUT', path: `/users/${id}/password`, json: { password } });
}

export function setPin(id: string, pin: string | null): Promise<unknown> {
  return send({ method: 'PUT', path: `/users/${id}/pin`, json: { pin } });
}

const DEVICES = { path: '/devices', reply: pageOf(knownDeviceSchema) };
const deviceWords = ({ ticketPrefix, model, lastUserName }: KnownDevice): string =>
  [ticketPrefix, model, lastUserName].join(' ');

export function useDevices(search: string): ServerList<Page<KnownDevice>> {
  return useWholeList(useServerList(DEVICES), deviceWords, search);
}

export function setDeviceRevoked(id: string, revoked: boolean): Promise<unknown> {
  // A device chooses its own id, which must not be able to name another path.
  return send({ method: 'PATCH', path: `/devices/${encodeURIComponent(id)}`, json: { revoked } });
}

const API_KEYS = { path: '/api-keys', reply: pageOf(apiKeySchema) };

export function useApiKeys(): ServerList<Page<ApiKey>> {
  return useServerList(API_KEYS);
}

export function issueApiKey(json: NewApiKey): Promise<IssuedApiKey> {
  return request({ method: 'POST', path: '/api-keys', json, reply: issuedApiKeySchema });
}

export function revokeApiKey(id: string): Promise<unknown> {
  return send({ method: 'DELETE', path: `/api-keys/${id}` });
}
