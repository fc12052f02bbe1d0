//! A test binary of its own, because it installs the global log subscriber and panic hook.

use std::{sync::Once, time::Duration};

use axum::{Router, http::Uri, routing::post};
use axum_test::TestServer;
use quietlink_server::{
    crash_reports::{build_client_options, build_tracing_layer},
    http::{add_middleware, error::ApiError},
};
use sentry::{protocol::Event, test::with_captured_events_options};
use tracing_subscriber::prelude::*;

/// Returns the events that `handler` causes, for a request with "private" in every part.
fn capture_events(handler: fn(String) -> ApiError) -> Vec<Event<'static>> {
    static LOGGING: Once = Once::new();
    LOGGING.call_once(|| {
        tracing_subscriber::registry()
            .with(build_tracing_layer())
            .init()
    });
    let route = post(async move |uri: Uri, body: String| handler(format!("{uri} {body}")));
    let router = add_middleware(Router::new().route("/hooks/{secret}", route), Duration::MAX);
    let runtime = tokio::runtime::Builder::new_current_thread()
        .enable_all()
        .build()
        .unwrap();
    let send_request = async {
        TestServer::new(router)
            .post("/hooks/private-secret?code=private-code")
            .authorization_bearer("private-token")
            .text("private-note")
            .await;
    };
    let options = sentry::apply_defaults(build_client_options(None));
    with_captured_events_options(|| runtime.block_on(send_request), options)
}

#[track_caller]
fn assert_one_event_without_user_data(events: &[Event]) {
    let json = serde_json::to_string(events).unwrap();
    assert_eq!(events.len(), 1, "events: {json}");
    assert!(!json.contains("private-"), "events: {json}");
}

#[test]
fn error_report_names_route_template() {
    let events = capture_events(|request| anyhow::anyhow!(request).into());

    assert_eq!(events[0].transaction.as_deref(), Some("/hooks/{secret}"));
}

#[test]
fn error_report_holds_no_user_data() {
    assert_one_event_without_user_data(&capture_events(|request| anyhow::anyhow!(request).into()));
}

#[test]
fn panic_report_holds_no_user_data() {
    assert_one_event_without_user_data(&capture_events(|request| panic!("{request}")));
}

#[test]
fn panic_report_has_stack_trace() {
    let events = capture_events(|request| panic!("{request}"));

    assert!(events[0].exception[0].stacktrace.is_some());
}

#[test]
fn invalid_input_is_not_reported() {
    assert!(capture_events(ApiError::invalid_input).is_empty());
}

#[test]
fn client_is_disabled_without_dsn() {
    let options = build_client_options(None).transport(sentry::test::TestTransport::new());

    assert!(!sentry::Client::from(options).is_enabled());
}
