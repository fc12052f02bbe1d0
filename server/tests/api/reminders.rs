use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, TestBike, TestUser, assert_error, assert_invalid_field, get_time_days_ago, list_field,
    read_success,
};

async fn log_check(user: &TestUser, bike: TestBike, reminder_id: Uuid, days_ago: i64) -> Uuid {
    let at = get_time_days_ago(days_ago);
    user.log_event(
        bike,
        json!({ "kind": "check", "reminderId": reminder_id, "at": at }),
    )
    .await
}

#[sqlx::test]
async fn new_reminder_starts_now(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 100_000, get_time_days_ago(1)).await;

    let reminder_id = owner.create_reminder(bike, json!({})).await;

    let reminder = owner.sync_reminder(bike, reminder_id).await;
    assert_eq!(reminder["lastDoneOdometerM"], 100_000);
    assert_eq!(reminder["distanceSinceDoneM"], 0);
}

#[sqlx::test]
async fn last_done_date_takes_its_odometer_from_rides(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 100_000, get_time_days_ago(70)).await;
    owner.log_ride(bike, 40_000, get_time_days_ago(1)).await;
    let done_at = get_time_days_ago(61);

    let reminder_id = owner
        .create_reminder(bike, json!({ "lastDoneAt": done_at }))
        .await;

    let reminder = owner.sync_reminder(bike, reminder_id).await;
    assert_eq!(reminder["lastDoneAt"], json!(done_at));
    assert_eq!(reminder["lastDoneOdometerM"], 100_000);
    assert_eq!(reminder["distanceSinceDoneM"], 40_000);
}

#[sqlx::test]
async fn entered_distance_includes_stored_rides_and_grows_past_limit(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 40_000, get_time_days_ago(1)).await;
    let fields = json!({ "lastDoneAt": get_time_days_ago(90), "distanceSinceDoneM": 900_000 });
    let reminder_id = owner.create_reminder(bike, fields).await;

    owner.log_ride(bike, 300_000, Utc::now()).await;

    let reminder = owner.sync_reminder(bike, reminder_id).await;
    assert_eq!(reminder["distanceSinceDoneM"], 1_200_000);
}

#[sqlx::test]
async fn entered_distance_applies_after_check(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let reminder_id = owner.create_reminder(bike, json!({})).await;
    log_check(&owner, bike, reminder_id, 2).await;
    owner.log_ride(bike, 40_000, get_time_days_ago(1)).await;

    let fields = json!({ "distanceSinceDoneM": 10_000 });
    let payload = read_success(owner.put_reminder(bike, reminder_id, fields).await);

    assert_eq!(payload["reminders"][0]["distanceSinceDoneM"], 10_000);
}

#[sqlx::test]
async fn check_resets_only_its_reminder(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let front_id = owner
        .create_reminder(bike, json!({ "label": "Front" }))
        .await;
    owner
        .create_reminder(bike, json!({ "label": "Rear" }))
        .await;
    owner.log_ride(bike, 40_000, Utc::now()).await;

    let check = json!({ "kind": "check", "reminderId": front_id });
    let payload = read_success(owner.post_event(bike, check).await);

    assert_eq!(
        list_field(&payload["reminders"], "distanceSinceDoneM"),
        json!([0, 40_000])
    );
}

#[sqlx::test]
async fn removing_check_restores_reminder_after_unchanged_save(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let fields = json!({ "lastDoneAt": get_time_days_ago(90), "distanceSinceDoneM": 900_000 });
    let reminder_id = owner.create_reminder(bike, fields).await;
    let expected_reminder = owner.sync_reminder(bike, reminder_id).await;
    let check_id = log_check(&owner, bike, reminder_id, 1).await;
    let current_values = owner.sync_reminder(bike, reminder_id).await;
    read_success(owner.put_reminder(bike, reminder_id, current_values).await);

    let payload = read_success(owner.remove_event(bike, check_id).await);

    assert_eq!(payload["reminders"][0], expected_reminder);
}

