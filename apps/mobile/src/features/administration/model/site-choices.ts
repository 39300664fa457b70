import type { Site } from '@port-tally/domain';

export function siteChoices(sites: Site[]): { value: string; label: string }[] {
  return sites.map(({ id, name }) => ({ value: id, label: name }));
}

/** A lone site is chosen already. Among several nothing is, so that no right is given unseen. */
export function loneSite(sites: Site[]): string[] {
  return sites.length === 1 ? sites.map(({ id }) => id) : [];
}
