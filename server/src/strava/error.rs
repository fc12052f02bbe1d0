use anyhow::anyhow;
use reqwest::StatusCode;
use serde::Deserialize;

use crate::http::error::{ApiError, ErrorCode};

pub type StravaResult<T> = Result<T, StravaError>;

#[derive(Debug, thiserror::Error)]
pub enum StravaError {
    #[error("Strava's rate limit is exceeded")]
    RateLimited,
    #[error("the athlete has withdrawn access")]
    AccessWithdrawn,
    /// Also the answer to a wrong client secret, so it says nothing about the athlete's grant.
    #[error("Strava rejected the access token or STRAVA_CLIENT_SECRET")]
    Unauthorized,
    #[error("the athlete has not granted the scope that this request needs")]
    PermissionMissing,
    #[error("the application has reached Strava's limit of connected athletes")]
    AthleteLimit,
    #[error("the activity was deleted or is not visible with the granted scopes")]
    ActivityGone,
    /// Also the answer of a proxy or of a wrong `STRAVA_API_URL`, so it proves no deletion.
    #[error("Strava answered 404")]
    NotFound,
    #[error("the request to Strava failed: {0:#}")]
    Unavailable(anyhow::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

/// Strava's error envelope.
#[derive(Default, Deserialize)]
struct Fault {
    errors: Vec<FaultDetail>,
}

#[derive(Debug, Default, Deserialize)]
#[serde(default)]
struct FaultDetail {
    resource: String,
    field: String,
    code: String,
}

impl StravaError {
    /// Classifies a failed response. `AccessWithdrawn` and `ActivityGone` lead to deletions, so
    /// they require Strava's envelope to name the resource: a proxy's HTML page never gives them.
    pub fn from_response(status: StatusCode, body: &[u8]) -> Self {
        let fault: Fault = serde_json::from_slice(body).unwrap_or_default();
        let detail = fault.errors.into_iter().next().unwrap_or_default();
        match (status, detail.resource.as_str()) {
            (StatusCode::TOO_MANY_REQUESTS, _) => Self::RateLimited,
            (StatusCode::BAD_REQUEST, "RefreshToken") => Self::AccessWithdrawn,
            (StatusCode::UNAUTHORIZED, _) if detail.field.ends_with("_permission") => {
                Self::PermissionMissing
            }
            (StatusCode::UNAUTHORIZED, _) => Self::Unauthorized,
            (StatusCode::FORBIDDEN, _)
                if mentions_athlete_limit(&String::from_utf8_lossy(body)) =>
            {
                Self::AthleteLimit
            }
            (StatusCode::NOT_FOUND, "Activity") => Self::ActivityGone,
            (StatusCode::NOT_FOUND, _) => Self::NotFound,
            _ => Self::Unavailable(anyhow!(
                "status {}, resource {:?}, field {:?}, code {:?}",
                status.as_u16(),
                detail.resource,
                detail.field,
                detail.code
            )),
        }
    }
}

/// Strava documents no error code for its limit of connected athletes, only the wording.
pub fn mentions_athlete_limit(text: &str) -> bool {
    let text = text.to_lowercase();
    text.contains("athlete") && text.contains("limit")
}

impl From<reqwest::Error> for StravaError {
    fn from(error: reqwest::Error) -> Self {
        Self::Unavailable(error.without_url().into())
    }
}

impl From<sqlx::Error> for StravaError {
    fn from(error: sqlx::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<StravaError> for ApiError {
    fn from(error: StravaError) -> Self {
        let code = match error {
            StravaError::RateLimited => ErrorCode::StravaRateLimited,
            StravaError::AccessWithdrawn => ErrorCode::StravaReconnectRequired,
            StravaError::PermissionMissing => ErrorCode::StravaPermissionMissing,
            StravaError::Internal(cause) => return cause.into(),
            _ => {
                tracing::warn!(%error, "Strava is unavailable");
                return Self::new(ErrorCode::StravaUnavailable, "the request to Strava failed");
            }
        };
        Self::new(code, error.to_string())
    }
}
