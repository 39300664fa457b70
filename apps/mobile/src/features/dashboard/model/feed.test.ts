import { expect, it } from 'vitest';
import { extendFeed, FEED_LENGTH } from './feed';

const event = (action, entityId, photos = [], detail = null) => ({
  id: `${action} ${entityId}`,
  action,
  entityType: action.split('.')[0],
  entityId,
  detail,
  context: { photos },
});
const arrival = (id, parentId) => event('photo.stored', id, [{ id, arrived: true }], { parentId });
const page = (...items) => ({ items, next: 'cursor', more: false });
const entries = (feed) => feed.events.map(({ id, context }) => [id, context.photos]);

it('marks a photo as arrived on the scan that it belongs to', () => {
  const awaited = ['a', 'b'].map((id) => ({ id, arrived: false }));
  const before = extendFeed(undefined, page(event('scan.recorded', 'car', awaited)));
  expect(entries(extendFeed(before, page(arrival('b', 'car'))))).toEqual([
    ['scan.recorded car', [awaited[0], { id: 'b', arrived: true }]],
  ]);
});

it('gives photos one entry of their own once their scan has left the feed', () => {
  const feed = extendFeed(undefined, page(arrival('a', 'car'), arrival('b', 'car')));
  expect(entries(feed)).toEqual([['photo.stored a', ['a', 'b'].map((id) => ({ id, arrived: true }))]]);
});

it("shows a record's photos once, however many events it has", () => {
  const photos = [{ id: 'a', arrived: true }];
  const feed = extendFeed(
    undefined,
    page(event('scan.recorded', 'car', photos), event('scan.voided', 'car', photos)),
  );
  expect(entries(feed)).toEqual([
    ['scan.recorded car', photos],
    ['scan.voided car', []],
  ]);
});

it('moves the cursor past events that are not quay work', () => {
  expect(extendFeed(undefined, page(event('user.signed-in', 'clerk')))).toEqual({
    events: [],
    cursor: 'cursor',
  });
});

it('keeps only the newest entries', () => {
  const scans = Array.from({ length: FEED_LENGTH + 5 }, (_, car) => event('scan.recorded', String(car)));
  const { events } = extendFeed(undefined, page(...scans));
  expect([events.length, events[0].entityId]).toEqual([FEED_LENGTH, '5']);
});
