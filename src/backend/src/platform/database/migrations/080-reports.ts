export const reports = /* sql */ `
  create table recipients (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations on delete cascade,
    email text not null,
    status text not null default 'pending' check (status in ('pending', 'confirmed', 'revoked')),
    cadence text not null check (cadence in ('weekly', 'monthly')),
    language text not null,
    -- Two tokens, because reports are forwarded, and their link must not be able to give consent.
    confirm_token text not null unique,
    unsubscribe_token text not null unique,
    created_at timestamptz not null,
    unique (org_id, email)
  );

  create table reports (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations on delete cascade,
    cadence text not null check (cadence in ('weekly', 'monthly')),
    start date not null,
    "end" date not null,
    site_ids uuid[] not null,
    body json not null,
    -- What a list shows of the body, so that it reads none.
    digest json not null,
    created_at timestamptz not null,
    unique (org_id, cadence, start)
  );

  -- One mail to one address: a report or, with none, a request for consent.
  create table deliveries (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    org_id uuid not null references organizations on delete cascade,
    recipient_id uuid references recipients on delete set null,
    report_id uuid references reports on delete cascade,
    state text not null default 'queued'
      check (state in ('queued', 'delayed', 'sent', 'refused', 'failed', 'cancelled')),
    queued_at timestamptz not null,
    claimed_until timestamptz,
    ended_at timestamptz,
    unique (report_id, recipient_id)
  );
  create index on deliveries (recipient_id, position);
  create index on deliveries (org_id);
`
