//! Queries that routes and workers share.

pub mod account;
pub mod bike_payload;
pub mod bike_write;
pub mod chains;
pub mod events;
pub mod presets;
pub mod recompute;
pub mod reminders;
pub mod share_codes;
pub mod users;

use std::time::Duration;

use anyhow::Context;
use secrecy::ExposeSecret;
use sqlx::{PgPool, postgres::PgPoolOptions};

use crate::config::Config;

const MAX_CONNECTIONS: u32 = 16;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect(config.database_url.expose_secret())
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot apply migrations")?;
    Ok(pool)
}
