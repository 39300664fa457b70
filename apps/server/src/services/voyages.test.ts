import { randomUUID } from 'node:crypto';
import {
  type EventPage,
  HOUR,
  type IssuedApiKey,
  type StoredVoyage,
  type Truck,
  voyageDetailSchema,
} from '@port-tally/domain';
import { describe, expect, it } from 'vitest';
import { allOf, carLines, openVoyage, ShiftWork, succeeded, vinNumbered } from '../test-support/desk';
import { deskFixture, NOW } from '../test-support/desk-fixture';

const desk = deskFixture();
const call = () => ({ siteId: desk.org.siteA, voyageNo: 'MP-274', vesselName: 'Meridian Petrel' });
const events = async (entityId: string) =>
  (await succeeded(desk.manager.get<EventPage>('/events'))).items.filter(
    (event) => event.entityId === entityId,
  );

describe('voyages', () => {
  it('warns of open shifts on closing, and is read-only until reopened', async () => {
    const { manager } = desk;
    const voyage = await openVoyage(manager, desk.org.siteA, carLines(1));
    const path = `/voyages/${voyage.id}`;
    await new ShiftWork(desk.operator, voyage, NOW - HOUR).send();

    expect(voyageDetailSchema.parse((await manager.get(path)).body).openShifts).toMatchObject([
      { userName: 'Operator A' },
    ]);
    expect((await manager.post(`${path}/close`)).status).toBe(409);
    expect((await manager.post(`${path}/close`, { despiteOpenShifts: true })).body).toMatchObject({
      status: 'closed',
      closedAt: '2027-03-31T22:30:00.000Z',
    });

    const line = { voyageId: voyage.id, lineNo: '2', ...carLines(2)[0] };
    const edits = [
      await manager.put(path, call()),
      await manager.post('/manifest-lines', line),
      await manager.put(`${path}/manifest`, { lines: [line] }),
      await manager.post(`${path}/open`),
    ];
    expect(edits.map(({ status }) => status)).toEqual([409, 409, 409, 409]);
    expect((await manager.post(`${path}/reopen`)).body).toMatchObject({ status: 'open', closedAt: null });
    expect((await manager.post('/manifest-lines', line)).status).toBe(201);
  });

  it('follows the manifest for each expected total that no manager has typed', async () => {
    const { id } = await succeeded(
      desk.manager.post<StoredVoyage>('/voyages', { ...call(), expectedUnits: 10 }),
    );
    const lines = [
      ...carLines(1, 2),
      { cargoType: 'bulk', expectedQty: 0.1 },
      { cargoType: 'bulk', expectedQty: 0.2 },
      { cargoType: 'project', expectedQty: 4 },
    ];
    await succeeded(
      desk.manager.put(`/voyages/${id}/manifest`, { lines: lines.map((line) => ({ lineNo: '1', ...line })) }),
    );

    expect((await desk.manager.get(`/voyages/${id}`)).body).toMatchObject({
      expectedUnits: 10,
      expectedPieces: 4,
      expectedTonnes: 0.3,
    });
    expect((await desk.manager.put(`/voyages/${id}`, call())).body).toMatchObject({ expectedUnits: 2 });
  });

  it('audits an edit with its old and new figures, and none of its text', async () => {
    const { id } = await succeeded(
      desk.manager.post<StoredVoyage>('/voyages', { ...call(), expectedUnits: 10 }),
    );
    await desk.manager.put(`/voyages/${id}`, {
      ...call(),
      vesselName: 'Amber Plover',
      direction: 'discharge',
      expectedUnits: 12,
    });

    expect((await events(id))[1]?.detail).toEqual({
      before: { direction: 'load', expectedUnits: 10 },
      after: { direction: 'discharge', expectedUnits: 12 },
      textChanged: ['vesselName'],
    });
  });

  it('refuses a second voyage for one call of one ship', async () => {
    await succeeded(desk.manager.post('/voyages', call()));
    expect((await desk.manager.post('/voyages', { ...call(), voyageNo: 'mp 274' })).status).toBe(409);
    expect((await desk.manager.post('/voyages', { ...call(), direction: 'discharge' })).status).toBe(201);
  });

  it('lists them newest first, across pages', async () => {
    const ids = [];
    for (let count = 0; count < 5; count++) ids.unshift((await openVoyage(desk.manager, desk.org.siteA)).id);
    const listed = await allOf<StoredVoyage>(desk.operator, `/voyages?siteId=${desk.org.siteA}&limit=2`);
    expect(listed.map(({ id }) => id)).toEqual(ids);
  });
});