#[sqlx::test]
async fn current_date_truncated_to_milliseconds_changes_nothing(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let reminder_id = owner.create_reminder(bike, json!({})).await;
    let checked_at = "2025-03-01T20:00:00.123456Z";
    let check = json!({ "kind": "check", "reminderId": reminder_id, "at": checked_at });
    owner.log_event(bike, check).await;

    let fields = json!({ "lastDoneAt": "2025-03-01T20:00:00.123Z" });
    let payload = read_success(owner.put_reminder(bike, reminder_id, fields).await);

    assert_eq!(payload["reminders"][0]["lastDoneAt"], checked_at);
}

#[sqlx::test]
async fn last_done_date_before_latest_check_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let reminder_id = owner.create_reminder(bike, json!({})).await;
    log_check(&owner, bike, reminder_id, 1).await;
    let expected_bike = owner.sync_bike(bike).await;

    let fields = json!({ "label": "Front", "lastDoneAt": get_time_days_ago(2) });
    let response = owner.put_reminder(bike, reminder_id, fields).await;

    assert_error(&response, 409, "later_event_exists");
    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn disabled_limit_keeps_its_value(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let reminder_id = owner.create_reminder(bike, json!({})).await;

    let fields = json!({ "useDistance": false, "distanceM": null, "useTime": true, "days": 60 });
    let payload = read_success(owner.put_reminder(bike, reminder_id, fields).await);

    assert_eq!(payload["reminders"][0]["useDistance"], false);
    assert_eq!(payload["reminders"][0]["distanceM"], 1_000_000);
}

#[sqlx::test]
async fn reminder_requires_enabled_limit_with_value(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let cases = [
        ("useDistance", json!({ "useDistance": false })),
        ("distanceM", json!({ "distanceM": null })),
        ("days", json!({ "useTime": true })),
        ("days", json!({ "useTime": true, "days": 0 })),
    ];

    for (expected_field, fields) in cases {
        let response = owner.put_reminder(bike, Uuid::new_v4(), fields).await;
        assert_invalid_field(&response, expected_field);
    }

    assert_eq!(owner.sync_bike(bike).await["reminders"], json!([]));
}

#[sqlx::test]
async fn database_rejects_reminder_without_enabled_limit(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    owner.create_reminder(bike, json!({})).await;

    let result = sqlx::query("update reminders set use_distance = false")
        .execute(&app.state.pool)
        .await;

    let error = result.unwrap_err().into_database_error().unwrap();
    assert_eq!(error.constraint(), Some("at_least_one_limit"));
}

#[sqlx::test]
async fn check_of_deleted_reminder_is_accepted_and_readable(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let reminder_id = owner
        .create_reminder(bike, json!({ "label": "Front" }))
        .await;
    read_success(
        owner
            .delete(&bike.build_path(&format!("/reminders/{reminder_id}")))
            .await,
    );

    log_check(&owner, bike, reminder_id, 1).await;

    let payload = owner.sync_bike(bike).await;
    assert_eq!(payload["reminders"], json!([]));
    assert_eq!(payload["events"][0]["reminderType"], "tires");
    assert_eq!(payload["events"][0]["reminderLabel"], "Front");
}

#[sqlx::test]
async fn reminder_id_of_another_bike_conflicts(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let reminder_id = owner
        .create_reminder(owner.create_bike().await, json!({}))
        .await;
    let expected_account = owner.sync_account().await;

    let response = owner
        .put_reminder(bike, reminder_id, json!({ "label": "Front" }))
        .await;

    assert_error(&response, 409, "id_conflict");
    assert_eq!(owner.sync_account().await, expected_account);
}

#[sqlx::test]
async fn limit_of_1000_reminders_blocks_only_new_ones(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    sqlx::query(
        "insert into reminders (id, bike_id, type, use_distance, use_time, days)
         select gen_random_uuid(), $1, 'tires', false, true, 60 from generate_series(1, 999)",
    )
    .bind(bike.id)
    .execute(&app.state.pool)
    .await
    .unwrap();
    let reminder_id = owner.create_reminder(bike, json!({})).await;

    let creation = owner.put_reminder(bike, Uuid::new_v4(), json!({})).await;
    let edit = owner
        .put_reminder(bike, reminder_id, json!({ "label": "Front" }))
        .await;

    assert_error(&creation, 422, "limit_reached");
    edit.assert_status_ok();
}
