create table notifications (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  params jsonb not null,
  target_id text,
  read boolean not null default false,
  at timestamptz not null
);
create index on notifications (user_id, id);
