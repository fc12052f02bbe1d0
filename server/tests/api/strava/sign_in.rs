use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

#[sqlx::test]
async fn start_redirects_to_consent_page(pool: PgPool) {
    let app = StravaApp::start(pool).await;

    let response = app.start_sign_in("quietlink://auth").await;

    let query = read_redirect_query(&response);
    assert_eq!(read_redirect_url(&response).path(), "/oauth/authorize");
    assert_eq!(query["client_id"], "1234");
    assert_eq!(query["response_type"], "code");
    assert_eq!(query["scope"], "read,profile:read_all,activity:read_all");
    assert_eq!(query["approval_prompt"], "auto");
    assert_eq!(
        query["redirect_uri"],
        "http://127.0.0.1/v1/auth/strava/callback"
    );
}

#[sqlx::test]
async fn force_consent_forces_approval_prompt(pool: PgPool) {
    let app = StravaApp::start(pool).await;

    let request = app.start_sign_in("quietlink://auth");
    let response = request.add_query_param("forceConsent", true).await;

    assert_eq!(read_redirect_query(&response)["approval_prompt"], "force");
}

#[sqlx::test]
async fn start_refuses_redirect_uri_outside_allow_list(pool: PgPool) {
    let app = StravaApp::start(pool).await;

    for uri in [
        "other://auth",
        "quietlink://auth.example",
        "quietlink://auth/x",
        "auth",
    ] {
        assert_error(&app.start_sign_in(uri).await, 422, "invalid_input");
    }
}

#[sqlx::test]
async fn start_refuses_malformed_code_challenge(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let path = "/v1/auth/strava/start?redirectUri=quietlink://auth&codeChallenge=abcd";

    assert_error(&app.api.server.get(path).await, 422, "invalid_input");
}

#[sqlx::test]
async fn first_sign_in_creates_user_from_profile(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let athlete_id = (1 << 53) + 1;
    app.strava.update_athlete(athlete_id, |athlete| {
        athlete.profile["measurement_preference"] = json!("feet");
    });

    let rider = app.sign_in_athlete(athlete_id).await;

    let user = &rider.user.sync_account().await["user"];
    assert_eq!(user["stravaAthleteId"], "9007199254740993");
    assert_eq!(user["displayName"], "Mira Holt");
    assert_eq!(user["unit"], "mi");
}

#[sqlx::test]
async fn only_first_session_is_new_user(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    app.approve_sign_in(ATHLETE_ID).await;

    let first = app.create_session(ATHLETE_ID).await;
    let second = app.create_session(ATHLETE_ID).await;

    assert_eq!(first["isNewUser"], true);
    assert_eq!(second["isNewUser"], false);
    assert_eq!(first["userId"], second["userId"]);
}

#[sqlx::test]
async fn later_sign_in_keeps_unit(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    rider.update_athlete(|athlete| athlete.profile["measurement_preference"] = json!("feet"));

    app.create_session(ATHLETE_ID).await;

    assert_eq!(rider.user.sync_account().await["user"]["unit"], "km");
}

#[sqlx::test]
async fn sign_in_succeeds_when_profile_read_fails(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let response = ResponseTemplate::new(429);
    let _guard = app.strava.override_path(ATHLETE_PATH, response);

    let rider = app.sign_in_athlete(ATHLETE_ID).await;

    assert_eq!(rider.user.sync_account().await["user"]["unit"], "km");
}

#[sqlx::test]
async fn minimal_token_response_uses_redirect_scope_and_default_name(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let response = build_success(json!({
        "token_type": "Bearer", "expires_in": 21_600, "athlete": { "id": ATHLETE_ID },
        "access_token": format!("access-{ATHLETE_ID}-0"), "refresh_token": "unused",
    }));
    let _guard = app.strava.override_path(TOKEN_PATH, response);

    let rider = app.sign_in_athlete(ATHLETE_ID).await;

    let account = rider.user.sync_account().await;
    let expected_permissions = json!(["bike_list", "private_rides"]);
    assert_eq!(
        account["strava"]["missingPermissions"],
        expected_permissions
    );
    assert_eq!(account["user"]["displayName"], "Rider");
}

