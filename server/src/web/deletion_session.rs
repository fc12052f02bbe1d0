//! The encrypted cookie that ties the steps of a deletion to one browser.

use axum_extra::extract::cookie::{Cookie, CookieJar, SameSite};
use chrono::{DateTime, TimeDelta, Utc};
use oauth2::CsrfToken;
use serde::{Deserialize, Serialize};
use subtle::ConstantTimeEq;
use uuid::Uuid;

use crate::state::AppState;

/// Also the encryption purpose, so no other encrypted value is accepted as this cookie.
pub const COOKIE_NAME: &str = "deletion_session";
const SESSION_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
pub struct DeletionSession {
    /// OAuth's `state` before the sign-in, and the form's hidden field after it.
    pub csrf_token: String,
    /// `None` until Strava has identified the user.
    pub user_id: Option<Uuid>,
    expires_at: DateTime<Utc>,
}

impl DeletionSession {
    pub fn new(user_id: Option<Uuid>) -> Self {
        Self {
            csrf_token: CsrfToken::new_random().into_secret(),
            user_id,
            expires_at: Utc::now() + SESSION_LIFETIME,
        }
    }

    /// Returns `None` for a missing, forged or expired cookie.
    pub fn from_cookies(state: &AppState, cookies: &CookieJar) -> Option<Self> {
        let value = cookies.get(COOKIE_NAME)?.value();
        let session: Self = state.strava.cipher.decrypt_value(COOKIE_NAME, value).ok()?;
        (Utc::now() < session.expires_at).then_some(session)
    }

    /// The path defaults to `/delete-account`. `SameSite::Strict` would withhold the cookie on the
    /// redirect from Strava.
    pub fn to_cookies(&self, state: &AppState) -> anyhow::Result<CookieJar> {
        let value = state.strava.cipher.encrypt_value(COOKIE_NAME, self)?;
        let cookie = Cookie::build((COOKIE_NAME, value))
            .http_only(true)
            .same_site(SameSite::Lax)
            .secure(state.config.public_url.scheme() == "https");
        Ok(CookieJar::new().add(cookie))
    }

    pub fn has_csrf_token(&self, token: &str) -> bool {
        self.csrf_token.as_bytes().ct_eq(token.as_bytes()).into()
    }
}
