//! Session tokens, and the extractors that require one.

use axum::{
    extract::FromRequestParts,
    http::{header::AUTHORIZATION, request::Parts},
};
use chrono::{DateTime, TimeDelta, Utc, serde::ts_seconds};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use crate::state::AppState;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
const RENEWAL_AGE: TimeDelta = TimeDelta::days(1);

/// A verified token. Its user may have been deleted since; `CurrentUser` also checks that.
#[derive(Debug, Serialize, Deserialize)]
pub struct SessionClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "iat", with = "ts_seconds")]
    pub issued_at: DateTime<Utc>,
    #[serde(rename = "exp", with = "ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

impl SessionClaims {
    pub fn is_renewal_due(&self, now: DateTime<Utc>) -> bool {
        now - self.issued_at >= RENEWAL_AGE
    }
}

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation::new(Algorithm::HS256),
        })
    }

    pub fn issue_token(&self, user_id: Uuid, issued_at: DateTime<Utc>) -> anyhow::Result<String> {
        let claims = SessionClaims {
            user_id,
            issued_at,
            expires_at: issued_at + SESSION_LIFETIME,
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn verify_token(&self, token: &str) -> ApiResult<SessionClaims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .map_err(|_| ApiError::unauthorized())
    }
}

impl FromRequestParts<AppState> for SessionClaims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = parts
            .headers
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or_else(ApiError::unauthorized)?;
        state.session_keys.verify_token(token)
    }
}

/// The signed-in user, whose account exists.
#[derive(Debug, Clone, Copy)]
pub struct CurrentUser {
    pub id: Uuid,
}

impl CurrentUser {
    pub async fn from_claims(pool: &PgPool, claims: &SessionClaims) -> ApiResult<Self> {
        sqlx::query_as!(Self, "select id from users where id = $1", claims.user_id)
            .fetch_optional(pool)
            .await?
            .ok_or_else(ApiError::account_deleted)
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = SessionClaims::from_request_parts(parts, state).await?;
        Self::from_claims(&state.pool, &claims).await
    }
}
