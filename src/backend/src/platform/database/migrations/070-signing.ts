export const signing = /* sql */ `
  create table sign_sessions (
    id uuid primary key,
    document_id uuid not null references documents on delete cascade,
    opened_by uuid not null,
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
    name_key text not null,
    browser_key text,
    job_type text not null check (job_type in ('office', 'nonOffice')),
    method text not null check (method in ('qr', 'managerPhone')),
    suggestion text not null default '',
    review text,
    signed_at timestamptz not null,
    -- A voided signature counts nowhere. Its row stays for the snapshots that show it, and so that
    -- a late retry cannot bring it back.
    voided_at timestamptz
  );
  create index on signatures (document_id);
  create index on signatures (worker_id, signed_at);
  create index on signatures (browser_key, signed_at) where browser_key is not null;

  -- Apart, so that lists and totals read narrow rows.
  create table signature_images (
    signature_id uuid primary key references signatures on delete cascade,
    png bytea not null
  );
`
