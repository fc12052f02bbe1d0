use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, TestBike, TestUser, assert_error, get_time_days_ago, list_field, parse_value,
    read_success,
};

/// Returns a bike whose fitted oiled chain is 400 km from its degrease, and its reminder's id.
async fn create_oiled_bike(owner: &TestUser) -> (TestBike, Uuid) {
    let chain = json!({ "kind": "oil", "distanceSinceDegreaseM": 400_000 });
    let bike = owner.create_bike_with_chain(chain).await;
    let reminder_id = &owner.sync_bike(bike).await["reminders"][0]["id"];
    (bike, parse_value(reminder_id))
}

async fn fit_new_chain(owner: &TestUser, bike: TestBike, kind: &str) {
    let chain = json!({ "kind": kind, "distanceSinceDegreaseM": 50_000 });
    let chain_id = owner.create_chain(bike, chain).await;
    owner
        .log_event(bike, json!({ "kind": "fit", "chainId": chain_id }))
        .await;
}

#[sqlx::test]
async fn only_first_oiled_chain_adds_reminder(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    owner.create_chain(bike, json!({ "kind": "oil" })).await;
    owner.create_chain(bike, json!({ "kind": "oil" })).await;

    let reminders = &owner.sync_bike(bike).await["reminders"];
    assert_eq!(list_field(reminders, "type"), json!(["degrease"]));
    assert_eq!(reminders[0]["distanceM"], 500_000);
}

#[sqlx::test]
async fn added_reminder_is_300_miles_for_owner_who_uses_miles(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    read_success(owner.patch("/v1/me", json!({ "unit": "mi" })).await);

    let (bike, reminder_id) = create_oiled_bike(&owner).await;

    let reminder = owner.sync_reminder(bike, reminder_id).await;
    assert_eq!(reminder["distanceM"], 482_803);
}

#[sqlx::test]
async fn change_to_oil_adds_reminder(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let response = owner
        .patch_chain(bike, bike.chain_id, json!({ "kind": "oil" }))
        .await;

    assert_eq!(read_success(response)["reminders"][0]["type"], "degrease");
}

#[sqlx::test]
async fn deleted_reminder_is_not_recreated(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    read_success(
        owner
            .delete(&bike.build_path(&format!("/reminders/{reminder_id}")))
            .await,
    );

    owner.create_chain(bike, json!({ "kind": "oil" })).await;

    assert_eq!(owner.sync_bike(bike).await["reminders"], json!([]));
}

#[sqlx::test]
async fn reminder_follows_fitted_chain(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    let before = owner.sync_reminder(bike, reminder_id).await;

    fit_new_chain(&owner, bike, "oil").await;

    let after = owner.sync_reminder(bike, reminder_id).await;
    assert_eq!(before["distanceSinceDoneM"], 400_000);
    assert_eq!(after["distanceSinceDoneM"], 50_000);
}

#[sqlx::test]
async fn check_degreases_only_fitted_chain(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    fit_new_chain(&owner, bike, "oil").await;

    let check = json!({ "kind": "check", "reminderId": reminder_id });
    let payload = read_success(owner.post_event(bike, check).await);

    assert_eq!(payload["events"][0]["kind"], "degrease");
    assert_eq!(
        list_field(&payload["chains"], "distanceSinceDegreaseM"),
        json!([400_000, 0])
    );
}

#[sqlx::test]
async fn check_queued_before_swap_degreases_previous_chain(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    fit_new_chain(&owner, bike, "oil").await;

    let check = json!({ "kind": "check", "reminderId": reminder_id, "at": get_time_days_ago(1) });
    let payload = read_success(owner.post_event(bike, check).await);

    assert_eq!(
        list_field(&payload["chains"], "distanceSinceDegreaseM"),
        json!([0, 50_000])
    );
}

