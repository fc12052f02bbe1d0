use sqlx::PgPool;

use crate::support::{TestApp, assert_error};

#[sqlx::test]
async fn health_succeeds_when_database_answers(pool: PgPool) {
    TestApp::new(pool)
        .server
        .get("/health")
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn health_fails_when_database_is_unreachable(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    pool.close().await;

    assert_error(&app.server.get("/health").await, 503, "unavailable");
}
