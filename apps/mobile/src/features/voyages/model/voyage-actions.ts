import type { Voyage } from '@port-tally/domain';

export const NEXT_CHANGE = { planned: 'open', open: 'close', closed: 'reopen' } as const;
export type StatusChange = (typeof NEXT_CHANGE)[Voyage['status']];

const LONGEST_FILE_NAME = 60;

/** Voyage numbers often hold a slash, which no file name may. */
export function tallyFileName({ voyageNo, vesselName }: Voyage): string {
  const words = `tally ${voyageNo} ${vesselName}`.slice(0, LONGEST_FILE_NAME).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${words.join('-')}.csv`;
}
