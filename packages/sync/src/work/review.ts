import { HOUR, plateKey } from '@port-tally/domain';
import type { Live } from '../api/live';
import type { ReviewList, WeighingView } from '../api/quay';
import type { ScanView } from '../api/scanning';
import { viewShift, type Core, type Post } from '../core';
import { toInstant } from '../runtime/timekeeper';
import { Lists } from '../store/cargo-index';
import { isSupervisor } from './rights';
import { liveAtPost, openIncidents, openWeighings, ticketsWhere, viewScan } from './views';

const STALE_AFTER = 12 * HOUR;

const NOTHING: ReviewList = {
  incidents: [],
  awaitingWitness: [],
  rivalTickets: [],
  doubleWeighings: [],
  staleWeighings: [],
  duplicateScans: [],
  otherOpenShifts: [],
};

function duplicateScans(post: Post): ScanView[][] {
  const { book } = post;
  const groups: ScanView[][] = [];
  for (const [key, ids] of book.index.byCargo) {
    const cars = ids.length > 1 ? book.standingScansOf(key).filter((scan) => book.index.isCar(scan)) : [];
    if (cars.length > 1) groups.push(cars.map((scan) => viewScan(post, scan)));
  }
  return groups;
}

function reviewAt(post: Post, now: number): ReviewList {
  const weighings = openWeighings(post);
  const byPlate = new Lists<WeighingView>();
  for (const weighing of weighings) byPlate.add(plateKey(weighing.truckPlate), weighing);
  return {
    incidents: openIncidents(post),
    awaitingWitness: ticketsWhere(post, ({ status }) => status === 'awaiting-witness'),
    rivalTickets: ticketsWhere(post, ({ status }) => status === 'rival'),
    doubleWeighings: [...byPlate.values()].filter((sharing) => sharing.length > 1),
    staleWeighings: weighings.filter(({ capturedAt }) => capturedAt < toInstant(now - STALE_AFTER)),
    duplicateScans: duplicateScans(post),
    otherOpenShifts: [...post.store.directory.shifts.values()]
      .filter(
        ({ id, siteId, status }) => status === 'open' && siteId === post.site.id && id !== post.shift.id,
      )
      .flatMap((shift) => viewShift(post, shift) ?? []),
  };
}

export function createReview(core: Core): Live<ReviewList> {
  return liveAtPost(core, NOTHING, (post) =>
    isSupervisor(post) ? reviewAt(post, core.runtime.time.now()) : NOTHING,
  );
}
