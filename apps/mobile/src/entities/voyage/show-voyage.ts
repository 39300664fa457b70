import { router } from 'expo-router';

export function showVoyage(id: string): void {
  router.push({ pathname: '/desk/voyages/[id]', params: { id } });
}

export function showManifest(id: string): void {
  router.push({ pathname: '/desk/admin/manifest/[id]', params: { id } });
}
