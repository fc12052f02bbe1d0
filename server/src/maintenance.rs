//! Daily tasks. Each selects the rows that are due by their own timestamps, so a run can be
//! repeated, interrupted or started by several processes at once.

use std::time::Duration;

use sqlx::PgPool;

use crate::{
    db::recompute::recompute_bike,
    state::AppState,
    strava::{
        jobs::{ListingTrigger, queue_listings},
        unlink::unlink_disconnected_bikes,
    },
};

const CHECK_INTERVAL: Duration = Duration::from_mins(10);

/// Never returns. Dropping the future rolls back the transaction in progress.
pub async fn run_maintenance_loop(state: AppState) {
    loop {
        if let Err(error) = run_maintenance(&state).await {
            tracing::error!(%error, "maintenance failed");
        }
        tokio::time::sleep(CHECK_INTERVAL).await;
    }
}

/// Runs every task, also after one has failed, and returns the first error.
pub async fn run_maintenance(state: &AppState) -> sqlx::Result<()> {
    let results = [
        delete_expired_codes(&state.pool).await,
        queue_daily_polls(&state.pool).await,
        unlink_disconnected_bikes(state).await,
        refresh_rates(&state.pool).await,
    ];
    results.into_iter().collect()
}

async fn delete_expired_codes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("delete from sign_in_codes where expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}

async fn queue_daily_polls(pool: &PgPool) -> sqlx::Result<()> {
    let mut connection = pool.acquire().await?;
    let user_ids = sqlx::query_scalar!(
        r#"
        select user_id as "user_id!" from syncable_athletes
        where last_synced_at < now() - interval '24 hours' and not has_listing_job
        "#,
    )
    .fetch_all(&mut *connection)
    .await?;
    queue_listings(&mut connection, &user_ids, ListingTrigger::Poll).await
}

/// A rate covers the last 28 days, so it falls as days pass without any write to the bike.
async fn refresh_rates(pool: &PgPool) -> sqlx::Result<()> {
    let due_bikes = sqlx::query!(
        "
        select id, rate_refreshed_at from bikes
        where rate_m_per_day > 0 and rate_refreshed_at <= now() - interval '24 hours'
        ",
    )
    .fetch_all(pool)
    .await?;
    for bike in due_bikes {
        let mut transaction = pool.begin().await?;
        // Takes the bike's row lock, and matches nothing if another process was first.
        let update = sqlx::query!(
            "update bikes set rate_refreshed_at = now() where id = $1 and rate_refreshed_at = $2",
            bike.id,
            bike.rate_refreshed_at,
        )
        .execute(&mut *transaction)
        .await?;
        if update.rows_affected() == 1 {
            recompute_bike(&mut transaction, bike.id).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}
