//! An athlete's stored tokens: encrypted at rest, and refreshed under the connection's row lock.

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    connection::disconnect_athlete,
    error::{StravaError, StravaResult},
    oauth::Tokens,
    quota::record_rate_limit,
};
use crate::state::AppState;

pub(super) fn encrypt_tokens(
    state: &AppState,
    user_id: Uuid,
    tokens: &Tokens,
) -> anyhow::Result<String> {
    let cipher = &state.strava.cipher;
    cipher.encrypt_value(&format_purpose(user_id), tokens)
}

fn decrypt_tokens(state: &AppState, user_id: Uuid, text: &str) -> anyhow::Result<Tokens> {
    let cipher = &state.strava.cipher;
    cipher
        .decrypt_value(&format_purpose(user_id), text)
        .context("cannot decrypt Strava tokens with TOKEN_ENCRYPTION_KEY")
}

fn format_purpose(user_id: Uuid) -> String {
    format!("strava-tokens:{user_id}")
}

/// Returns `None` for a user who is not connected.
pub async fn load_tokens(state: &AppState, user_id: Uuid) -> anyhow::Result<Option<Tokens>> {
    sqlx::query_scalar!(
        "select encrypted_tokens from strava_connections where user_id = $1",
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten()
    .map(|text| decrypt_tokens(state, user_id, &text))
    .transpose()
}

/// Returns the deleted tokens, if they are readable. It waits for a refresh in progress, so they
/// are the ones that Strava still accepts.
pub async fn delete_strava_connection(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<Tokens>> {
    let encrypted_tokens = sqlx::query_scalar!(
        "delete from strava_connections where user_id = $1 returning encrypted_tokens",
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .flatten();
    Ok(encrypted_tokens.and_then(|text| {
        decrypt_tokens(state, user_id, &text)
            .inspect_err(|error| tracing::warn!(%error, "cannot read deleted Strava tokens"))
            .ok()
    }))
}

/// Runs in its own task, so that no response waits for Strava.
pub fn spawn_grant_revocation(state: &AppState, tokens: Tokens) {
    let strava = state.strava.clone();
    let revocation = async move { strava.oauth.revoke_grant(&tokens).await };
    state.strava.token_tasks.spawn(revocation);
}

/// Disconnects the athlete if Strava refuses the refresh token. A refresh uses no read quota.
pub(super) async fn check_access(state: &AppState, user_id: Uuid) -> StravaResult<()> {
    if let Some(tokens) = load_tokens(state, user_id).await? {
        refresh_tokens(state, user_id, tokens).await?;
    }
    Ok(())
}

/// Replaces `stale_tokens`. Runs in its own task: the caller's future is dropped when its client
/// disconnects, which would lose a refresh token that Strava has already rotated.
pub(super) async fn refresh_tokens(
    state: &AppState,
    user_id: Uuid,
    stale_tokens: Tokens,
) -> StravaResult<Tokens> {
    let refresh = refresh_and_store_tokens(state.clone(), user_id, stale_tokens);
    let task = state.strava.token_tasks.spawn(refresh);
    task.await.context("the token refresh task failed")?
}

async fn refresh_and_store_tokens(
    state: AppState,
    user_id: Uuid,
    stale_tokens: Tokens,
) -> StravaResult<Tokens> {
    let permits = &state.strava.refresh_permits;
    let _permit = permits
        .acquire()
        .await
        .context("refresh_permits is closed")?;
    let mut transaction = state.pool.begin().await?;
    let encrypted_tokens = sqlx::query_scalar!(
        "select encrypted_tokens from strava_connections where user_id = $1 for no key update",
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .flatten()
    .ok_or(StravaError::AccessWithdrawn)?;
    let stored_tokens = decrypt_tokens(&state, user_id, &encrypted_tokens)?;
    if stored_tokens.access_token.secret() != stale_tokens.access_token.secret() {
        // Another refresh or a new sign-in held the lock first.
        return Ok(stored_tokens);
    }

    let result = state.strava.oauth.refresh_tokens(&stored_tokens).await;
    if let Ok(tokens) = &result {
        sqlx::query!(
            "update strava_connections set encrypted_tokens = $2 where user_id = $1",
            user_id,
            encrypt_tokens(&state, user_id, tokens)?,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;

    match result {
        Err(StravaError::AccessWithdrawn) => {
            disconnect_athlete(&state, user_id, &encrypted_tokens).await?;
        }
        Err(StravaError::RateLimited) => record_rate_limit(&state.pool).await?,
        _ => {}
    }
    result
}
