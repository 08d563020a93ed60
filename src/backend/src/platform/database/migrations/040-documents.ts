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
    drafted_hazards jsonb not null default '[]',
    evidence jsonb not null default '[]',
    transcript text not null default '',
    entered_minutes integer,
    recorded_seconds double precision not null default 0,
    ai_drafted boolean not null default false,
    problem text,
    revision integer not null default 0,
    field_marks jsonb not null default '{}',
    created_by uuid references users on delete set null,
    author_name text not null,
    created_at timestamptz(3) not null,
    received_at timestamptz not null,
    updated_at timestamptz not null,
    unique (org_id, number)
  );
  create index on documents (org_id, date desc, created_at desc, id desc) include (site_id, type);
  create index on documents (site_id, date desc, created_at desc, id desc);
  create index on documents (created_by);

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

  create table applied_edits (
    document_id uuid not null references documents on delete cascade,
    id uuid not null,
    primary key (document_id, id)
  );

  create table photos (
    id uuid primary key,
    document_id uuid not null references documents on delete cascade,
    position integer not null,
    file_key text,
    sha256 text not null,
    caption text not null,
    taken_at timestamptz not null,
    -- The row outlives a removal, so that a late repeat of the upload cannot bring the photo back.
    removed_at timestamptz
  );
  create index on photos (document_id);

  create table editions (
    document_id uuid not null references documents on delete cascade,
    edition integer not null,
    at timestamptz not null,
    by_name text not null,
    -- Unlike jsonb, json keeps the very text that was hashed.
    snapshot json not null,
    sha256 text not null check (sha256 = encode(sha256(convert_to(snapshot::text, 'UTF8')), 'hex')),
    content_digest text not null,
    primary key (document_id, edition)
  );

  create function refuse_edition_change() returns trigger language plpgsql as $$
    begin
      raise exception 'An edition cannot be changed';
    end
  $$;
  create trigger unchangeable before update on editions
    for each row execute function refuse_edition_change();

  -- Every ending of every word, so that a prefix query finds any part of a word. Trigrams cannot
  -- find two syllables, and Korean joins words and their particles.
  create function search_keys(content text) returns text[] language sql immutable as $$
    select array(
      select substr(piece, start, 10) collate "C"
      from unnest(string_to_array(translate(lower(normalize(content, nfkc)), E'\\n\\t', '  '), ' '))
        with ordinality as words (word, place),
        -- substr counts characters from the start, so unspaced text is cut up first.
        lateral (select substr(word, generate_series(1, length(word), 100), 109) as piece) as pieces,
        lateral (select generate_series(1, least(length(piece), 100)) as start) as starts
      group by 1
      -- A tsvector holds one megabyte.
      order by min(place) limit 25000
    )
  $$;

  -- Repeats what a list filters and sorts by, so that a search reads no wide rows of documents.
  create table document_search (
    id uuid primary key references documents on delete cascade,
    org_id uuid not null,
    site_id uuid not null,
    type text not null,
    date date not null,
    created_at timestamptz not null,
    keys tsvector not null
  );
  create index on document_search using gin (keys);

  create function index_document() returns trigger language plpgsql set jit = off as $$
    begin
      delete from document_search where id = new.id;
      insert into document_search values (
        new.id, new.org_id, new.site_id, new.type, new.date, new.created_at,
        -- No word holds a space, so no search can ask for the organisation's key.
        array_to_tsvector((' ' || new.org_id) || search_keys(concat_ws(' ',
          (select string_agg(value, ' ') from jsonb_each_text(new.fields - 'riskAssessed' - 'course')),
          (select string_agg(concat_ws(' ', h ->> 'hazard', h ->> 'countermeasure', h ->> 'actionNote'), ' ')
            from jsonb_array_elements(new.hazards) as h),
          new.transcript
        )))
      );
      return null;
    end
  $$;
  create trigger index_new after insert on documents
    for each row execute function index_document();
  create trigger index_changed after update of site_id, date, fields, hazards, transcript on documents
    for each row execute function index_document();
`
