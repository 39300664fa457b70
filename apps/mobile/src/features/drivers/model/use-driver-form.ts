import { zodResolver } from '@hookform/resolvers/zod';
import { type Driver, LIMITS, nameSchema } from '@port-tally/domain';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { failureText, handheld } from '@/shared/api';
import { signal } from '@/shared/device/feedback';
import type { ScannedCode } from '@/shared/device/scanner';
import { readDriver } from './read-driver';

const namedSchema = z.object({ name: nameSchema, licenceId: z.string() });
const typedSchema = namedSchema.extend({ licenceId: z.string().trim().min(1).max(LIMITS.codeLength) });

export interface DriverFormOptions {
  /** Of a card that has been scanned already, so that only the name is asked. */
  licenceIdHash?: string | undefined;
  onDriver: (driver: Driver) => Promise<void>;
}

interface DriverForm {
  control: Control<z.infer<typeof typedSchema>>;
  needsNumber: boolean;
  problem: string | null;
  save: () => Promise<void>;
  readScan: (code: ScannedCode) => void;
}

export function useDriverForm({ licenceIdHash, onDriver }: DriverFormOptions): DriverForm {
  const { t } = useTranslation('drivers');
  const [hash, setHash] = useState(licenceIdHash);
  const [problem, setProblem] = useState<string | null>(null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(hash ? namedSchema : typedSchema),
    defaultValues: { name: '', licenceId: '' },
  });

  function refuse(text: string): void {
    signal('error');
    setProblem(text);
  }
  const fail = (failure: unknown): void => refuse(failureText(failure));

  async function read(code: ScannedCode): Promise<void> {
    const reading = await readDriver(code);
    if (reading.kind === 'known') {
      signal('success');
      return onDriver(reading.driver);
    }
    if (reading.kind !== 'badge' && reading.kind !== 'unnamed') return refuse(t(reading.kind));
    signal('unmanifested');
    setProblem(null);
    setHash(reading.kind === 'unnamed' ? reading.licenceIdHash : undefined);
    if (reading.kind === 'badge') setValue('licenceId', reading.number);
  }

  const save = handleSubmit((typed) =>
    (hash ? handheld.drivers.name(hash, typed.name) : handheld.drivers.addTyped(typed))
      .then(onDriver)
      .catch(fail),
  );
  return { control, needsNumber: !hash, problem, save, readScan: (code) => void read(code).catch(fail) };
}
