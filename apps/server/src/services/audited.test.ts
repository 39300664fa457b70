import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { openInstallation } from '../installation/open';
import { readSettings } from '../installation/settings';
import { CHEAP_HASHES, makeScratch, seedOrganisation } from '../test-support';
import { verifyAuditTrail } from './audit-check';
import { audited } from './audited';

// The organisation, two sites and seven users.
const SEEDED_EVENTS = 10;
let scratch, context, orgId;

beforeEach(async () => {
  scratch = await makeScratch();
  context = await openInstallation(readSettings({}, scratch.env), { hashCost: CHEAP_HASHES });
  ({ orgId } = await seedOrganisation(context));
});
afterEach(async () => {
  await context.db.destroy();
  await scratch.remove();
});

const entry = { action: 'scan.created', entityType: 'scan', entityId: 'a-scan', siteId: null };
const addEvent = () => audited(context, { orgId }, async (tx) => tx.audit(entry));
const run = (statement) => sql.raw(statement).execute(context.db);
const faults = async (options?) => (await verifyAuditTrail(context, orgId, options)).faults;

it('numbers the events of writers that overlap without a gap or a repeat', async () => {
  const numbers = await Promise.all(Array.from({ length: 30 }, addEvent));
  expect(numbers.sort((a, b) => a - b)).toEqual(Array.from({ length: 30 }, (_, n) => SEEDED_EVENTS + 1 + n));
  expect(await verifyAuditTrail(context, orgId)).toMatchObject({ events: SEEDED_EVENTS + 30, faults: [] });
});

it('keeps neither the change nor its event when the work fails', async () => {
  const failing = audited(context, { orgId }, async (tx) => {
    await tx.db.updateTable('users').set({ disabled: 1 }).execute();
    tx.audit(entry);
    throw new Error('late failure');
  });
  await expect(failing).rejects.toThrow('late failure');
  expect(await context.db.selectFrom('users').select('id').where('disabled', '=', 1).execute()).toEqual([]);
  expect(await addEvent()).toBe(SEEDED_EVENTS + 1);
});

it('stays whole around numbers that were given to rows alone', async () => {
  await audited(context, { orgId }, async (tx) => [tx.nextSeq(), tx.audit(entry), tx.nextSeq()]);
  expect(await faults()).toEqual([]);
});

it('has the database itself refuse to change or remove an event', async () => {
  const overwrite =
    context.engine === 'postgres'
      ? 'truncate audit_events'
      : 'replace into audit_events select * from audit_events';
  for (const statement of ["update audit_events set action = 'x'", 'delete from audit_events', overwrite]) {
    await expect(run(statement)).rejects.toThrow('cannot be changed or removed');
  }
});

describe('when someone lifts that guard', () => {
  beforeEach(async () => {
    const triggers = context.engine === 'postgres' ? ['change on audit_events'] : ['update', 'delete'];
    for (const trigger of triggers) await run(`drop trigger audit_events_no_${trigger}`);
  });

  it.each([
    'site_id',
    'voyage_id',
    'user_id',
    'api_key_id',
    'device_id',
    'action',
    'entity_type',
    'entity_id',
    'at',
    'recorded_at',
    'detail',
  ])('a changed %s shows', async (column) => {
    await run(`update audit_events set ${column} = '1' where seq = 4`);
    expect(await faults()).toEqual([expect.stringContaining('Event 4 was changed')]);
  });

  it('a removed event shows', async () => {
    await run('delete from audit_events where seq in (1, 6)');
    expect(await faults()).toEqual([
      expect.stringContaining('Event 2 '),
      expect.stringContaining('Event 7 '),
    ]);
  });

  it('a cut-off tail shows, even with the counter wound back and more work done since', async () => {
    await run('delete from audit_events where seq > 7');
    expect(await faults()).toEqual([expect.stringContaining('events after 7 were removed')]);
    await run(
      'update audit_counters set last_seq = 7, last_link = (select link from audit_events where seq = 7)',
    );
    expect(await faults()).toHaveLength(1);
    await addEvent();
    expect(await faults()).toEqual([expect.stringContaining('Event 8 ')]);
  });

  it('a whole older copy shows against an event id kept elsewhere', async () => {
    const older = await context.db.selectFrom('audit_counters').selectAll().executeTakeFirst();
    await addEvent();
    const { lastEventId } = await verifyAuditTrail(context, orgId);
    expect(await faults({ mustHold: lastEventId })).toEqual([]);
    await run(`delete from audit_events where seq > ${SEEDED_EVENTS}`);
    await context.db.updateTable('audit_counters').set(older).execute();
    expect(await faults({ mustHold: lastEventId })).toEqual([`Event ${lastEventId} is not in the trail.`]);
  });
});
