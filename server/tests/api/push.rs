use axum::http::header::SEC_WEBSOCKET_PROTOCOL;
use axum_test::{TestRequest, TestWebSocket, WsMessage};
use quietlink_server::push::start_listener;
use serde_json::json;
use sqlx::{PgPool, postgres::PgPoolOptions};
use tokio_util::task::AbortOnDropHandle;

use crate::support::{TestApp, TestUser, assert_error};

/// Uses a pool of its own, because all test pools share one connection limit.
async fn start_test_listener(app: &TestApp) -> AbortOnDropHandle<()> {
    let options = (*app.state.pool.connect_options()).clone();
    let pool = PgPoolOptions::new().connect_lazy_with(options);
    start_listener(pool, app.state.push_sockets.clone())
        .await
        .unwrap()
}

fn request_socket(app: &TestApp, subprotocols: &str) -> TestRequest {
    app.server
        .get_websocket("/v1/push")
        .add_header(SEC_WEBSOCKET_PROTOCOL, subprotocols)
}

async fn open_socket(app: &TestApp, user: &TestUser) -> TestWebSocket {
    let response = request_socket(app, &format!("quietlink, {}", user.token)).await;
    response.assert_header(SEC_WEBSOCKET_PROTOCOL, "quietlink");
    response.into_websocket().await
}

async fn assert_socket_closes(socket: &mut TestWebSocket) {
    let message = socket.receive_message().await;
    assert!(matches!(message, WsMessage::Close(_)), "got {message:?}");
}

#[sqlx::test]
async fn push_reaches_socket_on_another_server_instance(pool: PgPool) {
    let (writing_app, socket_app) = (TestApp::new(pool.clone()), TestApp::new(pool));
    let (owner, helper, bike) = writing_app.create_shared_bike().await;
    let _listener = start_test_listener(&socket_app).await;
    let mut socket = open_socket(&socket_app, &owner).await;

    helper.log_event(bike, json!({ "kind": "wax" })).await;

    socket
        .assert_receive_json(&json!({ "bikeId": bike.id }))
        .await;
}

#[sqlx::test]
async fn socket_receives_only_own_user_messages(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Kim").await;
    let _listener = start_test_listener(&app).await;
    let mut socket = open_socket(&app, &user).await;

    app.create_owner_and_bike().await;
    let own_bike = user.create_bike().await;

    socket
        .assert_receive_json(&json!({ "bikeId": own_bike.id }))
        .await;
}

#[sqlx::test]
async fn socket_requires_session_of_existing_user(pool: PgPool) {
    let app = TestApp::new(pool);
    let deleted_user = app.create_user("Alex").await;
    deleted_user
        .delete("/v1/me")
        .await
        .assert_status_no_content();

    for (subprotocols, expected_code) in [
        ("quietlink", "unauthorized"),
        ("quietlink, forged", "unauthorized"),
        (
            &format!("quietlink, {}", deleted_user.token),
            "account_deleted",
        ),
    ] {
        assert_error(
            &request_socket(&app, subprotocols).await,
            401,
            expected_code,
        );
    }
}

#[sqlx::test]
async fn eleventh_socket_closes_oldest(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Alex").await;
    let mut sockets = Vec::new();

    for _ in 0..11 {
        sockets.push(open_socket(&app, &user).await);
    }

    assert_socket_closes(&mut sockets[0]).await;
}

#[sqlx::test]
async fn listener_closes_sockets_and_resumes_after_losing_database(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Alex").await;
    let _listener = start_test_listener(&app).await;
    let mut previous_socket = open_socket(&app, &user).await;

    app.execute_sql(
        "select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and query like 'LISTEN%'",
    )
    .await;

    assert_socket_closes(&mut previous_socket).await;
    let mut socket = open_socket(&app, &user).await;
    let bike = user.create_bike().await;
    socket
        .assert_receive_json(&json!({ "bikeId": bike.id }))
        .await;
}

#[sqlx::test]
async fn shutdown_closes_sockets(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut socket = open_socket(&app, &app.create_user("Alex").await).await;

    app.state.push_sockets.drain_sockets().await;

    assert_socket_closes(&mut socket).await;
}

#[sqlx::test]
async fn revoked_helper_receives_push_for_revocation(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, bike) = app.create_shared_bike().await;

    let recipients = app
        .record_push_recipients(owner.revoke_helper(bike, &helper))
        .await;

    assert_eq!(recipients, [owner.id, helper.id].into());
}

#[sqlx::test]
async fn revoked_helper_receives_no_later_push(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, bike) = app.create_shared_bike().await;
    owner.revoke_helper(bike, &helper).await;

    let recipients = app
        .record_push_recipients(owner.create_flag(bike, "Creak"))
        .await;

    assert_eq!(recipients, [owner.id].into());
}
