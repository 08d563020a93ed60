export const hours = /* sql */ `
  -- The triggers below keep it equal to a sum over final documents and their standing signatures.
  create table hour_totals (
    worker_id uuid not null references workers on delete cascade,
    half_year date not null,
    trainings integer not null,
    training_minutes integer not null,
    meetings integer not null,
    meeting_minutes integer not null,
    primary key (worker_id, half_year)
  ) with (fillfactor = 70);

  create index on signatures (document_id) where review is not null and voided_at is null;

  create function counted_minutes(d documents) returns integer language sql immutable as $$
    select coalesce(d.entered_minutes, floor(d.recorded_seconds / 60 + 0.5)::integer)
  $$;

  -- What a document gives a worker (times = 1), or takes back (times = -1).
  create function credit(d documents, worker uuid, times integer) returns hour_totals
  language sql immutable as $$
    select row(
      worker,
      make_date(extract(year from d.date)::integer, case when extract(month from d.date) < 7 then 1 else 7 end, 1),
      times * (d.type = 'training')::integer,
      times * (d.type = 'training')::integer * counted_minutes(d),
      times * (d.type = 'tbm')::integer,
      times * (d.type = 'tbm')::integer * counted_minutes(d)
    )::hour_totals
  $$;

  -- Everyone locks documents, then workers, then totals, each in the order of their ids, so two
  -- documents with the same crew cannot deadlock.
  create function add_credits(credits hour_totals[]) returns void language sql set jit = off as $$
    select from workers where id in (select worker_id from unnest(credits)) order by id for key share;

    insert into hour_totals as total
    select worker_id, half_year, sum(trainings), sum(training_minutes), sum(meetings), sum(meeting_minutes)
    from unnest(credits)
    group by worker_id, half_year
    having exists (select from workers where id = worker_id)
    order by worker_id, half_year
    on conflict (worker_id, half_year) do update set
      trainings = total.trainings + excluded.trainings,
      training_minutes = total.training_minutes + excluded.training_minutes,
      meetings = total.meetings + excluded.meetings,
      meeting_minutes = total.meeting_minutes + excluded.meeting_minutes;
  $$;

  create function credit_document() returns trigger language plpgsql as $$
    declare
      signers uuid[] := array(
        select distinct worker_id from signatures where document_id = old.id and voided_at is null
      );
    begin
      perform add_credits(array(
        select credit(old, signer, -1) from unnest(signers) as signer where old.status = 'final'
        union all
        select credit(new, signer, 1) from unnest(signers) as signer where new.status = 'final'
      ));
      return old;
    end
  $$;
  create trigger credit_changed after update of status, type, date, entered_minutes, recorded_seconds
    on documents for each row when ('final' in (old.status, new.status))
    execute function credit_document();
  -- Before, while its signatures are still there.
  create trigger credit_deleted before delete on documents for each row when (old.status = 'final')
    execute function credit_document();

  -- A worker may hold two signatures of one document after a merge, so only the first to come and
  -- the last to go change a total.
  create function credit_signatures() returns trigger language plpgsql set jit = off as $$
    declare
      added signatures[] := '{}';
      removed signatures[] := '{}';
      finals uuid[];
    begin
      if tg_op <> 'DELETE' then
        added := array(select row(s.*)::signatures from new_rows s where voided_at is null);
      end if;
      if tg_op <> 'INSERT' then
        removed := array(select row(s.*)::signatures from old_rows s where voided_at is null);
      end if;
      finals := array(
        select document_id from unnest(added || removed) group by document_id
        having (select status from documents where documents.id = document_id) = 'final'
      );
      if finals = '{}' then return null; end if;

      perform add_credits(array(
        select credit(d, worker_id, signed_now::integer - signed_before::integer)
        from (
          select document_id, worker_id, sum(standing) > 0 as signed_now, sum(stood) > 0 as signed_before
          from (
            select document_id, worker_id, 1 as standing, 1 as stood from signatures
            where document_id = any(finals) and voided_at is null
            union all select document_id, worker_id, 0, -1 from unnest(added)
            union all select document_id, worker_id, 0, 1 from unnest(removed)
          ) as counts
          group by document_id, worker_id
        ) as pairs
        join documents d on d.id = document_id
        where d.status = 'final' and signed_now <> signed_before
      ));
      return null;
    end
  $$;
  create trigger credit_added after insert on signatures
    referencing new table as new_rows execute function credit_signatures();
  create trigger credit_changed after update on signatures
    referencing old table as old_rows new table as new_rows execute function credit_signatures();
  create trigger credit_deleted after delete on signatures
    referencing old table as old_rows execute function credit_signatures();
`
