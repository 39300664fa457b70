import { randomUUID } from 'node:crypto';
import { eventPageSchema, HOUR } from '@port-tally/domain';
import { expect, it } from 'vitest';
import type { TestClient } from '../../test-support';
import { carLines, openVoyage, ShiftWork, succeeded, vinNumbered } from '../../test-support/desk';
import { deskFixture, NOW } from '../../test-support/desk-fixture';

const desk = deskFixture();
const read = async (client: TestClient, query: string) =>
  eventPageSchema.parse(await succeeded(client.get(`/events?${query}`)));

it('gives a reader every event once, in commit order, while handhelds at two sites are writing', async () => {
  const here = await openVoyage(desk.manager, desk.org.siteA);
  const there = await openVoyage(await desk.as('manager-b'), desk.org.siteB);
  const shifts = [
    new ShiftWork(desk.operator, here, NOW - HOUR),
    new ShiftWork(await desk.as('supervisor'), here, NOW - 5 * HOUR),
    new ShiftWork(await desk.as('operator-b'), there, NOW - HOUR),
  ];
  let writing = true;
  const work = Promise.all(
    shifts.map(async (shift) => {
      const ids = [];
      for (let batch = 0; batch < 10; batch++) {
        ids.push(shift.scanMark('COIL', 1), shift.scanMark('COIL', 2));
        await shift.send();
      }
      return ids;
    }),
  ).finally(() => (writing = false));
  const follow = async (client: TestClient) => {
    const seen = [];
    for (let since = '', goOn = true; goOn;) {
      const wasWriting = writing;
      const page = await read(client, `limit=3&since=${since}`);
      seen.push(...page.items);
      [since, goOn] = [page.next, page.more || wasWriting];
    }
    return seen;
  };

  const [scanIds, managerSaw, operatorSaw] = await Promise.all([
    work,
    follow(desk.manager),
    follow(desk.operator),
  ]);
  const { items: all } = await read(desk.manager, '');
  expect(
    all
      .filter(({ entityType }) => entityType === 'scan')
      .map(({ entityId }) => entityId)
      .sort(),
  ).toEqual(scanIds.flat().sort());
  expect(managerSaw).toEqual(all);
  expect(operatorSaw).toEqual(all.filter(({ siteId }) => siteId === desk.org.siteA));
});

it('starts from the latest few, with names and cargo on request', async () => {
  const shift = new ShiftWork(
    desk.operator,
    await openVoyage(desk.manager, desk.org.siteA, carLines(1, 2)),
    NOW - HOUR,
  );
  shift.scanCar(1);
  const scanId = shift.scanCar(2);
  const photoId = shift.write('photo', {
    id: randomUUID(),
    parentType: 'scan',
    parentId: scanId,
    takenAt: new Date(NOW).toISOString(),
  });
  await shift.send();

  const { items, next } = await read(desk.manager, `latest=2&context=true&siteId=${desk.org.siteA}`);
  const context = {
    userName: 'Operator A',
    siteName: 'North Quay',
    deviceModel: 'Test handheld',
    vesselName: 'Test Carrier',
    scan: { id: scanId },
    line: { vin: vinNumbered(2) },
    photos: [{ id: photoId, arrived: false }],
  };
  expect(items).toMatchObject([
    { action: 'scan.recorded', context },
    { action: 'photo.attached', context },
  ]);
  expect(await read(desk.manager, `since=${next}`)).toEqual({ items: [], next, more: false });
  expect((await desk.manager.get('/events')).bytes.toString()).not.toMatch(/Operator A|XLVAB|Test Carrier/);
});

it('tells a reader to start again when its cursor is from another epoch or from ahead of the trail', async () => {
  const { epoch } = desk.server.context.installation;
  const otherEpoch = (epoch.startsWith('0') ? '1' : '0') + epoch.slice(1);
  for (const cursor of [`${otherEpoch}1`, `${epoch}zzzz`]) {
    expect(await desk.manager.get(`/events?since=${cursor}`)).toMatchObject({
      status: 410,
      body: { code: 'cursor_expired' },
    });
  }
  expect((await desk.manager.get('/events?since=yesterday')).status).toBe(400);
});
