use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_error, read_success};

#[sqlx::test]
async fn unit_change_is_stored_on_account(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    let body = read_success(user.patch("/v1/me", json!({ "unit": "mi" })).await);

    assert_eq!(body["unit"], "mi");
    assert_eq!(user.sync_account().await["user"], body);
}

#[sqlx::test]
async fn unknown_unit_is_rejected(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    assert_error(
        &user.patch("/v1/me", json!({ "unit": "yd" })).await,
        422,
        "invalid_input",
    );
}
