import { text } from 'node:stream/consumers';
import { MIN_PASSWORD_LENGTH, passwordSchema } from '@port-tally/domain';
import { SetupError } from '../installation/setup-error';

async function askTwice(whose: string): Promise<string> {
  const { default: ask } = await import('@inquirer/password');
  const password = await ask({ message: `New password for ${whose}:` });
  if (password !== (await ask({ message: 'Again:' }))) throw new SetupError('The two passwords differ.');
  return password;
}

export function checkedPassword(password: string): string {
  if (passwordSchema.safeParse(password).success) return password;
  throw new SetupError(`A password needs at least ${MIN_PASSWORD_LENGTH} characters.`);
}

/** Never an argument, which other users of the machine could read and the shell would remember. */
export async function readNewPassword(whose: string): Promise<string> {
  const given = process.env.PORT_TALLY_PASSWORD;
  if (given) return checkedPassword(given);
  return checkedPassword(
    process.stdin.isTTY ? await askTwice(whose) : (await text(process.stdin)).replace(/\r?\n$/, ''),
  );
}