#[sqlx::test]
async fn new_display_name_reaches_other_members(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let (owner, bike) = app.api.create_owner_and_bike().await;
    app.api.add_helper(bike, &rider.user).await;
    let previous_sync = owner.sync_account().await;
    rider.update_athlete(|athlete| athlete.profile["lastname"] = json!(" Berg\0 "));

    app.create_session(ATHLETE_ID).await;

    let changes = owner.sync_changes(&previous_sync).await;
    assert_eq!(
        changes["bikes"][0]["members"][1]["displayName"],
        "Mira Berg"
    );
}

#[sqlx::test]
async fn code_requires_matching_verifier(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let code = &app.approve_sign_in(ATHLETE_ID).await["code"];

    let response = app.post_session(code, CODE_CHALLENGE).await;

    assert_error(&response, 401, "unauthorized");
    read_success(app.post_session(code, CODE_VERIFIER).await);
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let code = &app.approve_sign_in(ATHLETE_ID).await["code"];
    read_success(app.post_session(code, CODE_VERIFIER).await);

    let response = app.post_session(code, CODE_VERIFIER).await;

    assert_error(&response, 401, "unauthorized");
}

#[sqlx::test]
async fn code_expires_after_5_minutes(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let code = &app.approve_sign_in(ATHLETE_ID).await["code"];
    app.advance_time(TimeDelta::minutes(5)).await;

    let response = app.post_session(code, CODE_VERIFIER).await;

    assert_error(&response, 401, "unauthorized");
}

#[sqlx::test]
async fn callback_refuses_state_that_server_did_not_issue(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let state = app.create_sign_in_state().await;
    let session_token = app.api.create_user("Alex").await.token;

    for invalid_state in ["", "s1", &state[4..], &session_token] {
        let response = app.get_callback(invalid_state, "code=code-1").await;
        assert_error(&response, 422, "invalid_input");
    }
    assert_eq!(app.strava.count_requests(TOKEN_PATH).await, 0);
}

#[sqlx::test]
async fn expired_state_returns_to_app_without_code_exchange(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let cipher = &app.api.state.strava.cipher;
    let state = app.create_sign_in_state().await;
    let mut fields: Value = cipher.decrypt_value("sign-in-state", &state).unwrap();
    fields["expires_at"] = json!(fields["expires_at"].as_i64().unwrap() - 15 * 60);
    let expired_state = cipher.encrypt_value("sign-in-state", &fields).unwrap();

    let response = app.get_callback(&expired_state, "code=code-1").await;

    assert_eq!(
        read_redirect_query(&response)["error"],
        "strava_unavailable"
    );
    assert_eq!(app.strava.count_requests(TOKEN_PATH).await, 0);
}

#[sqlx::test]
async fn state_is_not_a_session_token(pool: PgPool) {
    let (app, mut rider) = start_with_rider(pool).await;
    rider.user.token = app.create_sign_in_state().await;

    let response = rider.user.post("/v1/sync", json!({})).await;

    assert_error(&response, 401, "unauthorized");
}

#[sqlx::test]
async fn denial_returns_to_app_and_creates_no_user(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let state = app.create_sign_in_state().await;

    let response = app.get_callback(&state, "error=access_denied").await;

    let app_url = read_redirect_url(&response);
    assert_eq!(app_url.as_str(), "quietlink://auth?error=access_denied");
    assert_eq!(app.count_rows("users").await, 0);
}

#[sqlx::test]
async fn failed_code_exchange_returns_cause_and_creates_no_user(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let limit_page =
        ResponseTemplate::new(403).set_body_string("Limit of connected athletes exceeded");
    let cases = [
        (limit_page, "athlete_limit"),
        (
            build_fault(403, "Application", "Status", "Inactive"),
            "strava_unavailable",
        ),
        (
            build_fault(400, "AuthorizationCode", "code", "invalid"),
            "strava_unavailable",
        ),
        (
            ResponseTemplate::new(597).set_body_string("<html>"),
            "strava_unavailable",
        ),
    ];

    for (response, expected_error) in cases {
        let _guard = app.strava.override_path(TOKEN_PATH, response);
        assert_eq!(
            app.approve_sign_in(ATHLETE_ID).await["error"],
            expected_error
        );
    }
    assert_eq!(app.count_rows("users").await, 0);
}
