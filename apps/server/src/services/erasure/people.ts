import type { Page, Person, PersonQuery } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import type { Scope } from '../../db/connection';
import { toInstant } from '../../db/times';
import { listNamedDrivers, timesAdded } from '../../repositories/named-drivers';
import { listUsers } from '../../repositories/users';
import type { UserCaller } from '../access';
import { pageByKey } from '../paging';

type Matcher = (text: string) => boolean;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** The same for a name in any case, order or accents: a licence prints it differently from how it is said. */
export const nameKey = (name: string): string => wordsOf(name).sort().join(' ');

async function findUsers(scope: Scope, matches: Matcher): Promise<Person[]> {
  return (await listUsers(scope, { limit: Number.MAX_SAFE_INTEGER }))
    .filter(({ displayName, username, email }) => matches(`${displayName} ${username} ${email ?? ''}`))
    .map(({ id, displayName, username, siteIds }) => ({
      kind: 'user',
      id,
      name: displayName,
      username,
      siteIds,
      addedAt: null,
    }));
}

async function findDrivers(scope: Scope, matches: Matcher): Promise<Person[]> {
  const rows = await listNamedDrivers(scope);
  const wanted = new Set(rows.filter(({ name }) => matches(name)).map(({ licenceDigest }) => licenceDigest));
  const byLicence = new Map<string | null, Pick<Person, 'id' | 'name' | 'siteIds'>>();
  for (const { id, name, siteId, licenceDigest } of rows.filter((row) => wanted.has(row.licenceDigest))) {
    const siteIds = new Set(byLicence.get(licenceDigest)?.siteIds).add(siteId);
    byLicence.set(licenceDigest, { id, name, siteIds: [...siteIds] });
  }
  const drivers = [...byLicence.values()];
  const added = await timesAdded(
    scope,
    drivers.map(({ id }) => id),
  );
  return drivers.map((driver) => ({
    kind: 'driver',
    ...driver,
    username: null,
    addedAt: toInstant(added.get(driver.id) ?? null),
  }));
}

export async function findPeople(
  context: ServerContext,
  admin: UserCaller,
  query: PersonQuery,
): Promise<Page<Person>> {
  const scope = await scopeOf(context, admin);
  const words = wordsOf(query.search);
  const matches: Matcher = (text) => {
    const key = nameKey(text);
    return words.every((word) => key.includes(word));
  };
  const people = [
    ...(query.kind === 'driver' ? [] : await findUsers(scope, matches)),
    ...(query.kind === 'user' ? [] : await findDrivers(scope, matches)),
  ];
  const page = pageByKey(people, query, ({ id }) => id, 'ascending');
  page.items.sort((a, b) => a.name.localeCompare(b.name));
  return page;
}