describe('access', () => {
  const readsOf = ({ id, siteId }: StoredVoyage) => [
    `/voyages/${id}`,
    `/manifest-lines?voyageId=${id}`,
    `/voyages/${id}/cargo?list=missing`,
    `/voyages/${id}/tally.csv`,
    ...['voyages', 'events', 'exceptions', 'dashboard', 'archive/voyages', 'archive/totals'].map(
      (list) => `/${list}?siteId=${siteId}`,
    ),
  ];

  it("lets a manager read another site but not write it, and refuses that site's data to everyone else", async () => {
    const voyage = await openVoyage(await desk.as('manager-b'), desk.org.siteB, carLines(1));
    const supervisor = await desk.as('supervisor');
    for (const path of readsOf(voyage)) {
      const replies = [
        await desk.manager.get(path),
        await supervisor.get(path),
        await desk.operator.get(path),
      ];
      expect(
        replies.map(({ status }) => status),
        path,
      ).toEqual([200, 403, 403]);
    }
    expect(await allOf(desk.operator, '/voyages?limit=10')).toEqual([]);

    const file = Buffer.from(`VIN\n${vinNumbered(2)}`);
    const writes = [
      await desk.manager.put(`/voyages/${voyage.id}`, { ...call(), siteId: voyage.siteId }),
      await desk.manager.post(`/voyages/${voyage.id}/close`),
      await desk.manager.post(`/voyages/${voyage.id}/manifest-import`, file),
      await desk.manager.post('/manifest-lines', { voyageId: voyage.id, lineNo: '2', cargoType: 'project' }),
    ];
    expect(writes.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    expect((await desk.manager.put(`/voyages/${voyage.id}`, call())).status).toBe(409);
  });

  it("shows nothing to another organisation's manager", async () => {
    const voyage = await openVoyage(desk.manager, desk.org.siteA, carLines(1));
    await desk.renew();
    for (const path of readsOf(voyage))
      expect([403, 404], path).toContain((await desk.manager.get(path)).status);
    expect((await desk.manager.get(`/trace?query=${vinNumbered(1)}`)).body).toMatchObject({ lines: [] });
  });

  it('takes repeated upserts from a write key, audits each once, and takes none from a read key', async () => {
    const admin = await desk.as('admin');
    const keyFor = async (access: string) =>
      desk.server.client(
        (
          await succeeded(
            admin.post<IssuedApiKey>('/api-keys', {
              name: 'Terminal system',
              access,
              siteIds: [desk.org.siteA],
            }),
          )
        ).secret,
      );
    const [writer, reader] = [await keyFor('write'), await keyFor('read')];
    const voyageId = randomUUID();
    const upserts = [
      ['voyages', voyageId, call()],
      ['manifest-lines', randomUUID(), { voyageId, lineNo: '1', ...carLines(1)[0] }],
      ['trucks', randomUUID(), { plate: 'AB 123', registryTareKg: 11_500 }],
    ] as const;
    for (const [list, id, body] of upserts) {
      expect((await reader.put(`/${list}/${id}`, body)).status).toBe(403);
      const first = await succeeded(writer.put(`/${list}/${id}`, body));
      expect(await succeeded(writer.put(`/${list}/${id}`, body))).toEqual(first);
      expect(await events(id)).toMatchObject([{ userId: null, apiKeyId: expect.any(String) }]);
    }
  });
});

describe('truck registry', () => {
  it('holds one truck for a plate however it is spelled, and brings a retired one back', async () => {
    const truck = await succeeded(
      desk.manager.post<Truck>('/trucks', { plate: 'AB 123', registryTareKg: 11_500 }),
    );
    const again = { plate: 'ab-123', registryTareKg: 12_000 };
    expect((await desk.manager.post('/trucks', again)).status).toBe(409);

    await succeeded(desk.manager.put(`/trucks/${truck.id}`, { ...truck, retired: true }));
    await succeeded(desk.manager.post('/trucks', again));
    await succeeded(desk.manager.post('/trucks', { ...again, plate: 'CD 456' }));
    expect(await allOf(desk.operator, '/trucks?plate=AB123')).toEqual([{ ...truck, ...again }]);
    expect(await allOf(desk.operator, '/trucks?limit=1')).toHaveLength(2);
  });
});
