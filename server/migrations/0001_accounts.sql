-- A version 7 UUID, so that ids sort by age and new rows land at the end of their index.
create function new_id() returns uuid language sql volatile as $$
  select encode(set_bit(set_bit(overlay(uuid_send(gen_random_uuid())
    placing substring(int8send((extract(epoch from clock_timestamp()) * 1000)::bigint) from 3) from 1 for 6),
    52, 1), 53, 1), 'hex')::uuid
$$;

-- Sealed under the master key.
create table server_secrets (
  name text primary key,
  sealed bytea not null
);

create table settings (
  name text primary key,
  value jsonb not null
);

create table users (
  id uuid primary key default new_id(),
  number integer generated always as identity (start with 1001) unique,
  username text not null,
  email text not null,
  username_key text not null unique,
  email_key text not null unique,
  password_hash text not null,
  role text not null check (role in ('reseller', 'customer', 'staff')),
  status text not null default 'active' check (status in ('active', 'disabled')),
  currency text not null,
  locale text not null default 'tr',
  notify_orders boolean not null default true,
  notify_announcements boolean not null default true,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_name text not null,
  platform text not null,
  push_token text unique,
  revoked boolean not null default false,
  created_at timestamptz not null default now(),
  last_seen_at timestamptz not null default now(),
  check (not revoked or push_token is null)
);
create index on sessions (user_id) where not revoked;

create table second_factors (
  user_id uuid primary key references users,
  sealed_secret bytea not null,
  enabled boolean not null default false,
  -- A code is good once.
  last_step integer not null default 0
);

-- In the shape that rate-limiter-flexible reads, which does arithmetic on `expire` as a number.
create table password_attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire double precision
);

create table staff_log (
  id uuid primary key,
  user_id uuid not null references users,
  action text not null,
  input text not null,
  outcome text,
  at timestamptz not null default now()
);
