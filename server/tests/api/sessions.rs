use chrono::{TimeDelta, Utc};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestUser, assert_error};

async fn create_user_with_token_age(app: &TestApp, age: TimeDelta) -> TestUser {
    let user = app.create_user("Alex").await;
    let token = app
        .state
        .session_keys
        .issue_token(user.id, Utc::now() - age)
        .unwrap();
    TestUser { token, ..user }
}

#[sqlx::test]
async fn request_without_token_is_unauthorized(pool: PgPool) {
    let app = TestApp::new(pool);

    assert_error(
        &app.server.post("/v1/sync").json(&json!({})).await,
        401,
        "unauthorized",
    );
}

#[sqlx::test]
async fn token_expires_after_90_days(pool: PgPool) {
    let user = create_user_with_token_age(&TestApp::new(pool), TimeDelta::days(91)).await;

    assert_error(&user.post("/v1/sync", json!({})).await, 401, "unauthorized");
}

#[sqlx::test]
async fn sync_renews_old_token_for_90_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = create_user_with_token_age(&app, TimeDelta::days(89)).await;

    let body = user.sync_account().await;

    let claims = app
        .state
        .session_keys
        .verify_token(body["renewedToken"].as_str().unwrap());
    assert!(claims.unwrap().expires_at > Utc::now() + TimeDelta::days(89));
}

#[sqlx::test]
async fn sync_keeps_new_token(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    assert!(user.sync_account().await["renewedToken"].is_null());
}
