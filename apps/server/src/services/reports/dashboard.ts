import {
  type Dashboard,
  HOUR,
  LIMITS,
  type OperatorActivity,
  plateKey,
  THROUGHPUT_HOURS,
} from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import { readSnapshot, type Scope } from '../../db/connection';
import { toInstant } from '../../db/times';
import { startOfUtcHour, sumCaptures, type CaptureSum } from '../../repositories/capture-hours';
import { countOpenExceptions, listExceptionSubjects } from '../../repositories/exceptions';
import {
  countWaiting,
  listHandheldReports,
  listOpenShifts,
  type OpenShift,
} from '../../repositories/site-activity';
import { userNames } from '../../repositories/users';
import { listVoyagesBefore } from '../../repositories/voyages';
import { sitesToRead, type Caller } from '../access';
import { readSubjects } from './exceptions';
import { groupBy, linked } from '../../collections';

const EXCEPTIONS_SHOWN = 100;

function ratePerHour({ scans, tickets, firstAt, lastAt }: CaptureSum): number {
  const hours = Math.max(1, (lastAt - firstAt) / HOUR);
  return Math.round((10 * (scans + tickets)) / hours) / 10;
}

async function operatorTable(
  scope: Scope,
  work: Map<string, CaptureSum>,
  shifts: OpenShift[],
): Promise<OperatorActivity[]> {
  const onShift = new Map(shifts.map((shift) => [shift.userId, shift]));
  const names = await userNames(scope, [...work.keys(), ...onShift.keys()]);
  const reports = await listHandheldReports(scope);
  const byDevice = new Map(reports.map((report) => [report.deviceId, report]));
  const byHolder = new Map(reports.map((report) => [report.userId, report]));

  const operators = [...names].map(([userId, displayName]) => {
    const done = work.get(userId);
    // A shift can be resumed on another handheld, so the one they last used comes before the one it began on.
    const handheld = byHolder.get(userId) ?? linked(byDevice, onShift.get(userId)?.deviceId);
    return {
      userId,
      displayName,
      onShift: onShift.has(userId),
      scans: done?.scans ?? 0,
      tickets: done?.tickets ?? 0,
      perHour: done ? ratePerHour(done) : 0,
      lastScanAt: toInstant(done?.lastAt ?? null),
      lastContactAt: toInstant(handheld?.contactAt ?? null),
      batteryLevel: handheld?.batteryLevel ?? null,
      queueLength: handheld?.queueLength ?? null,
      refusedCount: handheld?.refusedCount ?? null,
    };
  });
  return operators.sort(
    (a, b) => Number(b.onShift) - Number(a.onShift) || a.displayName.localeCompare(b.displayName),
  );
}

async function newestExceptions(
  scope: Scope,
  siteIds: string[],
): Promise<Pick<Dashboard, 'exceptions' | 'holdBreaches'>> {
  const newest = await listExceptionSubjects(scope, { siteIds, status: 'open', limit: EXCEPTIONS_SHOWN });
  const subjects = await readSubjects(
    scope,
    newest.map(({ id }) => id),
  );
  const byPlate = groupBy(
    subjects.flatMap(({ ticket }) => ticket ?? []),
    ({ truckPlate }) => plateKey(truckPlate),
  );
  return {
    exceptions: [...byPlate].map(([key, tickets]) => ({ plate: tickets[0]?.truckPlate ?? key, tickets })),
    holdBreaches: subjects.flatMap(({ scan }) => scan ?? []),
  };
}

/** Every figure is of one moment, and comes from stored totals, so the cost does not grow with history. */
export async function readDashboard(
  context: ServerContext,
  caller: Caller,
  siteId: string | undefined,
): Promise<Dashboard> {
  const siteIds = sitesToRead(caller, siteId);
  const now = context.clock.now();
  const hours = Array.from(
    { length: THROUGHPUT_HOURS },
    (_, back) => startOfUtcHour(now) - back * HOUR,
  ).reverse();

  return readSnapshot(await scopeOf(context, caller), async (scope) => {
    const voyages = await listVoyagesBefore(scope, { siteIds, status: 'open', limit: LIMITS.pageSize });
    const shifts = await listOpenShifts(scope, siteIds);
    const byHour = await sumCaptures(scope, 'hour', siteIds, hours);
    return {
      asOf: toInstant(now),
      voyages: voyages.map(({ voyage }) => voyage),
      operators: await operatorTable(scope, await sumCaptures(scope, 'user_id', siteIds, hours), shifts),
      hourly: hours.map((hour) => ({
        hour: toInstant(hour),
        scans: byHour.get(hour)?.scans ?? 0,
        tickets: byHour.get(hour)?.tickets ?? 0,
      })),
      ...(await newestExceptions(scope, siteIds)),
      counts: {
        openShifts: shifts.length,
        exceptions: await countOpenExceptions(scope, siteIds),
        ...(await countWaiting(scope, siteIds)),
      },
    };
  });
}
