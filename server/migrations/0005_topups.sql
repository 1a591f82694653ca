create table top_ups (
  id uuid primary key,
  user_id uuid not null references users,
  request_key text not null,
  request_hash text not null,
  method text not null check (method in ('transfer', 'card')),
  status text not null check (status in ('pending', 'approved', 'rejected', 'paid', 'failed')),
  amount bigint not null check (amount > 0),
  credited bigint check (credited > 0),
  reason text,
  sender_name text,
  transfer_date date,
  -- The provider's names for the payment session, and for the payment that it ended in.
  payment_ref text unique,
  payment_id text unique,
  payment_url text,
  started_on_phone boolean not null default false,
  -- When to ask the provider about it next. Null once no answer could change it.
  next_check_at timestamptz,
  created_at timestamptz not null,
  unique (user_id, request_key),
  check ((credited is not null) = (status in ('approved', 'paid')))
);
create index on top_ups (user_id, id);
create index on top_ups (id) where method = 'transfer';
create index on top_ups (status, id) where method = 'transfer';
create index on top_ups (user_id) where method = 'transfer' and status = 'pending';
create index on top_ups (next_check_at) where next_check_at is not null;
