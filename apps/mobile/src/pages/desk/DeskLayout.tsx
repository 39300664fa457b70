import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { DeskSitesProvider } from '@/entities/desk-site';
import { PhotoViewer } from '@/entities/server-photo';
import { useSignedIn } from '@/entities/session';
import { TraceQueryProvider } from '@/entities/trace-query';
import { DialogHost } from '@/shared/ui';
import { DeskShell } from '@/widgets/desk-shell';

export function DeskLayout(): ReactNode {
  const { user, sites } = useSignedIn();
  return (
    <DeskSitesProvider ownSites={sites}>
      <DialogHost>
        <DeskShell userName={user.displayName}>
          <PhotoViewer>
            <TraceQueryProvider>
              <Slot />
            </TraceQueryProvider>
          </PhotoViewer>
        </DeskShell>
      </DialogHost>
    </DeskSitesProvider>
  );
}
