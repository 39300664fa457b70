import { nameSchema, newAccountSchema } from '@port-tally/domain';
import type { z } from 'zod';
import { scopeOf } from '../context';
import { SetupError } from '../installation/setup-error';
import { listOrganisations, ORGANISATION_CODE } from '../repositories/organisations';
import { listSites } from '../repositories/sites';
import { findUserByLogin } from '../repositories/users';
import { resetPassword } from '../services/accounts';
import { addSite, createOrganisation, setLicence } from '../services/provisioning';
import { createAccount } from '../services/user-admin';
import { organisationId, withInstallation } from './installation-access';
import type { DataOption } from './options';
import { readNewPassword } from './prompt';

export interface SiteOptions extends DataOption {
  timezone: string;
}

export interface OrganisationOptions extends SiteOptions {
  code: string;
  name: string;
  site: string;
  admin: string;
  adminName?: string;
  adminEmail?: string;
  region: string;
}

const USERNAME_RULE = 'takes letters, digits, dots, hyphens and underscores.';

function checked<Value>(schema: z.ZodType<Value>, given: unknown, rule: string): Value {
  const parsed = schema.safeParse(given);
  if (!parsed.success) throw new SetupError(rule);
  return parsed.data;
}

const checkedName = (given: string, whose: string): string =>
  checked(nameSchema, given, `The ${whose} name must be 1 to ${nameSchema.maxLength} characters.`);

function checkedSite(name: string, timeZone: string): { name: string; timezone: string } {
  const site = { name: checkedName(name, "site's") };
  try {
    return { ...site, timezone: new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone };
  } catch {
    throw new SetupError(`"${timeZone}" is not a time zone. Give one such as Europe/Amsterdam.`);
  }
}

export async function runCreateOrganisation(options: OrganisationOptions): Promise<void> {
  const { username, email } = newAccountSchema.shape;
  const plan = {
    code: checked(
      nameSchema.regex(ORGANISATION_CODE),
      options.code,
      '--code takes up to 40 letters, digits and hyphens.',
    ),
    name: checkedName(options.name, "organisation's"),
    region: options.region.toLowerCase(),
    sites: [checkedSite(options.site, options.timezone)],
  };
  const admin = {
    username: checked(username, options.admin, `--admin ${USERNAME_RULE}`),
    email: checked(email, options.adminEmail, '--admin-email is not an e-mail address.'),
    displayName: checkedName(options.adminName ?? options.admin, "administrator's"),
    password: await readNewPassword(options.admin),
  };
  await withInstallation({ ...options, mayCreate: true }, async (context) => {
    await createOrganisation(context, {
      ...plan,
      users: [{ ...admin, role: 'manager', isAdmin: true, sites: [0] }],
    });
    console.log(
      `Created ${plan.name}. Sign in with organisation code "${plan.code}" as "${admin.username}".`,
    );
  });
}

export function runAddSite(code: string, name: string, options: SiteOptions): Promise<void> {
  const newSite = checkedSite(name, options.timezone);
  return withInstallation(options, async (context) => {
    const site = await addSite(context, await organisationId(context, code), newSite);
    console.log(`Added ${site.name} (${site.id}).`);
  });
}

export function runSetLicence(
  code: string,
  nameOrId: string,
  active: boolean,
  options: DataOption,
): Promise<void> {
  return withInstallation(options, async (context) => {
    const orgId = await organisationId(context, code);
    const sites = await listSites(await scopeOf(context, { orgId }));
    const site = sites.find(({ id, name }) => [id, name.toLowerCase()].includes(nameOrId.toLowerCase()));
    if (!site)
      throw new SetupError(
        `There is no site "${nameOrId}". Choose from: ${sites.map(({ name }) => name).join(', ')}.`,
      );
    await setLicence(context, orgId, site.id, active);
    console.log(`The licence of ${site.name} is ${active ? 'active' : 'inactive'}.`);
  });
}

export function runListSites(options: DataOption): Promise<void> {
  return withInstallation(options, async (context) => {
    for (const { id: orgId, code } of await listOrganisations(context)) {
      for (const site of await listSites(await scopeOf(context, { orgId }))) {
        console.log(
          [code, site.id, site.licenceActive ? 'active' : 'inactive', site.timezone, site.name].join('\t'),
        );
      }
    }
  });
}

export function runAddAdmin(code: string, given: string, options: DataOption): Promise<void> {
  const username = checked(newAccountSchema.shape.username, given, `A username ${USERNAME_RULE}`);
  return withInstallation(options, async (context) => {
    const orgId = await organisationId(context, code);
    const siteIds = (await listSites(await scopeOf(context, { orgId }))).map(({ id }) => id);
    const account = { username, displayName: username, password: await readNewPassword(username) };
    await createAccount(context, { orgId }, { ...account, role: 'manager', isAdmin: true, siteIds });
    console.log(`Added ${username} as an administrator of ${code}.`);
  });
}

export function runResetPassword(code: string, login: string, options: DataOption): Promise<void> {
  return withInstallation(options, async (context) => {
    const orgId = await organisationId(context, code);
    const user = await findUserByLogin(await scopeOf(context, { orgId }), login);
    if (!user) throw new SetupError(`There is no account "${login}" in ${code}.`);
    await resetPassword(context, { orgId }, user.id, await readNewPassword(login));
    console.log(`The password of ${login} is changed, and their sign-ins have ended.`);
  });
}
