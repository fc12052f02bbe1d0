use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

async fn send_handshake(app: &StravaApp, secret: &str, verify_token: &str) -> TestResponse {
    let query = format!("hub.mode=subscribe&hub.challenge=abc&hub.verify_token={verify_token}");
    let path = format!("/v1/strava/webhook/{secret}?{query}");
    app.api.server.get(&path).await
}

/// Returns the activity id of a stored 40 km ride.
async fn upload_and_deliver_ride(rider: &Rider) -> i64 {
    let ride_id = rider.upload_ride(40_000, get_time_hours_ago(2));
    rider.deliver_activity_event("create", ride_id).await;
    ride_id
}

#[sqlx::test]
async fn handshake_returns_challenge(pool: PgPool) {
    let app = StravaApp::start(pool).await;

    let response = send_handshake(&app, WEBHOOK_SECRET, WEBHOOK_SECRET).await;

    assert_eq!(read_success(response), json!({ "hub.challenge": "abc" }));
}

#[sqlx::test]
async fn handshake_requires_secret_in_path_and_verify_token(pool: PgPool) {
    let app = StravaApp::start(pool).await;

    for (secret, verify_token) in [("wrong", WEBHOOK_SECRET), (WEBHOOK_SECRET, "wrong")] {
        let response = send_handshake(&app, secret, verify_token).await;
        assert_error(&response, 404, "not_found");
    }
}

#[sqlx::test]
async fn webhook_is_off_without_secret(pool: PgPool) {
    let app = StravaApp::start_with_variables(pool, &[("STRAVA_WEBHOOK_SECRET", "")]).await;

    let response = send_handshake(&app, WEBHOOK_SECRET, WEBHOOK_SECRET).await;

    assert_error(&response, 404, "not_found");
}

#[sqlx::test]
async fn event_with_wrong_secret_queues_nothing(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;

    let response = rider.post_webhook_event("wrong", json!({})).await;

    assert_error(&response, 404, "not_found");
    assert_eq!(app.count_rows("strava_jobs").await, 0);
}

#[sqlx::test]
async fn event_is_answered_without_calling_strava(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let request_count = app.strava.count_requests("/").await;

    let response = rider.post_webhook_event(WEBHOOK_SECRET, json!({})).await;

    response.assert_status_ok();
    assert_eq!(app.strava.count_requests("/").await, request_count);
    assert_eq!(app.count_rows("strava_jobs").await, 1);
}

#[sqlx::test]
async fn event_for_unknown_athlete_or_object_type_is_accepted_and_ignored(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;

    for fields in [json!({ "owner_id": 1 }), json!({ "object_type": "club" })] {
        let response = rider.post_webhook_event(WEBHOOK_SECRET, fields).await;
        response.assert_status_ok();
    }
    assert_eq!(app.count_rows("strava_jobs").await, 0);
}

#[sqlx::test]
async fn repeated_create_event_counts_ride_once(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let ride_id = upload_and_deliver_ride(&rider).await;
    let expected_bike = rider.user.sync_bike(bike).await;

    rider.deliver_activity_event("create", ride_id).await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
    assert_eq!(rider.user.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn update_event_removes_ride_whose_gear_was_cleared(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let ride_id = upload_and_deliver_ride(&rider).await;

    rider.edit_activity(ride_id, json!({ "gear_id": null }));
    rider.deliver_activity_event("update", ride_id).await;

    assert_eq!(rider.get_chain_distance(bike).await, 0);
}

#[sqlx::test]
async fn delete_event_removes_only_its_ride(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let ride_id = upload_and_deliver_ride(&rider).await;
    upload_and_deliver_ride(&rider).await;

    rider.delete_activity(ride_id);
    rider.deliver_activity_event("delete", ride_id).await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn forged_delete_event_changes_nothing(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool).await;
    let ride_id = upload_and_deliver_ride(&rider).await;
    let expected_account = rider.user.sync_account().await;

    rider.deliver_activity_event("delete", ride_id).await;

    assert_eq!(rider.user.sync_account().await, expected_account);
}

#[sqlx::test]
async fn forged_deauthorization_event_changes_nothing(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool).await;
    let expected_account = rider.user.sync_account().await;

    rider.deliver_deauthorization_event().await;

    assert_eq!(rider.user.sync_account().await, expected_account);
    read_success(rider.user.get("/v1/strava/bikes").await);
}

#[sqlx::test]
async fn not_found_response_that_names_no_activity_deletes_nothing(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let ride_id = upload_and_deliver_ride(&rider).await;
    let response = ResponseTemplate::new(404).set_body_string("<html>");
    let path = format!("/api/activities/{ride_id}");
    let _guard = app.strava.override_path(&path, response);

    rider.deliver_activity_event("delete", ride_id).await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

/// Uploads 1 km rides, and posts their events without running any job.
async fn announce_rides(rider: &Rider, ride_count: i64) {
    for hour_count in 1..=ride_count {
        let ride_id = rider.upload_ride(1000, get_time_hours_ago(hour_count));
        let response = rider.post_webhook_event(WEBHOOK_SECRET, json!({ "object_id": ride_id }));
        response.await.assert_status_ok();
    }
}

#[sqlx::test]
async fn events_beyond_twenty_share_one_listing_job(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;

    announce_rides(&rider, 30).await;

    assert_eq!(app.count_rows("strava_jobs").await, 21);
}

#[sqlx::test]
async fn events_beyond_twenty_are_still_counted(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    announce_rides(&rider, 30).await;

    app.run_jobs().await;

    assert_eq!(rider.get_chain_distance(bike).await, 30_000);
}
