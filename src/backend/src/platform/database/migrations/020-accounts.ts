export const accounts = /* sql */ `
  create table organizations (
    id uuid primary key,
    name text not null,
    time_zone text not null,
    seats_paid integer not null,
    seats_pending integer,
    sub_status text not null check (sub_status in ('trial', 'active', 'grace', 'expired')),
    trial_ends_at timestamptz not null,
    next_billing_at timestamptz,
    access_ends_at timestamptz not null,
    counts_meeting_time boolean not null default false,
    created_at timestamptz not null
  );

  create table users (
    id uuid primary key default gen_random_uuid(),
    org_id uuid references organizations on delete set null,
    role text not null default 'manager' check (role in ('supervisor', 'manager')),
    name text not null,
    email text,
    -- 'email:<address>' or 'kakao:<id>'. Kakao's e-mail address never links two accounts.
    auth_subject text not null unique,
    password_hash text,
    language text not null,
    active boolean not null default true,
    created_at timestamptz not null
  );
  create index on users (org_id);
  create unique index one_supervisor on users (org_id) where role = 'supervisor';

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table mailed_codes (
    email text not null,
    purpose text not null check (purpose in ('signUp', 'reset')),
    code_hash text not null,
    tries integer not null default 0,
    expires_at timestamptz not null,
    primary key (email, purpose, code_hash)
  );

  create table kakao_tickets (
    ticket_hash text primary key,
    secret_hash text not null,
    kakao_id text not null,
    name text,
    email text,
    expires_at timestamptz not null
  );

  create table sites (
    id uuid primary key default gen_random_uuid(),
    org_id uuid not null references organizations on delete cascade,
    name text not null,
    manager_id uuid references users on delete set null,
    spoken_language text not null default 'ko',
    created_at timestamptz not null
  );
  create index on sites (org_id);
  create index on sites (manager_id);
`
