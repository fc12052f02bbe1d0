use axum_test::TestRequest;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, assert_error, read_success};

const SHARE_CODE: &str = "K7M4QX";
const WRONG_CODE: &str = "ZZZZZZ";

/// Returns the owner of a bike with `SHARE_CODE`, and a user who has not joined it.
async fn create_owner_and_invitee(app: &TestApp) -> (TestUser, TestUser) {
    let (owner, _) = app.create_owner_and_bike().await;
    app.execute_sql("update bikes set share_code = 'K7M4QX'")
        .await;
    (owner, app.create_user("Sam").await)
}

fn post_preview(user: &TestUser, code: &str) -> TestRequest {
    user.post("/v1/join/preview", json!({ "code": code }))
}

async fn send_ten_wrong_codes(user: &TestUser) {
    for _ in 0..5 {
        assert_error(
            &post_preview(user, WRONG_CODE).await,
            404,
            "invalid_share_code",
        );
        assert_error(&user.post_join(WRONG_CODE).await, 404, "invalid_share_code");
    }
}

#[sqlx::test]
async fn preview_reveals_only_two_names(pool: PgPool) {
    let (_, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;

    let preview = read_success(post_preview(&invitee, SHARE_CODE).await);

    assert_eq!(
        preview,
        json!({ "bikeName": "Road Bike", "ownerName": "Alex" })
    );
}

#[sqlx::test]
async fn preview_writes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, invitee) = create_owner_and_invitee(&app).await;
    let expected_rows = app.dump_database().await;

    read_success(post_preview(&invitee, SHARE_CODE).await);

    assert_eq!(app.dump_database().await, expected_rows);
}

#[sqlx::test]
async fn typed_code_joins_as_helper(pool: PgPool) {
    let (_, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;

    let bike = read_success(invitee.post_join(" k7m-4qx ").await);

    assert_eq!(bike["role"], "helper");
    assert_eq!(invitee.sync_account().await["bikes"], json!([bike]));
}

#[sqlx::test]
async fn owner_next_sync_lists_new_member(pool: PgPool) {
    let (owner, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;
    let previous_sync = owner.sync_account().await;

    read_success(invitee.post_join(SHARE_CODE).await);

    let changes = owner.sync_changes(&previous_sync).await;
    assert_eq!(changes["bikes"][0]["members"][1]["displayName"], "Sam");
}

#[sqlx::test]
async fn preview_reports_own_bike(pool: PgPool) {
    let (owner, _) = create_owner_and_invitee(&TestApp::new(pool)).await;

    assert_error(&post_preview(&owner, SHARE_CODE).await, 409, "own_bike");
}

#[sqlx::test]
async fn preview_reports_joined_bike(pool: PgPool) {
    let (_, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;
    read_success(invitee.post_join(SHARE_CODE).await);

    let response = post_preview(&invitee, SHARE_CODE).await;

    assert_error(&response, 409, "already_member");
}

#[sqlx::test]
async fn join_by_member_returns_bike_and_writes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, invitee) = create_owner_and_invitee(&app).await;
    read_success(invitee.post_join(SHARE_CODE).await);
    let expected_rows = app.dump_database().await;

    for (member, expected_role) in [(owner, "owner"), (invitee, "helper")] {
        let bike = read_success(member.post_join(SHARE_CODE).await);
        assert_eq!(bike["role"], expected_role);
    }

    assert_eq!(app.dump_database().await, expected_rows);
}

#[sqlx::test]
async fn malformed_code_matches_no_bike(pool: PgPool) {
    let (_, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;

    for code in ["-", "K7M4Q", "K7M4QXX", "K7M%", "🚲"] {
        assert_error(&invitee.post_join(code).await, 404, "invalid_share_code");
    }
}

#[sqlx::test]
async fn ten_wrong_codes_block_correct_code(pool: PgPool) {
    let (_, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;

    send_ten_wrong_codes(&invitee).await;

    assert_error(
        &post_preview(&invitee, SHARE_CODE).await,
        429,
        "too_many_attempts",
    );
    assert_error(
        &invitee.post_join(SHARE_CODE).await,
        429,
        "too_many_attempts",
    );
}

#[sqlx::test]
async fn attempt_limit_applies_per_user(pool: PgPool) {
    let (owner, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;

    send_ten_wrong_codes(&owner).await;

    invitee.post_join(SHARE_CODE).await.assert_status_ok();
}

#[sqlx::test]
async fn attempt_limit_ends_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, invitee) = create_owner_and_invitee(&app).await;
    send_ten_wrong_codes(&invitee).await;

    app.execute_sql("update failed_join_attempts set expires_at = expires_at - interval '15 min'")
        .await;

    invitee.post_join(SHARE_CODE).await.assert_status_ok();
}

#[sqlx::test]
async fn concurrent_attempts_cannot_exceed_limit(pool: PgPool) {
    let (_, invitee) = create_owner_and_invitee(&TestApp::new(pool)).await;

    let responses = join_all((0..30).map(|_| invitee.post_join(WRONG_CODE).into_future())).await;

    let count_status = |status: u16| {
        responses
            .iter()
            .filter(|response| response.status_code() == status)
            .count()
    };
    assert_eq!((count_status(404), count_status(429)), (10, 20));
}

#[sqlx::test]
async fn join_waiting_behind_code_replacement_fails(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, invitee) = create_owner_and_invitee(&app).await;
    let replacement = "update bikes set share_code = 'NEWONE'";

    let response = app
        .send_during_transaction(replacement, invitee.post_join(SHARE_CODE))
        .await;

    assert_error(&response, 404, "invalid_share_code");
}

#[sqlx::test]
async fn account_with_500_bikes_cannot_join(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, invitee) = create_owner_and_invitee(&app).await;
    app.insert_bikes(&invitee, 500).await;

    assert_error(&invitee.post_join(SHARE_CODE).await, 422, "limit_reached");
}
