import { router } from 'expo-router';

/** The id is a search parameter, so from one scan's detail to the next the screen is reused, not stacked. */
export function openScanDetail(scanId: string): void {
  router.navigate({ pathname: '/quay/scan-detail', params: { scanId } });
}
