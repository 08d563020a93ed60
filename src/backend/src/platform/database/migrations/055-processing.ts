export const processing = /* sql */ `
  create table segment_lengths (
    segment_id uuid primary key references recording_segments on delete cascade,
    bytes bigint not null,
    seconds double precision not null
  );

  create table transcripts (
    id uuid primary key,
    segment_id uuid not null references recording_segments on delete cascade,
    language text not null,
    terms text[] not null,
    heard_seconds double precision not null default 0,
    caught_up_bytes bigint not null default 0,
    unique (segment_id, language)
  );

  create table transcript_stretches (
    transcript_id uuid not null references transcripts on delete cascade,
    from_second double precision not null,
    sentences jsonb not null,
    primary key (transcript_id, from_second)
  );

  create table processing_tasks (
    id uuid primary key,
    document_id uuid not null unique references documents on delete cascade,
    org_id uuid not null,
    stage text not null,
    progress double precision,
    audio_left integer not null,
    load integer not null,
    pace double precision,
    attempts integer not null,
    problem text,
    queued_at timestamptz not null
  );

  create index on documents (id) where status = 'processing';
`
