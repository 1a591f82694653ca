-- Workers take turns straight from this table. A lease that ran out may hide unfinished work.
alter table listing_turns add column ready_at timestamptz generated always as (
  case when lease is not null then leased_until when due_at is not null then greatest(due_at, resting_until) end) stored;
create index on listing_turns (duty, ready_at) where ready_at is not null;

-- A publish job whose worker was killed just after its last step had nothing to start its writes.
insert into listing_turns as t (integration_id, duty, due_at)
select distinct integration_id, 'write', now() from listings where write_due_at is not null and state = 'unsent'
on conflict (integration_id, duty) do update set due_at = least(t.due_at, excluded.due_at);
