import { pageOf, type Site, siteSchema } from '@port-tally/domain';
import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useProvided } from '@/shared/lib/use-provided';
import { useServerRead } from '../server-data';

interface DeskSites {
  /** Every site of the organisation, since a manager reads them all. */
  sites: Site[];
  /** The site filter, which holds across the desk's screens. Undefined is all sites. */
  siteId: string | undefined;
  choose: (siteId: string | undefined) => void;
  nameOf: (siteId: string) => string;
  /** A site's time zone. With no site given: the chosen one's, or else the manager's own. */
  zoneOf: (siteId?: string) => string;
  /** A manager changes only the sites that they are assigned to. */
  mayChange: (siteId: string) => boolean;
}

const sitePageSchema = pageOf(siteSchema);
const DeskSitesContext = createContext<DeskSites | null>(null);

export function DeskSitesProvider({
  ownSites,
  children,
}: PropsWithChildren<{ ownSites: Site[] }>): ReactNode {
  const [siteId, choose] = useState<string>();
  const sites = useServerRead({ path: '/sites', reply: sitePageSchema }).data?.items ?? ownSites;
  const value = useMemo((): DeskSites => {
    const find = (id?: string): Site | undefined => sites.find((site) => site.id === id);
    return {
      sites,
      siteId,
      choose,
      nameOf: (id) => find(id)?.name ?? '',
      zoneOf: (id = siteId) => (find(id) ?? ownSites[0] ?? sites[0])?.timezone ?? 'UTC',
      mayChange: (id) => ownSites.some((site) => site.id === id),
    };
  }, [sites, ownSites, siteId]);
  return <DeskSitesContext value={value}>{children}</DeskSitesContext>;
}

export function useDeskSites(): DeskSites {
  return useProvided(DeskSitesContext, 'DeskSitesProvider');
}
