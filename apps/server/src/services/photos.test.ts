import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS } from '@port-tally/domain';
import { describe, expect, it } from 'vitest';
import { jpeg } from '../test-support/jpeg';
import { openQuay } from '../test-support/quay';
import { onFreshQuay } from '../test-support/fresh-quay';

let server, quay, clerk;
onFreshQuay((fresh) => ({ server, quay, clerk } = fresh));

async function announced() {
  const id = randomUUID();
  await clerk.upload(clerk.write('scan', { photoIds: [id] }));
  return { id, path: `/photos/${id}` };
}

describe('photos', () => {
  it('are taken only after their record, once, and come back byte for byte', async () => {
    const bytes = jpeg();
    expect((await clerk.put(`/photos/${randomUUID()}`, bytes)).body.code).toBe('parent_not_synced');
    const { id, path } = await announced();
    expect(await quay.list('photos')).toMatchObject([{ id, remotePath: null }]);
    expect((await quay.manager.get(path)).status).toBe(404);

    const replies = [
      ...(await Promise.all([clerk.put(path, bytes), clerk.put(path, bytes)])),
      await clerk.put(path, bytes),
    ];
    for (const { body } of replies) expect(body).toMatchObject({ id, remotePath: path });
    expect((await clerk.put(path, jpeg())).body.code).toBe('conflict');

    const read = await quay.manager.get(path);
    expect([read.headers['content-type'], read.bytes.equals(bytes)]).toEqual(['image/jpeg', true]);
    expect((await server.context.photos.get(quay.org.orgId, id)).includes(bytes.subarray(20, 40))).toBe(
      false,
    );
    expect(
      (await quay.manager.get('/events')).body.items.filter(({ action }) => action === 'photo.stored'),
    ).toHaveLength(1);
  });

  it('are refused when seventh, oversized or not an image', async () => {
    const sixIds = Array.from({ length: 6 }, () => randomUUID());
    const scan = clerk.write('scan', { photoIds: sixIds });
    const answers = await clerk.send(
      scan,
      clerk.write('photo', { parentId: scan.record.id }),
      clerk.write('scan', { photoIds: [...sixIds, randomUUID()] }),
    );
    expect(answers).toEqual(['accepted', 'refused:too_many_photos', 'refused:too_many_photos']);

    const path = `/photos/${sixIds[0]}`;
    const page = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"></svg>');
    expect((await clerk.put(path, page, { 'content-type': 'image/jpeg' })).status).toBe(415);
    expect((await clerk.put(path, jpeg(randomBytes(LIMITS.photoBytes)))).status).toBe(413);
  });

  it('still upload for work that is held', async () => {
    await quay.manager.patch(`/users/${quay.org.users.operator.id}`, { disabled: true });
    const { path } = await announced();
    const uploader = server.client(clerk.session.uploadToken);
    expect((await uploader.put(path, jpeg())).status).toBe(200);
    expect([(await uploader.get(path)).status, (await quay.manager.get(path)).status]).toEqual([403, 200]);
  });

  it('are out of reach of other sites and organisations', async () => {
    const { path } = await announced();
    const [elsewhere, outsider] = [await quay.clerk('operator-b'), (await openQuay(server)).manager];
    expect([(await elsewhere.put(path, jpeg())).status, (await outsider.put(path, jpeg())).status]).toEqual([
      403, 409,
    ]);
    await clerk.put(path, jpeg());
    expect([(await elsewhere.get(path)).status, (await outsider.get(path)).status]).toEqual([403, 404]);
  });
});
