//! Sign-in through Strava. The session token never appears in a URL: the callback hands the app a
//! single-use code, which only the holder of the PKCE verifier can redeem.

use axum::{Json, extract::State, response::Redirect};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, TimeDelta, Utc, serde::ts_seconds};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use url::Url;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::{Query, ValidJson},
        validation::CodeText,
    },
    state::AppState,
    strava::{
        connection::connect_athlete,
        error::{StravaError, StravaResult, mentions_athlete_limit},
        scopes::SIGN_IN_SCOPE,
    },
};

const CALLBACK_PATH: &str = "/v1/auth/strava/callback";
const STATE_PURPOSE: &str = "sign-in-state";
const STATE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(5);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start_sign_in))
        .routes(routes!(finish_sign_in))
        .routes(routes!(create_session))
}

/// Travels encrypted in OAuth's `state`, so starting a sign-in stores nothing.
#[derive(Serialize, Deserialize)]
struct SignInState {
    redirect_uri: Url,
    code_challenge: String,
    #[serde(with = "ts_seconds")]
    expires_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SignInQuery {
    /// One of `APP_REDIRECT_URIS`.
    #[param(value_type = String)]
    redirect_uri: Url,
    /// The SHA-256 of the code verifier, in base64url without padding.
    code_challenge: String,
    /// Shows the consent page to an athlete who has approved before.
    #[serde(default)]
    force_consent: bool,
}

/// Starts a sign-in, which ends at `redirectUri?code=`, or at `redirectUri?error=` with
/// `access_denied`, `athlete_limit` or `strava_unavailable`.
#[utoipa::path(
    get,
    path = "/v1/auth/strava/start",
    security(()),
    params(SignInQuery),
    responses((status = SEE_OTHER, description = "Redirects to Strava's consent page")),
)]
async fn start_sign_in(
    State(state): State<AppState>,
    Query(query): Query<SignInQuery>,
) -> ApiResult<Redirect> {
    let allowed_uris = &state.config.app_redirect_uris;
    if !allowed_uris.contains(&query.redirect_uri) {
        return Err(ApiError::invalid_input(
            "redirectUri must be one of APP_REDIRECT_URIS",
        ));
    }
    let digest = BASE64_URL_SAFE_NO_PAD.decode(&query.code_challenge);
    if !digest.is_ok_and(|bytes| bytes.len() == Sha256::output_size()) {
        return Err(ApiError::invalid_input(
            "codeChallenge must be a SHA-256 digest in base64url without padding",
        ));
    }

    let sign_in = SignInState {
        redirect_uri: query.redirect_uri,
        code_challenge: query.code_challenge,
        expires_at: Utc::now() + STATE_LIFETIME,
    };
    let authorize_url = state.strava.oauth.build_authorize_url(
        CALLBACK_PATH,
        SIGN_IN_SCOPE,
        &state.strava.cipher.encrypt_value(STATE_PURPOSE, &sign_in)?,
        query.force_consent,
    );
    Ok(Redirect::to(authorize_url.as_str()))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CallbackQuery {
    state: String,
    code: Option<String>,
    scope: Option<String>,
    error: Option<String>,
}

/// Strava redirects the browser here.
#[utoipa::path(
    get,
    path = CALLBACK_PATH,
    security(()),
    params(CallbackQuery),
    responses((status = SEE_OTHER, description = "Redirects to the app")),
)]
async fn finish_sign_in(
    State(state): State<AppState>,
    Query(callback): Query<CallbackQuery>,
) -> ApiResult<Redirect> {
    let sign_in: SignInState = state
        .strava
        .cipher
        .decrypt_value(STATE_PURPOSE, &callback.state)
        .map_err(|_| ApiError::invalid_input("state was not issued by this server"))?;
    let (name, value) = match process_callback(&state, &sign_in, &callback).await {
        Ok(code) => ("code", code),
        Err(error) => ("error", error.to_owned()),
    };
    let mut app_url = sign_in.redirect_uri;
    app_url.query_pairs_mut().append_pair(name, &value);
    Ok(Redirect::to(app_url.as_str()))
}

/// Returns the app's `code` parameter, or its `error` parameter.
async fn process_callback(
    state: &AppState,
    sign_in: &SignInState,
    callback: &CallbackQuery,
) -> Result<String, &'static str> {
    let strava_code = match (callback.error.as_deref(), &callback.code) {
        (Some("access_denied"), _) => return Err("access_denied"),
        (Some(error), _) if mentions_athlete_limit(error) => return Err("athlete_limit"),
        (None, Some(code)) if Utc::now() < sign_in.expires_at => code,
        _ => return Err("strava_unavailable"),
    };
    let redirect_scope = callback.scope.as_deref();
    issue_code(state, strava_code, redirect_scope, &sign_in.code_challenge)
        .await
        .inspect_err(|error| tracing::error!(%error, "sign-in failed"))
        .map_err(|error| match error {
            StravaError::AthleteLimit => "athlete_limit",
            _ => "strava_unavailable",
        })
}

async fn issue_code(
    state: &AppState,
    strava_code: &str,
    redirect_scope: Option<&str>,
    code_challenge: &str,
) -> StravaResult<String> {
    let oauth = &state.strava.oauth;
    let grant = oauth.exchange_code(strava_code, redirect_scope).await?;
    let user_id = connect_athlete(state, &grant).await?;

    let code = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "
        insert into sign_in_codes (code_hash, code_challenge, user_id, expires_at)
        values ($1, $2, $3, $4)
        ",
        compute_digest(&code),
        code_challenge,
        user_id,
        Utc::now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(code)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSessionRequest {
    code: CodeText,
    code_verifier: CodeText,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Session {
    token: String,
    user_id: Uuid,
    /// True for the account's first session.
    is_new_user: bool,
}

/// Trades the single-use code for a session token.
#[utoipa::path(
    post,
    path = "/v1/sessions",
    security(()),
    request_body = CreateSessionRequest,
    responses((status = OK, body = Session)),
)]
async fn create_session(
    State(state): State<AppState>,
    ValidJson(request): ValidJson<CreateSessionRequest>,
) -> ApiResult<Json<Session>> {
    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "
        delete from sign_in_codes
        where code_hash = $1 and code_challenge = $2 and expires_at > now()
        returning user_id
        ",
        compute_digest(&request.code.0),
        compute_digest(&request.code_verifier.0),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthorized,
            "code is unknown, used or expired, or codeVerifier does not match it",
        )
    })?;
    let first_session = sqlx::query!(
        "update users set first_session_at = now() where id = $1 and first_session_at is null",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    Ok(Json(Session {
        token: state.session_keys.issue_token(user_id, Utc::now())?,
        user_id,
        is_new_user: first_session.rows_affected() == 1,
    }))
}

/// PKCE's S256 transformation.
fn compute_digest(text: &str) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(text))
}
