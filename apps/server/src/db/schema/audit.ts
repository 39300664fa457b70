import { statements, table, type SchemaStep } from './table';

/** Whoever holds this row is the organisation's only writer. */
export interface AuditCounterRow {
  org_id: string;
  last_seq: number;
  last_link: string;
  /** Keyed proof that the chain ends here, so that cutting off its tail shows. */
  end_mark: string;
}

/** Ids and non-personal values only: an event can never be edited, so erasure must not need to. */
export interface AuditEventRow {
  org_id: string;
  seq: number;
  site_id: string | null;
  voyage_id: string | null;
  user_id: string | null;
  api_key_id: string | null;
  device_id: string | null;
  action: string;
  entity_type: string;
  entity_id: string;
  /** When it happened, which for offline work is long before `recorded_at`. */
  at: number;
  recorded_at: number;
  /** JSON. */
  detail: string | null;
  link: string;
}

export interface AuditTables {
  audit_counters: AuditCounterRow;
  audit_events: AuditEventRow;
}

const REFUSAL = 'audit events cannot be changed or removed';

export const auditSchema: SchemaStep[] = [
  table<AuditCounterRow>('audit_counters', {
    columns: { org_id: 'text', last_seq: 'integer', last_link: 'text', end_mark: 'text' },
    key: ['org_id'],
  }),
  table<AuditEventRow>('audit_events', {
    columns: {
      org_id: 'text',
      seq: 'integer',
      site_id: 'text?',
      voyage_id: 'text?',
      user_id: 'text?',
      api_key_id: 'text?',
      device_id: 'text?',
      action: 'text',
      entity_type: 'text',
      entity_id: 'text',
      at: 'integer',
      recorded_at: 'integer',
      detail: 'text?',
      link: 'text',
    },
    key: ['org_id', 'seq'],
    // For the trace, and for the feed of a quiet site among busy ones.
    indexes: [{ on: ['org_id', 'entity_id', 'seq'] }, { on: ['org_id', 'site_id', 'seq'] }],
  }),
  statements({
    sqlite: ['update', 'delete'].map(
      (change) => `create trigger audit_events_no_${change} before ${change} on audit_events
        begin select raise(abort, '${REFUSAL}'); end`,
    ),
    postgres: [
      `create function refuse_audit_change() returns trigger language plpgsql
        as $$ begin raise exception '${REFUSAL}'; end $$`,
      `create trigger audit_events_no_change before update or delete or truncate on audit_events
        for each statement execute function refuse_audit_change()`,
    ],
  }),
];
