//! HTTP tests. `#[sqlx::test]` gives each its own database on the server at `DATABASE_URL`.

mod health;
mod middleware;
mod openapi;
mod sessions;
mod support;
