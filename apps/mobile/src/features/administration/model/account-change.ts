import { type Account, type AccountChange, accountChangeSchema } from '@port-tally/domain';

/** Only what was edited, so that saving a name cannot undo a colleague's disabling of the account. */
export function editsTo(account: Account, form: AccountChange): AccountChange {
  const edited = accountChangeSchema
    .keyof()
    .options.filter((field) => JSON.stringify(form[field]) !== JSON.stringify(account[field]));
  return Object.fromEntries(edited.map((field) => [field, form[field]]));
}
