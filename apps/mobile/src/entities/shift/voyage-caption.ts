import type { VoyagePlan } from '@port-tally/domain';
import { i18n } from '@/shared/i18n';

/** Goes under a vessel's name: "V-2701 · Loading". */
export function voyageCaption({ voyageNo, direction }: VoyagePlan): string {
  return `${voyageNo} · ${i18n.t(`shift:direction.${direction}`)}`;
}
