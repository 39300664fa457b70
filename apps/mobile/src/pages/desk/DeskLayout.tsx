import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { DeskSitesProvider } from '@/entities/desk-site';
import { PhotoViewer } from '@/entities/server-photo';
import { useSignedIn } from '@/entities/session';
import { DialogHost } from '@/shared/ui';
import { DeskShell } from '@/widgets/desk-shell';

export function DeskLayout(): ReactNode {
  const { user, sites } = useSignedIn();
  return (
    <DeskSitesProvider ownSites={sites}>
      <DialogHost>
        <DeskShell userName={user.displayName}>
          <PhotoViewer>
            <Slot />
          </PhotoViewer>
        </DeskShell>
      </DialogHost>
    </DeskSitesProvider>
  );
}
