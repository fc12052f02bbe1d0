use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

/// Runs a listing that fails with `status`. Listings keep failing until the guard is dropped.
async fn fail_listing(rider: &Rider, status: u16) -> OverrideGuard {
    let response = ResponseTemplate::new(status);
    let guard = rider.app.strava.override_path(LISTING_PATH, response);
    rider.sync_strava().await;
    guard
}

/// Lets the queued job fail `retry_count` more times, and returns the delay after each failure.
async fn collect_retry_delays_minutes(rider: &Rider, retry_count: usize) -> Vec<i64> {
    let mut delays = Vec::new();
    for _ in 0..retry_count {
        rider.app.advance_time(TimeDelta::days(1)).await;
        rider.app.run_jobs().await;
        delays.push(get_retry_delay_minutes(&rider.get_strava_state().await));
    }
    delays
}

/// Makes one read whose headers report 80% of the daily limit as used.
async fn report_low_quota(rider: &Rider) {
    let response = build_success(json!({ "id": ATHLETE_ID, "bikes": [] }))
        .insert_header("X-ReadRateLimit-Limit", "100,1000")
        .insert_header("X-ReadRateLimit-Usage", "3,800");
    let _guard = rider.app.strava.override_path(ATHLETE_PATH, response);
    read_success(rider.user.get("/v1/strava/bikes").await);
    // The pause ends at midnight UTC, which can fall inside the test.
    let extension = "update strava_quota set polls_paused_until = polls_paused_until + '1 hour'";
    rider.app.api.execute_sql(extension).await;
}

#[sqlx::test]
async fn rate_limit_pauses_every_athlete_for_15_minutes(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let other_rider = app.sign_in_athlete(OTHER_ATHLETE_ID).await;
    other_rider.import_bike(ROAD_GEAR_ID, 0).await;
    drop(fail_listing(&rider, 429).await);
    let read_count = app.strava.count_reads().await;

    other_rider.sync_strava().await;
    let response = other_rider.user.get("/v1/strava/bikes").await;

    let state = other_rider.get_strava_state().await;
    assert_eq!(state["status"], "rate_limited");
    assert_eq!(get_retry_delay_minutes(&state), 15);
    assert_error(&response, 503, "strava_rate_limited");
    assert_eq!(app.strava.count_reads().await, read_count);
}

#[sqlx::test]
async fn rate_limit_pause_doubles_up_to_24_hours(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool).await;
    let _guard = fail_listing(&rider, 429).await;

    let delays = collect_retry_delays_minutes(&rider, 8).await;

    assert_eq!(delays, [30, 60, 120, 240, 480, 960, 1440, 1440]);
}

#[sqlx::test]
async fn concurrent_rate_limit_responses_count_once(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let response = ResponseTemplate::new(429).set_delay(OVERLAP_DELAY);
    let _guard = app.strava.override_path(ATHLETE_PATH, response);

    let list_bikes = async || rider.user.get("/v1/strava/bikes").await;
    tokio::join!(list_bikes(), list_bikes(), list_bikes());

    assert_eq!(get_retry_delay_minutes(&rider.get_strava_state().await), 15);
}

#[sqlx::test]
async fn sync_resumes_when_pause_ends(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.upload_ride(40_000, get_time_hours_ago(2));
    drop(fail_listing(&rider, 429).await);

    app.advance_time(TimeDelta::minutes(15)).await;
    app.run_jobs().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
    assert_eq!(rider.get_strava_state().await["status"], "ok");
}

#[sqlx::test]
async fn success_resets_pause_to_15_minutes(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    drop(fail_listing(&rider, 429).await);
    app.advance_time(TimeDelta::minutes(15)).await;
    app.run_jobs().await;

    drop(fail_listing(&rider, 429).await);

    assert_eq!(get_retry_delay_minutes(&rider.get_strava_state().await), 15);
}

#[sqlx::test]
async fn pause_survives_restart(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool.clone()).await;
    drop(fail_listing(&rider, 429).await);

    let restarted_app = StravaApp::start(pool).await;

    assert_eq!(restarted_app.run_jobs().await, 0);
    assert_eq!(restarted_app.count_rows("strava_jobs").await, 1);
}

#[sqlx::test]
async fn low_quota_defers_polls_until_window_ends(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    app.advance_time(TimeDelta::days(1)).await;
    app.run_maintenance().await;

    report_low_quota(&rider).await;
    assert_eq!(app.run_jobs().await, 0);
    assert_eq!(rider.get_strava_state().await["status"], "rate_limited");

    app.advance_time(TimeDelta::hours(25)).await;
    assert_eq!(app.run_jobs().await, 1);
}

#[sqlx::test]
async fn low_quota_leaves_sign_in_and_import_working(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    report_low_quota(&rider).await;

    let new_rider = app.sign_in_athlete(OTHER_ATHLETE_ID).await;
    new_rider.import_bike(ROAD_GEAR_ID, 0).await;

    let state = new_rider.get_strava_state().await;
    assert_eq!(state["status"], "ok");
    assert!(state["lastSyncedAt"].is_string());
}

#[sqlx::test]
async fn user_request_runs_deferred_poll(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    app.advance_time(TimeDelta::days(1)).await;
    app.run_maintenance().await;
    report_low_quota(&rider).await;

    rider.request_sync(json!({})).await;

    assert_eq!(app.run_jobs().await, 1);
}

#[sqlx::test]
async fn failed_job_retry_delay_doubles_up_to_1_hour(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool).await;
    let _guard = fail_listing(&rider, 503).await;

    let delays = collect_retry_delays_minutes(&rider, 40).await;

    assert_eq!(delays[..7], [1, 2, 4, 8, 16, 32, 60]);
    assert_eq!(delays[39], 60);
}

#[sqlx::test]
async fn successful_listing_ends_retry_delay_of_webhook_job(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let ride_id = rider.upload_ride(40_000, get_time_hours_ago(2));
    let path = format!("/api/activities/{ride_id}");
    let outage = app.strava.override_path(&path, ResponseTemplate::new(503));
    rider.deliver_activity_event("create", ride_id).await;
    drop(outage);

    rider.sync_strava().await;

    assert_eq!(rider.get_strava_state().await["status"], "ok");
}

#[sqlx::test]
async fn webhook_job_is_dropped_after_30_retries(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let response = ResponseTemplate::new(500);
    let _guard = app.strava.override_path("/api/activities/1", response);
    rider.deliver_activity_event("create", 1).await;

    for _ in 0..30 {
        app.advance_time(TimeDelta::hours(1)).await;
        assert_eq!(app.run_jobs().await, 1);
    }

    assert_eq!(app.count_rows("strava_jobs").await, 0);
}
