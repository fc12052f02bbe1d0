use chrono::TimeDelta;
use quietlink_server::strava::tokens::load_tokens;
use serde_json::json;
use sqlx::PgPool;

use super::support::*;

#[sqlx::test]
async fn partial_grant_lists_missing_permissions(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let cases = [
        ("read", json!(["bike_list", "rides"])),
        ("read activity:read_all", json!(["bike_list"])),
        (
            "read,profile:read_all,activity:read",
            json!(["private_rides"]),
        ),
        (FULL_SCOPE, json!([])),
    ];

    for (scope, expected_permissions) in cases {
        rider.grant_scope(scope).await;
        let state = rider.get_strava_state().await;
        assert_eq!(state["missingPermissions"], expected_permissions, "{scope}");
    }
}

#[sqlx::test]
async fn missing_permission_response_is_recorded_and_not_retried(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    rider.update_athlete(|athlete| athlete.scope = "read profile:read_all");
    let read_count = app.strava.count_reads().await;

    rider.sync_strava().await;
    rider.sync_strava().await;

    let state = rider.get_strava_state().await;
    assert_eq!(state["status"], "ok");
    assert_eq!(state["missingPermissions"], json!(["rides"]));
    assert_eq!(app.strava.count_reads().await, read_count + 1);
}

#[sqlx::test]
async fn confirmed_deauthorization_deletes_tokens(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;

    rider.withdraw_access().await;

    let tokens = load_tokens(&app.api.state, rider.user.id).await.unwrap();
    assert!(tokens.is_none());
    assert_eq!(
        rider.get_strava_state().await["status"],
        "reconnect_required"
    );
}

#[sqlx::test]
async fn listing_detects_withdrawn_access_without_webhook(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    rider.update_athlete(|athlete| athlete.is_revoked = true);

    rider.sync_strava().await;

    assert_eq!(
        rider.get_strava_state().await["status"],
        "reconnect_required"
    );
    assert_eq!(app.count_rows("strava_jobs").await, 0);
}

#[sqlx::test]
async fn helper_receives_each_change_of_link_status(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let helper = app.api.create_helper(bike, "Sam").await;
    let connected = helper.sync_bike(bike).await;

    rider.withdraw_access().await;
    let disconnected = helper.sync_bike(bike).await;
    rider.grant_scope(FULL_SCOPE).await;
    let reconnected = helper.sync_bike(bike).await;

    assert_eq!(disconnected["stravaLinkStatus"], "reconnect_required");
    assert_ne!(disconnected["revision"], connected["revision"]);
    assert_eq!(reconnected["stravaLinkStatus"], "ok");
    assert_ne!(reconnected["revision"], disconnected["revision"]);
}

#[sqlx::test]
async fn reconnecting_counts_rides_since_disconnection(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.withdraw_access().await;
    app.advance_time(TimeDelta::days(27)).await;
    app.run_maintenance().await;
    rider.upload_ride(40_000, get_time_days_ago(20));

    rider.grant_scope(FULL_SCOPE).await;
    app.run_jobs().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn application_fault_never_disconnects_athlete(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let rejection = build_fault(401, "Athlete", "access_token", "invalid");
    let listing_guard = app.strava.override_path(LISTING_PATH, rejection);
    let faults = [
        build_fault(401, "Application", "", "invalid"),
        build_fault(400, "Application", "client_id", "invalid"),
        build_fault(403, "Application", "Status", "Inactive"),
    ];

    for fault in faults {
        let _guard = app.strava.override_path(TOKEN_PATH, fault);
        rider.sync_strava().await;
        assert_eq!(rider.get_strava_state().await["status"], "unavailable");
    }

    drop(listing_guard);
    rider.sync_strava().await;
    assert_eq!(rider.get_strava_state().await["status"], "ok");
}
