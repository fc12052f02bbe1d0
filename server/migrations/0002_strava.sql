alter table users add column first_session_at timestamptz;

-- Single-use codes that the app trades for a session token.
create table sign_in_codes (
    code_hash text primary key,
    code_challenge text not null,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
);
create index on sign_in_codes (user_id);

create table strava_connections (
    user_id uuid primary key references users on delete cascade,
    -- Null once Strava has confirmed that access was withdrawn.
    encrypted_tokens text,
    scopes text[] not null default '{}',
    disconnected_at timestamptz,
    -- When the latest complete listing was stored.
    last_synced_at timestamptz,
    last_listing_started_at timestamptz,
    -- Held by the worker that runs one of this athlete's jobs, so that they run one at a time.
    lease_id uuid,
    lease_expires_at timestamptz
);

alter table bikes
    -- Strava rides that started earlier are ignored.
    add column strava_rides_since timestamptz not null default now(),
    -- When the initial values were taken from Strava. Null on a bike that was linked afterwards.
    add column strava_imported_at timestamptz,
    add column strava_needs_initial_listing boolean not null default false,
    -- The rides that the initial values hold. An id outlives its strava_rides row, so that a ride
    -- that is moved to another bike and back is not counted twice.
    add column strava_included_activity_ids bigint[] not null default '{}',
    add column rate_refreshed_at timestamptz not null default now();

create type strava_job_kind as enum ('listing', 'activity', 'access_check');

create table strava_jobs (
    id bigint generated always as identity primary key,
    user_id uuid not null references strava_connections on delete cascade,
    kind strava_job_kind not null,
    -- 0 unless kind is 'activity'.
    activity_id bigint not null default 0,
    is_full_history boolean not null default false,
    -- Nobody asked for this listing, so it waits while the quota is low.
    is_poll boolean not null default false,
    -- A repeated request increments this. A run deletes the job only if it is unchanged.
    request_count bigint not null default 1,
    failure_count integer not null default 0,
    run_at timestamptz not null default now(),
    unique (user_id, kind, activity_id)
);

-- One row, because Strava's quota belongs to the application.
create table strava_quota (
    is_singleton boolean primary key default true check (is_singleton),
    -- The length of the latest pause after a 429. Null once a request has succeeded.
    backoff interval,
    paused_until timestamptz not null default 'epoch',
    polls_paused_until timestamptz not null default 'epoch'
);
insert into strava_quota default values;

-- The athletes whose rides can be read and have a bike to count for.
create view syncable_athletes as
select user_id, coalesce(last_synced_at, 'epoch') as last_synced_at,
       exists (
           select from strava_jobs
           where strava_jobs.user_id = strava_connections.user_id and kind = 'listing'
       ) as has_listing_job
from strava_connections
where disconnected_at is null
  and scopes && '{activity:read,activity:read_all}'
  and exists (select from bikes where owner_id = user_id and strava_gear_id is not null);
