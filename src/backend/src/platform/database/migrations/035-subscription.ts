export const subscription = /* sql */ `
  -- The organisation's seats, status and dates are worked out from these alone.
  create table store_events (
    org_id uuid not null references organizations on delete cascade,
    key text not null,
    event jsonb not null,
    primary key (org_id, key)
  );

  create table store_purchases (
    key text primary key,
    org_id uuid not null references organizations on delete cascade,
    paid_until timestamptz not null
  );
  create index on store_purchases (org_id);
`
