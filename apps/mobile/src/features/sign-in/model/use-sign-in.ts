import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@port-tally/domain';
import type { Credentials } from '@port-tally/sync';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { handheld } from '@/shared/api';

const resolver = zodResolver(signInSchema.omit({ device: true }));

export interface SignInAttempt {
  form: UseFormReturn<Credentials>;
  failure: unknown;
  submit: () => Promise<void>;
}

/** The guards navigate once the session changes. */
export function useSignIn(): SignInAttempt {
  const [failure, setFailure] = useState<unknown>(null);
  const { organisationCode } = handheld.session.settings.get();
  const form = useForm({ resolver, defaultValues: { organisationCode, login: '', password: '' } });
  const submit = form.handleSubmit(async (credentials) => {
    setFailure(null);
    await handheld.session.signIn(credentials).catch(setFailure);
  });
  return { form, failure, submit };
}
