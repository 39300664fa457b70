import { Argument, type Command } from 'commander';
import { dataCommand, type DataOption } from './options';
import type { OrganisationOptions, SiteOptions } from './provisioning-actions';

// Loaded on use, so that --help and the file readers start without the database and its libraries.
const actions = (): Promise<typeof import('./provisioning-actions')> => import('./provisioning-actions');

const ORGANISATION = ['<organisation>', 'organisation code'] as const;
const TIMEZONE = ['--timezone <zone>', "the site's time zone, such as Europe/Amsterdam"] as const;
const PASSWORD_HELP = '\nThe password is asked for, or read from standard input or PORT_TALLY_PASSWORD.';

export const provisioningCommands: Command[] = [
  dataCommand('create-organisation', 'create an organisation with its first site and administrator')
    .requiredOption('--code <code>', 'what staff type at sign-in: letters, digits and hyphens')
    .requiredOption('--name <name>', "the organisation's name")
    .requiredOption('--site <name>', "the first site's name")
    .requiredOption(...TIMEZONE)
    .requiredOption('--admin <username>', "the administrator's username")
    .option('--admin-name <name>', "the administrator's name as shown (default: the username)")
    .option('--admin-email <address>', "the administrator's e-mail, which also signs them in")
    .option('--region <region>', "where the organisation's data must stay", 'eu')
    .addHelpText('after', PASSWORD_HELP)
    .action(async (options: OrganisationOptions) => (await actions()).runCreateOrganisation(options)),

  dataCommand('add-site', "add a licensed site, and assign the organisation's administrators to it")
    .argument(...ORGANISATION)
    .argument('<name>', "the site's name")
    .requiredOption(...TIMEZONE)
    .action(async (code: string, name: string, options: SiteOptions) =>
      (await actions()).runAddSite(code, name, options),
    ),

  dataCommand('set-licence', "switch a site's licence on or off")
    .argument(...ORGANISATION)
    .argument('<site>', "the site's name or id")
    .addArgument(new Argument('<state>').choices(['active', 'inactive']))
    .action(async (code: string, site: string, state: string, options: DataOption) =>
      (await actions()).runSetLicence(code, site, state === 'active', options),
    ),

  dataCommand('list-sites', 'list every organisation, site and licence').action(async (options: DataOption) =>
    (await actions()).runListSites(options),
  ),

  dataCommand('add-admin', 'add an administrator at every site, for an organisation that has lost its last')
    .argument(...ORGANISATION)
    .argument('<username>', "the new administrator's username")
    .addHelpText('after', PASSWORD_HELP)
    .action(async (code: string, username: string, options: DataOption) =>
      (await actions()).runAddAdmin(code, username, options),
    ),

  dataCommand('reset-password', 'set a new password, such as for an administrator who is locked out')
    .argument(...ORGANISATION)
    .argument('<login>', 'username or e-mail')
    .addHelpText('after', PASSWORD_HELP)
    .action(async (code: string, login: string, options: DataOption) =>
      (await actions()).runResetPassword(code, login, options),
    ),
];
