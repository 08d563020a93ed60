export const exporting = /* sql */ `
  create table archives (
    id uuid primary key,
    org_id uuid not null references organizations on delete cascade,
    -- The export of everything has no site and no period.
    site_id uuid references sites on delete cascade,
    period jsonb,
    language text not null,
    status text not null default 'building' check (status in ('building', 'ready', 'failed')),
    done integer not null default 0,
    total integer not null,
    drafts integer not null,
    requested_at timestamptz not null,
    expires_at timestamptz not null,
    check ((site_id is null) = (period is null))
  );
  create index on archives (org_id, requested_at);

  create table archive_parts (
    archive_id uuid not null references archives on delete cascade,
    part integer not null,
    file_key text not null,
    bytes bigint not null,
    -- Documents in this part and the ones before it.
    done integer not null,
    -- The next part goes on after the document of this number.
    last_number integer not null,
    primary key (archive_id, part)
  );
`
