export const workers = /* sql */ `
  create table workers (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations on delete cascade,
    name text not null,
    name_key text not null,
    job_type text not null check (job_type in ('office', 'nonOffice')),
    employer text not null default '',
    left_on date,
    created_at timestamptz not null
  );
  create index on workers (org_id, name_key);

  -- The sites where a worker is on the roster or has signed.
  create table site_workers (
    site_id uuid not null references sites on delete cascade,
    worker_id uuid not null references workers on delete cascade,
    on_roster boolean not null default false,
    primary key (site_id, worker_id)
  );
  create index on site_workers (worker_id);
`
