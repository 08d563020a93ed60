export const team = /* sql */ `
  create table invites (
    id uuid primary key,
    org_id uuid not null references organizations on delete cascade,
    site_id uuid not null references sites on delete cascade,
    -- Not hashed, so that the supervisor can send an open link again.
    token text not null unique,
    replace_user_id uuid references users on delete set null,
    status text not null default 'open' check (status in ('open', 'used', 'expired')),
    used_by uuid references users on delete set null,
    expires_at timestamptz not null
  );
  create unique index one_open_invite on invites (site_id) where status = 'open';
  create index on invites (org_id);
  create index on invites (site_id);
  create index on invites (replace_user_id);
  create index on invites (used_by);
`
