use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestBike, TestUser, assert_invalid_field, read_success};

async fn save_notes(user: &TestUser, bike: TestBike, edit_id: Uuid, text: &str) -> Value {
    let body = json!({ "id": edit_id, "text": text });
    read_success(user.put(&bike.build_path("/notes"), body).await)
}

#[sqlx::test]
async fn later_edit_wins_and_keeps_replaced_text(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    save_notes(&owner, bike, Uuid::new_v4(), "5 bar").await;

    save_notes(&helper, bike, Uuid::new_v4(), "4 bar").await;

    let payload = owner.sync_bike(bike).await;
    assert_eq!(payload["notes"], "4 bar");
    assert_eq!(payload["previousNotes"], "5 bar");
    assert_eq!(payload["notesEditedByName"], "Sam");
}

#[sqlx::test]
async fn retried_edit_does_not_replace_newer_text(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let edit_id = Uuid::new_v4();
    save_notes(&owner, bike, edit_id, "5 bar").await;
    let expected_bike = save_notes(&owner, bike, Uuid::new_v4(), "4 bar").await;

    assert_eq!(
        save_notes(&owner, bike, edit_id, "5 bar").await,
        expected_bike
    );
}

#[sqlx::test]
async fn identical_text_keeps_previous_notes(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    save_notes(&owner, bike, Uuid::new_v4(), "5 bar").await;
    save_notes(&owner, bike, Uuid::new_v4(), "").await;

    let payload = save_notes(&owner, bike, Uuid::new_v4(), "").await;

    assert_eq!(payload["previousNotes"], "5 bar");
}

#[sqlx::test]
async fn notes_keep_surrounding_whitespace(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let payload = save_notes(&owner, bike, Uuid::new_v4(), "  5 bar\n").await;

    assert_eq!(payload["notes"], "  5 bar\n");
}

#[sqlx::test]
async fn notes_hold_at_most_4000_characters(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = save_notes(&owner, bike, Uuid::new_v4(), &"é".repeat(4000)).await;

    let body = json!({ "id": Uuid::new_v4(), "text": "é".repeat(4001) });
    let response = owner.put(&bike.build_path("/notes"), body).await;

    assert_invalid_field(&response, "text");
    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}
