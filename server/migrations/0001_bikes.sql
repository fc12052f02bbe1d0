-- Distances are integer metres. Columns under "Computed" store the result of compute_counters.

create type distance_unit as enum ('km', 'mi');
create type member_role as enum ('owner', 'helper');
create type chain_kind as enum ('wax', 'oil');
create type chain_state as enum ('fitted', 'shelf', 'retired');
create type reminder_type as enum ('brake_pads', 'tires', 'sealant', 'battery', 'degrease');
create type nickname_target as enum ('bike', 'user');
create type event_kind as enum (
    'wax', 'oil', 'degrease', 'check', 'flag', 'resolve', 'ride', 'fit', 'shelve', 'retire',
    'replace_quick_link', 'measure_wear', 'set_preset', 'change_kind'
);

create table users (
    id uuid primary key,
    strava_athlete_id bigint not null unique,
    display_name text not null,
    unit distance_unit not null,
    created_at timestamptz not null default now()
);

create table presets (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    name text not null,
    kind chain_kind not null,
    interval_m bigint not null check (interval_m > 0),
    catalog_id text,
    -- A log queued before the change names this preset with its previous kind.
    has_changed_kind boolean not null default false,
    created_at timestamptz not null default now(),
    -- The row outlives its deletion so that a log queued offline still resolves the product name.
    deleted_at timestamptz
);
create index on presets (user_id);

create table bikes (
    id uuid primary key,
    owner_id uuid not null references users on delete cascade,
    name text not null,
    strava_gear_id text,
    share_code text not null unique check (share_code ~ '^[A-Z2-9]{6}$'),
    initial_odometer_m bigint not null check (initial_odometer_m >= 0),
    notes text not null default '',
    previous_notes text,
    notes_edit_id uuid,
    notes_edited_by uuid references users on delete set null,
    notes_edited_at timestamptz,
    revision bigint not null default 0,
    created_at timestamptz not null default now(),
    -- Computed
    odometer_m bigint not null default 0,
    rate_m_per_day double precision not null default 0,
    max_recent_daily_distance_m bigint not null default 0,
    last_distance_entry_at timestamptz,
    unique (owner_id, strava_gear_id)
);
create index on bikes (notes_edited_by) where notes_edited_by is not null;

create table memberships (
    bike_id uuid not null references bikes on delete cascade,
    user_id uuid not null references users on delete cascade,
    role member_role not null,
    joined_at timestamptz not null default now(),
    revoked_at timestamptz,
    primary key (bike_id, user_id)
);
create index on memberships (user_id);

create table chains (
    id uuid primary key,
    bike_id uuid not null references bikes on delete cascade,
    label text not null,
    wear_limit_percent double precision not null default 0.5 check (wear_limit_percent > 0),
    is_initially_fitted boolean not null,
    initial_kind chain_kind not null,
    initial_preset_id uuid references presets on delete set null,
    initial_distance_since_apply_m bigint not null,
    initial_distance_since_degrease_m bigint not null,
    -- The "last done" date that the owner entered in a degrease reminder.
    initial_degreased_at timestamptz,
    initial_total_distance_m bigint not null,
    initial_quick_link_splits integer not null,
    created_at timestamptz not null default now(),
    -- Computed
    kind chain_kind not null,
    state chain_state not null default 'shelf',
    preset_id uuid references presets on delete set null,
    distance_since_apply_m bigint not null default 0,
    distance_since_degrease_m bigint not null default 0,
    total_distance_m bigint not null default 0,
    quick_link_splits integer not null default 0,
    rate_m_per_day double precision not null default 0,
    last_applied_at timestamptz,
    last_degreased_at timestamptz,
    application_count integer not null default 0,
    average_application_gap_m bigint,
    latest_wear jsonb,
    has_history boolean not null default false,
    unique (bike_id, id),
    -- Deferred, because a swap updates two rows.
    constraint one_fitted_chain_per_bike exclude (bike_id with =) where (state = 'fitted')
        deferrable initially deferred
);
create index on chains (preset_id) where preset_id is not null;
create index on chains (initial_preset_id) where initial_preset_id is not null;

-- Every preset ever assigned on a bike. A helper may name these, and no other of the owner's.
create table bike_presets (
    bike_id uuid not null references bikes on delete cascade,
    preset_id uuid not null references presets on delete cascade,
    primary key (bike_id, preset_id)
);
create index on bike_presets (preset_id);

