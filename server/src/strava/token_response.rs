//! The token endpoint's response. The oauth2 crate's own type requires `token_type`, and has
//! neither `athlete` nor `expires_at`.

use std::time::Duration;

use chrono::{DateTime, Utc, serde::ts_seconds_option};
use oauth2::{AccessToken, RefreshToken, Scope, TokenResponse, basic::BasicTokenType};
use serde::{Deserialize, Serialize};

use super::resources::Athlete;

/// Strava's documented lifetime. A token that expires earlier is refreshed after its first 401.
const DEFAULT_TOKEN_LIFETIME: Duration = Duration::from_hours(6);

#[derive(Debug, Serialize, Deserialize)]
pub struct StravaTokenResponse {
    pub access_token: AccessToken,
    pub refresh_token: Option<RefreshToken>,
    pub scope: Option<String>,
    /// Absent from the response to a refresh.
    #[serde(skip_serializing)]
    pub athlete: Option<Athlete>,
    #[serde(default, with = "ts_seconds_option")]
    expires_at: Option<DateTime<Utc>>,
    /// In seconds.
    expires_in: Option<u32>,
}

impl StravaTokenResponse {
    pub fn get_expiry(&self) -> DateTime<Utc> {
        self.expires_at
            .unwrap_or_else(|| Utc::now() + self.expires_in().unwrap_or(DEFAULT_TOKEN_LIFETIME))
    }
}

impl TokenResponse for StravaTokenResponse {
    type TokenType = BasicTokenType;

    fn access_token(&self) -> &AccessToken {
        &self.access_token
    }

    fn token_type(&self) -> &BasicTokenType {
        &BasicTokenType::Bearer
    }

    fn expires_in(&self) -> Option<Duration> {
        self.expires_in
            .map(|seconds| Duration::from_secs(seconds.into()))
    }

    fn refresh_token(&self) -> Option<&RefreshToken> {
        self.refresh_token.as_ref()
    }

    /// Callers read `scope`, whose separators differ from the standard's.
    fn scopes(&self) -> Option<&Vec<Scope>> {
        None
    }
}
