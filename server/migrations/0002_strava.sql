create table strava_connections (
    user_id uuid primary key references users on delete cascade,
    last_synced_at timestamptz,
    disconnected_at timestamptz
);
