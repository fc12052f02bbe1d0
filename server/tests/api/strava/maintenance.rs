use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::support::*;

#[sqlx::test]
async fn rate_falls_as_rides_leave_28_day_window(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let (owner, bike) = app.api.create_owner_and_bike().await;
    owner.log_ride(bike, 56_000, get_time_days_ago(27)).await;
    owner.log_ride(bike, 28_000, get_time_days_ago(1)).await;

    app.advance_time(TimeDelta::days(2)).await;
    app.run_maintenance().await;

    let chain = owner.sync_chain(bike, bike.chain_id).await;
    assert_eq!(chain["rateMPerDay"], 1_000.0);
}

#[sqlx::test]
async fn concurrent_and_repeated_runs_recompute_bike_once_a_day(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let (owner, bike) = app.api.create_owner_and_bike().await;
    owner.log_ride(bike, 28_000, get_time_days_ago(1)).await;
    let revision = owner.sync_bike(bike).await["revision"].as_i64().unwrap();

    app.advance_time(TimeDelta::days(1)).await;
    tokio::join!(app.run_maintenance(), app.run_maintenance());
    app.run_maintenance().await;

    assert_eq!(owner.sync_bike(bike).await["revision"], revision + 1);
}

#[sqlx::test]
async fn poll_is_queued_after_24_hours_without_listing(pool: PgPool) {
    let (app, _, _) = start_with_bike(pool).await;

    app.advance_time(TimeDelta::hours(23)).await;
    app.run_maintenance().await;
    assert_eq!(app.run_jobs().await, 0);

    app.advance_time(TimeDelta::hours(1)).await;
    app.run_maintenance().await;
    assert_eq!(app.run_jobs().await, 1);
}

#[sqlx::test]
async fn only_expired_sign_in_codes_are_deleted(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    app.approve_sign_in(ATHLETE_ID).await;
    app.advance_time(TimeDelta::minutes(5)).await;
    let code = &app.approve_sign_in(ATHLETE_ID).await["code"];

    app.run_maintenance().await;

    assert_eq!(app.count_rows("sign_in_codes").await, 1);
    read_success(app.post_session(code, CODE_VERIFIER).await);
}

#[sqlx::test]
async fn rides_become_totals_28_days_after_disconnection_and_no_counter_changes(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    for day_count in 1..=4 {
        rider.upload_ride(day_count * 1_100, get_time_days_ago(day_count));
    }
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;
    rider.log_wax(bike, get_time_hours_ago(60)).await;
    app.advance_time(TimeDelta::days(20)).await;
    // Each event coincides with the start of a ride, which counts after it.
    let starts: Vec<_> = (2..14).map(get_time_days_ago).collect();
    for (start_at, distance_km) in starts.iter().zip(10..) {
        rider.upload_ride(distance_km * 1_000, *start_at);
    }
    let spare_id = rider.user.create_chain(bike, json!({})).await;
    let fit = json!({ "kind": "fit", "chainId": spare_id, "at": starts[2] });
    rider.user.log_event(bike, fit).await;
    rider
        .user
        .create_reminder(bike, json!({ "lastDoneAt": starts[5] }))
        .await;
    rider.log_wax(bike, starts[8]).await;
    rider.sync_strava().await;
    rider.withdraw_access().await;
    app.advance_time(TimeDelta::days(27)).await;
    app.run_maintenance().await;
    app.advance_time(TimeDelta::days(1)).await;
    // A write recomputes the instants in `prevCounters`, which `advance_time` does not move.
    let rename = rider
        .user
        .patch(&bike.build_path(""), json!({ "name": "Road" }));
    let linked = read_success(rename.await);

    app.run_maintenance().await;

    let unlinked = rider.user.sync_bike(bike).await;
    assert_eq!(linked["stravaLinkStatus"], "reconnect_required");
    assert_eq!(unlinked["stravaLinkStatus"], "none");
    for field in ["odometerM", "chains", "reminders", "events"] {
        assert_eq!(unlinked[field], linked[field], "{field}");
    }
    assert_eq!(app.count_rows("rides").await, 6);
    assert_eq!(app.count_rows("rides where source = 'total'").await, 6);
}

#[sqlx::test]
async fn no_total_spans_entered_degrease_date(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let chain_id = rider
        .user
        .create_chain(bike, json!({ "kind": "oil" }))
        .await;
    rider
        .user
        .log_event(bike, json!({ "kind": "fit", "chainId": chain_id }))
        .await;
    app.advance_time(TimeDelta::days(5)).await;
    rider.upload_ride(40_000, get_time_days_ago(3));
    rider.upload_ride(20_000, get_time_days_ago(1));
    rider.sync_strava().await;
    let fields = json!({ "type": "degrease", "lastDoneAt": get_time_days_ago(2) });
    rider.user.create_reminder(bike, fields).await;
    rider.withdraw_access().await;
    app.advance_time(TimeDelta::days(28)).await;

    app.run_maintenance().await;

    let chain = rider.user.sync_chain(bike, chain_id).await;
    assert_eq!(app.count_rows("rides where source = 'total'").await, 2);
    assert_eq!(chain["distanceSinceDegreaseM"], 20_000);
}

#[sqlx::test]
async fn linking_again_after_unlinking_counts_each_ride_once(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.upload_ride(40_000, get_time_hours_ago(9));
    rider.upload_ride(20_000, get_time_hours_ago(2));
    rider.sync_strava().await;
    rider.withdraw_access().await;
    app.advance_time(TimeDelta::days(60)).await;
    app.run_maintenance().await;
    rider.upload_ride(5_000, get_time_days_ago(50));

    rider.grant_scope(FULL_SCOPE).await;
    read_success(rider.put_link(bike, ROAD_GEAR_ID).await);
    rider.sync_full_history().await;

    assert_eq!(rider.get_chain_distance(bike).await, 65_000);
}
