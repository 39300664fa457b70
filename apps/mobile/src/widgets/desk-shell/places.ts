import type { Href } from 'expo-router';
import type { IconName } from '@/shared/ui';

export interface Place {
  name: 'dashboard' | 'voyages' | 'trace' | 'archive' | 'admin' | 'shift' | 'settings';
  path: Extract<Href, string>;
  icon: IconName;
  currentIcon: IconName;
}

const DASHBOARD: Place = { name: 'dashboard', path: '/desk', icon: 'grid-outline', currentIcon: 'grid' };

/** The places that get a tab on a narrow screen. The rest are under More. */
export const DAILY_PLACES: readonly Place[] = [
  DASHBOARD,
  { name: 'voyages', path: '/desk/voyages', icon: 'boat-outline', currentIcon: 'boat' },
  { name: 'trace', path: '/desk/trace', icon: 'search-outline', currentIcon: 'search' },
];

export const OFFICE_PLACES: readonly Place[] = [
  { name: 'archive', path: '/desk/archive', icon: 'archive-outline', currentIcon: 'archive' },
  { name: 'admin', path: '/desk/admin', icon: 'people-outline', currentIcon: 'people' },
];

/** Screens of every role, which open over the desk. */
export const OUTSIDE_PLACES: readonly Place[] = [
  { name: 'shift', path: '/shift', icon: 'barcode-outline', currentIcon: 'barcode' },
  { name: 'settings', path: '/settings', icon: 'settings-outline', currentIcon: 'settings' },
];

export function isAt(place: Place, pathname: string): boolean {
  return pathname === place.path || (place !== DASHBOARD && pathname.startsWith(`${place.path}/`));
}
