import type { Role } from '@port-tally/domain';
import { type Href, Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { SignedInContext } from '@/entities/session';
import { handheld, useLive } from '@/shared/api';
import { DialogHost, Spinner } from '@/shared/ui';
import { StorageFaultScreen } from './StorageFaultScreen';

type Visitor = Role | 'signed-out';

const HOME: Record<Visitor, Href> = {
  'signed-out': '/sign-in',
  operator: '/quay',
  supervisor: '/quay',
  manager: '/desk',
};

interface GuardProps extends PropsWithChildren {
  admits: readonly Visitor[];
  /** Where everyone else goes. Left out, each goes to their own home. */
  others?: Href;
}

/** The one gate of every group of routes. It waits while the sign-in is restored. */
export function Guard({ admits, others, children }: GuardProps): ReactNode {
  const session = useLive(handheld.session.state);
  if (session.status === 'restoring') return <Spinner fill />;
  if (session.status === 'storage-fault') return <StorageFaultScreen fault={session.fault} />;

  const signedIn = session.status === 'signed-in' ? session : null;
  const visitor = signedIn?.user.role ?? 'signed-out';
  if (!admits.includes(visitor)) return <Redirect href={others ?? HOME[visitor]} />;
  return (
    <SignedInContext key={signedIn?.user.id} value={signedIn}>
      <DialogHost>{children}</DialogHost>
    </SignedInContext>
  );
}
