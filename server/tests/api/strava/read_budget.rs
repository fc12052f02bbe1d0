//! Counts the reads of simulated days. docs/strava.md derives the capacity from these counts.

use chrono::{TimeDelta, Utc};
use sqlx::PgPool;

use super::support::*;

const SYNCS_PER_DAY: i32 = 96;

/// Simulates one ride and an app that syncs every 15 minutes, and returns the day's read count.
async fn count_daily_reads(pool: PgPool, webhook_secret: Option<&str>) -> usize {
    let variables = [("STRAVA_WEBHOOK_SECRET", webhook_secret.unwrap_or_default())];
    let app = StravaApp::start_with_variables(pool, &variables).await;
    let rider = app.sign_in_athlete(ATHLETE_ID).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 0).await;
    let initial_read_count = app.strava.count_reads().await;

    let ride_id = rider.upload_ride(30_000, Utc::now());
    if webhook_secret.is_some() {
        rider.deliver_activity_event("create", ride_id).await;
    }
    for _ in 0..SYNCS_PER_DAY {
        app.advance_time(TimeDelta::days(1) / SYNCS_PER_DAY).await;
        rider.user.sync_account().await;
        app.run_maintenance().await;
        app.run_jobs().await;
    }

    assert_eq!(rider.get_chain_distance(bike).await, 30_000);
    app.strava.count_reads().await - initial_read_count
}

#[sqlx::test]
async fn athlete_costs_5_reads_a_day_with_webhooks(pool: PgPool) {
    assert_eq!(count_daily_reads(pool, Some(WEBHOOK_SECRET)).await, 5);
}

#[sqlx::test]
async fn athlete_costs_16_reads_a_day_without_webhooks(pool: PgPool) {
    assert_eq!(count_daily_reads(pool, None).await, 16);
}

#[sqlx::test]
async fn athlete_without_linked_bike_costs_no_reads(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    rider.user.create_bike().await;
    let read_count = app.strava.count_reads().await;

    app.advance_time(TimeDelta::days(2)).await;
    app.create_session(ATHLETE_ID).await;
    app.run_maintenance().await;
    rider.user.sync_account().await;
    rider.deliver_activity_event("create", 1).await;
    rider.sync_full_history().await;

    assert_eq!(app.strava.count_reads().await, read_count);
}
