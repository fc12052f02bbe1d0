//! Extractors that reject with `{code, message}` and name the field as the API spells it.

use axum::{
    body::Bytes,
    extract::{
        FromRequest, FromRequestParts, Request,
        rejection::{JsonRejection, PathRejection, QueryRejection},
    },
    http::StatusCode,
};
use serde::de::DeserializeOwned;
use serde_json::Value;

use super::error::{ApiError, ApiResult, ErrorCode};

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

/// A JSON body, whose field types check their own limits. An empty body is read as `{}`.
pub struct ValidJson<T>(pub T);

impl<S, T> FromRequest<S> for ValidJson<T>
where
    S: Send + Sync,
    T: DeserializeOwned,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes = Bytes::from_request(request, state)
            .await
            .map_err(JsonRejection::from)?;
        let json_bytes: &[u8] = if bytes.is_empty() { b"{}" } else { &bytes };
        let axum::Json(fields) = axum::Json::from_bytes(json_bytes)?;
        let json = Value::Object(fields);
        reject_nul_characters("body", &json)?;
        let body: T = serde_path_to_error::deserialize(json)
            .map_err(|error| ApiError::invalid_input(error.to_string()))?;
        Ok(Self(body))
    }
}

/// PostgreSQL text cannot hold U+0000.
fn reject_nul_characters(field: &str, value: &Value) -> ApiResult<()> {
    match value {
        Value::String(text) if text.contains('\0') => Err(ApiError::invalid_input(format!(
            "{field} must not contain U+0000"
        ))),
        Value::Array(items) => items
            .iter()
            .try_for_each(|item| reject_nul_characters(field, item)),
        Value::Object(fields) => fields
            .iter()
            .try_for_each(|(name, item)| reject_nul_characters(name, item)),
        _ => Ok(()),
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let code = match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            _ => ErrorCode::InvalidInput,
        };
        Self::new(code, rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::invalid_input(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::invalid_input(rejection.body_text())
    }
}
