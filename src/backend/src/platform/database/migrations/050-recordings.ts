export const recordings = /* sql */ `
  create table recordings (
    id uuid primary key,
    document_id uuid not null references documents on delete cascade,
    state text not null,
    language text not null,
    started_at timestamptz not null,
    duration_sec double precision
  );
  create index on recordings (document_id);
`
