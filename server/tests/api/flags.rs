use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, assert_error, get_time_days_ago, list_field, read_success};

#[sqlx::test]
async fn retried_flag_is_stored_once_with_its_own_time(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let at = get_time_days_ago(1);
    let body = json!({ "id": Uuid::new_v4(), "text": "Creaks", "at": at });

    let first = read_success(owner.post(&bike.build_path("/flags"), body.clone()).await);
    let retry = read_success(owner.post(&bike.build_path("/flags"), body).await);

    assert_eq!(list_field(&retry["flags"], "at"), json!([at]));
    assert_eq!(retry, first);
}

#[sqlx::test]
async fn resolve_closes_flag_and_copies_its_text(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(bike, "Creaks").await;

    let payload = read_success(owner.post_resolve(bike, flag_id, Uuid::new_v4()).await);

    assert_eq!(payload["flags"], json!([]));
    assert_eq!(payload["events"][0]["kind"], "resolve");
    assert_eq!(payload["events"][0]["note"], "Creaks");
}

#[sqlx::test]
async fn removing_resolve_reopens_flag(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(bike, "Creaks").await;
    let resolve_id = Uuid::new_v4();
    read_success(owner.post_resolve(bike, flag_id, resolve_id).await);

    let payload = read_success(owner.remove_event(bike, resolve_id).await);

    assert_eq!(list_field(&payload["flags"], "id"), json!([flag_id]));
}

#[sqlx::test]
async fn second_resolve_changes_nothing(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(bike, "Creaks").await;
    let expected_bike = read_success(owner.post_resolve(bike, flag_id, Uuid::new_v4()).await);

    let response = owner.post_resolve(bike, flag_id, Uuid::new_v4()).await;

    assert_eq!(read_success(response), expected_bike);
}

#[sqlx::test]
async fn retried_second_resolve_leaves_reopened_flag_open(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(bike, "Creaks").await;
    let (first_id, second_id) = (Uuid::new_v4(), Uuid::new_v4());
    read_success(owner.post_resolve(bike, flag_id, first_id).await);
    read_success(owner.post_resolve(bike, flag_id, second_id).await);
    read_success(owner.remove_event(bike, first_id).await);

    let payload = read_success(owner.post_resolve(bike, flag_id, second_id).await);

    assert_eq!(list_field(&payload["flags"], "id"), json!([flag_id]));
}

#[sqlx::test]
async fn resolve_of_removed_flag_changes_nothing(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(bike, "Creaks").await;
    let expected_bike = read_success(owner.remove_event(bike, flag_id).await);

    let response = owner.post_resolve(bike, flag_id, Uuid::new_v4()).await;

    assert_eq!(read_success(response), expected_bike);
}

#[sqlx::test]
async fn removing_flag_removes_its_resolve(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(bike, "Creaks").await;
    read_success(owner.post_resolve(bike, flag_id, Uuid::new_v4()).await);

    let payload = read_success(owner.remove_event(bike, flag_id).await);

    assert_eq!(payload["events"], json!([]));
}

#[sqlx::test]
async fn flag_arriving_after_its_removal_is_discarded(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = Uuid::new_v4();
    let expected_bike = read_success(owner.remove_event(bike, flag_id).await);

    let body = json!({ "id": flag_id, "text": "Creaks", "at": Utc::now() });
    let response = owner.post(&bike.build_path("/flags"), body).await;

    assert_eq!(read_success(response), expected_bike);
}

#[sqlx::test]
async fn flag_of_another_bike_is_not_found(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let flag_id = owner.create_flag(owner.create_bike().await, "Creaks").await;
    let expected_account = owner.sync_account().await;

    let response = owner.post_resolve(bike, flag_id, Uuid::new_v4()).await;

    assert_error(&response, 404, "not_found");
    assert_eq!(owner.sync_account().await, expected_account);
}
