use chrono::{DateTime, Utc};
use quietlink_server::models::Mute;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestBike, TestUser, assert_error, find_by_id, parse_value};

async fn sync_mutes(user: &TestUser) -> Vec<Mute> {
    parse_value(&user.sync_account().await["mutes"])
}

/// Decides as a phone does, from one sync, whether a flag arrived during a mute.
async fn is_flag_muted(user: &TestUser, bike: TestBike, flag_id: Uuid) -> bool {
    let flags = &user.sync_bike(bike).await["flags"];
    let received_at: DateTime<Utc> = parse_value(&find_by_id(flags, flag_id)["receivedAt"]);
    let mutes = sync_mutes(user).await;
    mutes
        .iter()
        .any(|mute| (mute.since..=mute.ended_at.unwrap()).contains(&received_at))
}

#[sqlx::test]
async fn repeated_mute_changes_nothing(pool: PgPool) {
    let (owner, helper, _) = TestApp::new(pool).create_shared_bike().await;
    helper.mute_user(&owner).await;
    let expected_account = helper.sync_account().await;

    helper.mute_user(&owner).await;

    assert_eq!(helper.sync_account().await, expected_account);
}

#[sqlx::test]
async fn repeated_unmute_changes_nothing(pool: PgPool) {
    let (owner, helper, _) = TestApp::new(pool).create_shared_bike().await;
    helper.mute_user(&owner).await;
    helper.unmute_user(&owner).await;
    let expected_account = helper.sync_account().await;

    helper.unmute_user(&owner).await;

    assert_eq!(helper.sync_account().await, expected_account);
}

#[sqlx::test]
async fn mute_requires_shared_bike(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    owner.revoke_helper(bike, &helper).await;

    assert_error(&helper.put_mute(&owner).await, 404, "not_found");
    assert_eq!(helper.sync_account().await["mutes"], json!([]));
}

#[sqlx::test]
async fn user_cannot_mute_themselves(pool: PgPool) {
    let (owner, _) = TestApp::new(pool).create_owner_and_bike().await;

    assert_error(&owner.put_mute(&owner).await, 404, "not_found");
}

#[sqlx::test]
async fn unmute_needs_no_shared_bike(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.mute_user(&owner).await;
    owner.revoke_helper(bike, &helper).await;

    helper.unmute_user(&owner).await;

    assert!(sync_mutes(&helper).await[0].ended_at.is_some());
}

#[sqlx::test]
async fn repeated_toggling_keeps_one_mute(pool: PgPool) {
    let (owner, helper, _) = TestApp::new(pool).create_shared_bike().await;

    for _ in 0..3 {
        helper.mute_user(&owner).await;
        helper.unmute_user(&owner).await;
    }

    assert_eq!(sync_mutes(&helper).await.len(), 1);
}

#[sqlx::test]
async fn two_mutes_cover_their_flags_and_none_between(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;

    helper.mute_user(&owner).await;
    let first_muted_id = owner.create_flag(bike, "First mute").await;
    helper.unmute_user(&owner).await;
    let unmuted_id = owner.create_flag(bike, "Between").await;
    helper.mute_user(&owner).await;
    let second_muted_id = owner.create_flag(bike, "Second mute").await;
    helper.unmute_user(&owner).await;

    assert!(is_flag_muted(&helper, bike, first_muted_id).await);
    assert!(!is_flag_muted(&helper, bike, unmuted_id).await);
    assert!(is_flag_muted(&helper, bike, second_muted_id).await);
}

#[sqlx::test]
async fn muting_owner_suppresses_push_for_anyone_on_their_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, bike) = app.create_shared_bike().await;
    let other_helper = app.create_helper(bike, "Kim").await;
    helper.mute_user(&owner).await;

    let recipients = app
        .record_push_recipients(other_helper.create_flag(bike, "Creak"))
        .await;

    assert_eq!(recipients, [owner.id, other_helper.id].into());
}

#[sqlx::test]
async fn muting_helper_suppresses_push_for_their_actions(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, bike) = app.create_shared_bike().await;
    owner.mute_user(&helper).await;

    let recipients = app
        .record_push_recipients(helper.create_flag(bike, "Creak"))
        .await;

    assert_eq!(recipients, [helper.id].into());
}

#[sqlx::test]
async fn mute_ignores_other_user_with_same_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, first_sam, bike) = app.create_shared_bike().await;
    let second_sam = app.create_helper(bike, "Sam").await;
    owner.mute_user(&first_sam).await;

    let recipients = app
        .record_push_recipients(second_sam.create_flag(bike, "Creak"))
        .await;

    assert!(recipients.contains(&owner.id));
}

#[sqlx::test]
async fn unmute_resumes_push(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, bike) = app.create_shared_bike().await;
    helper.mute_user(&owner).await;
    helper.unmute_user(&owner).await;

    let recipients = app
        .record_push_recipients(owner.create_flag(bike, "Creak"))
        .await;

    assert!(recipients.contains(&helper.id));
}

#[sqlx::test]
async fn mute_waiting_behind_account_deletion_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, _) = app.create_shared_bike().await;
    let deletion = "update bikes set revision = revision + 1;
        delete from users where display_name = 'Sam'";

    let response = app
        .send_during_transaction(deletion, owner.put_mute(&helper))
        .await;

    assert_error(&response, 404, "not_found");
}
