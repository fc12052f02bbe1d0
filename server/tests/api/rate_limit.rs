use axum::http::Method;
use axum_test::TestRequest;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_error};

/// Well above the burst size, because the limiter refills while a test runs.
const MAX_REQUEST_COUNT: u8 = 250;

/// Returns how many requests were accepted before the first 429, or `None` without one.
async fn count_accepted_requests(build_request: impl Fn(u8) -> TestRequest) -> Option<u8> {
    for index in 0..MAX_REQUEST_COUNT {
        let response = build_request(index).await;
        if response.status_code() == 429 {
            assert_error(&response, 429, "rate_limited");
            return Some(index);
        }
    }
    None
}

async fn is_limited(app: &TestApp, format_header: impl Fn(u8) -> String) -> bool {
    let build_request = |index| {
        app.server
            .get("/privacy")
            .add_header("x-forwarded-for", format_header(index))
    };
    count_accepted_requests(build_request).await.is_some()
}

fn create_proxied_app(pool: PgPool) -> TestApp {
    TestApp::with_variables(pool, &[("CLIENT_IP_HEADER", "X-Forwarded-For")])
}

#[sqlx::test]
async fn public_routes_allow_bursts_of_100(pool: PgPool) {
    for (method, path) in [
        (Method::GET, "/v1/auth/strava/start"),
        (Method::GET, "/v1/auth/strava/callback"),
        (Method::POST, "/v1/sessions"),
        (Method::GET, "/delete-account/callback"),
        (Method::GET, "/privacy"),
    ] {
        let app = TestApp::new(pool.clone());

        let accepted_count =
            count_accepted_requests(|_| app.server.method(method.clone(), path)).await;

        assert!(
            matches!(accepted_count, Some(100..)),
            "{path} accepted {accepted_count:?}"
        );
    }
}

#[sqlx::test]
async fn signed_in_requests_are_not_limited(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    assert_eq!(
        count_accepted_requests(|_| user.post("/v1/sync", json!({}))).await,
        None
    );
}

#[sqlx::test]
async fn health_is_not_limited(pool: PgPool) {
    let app = TestApp::new(pool);

    assert_eq!(
        count_accepted_requests(|_| app.server.get("/health")).await,
        None
    );
}

#[sqlx::test]
async fn forwarded_header_is_ignored_by_default(pool: PgPool) {
    assert!(is_limited(&TestApp::new(pool), |index| format!("192.0.2.{index}")).await);
}

#[sqlx::test]
async fn configured_header_separates_clients(pool: PgPool) {
    assert!(
        !is_limited(&create_proxied_app(pool), |index| format!(
            "192.0.2.{index}"
        ))
        .await
    );
}

#[sqlx::test]
async fn only_last_forwarded_address_is_trusted(pool: PgPool) {
    let format_header = |index| format!("192.0.2.{index}, 198.51.100.7");

    assert!(is_limited(&create_proxied_app(pool), format_header).await);
}

#[sqlx::test]
async fn ipv6_addresses_of_one_subnet_share_limit(pool: PgPool) {
    assert!(
        is_limited(&create_proxied_app(pool), |index| format!(
            "2001:db8::{index}"
        ))
        .await
    );
}
