create table announcements (
  id uuid primary key,
  title text not null,
  body text not null,
  published_at timestamptz not null
);

create table announcement_reads (
  announcement_id uuid not null references announcements on delete cascade,
  user_id uuid not null references users,
  primary key (announcement_id, user_id)
);

-- A notice to everyone is a row for each member, all with one id.
create table notifications (
  user_id uuid not null references users,
  id uuid not null,
  kind text not null,
  params jsonb not null,
  target_id text,
  read boolean not null default false,
  at timestamptz not null,
  primary key (user_id, id)
);
create index on notifications (user_id) where not read;
create index on notifications (target_id, user_id) where kind = 'announcement';
create index on notifications (at);

-- A message on its way to one phone: unsent until it has a ticket, and gone once its receipt is read.
create table pushes (
  id bigint generated always as identity primary key,
  -- No foreign key: its lock would make a sign-out wait for, or deadlock with, a transaction that notifies.
  session_id uuid not null,
  token text not null,
  kind text not null,
  params jsonb not null,
  target_id text,
  ticket_id text,
  attempts integer not null default 0,
  -- When to send it, or to ask for its receipt.
  due_at timestamptz not null,
  created_at timestamptz not null
);
create index on pushes (due_at, id) where ticket_id is null;
create index on pushes (due_at, id) where ticket_id is not null;
