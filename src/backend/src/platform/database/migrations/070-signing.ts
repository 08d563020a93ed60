export const signing = /* sql */ `
  create table sign_sessions (
    id uuid primary key,
    document_id uuid not null references documents on delete cascade,
    token text not null unique,
    expires_at timestamptz not null,
    open boolean not null default true
  );
  create index on sign_sessions (document_id);

  create table signatures (
    id uuid primary key,
    document_id uuid not null references documents on delete cascade,
    worker_id uuid references workers on delete set null,
    name text not null,
    job_type text not null,
    method text not null,
    suggestion text not null default '',
    review text,
    strokes jsonb not null,
    signed_at timestamptz not null,
    -- A voided signature counts nowhere. Its row stays while a snapshot shows it.
    voided_at timestamptz
  );
  create index on signatures (document_id);
  create index on signatures (worker_id);
`
