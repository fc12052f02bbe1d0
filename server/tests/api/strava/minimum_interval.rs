use chrono::{TimeDelta, Utc};
use serde_json::json;
use sqlx::PgPool;

use super::support::*;

/// Starts the app with a 60-second minimum interval and a rider whose listing has just run.
async fn start_inside_interval(pool: PgPool) -> (StravaApp, Rider, TestBike) {
    let variables = [("STRAVA_MIN_SYNC_INTERVAL_SECONDS", "60")];
    let app = StravaApp::start_with_variables(pool, &variables).await;
    let rider = app.sign_in_athlete(ATHLETE_ID).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 0).await;
    (app, rider, bike)
}

#[sqlx::test]
async fn request_inside_minimum_interval_is_deferred(pool: PgPool) {
    let (app, rider, _) = start_inside_interval(pool).await;

    rider.request_sync(json!({})).await;
    assert_eq!(app.run_jobs().await, 0);
    assert_eq!(rider.get_strava_state().await["status"], "syncing");

    app.advance_time(TimeDelta::seconds(60)).await;
    assert_eq!(app.run_jobs().await, 1);
}

#[sqlx::test]
async fn webhook_event_is_not_deferred(pool: PgPool) {
    let (_app, rider, bike) = start_inside_interval(pool).await;
    let ride_id = rider.upload_ride(40_000, Utc::now());

    rider.deliver_activity_event("create", ride_id).await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

/// A deferred initial listing would treat the ride as part of the initial values.
#[sqlx::test]
async fn ride_uploaded_just_after_second_import_counts(pool: PgPool) {
    let (_app, rider, _) = start_inside_interval(pool).await;
    let commuter = rider.import_bike(COMMUTER_GEAR_ID, 50_000).await;
    let fields = json!({ "gear_id": COMMUTER_GEAR_ID, "start_date": get_time_hours_ago(2) });

    let ride_id = rider.upload_activity(fields);
    rider.deliver_activity_event("create", ride_id).await;

    assert_eq!(rider.get_chain_distance(commuter).await, 60_000);
}

#[sqlx::test]
async fn listing_after_reconnect_is_not_deferred(pool: PgPool) {
    let (app, rider, bike) = start_inside_interval(pool).await;
    rider.withdraw_access().await;
    rider.upload_ride(40_000, Utc::now());

    rider.grant_scope(FULL_SCOPE).await;
    app.run_jobs().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}
