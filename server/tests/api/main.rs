//! HTTP tests. `#[sqlx::test]` gives each its own database on the server at `DATABASE_URL`.

mod export;
mod health;
mod join;
mod middleware;
mod mutes;
mod nicknames;
mod openapi;
mod push;
mod rate_limit;
mod sessions;
mod sharing;
mod support;
