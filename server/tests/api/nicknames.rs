use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_error, assert_invalid_field};

#[sqlx::test]
async fn nickname_replaces_previous_one(pool: PgPool) {
    let (_, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.set_nickname("bike", bike.id, "Blue one").await;

    helper.set_nickname("bike", bike.id, " Red one ").await;

    assert_eq!(
        helper.sync_account().await["nicknames"],
        json!([{ "targetType": "bike", "targetId": bike.id, "text": "Red one" }])
    );
}

#[sqlx::test]
async fn nickname_must_have_1_to_40_characters(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    owner.set_nickname("bike", bike.id, &"🚲".repeat(40)).await;
    for text in [" ".to_owned(), "🚲".repeat(41)] {
        assert_error(
            &owner.put_nickname("bike", bike.id, &text).await,
            422,
            "invalid_input",
        );
    }
}

#[sqlx::test]
async fn unknown_target_type_names_its_parameter(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let response = owner.put_nickname("chain", bike.chain_id, "Red one").await;

    assert_invalid_field(&response, "targetType");
}

#[sqlx::test]
async fn nickname_requires_visible_target(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let non_member = app.create_user("Kim").await;

    assert_error(
        &non_member.put_nickname("bike", bike.id, "Red one").await,
        403,
        "not_a_member",
    );
    assert_error(
        &non_member.put_nickname("user", owner.id, "Boss").await,
        404,
        "not_found",
    );
    assert_eq!(non_member.sync_account().await["nicknames"], json!([]));
}

#[sqlx::test]
async fn clearing_nickname_needs_no_visible_target(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.set_nickname("user", owner.id, "Boss").await;
    owner.revoke_helper(bike, &helper).await;

    let response = helper
        .delete(&format!("/v1/nicknames/user/{}", owner.id))
        .await;

    response.assert_status_no_content();
    assert_eq!(helper.sync_account().await["nicknames"], json!([]));
}

#[sqlx::test]
async fn clearing_nickname_keeps_that_of_other_user(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.set_nickname("bike", bike.id, "Red one").await;

    let response = owner
        .delete(&format!("/v1/nicknames/bike/{}", bike.id))
        .await;

    response.assert_status_no_content();
    assert_eq!(
        helper.sync_account().await["nicknames"][0]["text"],
        "Red one"
    );
}

#[sqlx::test]
async fn nickname_waiting_behind_bike_deletion_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, helper, bike) = app.create_shared_bike().await;
    let request = helper.put_nickname("bike", bike.id, "Red one");

    let response = app
        .send_during_transaction("delete from bikes", request)
        .await;

    assert_error(&response, 403, "not_a_member");
}
