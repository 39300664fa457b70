import { type Account, MIN_PASSWORD_LENGTH, roleSchema } from '@port-tally/domain';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { choicesOf, type FormFieldSpec, type FormShape } from '@/entities/register';
import { useSignedIn } from '@/entities/session';
import { i18n } from '@/shared/i18n';
import { loneSite, siteChoices } from './site-choices';

/** "new-password" stops a browser from filling in the administrator's own. */
const SECRET_KEYBOARD = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'new-password',
} as const;

export function passwordField(label: string): FormFieldSpec<'password'> {
  const hint = i18n.t('admin:users.passwordHint', { least: MIN_PASSWORD_LENGTH });
  return { name: 'password', label, hint, keyboard: SECRET_KEYBOARD };
}

/** The account form, new or filled. It offers nothing beyond what the signed-in manager holds. */
export function useAccountFields(account?: Account): FormShape {
  const { t } = useTranslation(['admin', 'settings']);
  const { user, sites: ownSites } = useSignedIn();
  const everySite = useDeskSites().sites;
  const sites = user.isAdmin ? everySite : ownSites;
  return {
    initial: {
      displayName: account?.displayName ?? '',
      username: account?.username ?? '',
      email: account?.email ?? '',
      password: '',
      role: account?.role ?? 'operator',
      pin: '',
      siteIds: account?.siteIds ?? loneSite(sites),
      isAdmin: account?.isAdmin ?? false,
      disabled: account?.disabled ?? false,
    },
    fields: ({ role }) => [
      { name: 'displayName', label: t('users.name'), keyboard: { autoCapitalize: 'words' } },
      {
        name: 'username',
        label: t('users.username'),
        wrongShape: t('users.usernameShape'),
        refusedWith: 'login_taken',
        keyboard: { autoCapitalize: 'none' },
      },
      {
        name: 'email',
        label: t('users.email'),
        wrongShape: t('users.emailShape'),
        keyboard: { autoCapitalize: 'none', inputMode: 'email' },
      },
      !account && passwordField(t('users.password')),
      {
        name: 'role',
        label: t('users.role'),
        hint: t(`users.roleHint.${roleSchema.parse(role)}`),
        kind: 'choice',
        options: choicesOf(roleSchema.options, (each) => t(`settings:role.${each}`)),
      },
      !account && role === 'supervisor' && pinField(t('pin.optional')),
      { name: 'siteIds', label: t('sites'), kind: 'choices', options: siteChoices(sites) },
      user.isAdmin &&
        role === 'manager' && {
          name: 'isAdmin',
          label: t('users.admin'),
          hint: t('users.adminHint'),
          kind: 'switch',
        },
      Boolean(account) && {
        name: 'disabled',
        label: t('users.disabled'),
        hint: t('users.disabledHint'),
        kind: 'switch',
      },
    ],
    implied: ({ email, role, pin, isAdmin }) => ({
      email: String(email).trim() || null,
      pin: (role === 'supervisor' && pin) || undefined,
      isAdmin: role === 'manager' && isAdmin,
    }),
  };
}

export function pinField(label: string): FormFieldSpec<'pin'> {
  return {
    name: 'pin',
    label,
    hint: i18n.t('admin:pin.hint'),
    wrongShape: i18n.t('admin:pin.shape'),
    keyboard: { ...SECRET_KEYBOARD, inputMode: 'numeric' },
  };
}
