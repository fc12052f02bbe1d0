use chrono::Utc;
use quietlink_server::strava::tokens::load_tokens;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{
    browser::{Browser, COOKIE_NAME},
    wait_for_revoked_token,
};
use crate::{
    strava::support::{ATHLETE_ID, StravaApp},
    support::{TestApp, TestUser},
};

const EXPIRED_TITLE: &str = "This page has expired";
const DELETED_TITLE: &str = "Your account is deleted";

async fn open_confirmation_form(pool: PgPool) -> (StravaApp, TestUser, Browser) {
    let app = StravaApp::start(pool).await;
    app.strava.update_athlete(ATHLETE_ID, |athlete| {
        athlete.profile["firstname"] = json!("<b>x</b>")
    });
    let user = app.sign_in_athlete(ATHLETE_ID).await.user;
    let browser = Browser::sign_in(&app.api).await;
    (app, user, browser)
}

async fn assert_account_exists(user: &TestUser) {
    assert_eq!(user.sync_account().await["user"]["id"], json!(user.id));
}

#[sqlx::test]
async fn confirmation_word_ignores_case_and_spaces(pool: PgPool) {
    let (_, user, browser) = open_confirmation_form(pool).await;

    browser
        .submit_form(" delete ")
        .await
        .assert_text_contains(DELETED_TITLE);

    user.get("/v1/me/export").await.assert_status_unauthorized();
}

#[sqlx::test]
async fn second_submission_shows_deleted_page(pool: PgPool) {
    let (_, _, browser) = open_confirmation_form(pool).await;
    browser.submit_form("DELETE").await;

    browser
        .submit_form("DELETE")
        .await
        .assert_text_contains(DELETED_TITLE);
}

#[sqlx::test]
async fn wrong_word_keeps_account(pool: PgPool) {
    let (_, user, browser) = open_confirmation_form(pool).await;

    browser
        .submit_form("remove")
        .await
        .assert_text_contains("That isn’t the word DELETE");

    assert_account_exists(&user).await;
}

#[sqlx::test]
async fn markup_in_name_and_typed_text_is_escaped(pool: PgPool) {
    let (_, _, browser) = open_confirmation_form(pool).await;

    let html = browser.submit_form("\"><b>").await.text();

    assert!(html.contains("&#60;b&#62;x&#60;/b&#62;"), "{html}");
    assert!(!html.contains("<b>"), "{html}");
}

#[sqlx::test]
async fn form_with_another_browser_token_is_refused(pool: PgPool) {
    let (app, user, mut browser) = open_confirmation_form(pool).await;
    browser.csrf_token = Browser::sign_in(&app.api).await.csrf_token;

    browser
        .submit_form("DELETE")
        .await
        .assert_text_contains(EXPIRED_TITLE);

    assert_account_exists(&user).await;
}

#[sqlx::test]
async fn form_before_sign_in_is_refused(pool: PgPool) {
    let browser = Browser::start_sign_in(&TestApp::new(pool)).await;

    browser
        .submit_form("DELETE")
        .await
        .assert_text_contains(EXPIRED_TITLE);
}

#[sqlx::test]
async fn form_after_session_expiry_is_refused(pool: PgPool) {
    let (app, user, mut browser) = open_confirmation_form(pool).await;
    let cipher = &app.api.state.strava.cipher;
    let mut session: Value = cipher
        .decrypt_value(COOKIE_NAME, browser.cookie.value())
        .unwrap();
    session["expires_at"] = json!(Utc::now());
    browser
        .cookie
        .set_value(cipher.encrypt_value(COOKIE_NAME, &session).unwrap());

    browser
        .submit_form("DELETE")
        .await
        .assert_text_contains(EXPIRED_TITLE);

    assert_account_exists(&user).await;
}

#[sqlx::test]
async fn cancelling_removes_cookie(pool: PgPool) {
    let (_, _, browser) = open_confirmation_form(pool).await;

    let response = browser.get_page("/cancel").await;

    assert_eq!(response.cookie(COOKIE_NAME).value(), "");
}

#[sqlx::test]
async fn sign_in_stores_new_tokens_of_connected_user(pool: PgPool) {
    let (app, user, _) = open_confirmation_form(pool).await;

    let tokens = load_tokens(&app.api.state, user.id).await.unwrap();

    assert_eq!(
        tokens.unwrap().refresh_token.secret(),
        &format!("refresh-{ATHLETE_ID}-2")
    );
}

#[sqlx::test]
async fn callback_with_another_browser_state_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut browser = Browser::start_sign_in(&app).await;
    browser.csrf_token = Browser::start_sign_in(&app).await.csrf_token;

    browser
        .approve_sign_in()
        .await
        .assert_text_contains(EXPIRED_TITLE);
}

#[sqlx::test]
async fn denied_consent_explains_why_it_is_needed(pool: PgPool) {
    let browser = Browser::start_sign_in(&TestApp::new(pool)).await;

    let response = browser.get_callback("error=access_denied").await;

    response.assert_text_contains("Strava access is needed to sign in");
}

#[sqlx::test]
async fn server_failure_shows_error_page(pool: PgPool) {
    let (_, _, browser) = open_confirmation_form(pool.clone()).await;
    pool.close().await;

    browser
        .submit_form("DELETE")
        .await
        .assert_text_contains("Something went wrong");
}

#[sqlx::test]
async fn sign_in_creates_no_account(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    app.strava.update_athlete(ATHLETE_ID, |_| ());
    let expected_rows = app.api.dump_database().await;

    let response = Browser::start_sign_in(&app.api)
        .await
        .approve_sign_in()
        .await;

    response.assert_text_contains("No Quietlink account found");
    assert_eq!(app.api.dump_database().await, expected_rows);
}

#[sqlx::test]
async fn sign_in_without_account_revokes_its_grant(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    app.strava.update_athlete(ATHLETE_ID, |_| ());

    Browser::start_sign_in(&app.api)
        .await
        .approve_sign_in()
        .await;

    assert_eq!(
        wait_for_revoked_token(&app).await,
        format!("refresh-{ATHLETE_ID}-1")
    );
}

#[sqlx::test]
async fn cookie_is_restricted_on_https(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("PUBLIC_URL", "https://127.0.0.1")]);

    let cookie = Browser::start_sign_in(&app).await.cookie.to_string();

    assert!(
        cookie.ends_with("; HttpOnly; SameSite=Lax; Secure"),
        "{cookie}"
    );
}

#[sqlx::test]
async fn pages_cannot_be_framed_or_cached(pool: PgPool) {
    let response = TestApp::new(pool).server.get("/delete-account").await;

    let policy = response.header("content-security-policy");
    assert!(policy.to_str().unwrap().contains("frame-ancestors 'none'"));
    response.assert_header("cache-control", "no-store");
}

#[sqlx::test]
async fn privacy_page_links_to_support_url(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("SUPPORT_URL", "mailto:help@example.com")]);

    let response = app.server.get("/privacy").await;

    response.assert_text_contains(r#"href="mailto:help@example.com""#);
}
