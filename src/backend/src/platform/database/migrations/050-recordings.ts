export const recordings = /* sql */ `
  create table recordings (
    id uuid primary key,
    document_id uuid not null references documents on delete cascade,
    state text not null check (state in ('receiving', 'sealed', 'stored', 'unreadable', 'tooLong')),
    language text not null,
    started_at timestamptz not null,
    is_imported boolean not null default false,
    duration_sec double precision,
    last_received_at timestamptz,
    sealed_at timestamptz
  );
  create index on recordings (document_id);
  create index on recordings (last_received_at) where state = 'receiving';

  create table recording_segments (
    id uuid primary key,
    recording_id uuid not null references recordings on delete cascade,
    position integer not null,
    bytes bigint not null,
    piece_count integer not null,
    hash_state bytea not null,
    unique (recording_id, position)
  );

  create table recording_pieces (
    segment_id uuid not null references recording_segments on delete cascade,
    start_byte bigint not null,
    end_byte bigint not null,
    file_key text not null,
    primary key (segment_id, end_byte)
  );

  -- Keeps a late piece from opening the recording again, and outlives its document.
  create table removed_recordings (
    id uuid not null,
    org_id uuid not null references organizations on delete cascade,
    site_id uuid not null,
    reason text not null,
    primary key (org_id, id)
  );
`
