use std::{future::pending, time::Duration};

use axum::{Router, routing::get};
use axum_test::TestServer;
use quietlink_server::http::add_middleware;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_error};

#[tokio::test]
async fn request_timeout_answers_in_json() {
    let router = Router::new().route("/", get(pending::<()>));
    let server = TestServer::new(add_middleware(router, Duration::ZERO));

    assert_error(&server.get("/").await, 503, "unavailable");
}

#[tokio::test]
async fn handler_panic_answers_in_json() {
    let router = Router::new().route("/", get(async || -> () { panic!("handler fault") }));
    let server = TestServer::new(add_middleware(router, Duration::MAX));

    assert_error(&server.get("/").await, 500, "internal");
}

#[sqlx::test]
async fn database_connection_failure_is_unavailable(pool: PgPool) {
    let user = TestApp::new(pool.clone()).create_user("Alex").await;
    pool.close().await;

    assert_error(&user.post("/v1/sync", json!({})).await, 503, "unavailable");
}

#[tokio::test]
async fn only_body_larger_than_one_packet_is_compressed() {
    for (body_bytes, is_compression_expected) in [(1000, false), (2000, true)] {
        let router = Router::new().route("/", get(async move || "a".repeat(body_bytes)));
        let server = TestServer::new(add_middleware(router, Duration::MAX));

        let response = server.get("/").add_header("accept-encoding", "gzip").await;

        assert_eq!(
            response.contains_header("content-encoding"),
            is_compression_expected
        );
    }
}
