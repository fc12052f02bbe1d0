//! Account deletion without the app: sign in through Strava, type DELETE, read the confirmation.

use askama::Template;
use axum::{
    Form, Router,
    extract::{Query, State},
    http::StatusCode,
    response::{IntoResponse, Redirect, Response},
    routing::get,
};
use axum_extra::extract::CookieJar;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use uuid::Uuid;

use super::{
    deletion_session::{COOKIE_NAME, DeletionSession},
    render_page,
};
use crate::{
    db::account_deletion::delete_user,
    http::error::{ApiError, ApiResult},
    state::AppState,
    strava::{connection::connect_athlete, scopes::SIGN_IN_SCOPE, tokens::spawn_grant_revocation},
};

const CALLBACK_PATH: &str = "/delete-account/callback";
const CONFIRMATION_WORD: &str = "DELETE";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route("/delete-account", get(async || render_page(StartPage)))
        .route("/delete-account/sign-in", get(start_sign_in))
        .route(CALLBACK_PATH, get(finish_sign_in))
        .route(
            "/delete-account/confirm",
            get(show_confirmation).post(confirm_deletion),
        )
        .route("/delete-account/cancel", get(cancel_deletion))
}

#[derive(Template)]
#[template(path = "deletion/start.html")]
struct StartPage;

#[derive(Template)]
#[template(path = "deletion/no_account.html")]
struct NoAccountPage;

#[derive(Template)]
#[template(path = "deletion/confirm.html")]
struct ConfirmPage {
    display_name: String,
    csrf_token: String,
    rejected_text: Option<String>,
}

#[derive(Template)]
#[template(path = "deletion/deleted.html")]
struct DeletedPage {
    confirmed_at: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "deletion/cancelled.html")]
struct CancelledPage;

#[derive(Template)]
enum ErrorPage {
    #[template(path = "deletion/denied.html")]
    Denied,
    #[template(path = "deletion/expired.html")]
    Expired,
    #[template(path = "deletion/unavailable.html")]
    Unavailable,
}

/// The conversion to `ApiError` logs an internal cause.
impl<E: Into<ApiError>> From<E> for ErrorPage {
    fn from(error: E) -> Self {
        let error: ApiError = error.into();
        tracing::warn!(%error, "account deletion page failed");
        Self::Unavailable
    }
}

impl IntoResponse for ErrorPage {
    fn into_response(self) -> Response {
        let status = match self {
            Self::Denied | Self::Expired => StatusCode::FORBIDDEN,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        };
        (status, render_page(self)).into_response()
    }
}

type PageResult = Result<Response, ErrorPage>;

/// Requests the app's own scopes: fewer would narrow the grant of a user who then cancels.
async fn start_sign_in(State(state): State<AppState>) -> PageResult {
    let session = DeletionSession::new(None);
    let oauth = &state.strava.oauth;
    let url = oauth.build_authorize_url(CALLBACK_PATH, SIGN_IN_SCOPE, &session.csrf_token, false);
    Ok((session.to_cookies(&state)?, Redirect::to(url.as_str())).into_response())
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct CallbackQuery {
    state: String,
    /// Absent when the athlete denied access.
    code: Option<String>,
    scope: Option<String>,
}

async fn finish_sign_in(
    State(state): State<AppState>,
    cookies: CookieJar,
    Query(callback): Query<CallbackQuery>,
) -> PageResult {
    DeletionSession::from_cookies(&state, &cookies)
        .filter(|session| session.has_csrf_token(&callback.state))
        .ok_or(ErrorPage::Expired)?;
    let code = callback.code.ok_or(ErrorPage::Denied)?;
    let Some(user_id) = identify_user(&state, &code, callback.scope.as_deref()).await? else {
        return Ok(render_page(NoAccountPage));
    };
    let cookies = DeletionSession::new(Some(user_id)).to_cookies(&state)?;
    Ok((cookies, Redirect::to("confirm")).into_response())
}

/// The code exchange can invalidate a connected user's stored tokens, so the new ones replace them.
/// For anyone else the grant only proves who they are, and is revoked.
async fn identify_user(
    state: &AppState,
    code: &str,
    redirect_scope: Option<&str>,
) -> ApiResult<Option<Uuid>> {
    let grant = state
        .strava
        .oauth
        .exchange_code(code, redirect_scope)
        .await?;
    let user = sqlx::query!(
        r#"
        select users.id, encrypted_tokens is not null as "is_connected!"
        from users
        left join strava_connections on strava_connections.user_id = users.id
        where strava_athlete_id = $1
        "#,
        grant.athlete_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    if user.as_ref().is_some_and(|user| user.is_connected) {
        connect_athlete(state, &grant).await?;
    } else {
        spawn_grant_revocation(state, grant.tokens);
    }
    Ok(user.map(|user| user.id))
}

async fn show_confirmation(State(state): State<AppState>, cookies: CookieJar) -> PageResult {
    let session = DeletionSession::from_cookies(&state, &cookies).ok_or(ErrorPage::Expired)?;
    render_confirmation(&state, session, None).await
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct ConfirmationForm {
    csrf_token: String,
    confirmation: String,
}

async fn confirm_deletion(
    State(state): State<AppState>,
    cookies: CookieJar,
    Form(form): Form<ConfirmationForm>,
) -> PageResult {
    let session = DeletionSession::from_cookies(&state, &cookies)
        .filter(|session| session.has_csrf_token(&form.csrf_token))
        .ok_or(ErrorPage::Expired)?;
    if !form
        .confirmation
        .trim()
        .eq_ignore_ascii_case(CONFIRMATION_WORD)
    {
        return render_confirmation(&state, session, Some(form.confirmation)).await;
    }
    delete_user(&state, session.user_id.ok_or(ErrorPage::Expired)?).await?;
    Ok(Redirect::to("confirm").into_response())
}

/// Shows the form while the account exists and the written confirmation afterwards, so a reload
/// or a second submission is harmless.
async fn render_confirmation(
    state: &AppState,
    session: DeletionSession,
    rejected_text: Option<String>,
) -> PageResult {
    let user_id = session.user_id.ok_or(ErrorPage::Expired)?;
    let display_name = sqlx::query_scalar!("select display_name from users where id = $1", user_id)
        .fetch_optional(&state.pool)
        .await?;
    Ok(match display_name {
        Some(display_name) => render_page(ConfirmPage {
            display_name,
            csrf_token: session.csrf_token,
            rejected_text,
        }),
        None => render_page(DeletedPage {
            confirmed_at: Utc::now(),
        }),
    })
}

async fn cancel_deletion(cookies: CookieJar) -> impl IntoResponse {
    (cookies.remove(COOKIE_NAME), render_page(CancelledPage))
}
