import { RECORD_QUERIES } from '@port-tally/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../test-support';
import { minutesAgo, openQuay } from '../test-support/quay';

let server;
let quay;
let clerk;
let elsewhere;
beforeAll(async () => {
  server = await startTestServer();
  quay = await openQuay(server);
  elsewhere = await quay.clerk('operator-b');
  for (const endedMinutesAgo of [10, 30, null]) {
    clerk = await quay.onShift();
    const scan = clerk.write('scan');
    await clerk.send(
      scan,
      ...['correction', 'driver', 'weighing', 'ticket', 'incident'].map((kind) =>
        clerk.write(kind, { scanId: scan.record.id }),
      ),
    );
    const handover = {
      id: clerk.shift.record.id,
      endedAt: minutesAgo(endedMinutesAgo),
      handoverNote: `${endedMinutesAgo}`,
    };
    if (endedMinutesAgo) await clerk.send(clerk.write('shift-close', handover));
  }
});
afterAll(() => server.stop());

describe.each(Object.keys(RECORD_QUERIES))('GET /%s', (list) => {
  it('gives each record once, page by page', async () => {
    const first = (await clerk.get(`/${list}?limit=2`)).body;
    const second = (await clerk.get(`/${list}?limit=2&after=${first.next}`)).body;
    expect([second.items.length, second.next]).toEqual([1, null]);
    expect([...first.items, ...second.items]).toEqual(await quay.list(list));
    expect((await clerk.get(`/${list}?after=nonsense`)).status).toBe(400);
  });

  it("shows nothing of another site's work", async () => {
    expect((await elsewhere.get(`/${list}`)).body.items).toEqual([]);
    expect((await elsewhere.get(`/${list}?siteId=${quay.org.siteA}`)).status).toBe(403);
  });
});

it("refuses a list for another site's voyage", async () => {
  expect((await elsewhere.get(`/scans?voyageId=${quay.voyageId}`)).status).toBe(403);
});

it("finds a clerk's open shift and the latest handover", async () => {
  expect(await quay.list('shifts', `status=open&userId=${quay.org.users.operator.id}`)).toMatchObject([
    { id: clerk.shift.record.id },
  ]);
  expect((await clerk.get('/shifts?status=closed&limit=1')).body.items).toMatchObject([
    { handoverNote: '10' },
  ]);
});
