use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_error, get_time_days_ago, list_field, parse_value, read_success,
};

#[sqlx::test]
async fn removing_wax_restores_counter_plus_later_rides(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 275_000, get_time_days_ago(1)).await;
    let wax_id = owner.log_event(bike, json!({ "kind": "wax" })).await;
    owner.log_ride(bike, 40_000, Utc::now()).await;

    let payload = read_success(owner.remove_event(bike, wax_id).await);

    assert_eq!(payload["chains"][0]["distanceSinceApplyM"], 315_000);
}

#[sqlx::test]
async fn removing_wax_restores_split_count(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let bike = owner
        .create_bike_with_chain(json!({ "quickLinkSplits": 2 }))
        .await;
    let wax_id = owner
        .log_event(bike, json!({ "kind": "wax", "quickLinkSplit": true }))
        .await;

    let payload = read_success(owner.remove_event(bike, wax_id).await);

    assert_eq!(payload["chains"][0]["quickLinkSplits"], 2);
}

#[sqlx::test]
async fn later_reset_of_same_counter_blocks_removal(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let bike = owner.create_bike_with_chain(json!({ "kind": "oil" })).await;
    let reminder_id = owner.create_reminder(bike, json!({})).await;

    for kind in ["oil", "degrease", "replace_quick_link", "check"] {
        let fields = json!({ "kind": kind, "reminderId": reminder_id });
        let earlier_id = owner.log_event(bike, fields.clone()).await;
        let expected_bike = read_success(owner.post_event(bike, fields).await);

        let response = owner.remove_event(bike, earlier_id).await;

        assert_error(&response, 409, "later_event_exists");
        assert_eq!(owner.sync_bike(bike).await, expected_bike);
    }
}

#[sqlx::test]
async fn later_change_of_kind_blocks_removal(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let payload = read_success(
        owner
            .patch_chain(bike, bike.chain_id, json!({ "kind": "oil" }))
            .await,
    );
    let change_id = parse_value(&payload["events"][0]["id"]);
    read_success(
        owner
            .patch_chain(bike, bike.chain_id, json!({ "kind": "wax" }))
            .await,
    );

    let response = owner.remove_event(bike, change_id).await;

    assert_error(&response, 409, "later_event_exists");
}

#[sqlx::test]
async fn removed_later_reset_does_not_block_removal(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let earlier_id = owner.log_event(bike, json!({ "kind": "wax" })).await;
    let later_id = owner.log_event(bike, json!({ "kind": "wax" })).await;
    read_success(owner.remove_event(bike, later_id).await);

    let payload = read_success(owner.remove_event(bike, earlier_id).await);

    assert_eq!(payload["events"], json!([]));
}

#[sqlx::test]
async fn later_resets_of_other_counters_do_not_block_removal(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let spare_id = owner.create_chain(bike, json!({})).await;
    let wax_id = owner.log_event(bike, json!({ "kind": "wax" })).await;
    owner
        .log_event(bike, json!({ "kind": "wax", "chainId": spare_id }))
        .await;
    owner
        .log_event(bike, json!({ "kind": "replace_quick_link" }))
        .await;

    let payload = read_success(owner.remove_event(bike, wax_id).await);

    assert_eq!(
        list_field(&payload["chains"], "applicationCount"),
        json!([0, 1])
    );
}

#[sqlx::test]
async fn removing_earlier_fit_moves_its_rides_to_previous_chain(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let spare_id = owner.create_chain(bike, json!({})).await;
    let fit_id = owner
        .log_event(bike, json!({ "kind": "fit", "chainId": spare_id }))
        .await;
    owner.log_ride(bike, 40_000, Utc::now()).await;
    owner.log_event(bike, json!({ "kind": "fit" })).await;

    let payload = read_success(owner.remove_event(bike, fit_id).await);

    assert_eq!(
        list_field(&payload["chains"], "totalDistanceM"),
        json!([40_000, 0])
    );
}

#[sqlx::test]
async fn repeated_removal_changes_nothing(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let wax_id = owner.log_event(bike, json!({ "kind": "wax" })).await;
    let expected_bike = read_success(owner.remove_event(bike, wax_id).await);

    assert_eq!(
        read_success(owner.remove_event(bike, wax_id).await),
        expected_bike
    );
}

#[sqlx::test]
async fn removed_event_stays_removed_when_retried(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let ride_id = owner.log_ride(bike, 500_000, Utc::now()).await;
    read_success(owner.remove_event(bike, ride_id).await);

    let ride = json!({ "id": ride_id, "kind": "ride", "distanceM": 500_000 });
    let payload = read_success(owner.post_event(bike, ride).await);

    assert_eq!(payload["odometerM"], 0);
}

#[sqlx::test]
async fn removed_event_stays_removed_after_its_chain_is_deleted(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let wax_id = owner.log_event(bike, json!({ "kind": "wax" })).await;
    read_success(owner.remove_event(bike, wax_id).await);
    let chain_path = bike.build_path(&format!("/chains/{}", bike.chain_id));
    let expected_bike = read_success(owner.delete(&chain_path).await);

    let response = owner
        .post_event(bike, json!({ "id": wax_id, "kind": "wax" }))
        .await;

    assert_eq!(read_success(response), expected_bike);
}

#[sqlx::test]
async fn event_arriving_after_its_removal_is_discarded(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = owner.sync_bike(bike).await;
    let ride_id = Uuid::new_v4();
    read_success(owner.remove_event(bike, ride_id).await);

    let ride = json!({ "id": ride_id, "kind": "ride", "distanceM": 500_000 });

    assert_eq!(
        read_success(owner.post_event(bike, ride).await),
        expected_bike
    );
}

#[sqlx::test]
async fn event_of_another_bike_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let (other_owner, other_bike) = app.create_owner_and_bike().await;
    let ride_id = other_owner.log_ride(other_bike, 1000, Utc::now()).await;

    let response = owner.remove_event(bike, ride_id).await;

    assert_error(&response, 404, "not_found");
    assert_eq!(other_owner.sync_bike(other_bike).await["odometerM"], 1000);
}

#[sqlx::test]
async fn helper_removes_only_own_events(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let owner_ride_id = owner.log_ride(bike, 1000, Utc::now()).await;
    let helper_ride_id = helper.log_ride(bike, 2000, Utc::now()).await;

    let refusal = helper.remove_event(bike, owner_ride_id).await;
    let payload = read_success(helper.remove_event(bike, helper_ride_id).await);

    assert_error(&refusal, 403, "owner_required");
    assert_eq!(list_field(&payload["events"], "id"), json!([owner_ride_id]));
}

#[sqlx::test]
async fn owner_removes_event_of_helper(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let ride_id = helper.log_ride(bike, 2000, Utc::now()).await;

    let payload = read_success(owner.remove_event(bike, ride_id).await);

    assert_eq!(payload["events"], json!([]));
}
