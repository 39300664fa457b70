import type { VoyagePlan } from '@port-tally/domain';
import type { ShiftView, SiteView } from '@port-tally/sync';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { handheld, useLive } from '@/shared/api';

export interface ShiftChoice {
  sites: SiteView[];
  site: SiteView | undefined;
  chooseSite: (siteId: string) => void;
  voyage: VoyagePlan | undefined;
  chooseVoyage: (voyageId: string) => void;
  /** The user's open shift, which must be resumed before another can start. */
  openShift: ShiftView | null;
  refresh: UseQueryResult<null>;
}

export function useShiftChoice(): ShiftChoice {
  const sites = useLive(handheld.shifts.sites);
  const current = useLive(handheld.shifts.current);
  const resumable = useLive(handheld.shifts.resumable);
  const openShift = current ?? resumable;
  const [siteId, chooseSite] = useState(openShift?.site.id);
  const [voyageId, chooseVoyage] = useState<string>();
  const refresh = useQuery({
    queryKey: ['sites-and-shifts'],
    queryFn: () => handheld.shifts.refresh().then(() => null),
    enabled: useIsFocused(),
  });

  const site = sites.find(({ id }) => id === siteId) ?? sites.find((each) => each.licenceActive) ?? sites[0];
  // With two ships alongside, a guess could put a whole shift on the wrong one.
  const voyage = site?.openVoyages.find(({ id }, _, all) => id === voyageId || all.length === 1);
  return { sites, site, chooseSite, voyage, chooseVoyage, openShift, refresh };
}
