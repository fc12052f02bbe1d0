use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, list_field, read_success};

#[sqlx::test]
async fn unchanged_sync_returns_ids_without_bikes(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let first = owner.sync_account().await;

    let second = owner.sync_changes(&first).await;

    assert_eq!(second["bikeIds"], json!([bike.id]));
    assert_eq!(second["bikes"], json!([]));
}

#[sqlx::test]
async fn sync_returns_only_changed_bike(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.create_bike().await;
    let first = owner.sync_account().await;
    let changed_bike = read_success(owner.post_event(bike, json!({ "kind": "wax" })).await);

    let second = owner.sync_changes(&first).await;

    assert_eq!(second["bikes"], json!([changed_bike]));
}

#[sqlx::test]
async fn unreadable_token_returns_every_bike(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let body = owner
        .sync_changes(&json!({ "syncToken": "not a token" }))
        .await;

    assert_eq!(list_field(&body["bikes"], "id"), json!([bike.id]));
}

#[sqlx::test]
async fn token_of_another_user_reveals_no_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let other_user = app.create_user("Kim").await;
    let first = owner.sync_account().await;
    owner.log_event(bike, json!({ "kind": "wax" })).await;

    let body = other_user.sync_changes(&first).await;

    assert_eq!(body["bikeIds"], json!([]));
    assert_eq!(body["bikes"], json!([]));
}

#[sqlx::test]
async fn notes_edit_marks_bike_as_changed(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let first = owner.sync_account().await;
    let edit = json!({ "id": Uuid::new_v4(), "text": "5 bar" });
    read_success(owner.put(&bike.build_path("/notes"), edit).await);

    let second = owner.sync_changes(&first).await;

    assert_eq!(list_field(&second["bikes"], "notes"), json!(["5 bar"]));
}
