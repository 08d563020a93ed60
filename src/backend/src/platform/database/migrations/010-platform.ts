export const platform = /* sql */ `
  create table audit_events (
    id bigint generated always as identity primary key,
    at timestamptz not null,
    action text not null,
    org_id uuid,
    actor_id uuid,
    document_id uuid,
    details jsonb not null
  );
  create index on audit_events (org_id, id);
  create index on audit_events (document_id, id) where document_id is not null;

  create unlogged table rate_counters (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`
