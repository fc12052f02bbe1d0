use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_error, assert_invalid_field, get_time_days_ago, list_field, parse_value,
    read_success,
};

#[sqlx::test]
async fn wax_resets_counter_and_counts_split(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 275_000, get_time_days_ago(1)).await;

    let wax = json!({ "kind": "wax", "quickLinkSplit": true });
    let payload = read_success(owner.post_event(bike, wax).await);

    assert_eq!(payload["chains"][0]["distanceSinceApplyM"], 0);
    assert_eq!(payload["chains"][0]["quickLinkSplits"], 1);
    assert_eq!(
        payload["events"][0]["prevCounters"]["distanceSinceApplyM"],
        275_000
    );
}

#[sqlx::test]
async fn retried_ride_counts_once(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 220_000, get_time_days_ago(1)).await;
    let ride = json!({ "id": Uuid::new_v4(), "kind": "ride", "distanceM": 45_000 });

    let first = read_success(owner.post_event(bike, ride.clone()).await);
    let retry = read_success(owner.post_event(bike, ride).await);

    assert_eq!(retry["chains"][0]["distanceSinceApplyM"], 265_000);
    assert_eq!(retry, first);
}

#[sqlx::test]
async fn simultaneous_repeats_count_once(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let ride = json!({ "id": Uuid::new_v4(), "kind": "ride", "distanceM": 45_000 });

    let requests = (0..4).map(|_| owner.post_event(bike, ride.clone()).into_future());

    for response in join_all(requests).await {
        assert_eq!(read_success(response)["odometerM"], 45_000);
    }
}

#[sqlx::test]
async fn event_id_of_another_bike_conflicts(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let wax_id = owner
        .log_event(owner.create_bike().await, json!({ "kind": "wax" }))
        .await;
    let expected_account = owner.sync_account().await;

    let response = owner
        .post_event(bike, json!({ "id": wax_id, "kind": "wax" }))
        .await;

    assert_error(&response, 409, "id_conflict");
    assert_eq!(owner.sync_account().await, expected_account);
}

#[sqlx::test]
async fn chain_and_reminder_of_another_bike_are_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let other_bike = owner.create_bike().await;
    let reminder_id = owner.create_reminder(other_bike, json!({})).await;
    let expected_account = owner.sync_account().await;
    let wax = json!({ "kind": "wax", "chainId": other_bike.chain_id });
    let check = json!({ "kind": "check", "reminderId": reminder_id });

    assert_invalid_field(&owner.post_event(bike, wax).await, "chainId");
    assert_invalid_field(&owner.post_event(bike, check).await, "reminderId");
    assert_eq!(owner.sync_account().await, expected_account);
}

#[sqlx::test]
async fn future_time_is_stored_as_now(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let started_at = Utc::now();
    let wax = json!({ "kind": "wax", "at": started_at + TimeDelta::days(2) });

    let payload = read_success(owner.post_event(bike, wax).await);

    let at: DateTime<Utc> = parse_value(&payload["events"][0]["at"]);
    assert!((started_at..=Utc::now()).contains(&at), "got {at}");
}

#[sqlx::test]
async fn field_of_another_kind_is_ignored(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let payload = read_success(
        owner
            .post_event(bike, json!({ "kind": "wax", "distanceM": 1000 }))
            .await,
    );

    assert_eq!(payload["odometerM"], 0);
}

#[sqlx::test]
async fn oil_and_degrease_are_refused_on_waxed_chain(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = owner.sync_bike(bike).await;

    for kind in ["oil", "degrease"] {
        let response = owner.post_event(bike, json!({ "kind": kind })).await;
        assert_error(&response, 422, "chain_kind_mismatch");
    }

    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn either_kind_is_accepted_before_change_of_kind(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    read_success(
        owner
            .patch_chain(bike, bike.chain_id, json!({ "kind": "oil" }))
            .await,
    );

    for (kind, days_ago) in [("wax", 2), ("oil", 1)] {
        let fields = json!({ "kind": kind, "at": get_time_days_ago(days_ago) });
        owner.log_event(bike, fields).await;
    }

    let events = &owner.sync_bike(bike).await["events"];
    assert_eq!(
        list_field(events, "kind"),
        json!(["change_kind", "oil", "wax"])
    );
}

#[sqlx::test]
async fn fit_after_retirement_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = read_success(owner.post_event(bike, json!({ "kind": "retire" })).await);

    let response = owner.post_event(bike, json!({ "kind": "fit" })).await;

    assert_error(&response, 422, "chain_retired");
    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn fit_dated_before_retirement_is_accepted(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let spare_id = owner.create_chain(bike, json!({})).await;
    owner.log_ride(bike, 40_000, get_time_days_ago(1)).await;
    owner
        .log_event(bike, json!({ "kind": "retire", "chainId": spare_id }))
        .await;

    let fit = json!({ "kind": "fit", "chainId": spare_id, "at": get_time_days_ago(2) });
    owner.log_event(bike, fit).await;

    let spare = owner.sync_chain(bike, spare_id).await;
    assert_eq!(spare["totalDistanceM"], 40_000);
    assert_eq!(spare["state"], "retired");
}

#[sqlx::test]
async fn typed_distance_is_refused_on_linked_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    sqlx::query("update bikes set strava_gear_id = 'b1'")
        .execute(&app.state.pool)
        .await
        .unwrap();

    let response = owner
        .post_event(bike, json!({ "kind": "ride", "distanceM": 1000 }))
        .await;

    assert_error(&response, 422, "bike_linked");
    assert_eq!(owner.sync_bike(bike).await["odometerM"], 0);
}

#[sqlx::test]
async fn wear_measurement_appears_on_chain(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let measurement = json!({ "kind": "measure_wear", "wearPercent": 0.25 });
    let payload = read_success(owner.post_event(bike, measurement).await);

    assert_eq!(payload["chains"][0]["latestWear"]["wearPercent"], 0.25);
}
