export const documents = /* sql */ `
  create table documents (
    id uuid primary key,
    org_id uuid not null references organizations on delete cascade,
    site_id uuid not null references sites on delete cascade,
    number integer not null,
    type text not null check (type in ('tbm', 'training')),
    status text not null default 'draft' check (status in ('processing', 'draft', 'final')),
    date date not null,
    fields jsonb not null default '{}',
    hazards jsonb not null default '[]',
    evidence jsonb not null default '[]',
    transcript text not null default '',
    entered_minutes integer,
    recorded_seconds double precision not null default 0,
    ai_drafted boolean not null default false,
    problem text,
    revision integer not null default 0,
    created_by uuid references users on delete set null,
    author_name text not null,
    created_at timestamptz not null,
    received_at timestamptz not null,
    updated_at timestamptz not null,
    unique (org_id, number)
  );
  create index on documents (org_id, date desc, created_at desc, id desc);
  create index on documents (site_id, date desc, created_at desc, id desc);

  create table document_numbers (
    org_id uuid primary key references organizations on delete cascade,
    last integer not null
  );

  create table tombstones (
    document_id uuid primary key,
    org_id uuid not null references organizations on delete cascade,
    site_id uuid not null,
    type text not null,
    deleted_by uuid,
    deleted_at timestamptz not null
  );
`
