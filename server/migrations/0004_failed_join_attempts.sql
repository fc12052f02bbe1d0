-- One row for each wrong share code. A user's expired rows are deleted at their next wrong code.
create table failed_join_attempts (
    id bigint generated always as identity primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
);
create index on failed_join_attempts (user_id);
