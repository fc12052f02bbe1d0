use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// Connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

pub type ApiResult<T> = Result<T, ApiError>;

/// Stable identifiers that the app maps to the user's words.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    Unauthorized,
    AccountDeleted,
    NotAMember,
    OwnerRequired,
    NotFound,
    InvalidShareCode,
    LaterEventExists,
    IdConflict,
    ChainHasHistory,
    GearAlreadyImported,
    OwnBike,
    AlreadyMember,
    StravaReconnectRequired,
    StravaPermissionMissing,
    PayloadTooLarge,
    InvalidInput,
    LimitReached,
    BikeLinked,
    ChainKindMismatch,
    ChainRetired,
    ReminderPaused,
    RateLimited,
    TooManyAttempts,
    Internal,
    Unavailable,
    StravaRateLimited,
    StravaUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            Unauthorized | AccountDeleted => Self::UNAUTHORIZED,
            NotAMember | OwnerRequired => Self::FORBIDDEN,
            NotFound | InvalidShareCode => Self::NOT_FOUND,
            LaterEventExists
            | IdConflict
            | ChainHasHistory
            | GearAlreadyImported
            | OwnBike
            | AlreadyMember
            | StravaReconnectRequired
            | StravaPermissionMissing => Self::CONFLICT,
            PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            InvalidInput | LimitReached | BikeLinked | ChainKindMismatch | ChainRetired
            | ReminderPaused => Self::UNPROCESSABLE_ENTITY,
            RateLimited | TooManyAttempts => Self::TOO_MANY_REQUESTS,
            Internal => Self::INTERNAL_SERVER_ERROR,
            Unavailable | StravaRateLimited | StravaUnavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// For developers; never shown to a rider.
    pub message: String,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
        }
    }

    pub fn invalid_input(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidInput, message)
    }

    pub fn not_found(resource: &str, id: Uuid) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} {id} not found"))
    }

    pub fn id_conflict(resource: &str, id: Uuid) -> Self {
        Self::new(
            ErrorCode::IdConflict,
            format!("{resource} id {id} is already in use"),
        )
    }

    pub fn limit_reached(resource: &str, max_count: i64) -> Self {
        Self::new(
            ErrorCode::LimitReached,
            format!("the limit of {max_count} {resource} is reached"),
        )
    }

    pub fn internal() -> Self {
        Self::new(ErrorCode::Internal, "internal server error")
    }

    pub fn unauthorized() -> Self {
        Self::new(ErrorCode::Unauthorized, "a valid session token is required")
    }

    /// For a valid token only, because the app erases its data on this code.
    pub fn account_deleted() -> Self {
        Self::new(ErrorCode::AccountDeleted, "the token's user is deleted")
    }
}

/// Logs the cause, which is never returned to the client.
impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        let cause = format!("{error:#}");
        let database_error = error.downcast_ref::<sqlx::Error>();
        if database_error.is_some_and(is_transient_failure) {
            tracing::warn!(error = cause, "database unavailable");
            return Self::new(ErrorCode::Unavailable, "the database is unavailable");
        }
        let sqlstate = database_error.and_then(|error| error.as_database_error()?.code());
        tracing::error!(
            error = cause,
            tags.sqlstate = sqlstate.as_deref(),
            "request failed"
        );
        Self::internal()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}

/// Whether the same request can succeed later.
fn is_transient_failure(error: &sqlx::Error) -> bool {
    use sqlx::Error::*;
    match error {
        Io(_) | Tls(_) | PoolTimedOut | PoolClosed => true,
        Database(error) => error.code().is_some_and(|sqlstate| {
            TRANSIENT_SQLSTATE_CLASSES
                .iter()
                .any(|class| sqlstate.starts_with(class))
        }),
        _ => false,
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (StatusCode::from(self.code), Json(self)).into_response()
    }
}
