use chrono::TimeDelta;
use futures_util::future::join_all;
use quietlink_server::strava::tokens::load_tokens;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

/// Stores an expired access token, and returns the count of token requests so far.
async fn expire_access_token(rider: &Rider) -> usize {
    rider.update_athlete(|athlete| athlete.token_lifetime = TimeDelta::zero());
    rider.grant_scope(FULL_SCOPE).await;
    rider.update_athlete(|athlete| athlete.token_lifetime = TimeDelta::hours(6));
    rider.app.strava.count_requests(TOKEN_PATH).await
}

async fn revoke_grant(rider: &Rider, revoke_status: u16) {
    let response = ResponseTemplate::new(revoke_status);
    let _guard = rider.app.strava.override_path(REVOKE_PATH, response);
    let state = &rider.app.api.state;
    let tokens = load_tokens(state, rider.user.id).await.unwrap().unwrap();
    state.strava.oauth.revoke_grant(&tokens).await;
}

#[sqlx::test]
async fn tokens_and_sign_in_codes_are_not_stored_in_plaintext(pool: PgPool) {
    let app = StravaApp::start(pool.clone()).await;
    let code = &app.approve_sign_in(ATHLETE_ID).await["code"];

    let rows: String = sqlx::query_scalar(
        "select concat(strava_connections, sign_in_codes) from strava_connections, sign_in_codes",
    )
    .fetch_one(&pool)
    .await
    .unwrap();

    for secret in ["access-", "refresh-", code] {
        assert!(!rows.contains(secret), "{rows} contains {secret}");
    }
}

#[sqlx::test]
async fn wrong_encryption_key_fails_job_and_keeps_tokens(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool.clone()).await;
    let other_key = "A".repeat(43) + "=";
    let variables = [("TOKEN_ENCRYPTION_KEY", other_key.as_str())];
    let misconfigured_app = StravaApp::start_with_variables(pool, &variables).await;

    rider.request_sync(json!({})).await;
    misconfigured_app.run_jobs().await;

    assert_eq!(misconfigured_app.strava.count_requests("/").await, 0);
    assert_eq!(rider.get_strava_state().await["status"], "unavailable");
    read_success(rider.user.get("/v1/strava/bikes").await);
}

#[sqlx::test]
async fn each_refresh_uses_latest_rotated_token(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let request_count = expire_access_token(&rider).await;
    rider.update_athlete(|athlete| athlete.token_lifetime = TimeDelta::zero());

    for _ in 0..3 {
        read_success(rider.user.get("/v1/strava/bikes").await);
    }

    assert_eq!(
        app.strava.count_requests(TOKEN_PATH).await,
        request_count + 3
    );
}

#[sqlx::test]
async fn concurrent_workers_and_requests_refresh_token_once(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let request_count = expire_access_token(&rider).await;
    rider.update_athlete(|athlete| athlete.token_delay = OVERLAP_DELAY);
    rider.request_sync(json!({})).await;
    rider.post_webhook_event(WEBHOOK_SECRET, json!({})).await;

    let list_bikes = async || read_success(rider.user.get("/v1/strava/bikes").await);
    tokio::join!(app.run_jobs(), app.run_jobs(), list_bikes(), list_bikes());

    assert_eq!(
        app.strava.count_requests(TOKEN_PATH).await,
        request_count + 1
    );
}

#[sqlx::test]
async fn rotated_token_survives_client_disconnect(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let request_count = expire_access_token(&rider).await;
    rider.update_athlete(|athlete| athlete.token_delay = OVERLAP_DELAY);

    // Drops the handler's future once Strava has rotated the token, as a disconnect does.
    let is_rotated = async || app.strava.count_requests(TOKEN_PATH).await > request_count;
    tokio::select! {
        biased;
        () = wait_until(is_rotated) => {}
        _ = rider.user.get("/v1/strava/bikes") => panic!("the request ended before the refresh"),
    }

    read_success(rider.user.get("/v1/strava/bikes").await);
}

#[sqlx::test]
async fn revocation_sends_refresh_token_with_basic_authentication(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;

    revoke_grant(&rider, 200).await;

    let request = &app.strava.list_requests(REVOKE_PATH).await[0];
    let expected_header = "Basic MTIzNDp0ZXN0LWNsaWVudC1zZWNyZXQ=";
    assert_eq!(request.headers["authorization"], expected_header);
    assert_eq!(parse_form(&request.body)["token"], "refresh-70012345-1");
    assert_eq!(app.strava.count_requests(DEAUTHORIZE_PATH).await, 0);
}

#[sqlx::test]
async fn failed_revocation_deauthorizes_with_refreshed_access_token(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    expire_access_token(&rider).await;

    revoke_grant(&rider, 503).await;

    let request = &app.strava.list_requests(DEAUTHORIZE_PATH).await[0];
    assert_eq!(
        parse_form(&request.body)["access_token"],
        "access-70012345-3"
    );
}

#[sqlx::test]
async fn stalled_refreshes_leave_connections_for_other_requests(pool: PgPool) {
    let (app, rider) = start_with_rider(pool.clone()).await;
    expire_access_token(&rider).await;
    // Holds the row lock, as a refresh does while it waits for Strava.
    let mut transaction = pool.begin().await.unwrap();
    let lock = sqlx::query("select from strava_connections for no key update");
    lock.execute(&mut *transaction).await.unwrap();
    let requests = (0..pool.options().get_max_connections())
        .map(|_| rider.user.get("/v1/strava/bikes").into_future());

    let (_, response) = tokio::join!(join_all(requests), async {
        app.api.wait_until_blocked().await;
        let bike = rider.user.create_bike().await;
        let response = rider.user.post_event(bike, json!({ "kind": "wax" })).await;
        transaction.commit().await.unwrap();
        response
    });

    response.assert_status_ok();
}
