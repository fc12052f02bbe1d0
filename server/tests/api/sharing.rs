use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_error, find_by_id, read_success};

#[sqlx::test]
async fn regenerated_code_replaces_its_predecessor(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let invitee = app.create_user("Sam").await;
    let previous_code = owner.get_share_code(bike).await;

    let body = read_success(owner.post(&bike.build_path("/share-code"), json!({})).await);

    assert_error(
        &invitee.post_join(&previous_code).await,
        404,
        "invalid_share_code",
    );
    invitee
        .post_join(body["shareCode"].as_str().unwrap())
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn revocation_removes_bike_from_next_sync(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;

    owner.revoke_helper(bike, &helper).await;

    assert_eq!(helper.sync_account().await["bikeIds"], json!([]));
}

#[sqlx::test]
async fn revocation_returns_updated_bike(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;

    let body = read_success(owner.delete_member(bike, &helper).await);

    assert_eq!(body["members"].as_array().unwrap().len(), 1);
    assert_eq!(body, owner.sync_bike(bike).await);
}

#[sqlx::test]
async fn revoked_helper_cannot_rejoin_with_previous_code(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let previous_code = owner.get_share_code(bike).await;

    owner.revoke_helper(bike, &helper).await;

    assert_error(
        &helper.post_join(&previous_code).await,
        404,
        "invalid_share_code",
    );
}

#[sqlx::test]
async fn revoked_helper_can_rejoin_with_new_code(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    owner.revoke_helper(bike, &helper).await;

    read_success(helper.post_join(&owner.get_share_code(bike).await).await);

    assert_eq!(helper.sync_account().await["bikeIds"], json!([bike.id]));
}

#[sqlx::test]
async fn revoked_helper_entries_keep_their_name(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.log_event(bike, json!({ "kind": "wax" })).await;

    owner.revoke_helper(bike, &helper).await;

    assert_eq!(owner.sync_bike(bike).await["events"][0]["actorName"], "Sam");
}

#[sqlx::test]
async fn helper_can_leave(pool: PgPool) {
    let (_, helper, bike) = TestApp::new(pool).create_shared_bike().await;

    helper
        .delete_member(bike, &helper)
        .await
        .assert_status_no_content();

    assert_eq!(helper.sync_account().await["bikeIds"], json!([]));
}

#[sqlx::test]
async fn leaving_keeps_share_code(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let expected_code = owner.get_share_code(bike).await;

    helper
        .delete_member(bike, &helper)
        .await
        .assert_status_no_content();

    assert_eq!(owner.get_share_code(bike).await, expected_code);
}

#[sqlx::test]
async fn revoking_helper_who_already_left_replaces_code(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let previous_code = owner.get_share_code(bike).await;
    helper
        .delete_member(bike, &helper)
        .await
        .assert_status_no_content();

    owner.revoke_helper(bike, &helper).await;

    assert_ne!(owner.get_share_code(bike).await, previous_code);
}

#[sqlx::test]
async fn owner_cannot_leave(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    assert_error(
        &owner.delete_member(bike, &owner).await,
        422,
        "invalid_input",
    );
    assert_eq!(owner.sync_account().await["bikeIds"], json!([bike.id]));
}

#[sqlx::test]
async fn revocation_keeps_other_member_with_same_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, first_sam, bike) = app.create_shared_bike().await;
    let second_sam = app.create_helper(bike, "Sam").await;

    owner.revoke_helper(bike, &first_sam).await;

    assert_eq!(
        owner.sync_bike(bike).await["members"][1]["userId"],
        json!(second_sam.id)
    );
}

#[sqlx::test]
async fn timeline_separates_members_with_same_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, first_sam, bike) = app.create_shared_bike().await;
    let second_sam = app.create_helper(bike, "Sam").await;

    let first_id = first_sam.create_flag(bike, "Creak").await;
    let second_id = second_sam.create_flag(bike, "Creak").await;

    let events = &owner.sync_bike(bike).await["events"];
    assert_eq!(find_by_id(events, first_id)["actorId"], json!(first_sam.id));
    assert_eq!(
        find_by_id(events, second_id)["actorId"],
        json!(second_sam.id)
    );
}