create table reminders (
    id uuid primary key,
    bike_id uuid not null references bikes on delete cascade,
    type reminder_type not null,
    label text,
    use_distance boolean not null,
    distance_m bigint check (distance_m > 0),
    use_time boolean not null,
    days integer check (days > 0),
    -- The "last done" date that the owner entered. Without one, the reminder starts at created_at.
    initial_done_at timestamptz,
    -- The distance since "last done" that the owner entered, less the rides stored at that time.
    initial_offset_m bigint,
    created_at timestamptz not null default now(),
    -- The row outlives its deletion so that its timeline entries keep their type and label.
    deleted_at timestamptz,
    -- Computed
    last_done_at timestamptz not null default now(),
    last_done_odometer_m bigint not null default 0,
    distance_since_done_m bigint not null default 0,
    is_paused boolean not null default false,
    unique (bike_id, id),
    constraint at_least_one_limit check (use_distance or use_time),
    constraint enabled_distance_limit_has_value check (not use_distance or distance_m is not null),
    constraint enabled_time_limit_has_value check (not use_time or days is not null)
);

create table service_events (
    id uuid primary key,
    bike_id uuid not null references bikes on delete cascade,
    actor_id uuid references users on delete set null,
    kind event_kind not null,
    at timestamptz not null,
    -- The phone's clock when the event was entered; orders events with equal "at".
    created_at timestamptz not null,
    received_at timestamptz not null default now(),
    removed_at timestamptz,
    chain_id uuid,
    reminder_id uuid,
    flag_id uuid references service_events on delete cascade,
    preset_id uuid references presets on delete set null,
    preset_name text,
    chain_kind chain_kind,
    quick_link_split boolean not null default false,
    distance_m bigint check (distance_m > 0),
    wear_percent double precision check (wear_percent >= 0),
    note text,
    -- Computed
    odometer_m bigint not null default 0,
    prev_counters jsonb not null default '{}',
    foreign key (bike_id, chain_id) references chains (bike_id, id) on delete cascade,
    foreign key (bike_id, reminder_id) references reminders (bike_id, id) on delete cascade,
    constraint only_rides_have_distance check ((kind = 'ride') = (distance_m is not null))
);
create index on service_events (bike_id, at, created_at, id);
create index on service_events (bike_id) where kind = 'flag';
create index on service_events (actor_id);
create index on service_events (flag_id) where flag_id is not null;
create index on service_events (preset_id) where preset_id is not null;

-- Removals that arrived before their event. The event is discarded if it arrives later.
create table event_tombstones (
    bike_id uuid not null references bikes on delete cascade,
    event_id uuid not null,
    primary key (bike_id, event_id)
);

-- Applied notes edits, so that a retried edit does not replace a newer one.
create table notes_edits (
    bike_id uuid not null references bikes on delete cascade,
    edit_id uuid not null,
    primary key (bike_id, edit_id)
);

-- A row without strava_activity_id is a total that replaced rides when Strava was disconnected.
create table strava_rides (
    id uuid primary key default gen_random_uuid(),
    bike_id uuid not null references bikes on delete cascade,
    strava_activity_id bigint,
    distance_m bigint not null check (distance_m >= 0),
    start_at timestamptz not null,
    included_in_initial_values boolean not null default false,
    unique (bike_id, strava_activity_id)
);
-- A covering index: every write to a bike reads all its rides, which lie on different table pages.
create index on strava_rides (bike_id, start_at)
    include (distance_m, included_in_initial_values, strava_activity_id);

create table mutes (
    id bigint generated always as identity primary key,
    user_id uuid not null references users on delete cascade,
    muted_user_id uuid not null references users on delete cascade,
    since timestamptz not null default now(),
    ended_at timestamptz,
    check (user_id <> muted_user_id)
);
create unique index on mutes (user_id, muted_user_id) where ended_at is null;
create index on mutes (user_id);
create index on mutes (muted_user_id);

create table nicknames (
    setter_id uuid not null references users on delete cascade,
    target_type nickname_target not null,
    target_id uuid not null,
    text text not null,
    -- Generated so that deleting the target deletes its nicknames.
    target_bike_id uuid generated always as (case when target_type = 'bike' then target_id end) stored
        references bikes on delete cascade,
    target_user_id uuid generated always as (case when target_type = 'user' then target_id end) stored
        references users on delete cascade,
    primary key (setter_id, target_type, target_id)
);
create index on nicknames (target_bike_id);
create index on nicknames (target_user_id);

-- A typed distance is stored once, as a "ride" event.
create view rides as
select id, bike_id, strava_activity_id, distance_m, start_at, included_in_initial_values,
       case when strava_activity_id is null then 'total' else 'strava' end as source
from strava_rides
union all
select id, bike_id, null, distance_m, at, false, 'manual'
from service_events
where kind = 'ride' and removed_at is null;

-- A flag is its "flag" event, and is open until a "resolve" event names it.
create view open_flags as
select flag.id, flag.bike_id, flag.actor_id as raised_by, flag.note as text, flag.at, flag.received_at
from service_events flag
where flag.kind = 'flag'
  and flag.removed_at is null
  and not exists (
      select from service_events resolution
      where resolution.flag_id = flag.id and resolution.removed_at is null
  );
