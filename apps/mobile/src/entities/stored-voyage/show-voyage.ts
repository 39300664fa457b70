import { router } from 'expo-router';

export function showVoyage(id: string): void {
  router.push({ pathname: '/desk/voyages/[id]', params: { id } });
}