#[sqlx::test]
async fn waxed_chain_pauses_reminder(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    fit_new_chain(&owner, bike, "wax").await;
    let expected_bike = owner.sync_bike(bike).await;

    let check = json!({ "kind": "check", "reminderId": reminder_id });
    let response = owner.post_event(bike, check).await;

    assert_eq!(expected_bike["reminders"][0]["isPaused"], true);
    assert_error(&response, 422, "reminder_paused");
    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn entered_values_describe_fitted_chain(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    let done_at = get_time_days_ago(100);
    let fields = json!({ "type": "degrease", "lastDoneAt": done_at, "distanceSinceDoneM": 7000 });

    let payload = read_success(owner.put_reminder(bike, reminder_id, fields).await);

    assert_eq!(payload["reminders"][0]["lastDoneAt"], json!(done_at));
    assert_eq!(payload["reminders"][0]["distanceSinceDoneM"], 7000);
    assert_eq!(payload["chains"][0]["distanceSinceDegreaseM"], 7000);
}

#[sqlx::test]
async fn entered_date_after_chain_creation_counts_only_later_rides(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    owner.log_ride(bike, 100_000, Utc::now()).await;
    let fields = json!({ "type": "degrease", "lastDoneAt": Utc::now() });
    owner.log_ride(bike, 30_000, Utc::now()).await;

    let payload = read_success(owner.put_reminder(bike, reminder_id, fields).await);

    assert_eq!(payload["reminders"][0]["distanceSinceDoneM"], 30_000);
}

#[sqlx::test]
async fn entered_date_before_chain_creation_keeps_initial_distance(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    let fields = json!({ "type": "degrease", "lastDoneAt": get_time_days_ago(30) });

    let payload = read_success(owner.put_reminder(bike, reminder_id, fields).await);

    assert_eq!(payload["reminders"][0]["distanceSinceDoneM"], 400_000);
}

#[sqlx::test]
async fn entered_date_does_not_apply_to_another_chain(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    let fields = json!({ "type": "degrease", "lastDoneAt": get_time_days_ago(100) });
    read_success(owner.put_reminder(bike, reminder_id, fields).await);

    fit_new_chain(&owner, bike, "oil").await;

    let payload = owner.sync_bike(bike).await;
    assert_eq!(
        payload["reminders"][0]["lastDoneAt"],
        payload["chains"][1]["createdAt"]
    );
}

#[sqlx::test]
async fn entered_distance_cannot_replace_logged_degrease(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    owner.log_event(bike, json!({ "kind": "degrease" })).await;

    let fields = json!({ "type": "degrease", "distanceSinceDoneM": 7000 });
    let response = owner.put_reminder(bike, reminder_id, fields).await;

    assert_error(&response, 409, "later_event_exists");
}

#[sqlx::test]
async fn date_entered_after_logged_degrease_keeps_initial_values(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    let expected_reminder = owner.sync_reminder(bike, reminder_id).await;
    let degrease_id = owner.log_event(bike, json!({ "kind": "degrease" })).await;
    let fields = json!({ "type": "degrease", "distanceM": 500_000, "lastDoneAt": Utc::now() });
    read_success(owner.put_reminder(bike, reminder_id, fields).await);

    let payload = read_success(owner.remove_event(bike, degrease_id).await);

    assert_eq!(payload["reminders"][0], expected_reminder);
}

#[sqlx::test]
async fn entered_distance_replaces_correction_for_removed_ride(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, reminder_id) = create_oiled_bike(&owner).await;
    let put_distance = |distance_m: i64| {
        let fields = json!({ "type": "degrease", "distanceSinceDoneM": distance_m });
        owner.put_reminder(bike, reminder_id, fields)
    };
    let ride_id = owner.log_ride(bike, 500_000, Utc::now()).await;
    read_success(put_distance(50_000).await);
    read_success(owner.remove_event(bike, ride_id).await);

    let payload = read_success(put_distance(80_000).await);

    assert_eq!(payload["reminders"][0]["distanceSinceDoneM"], 80_000);
}
