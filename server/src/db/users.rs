use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::bike_write::{list_push_messages, send_push_messages};
use crate::{
    http::error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
    strava::tokens::{load_tokens, spawn_grant_revocation},
};

const MAX_BIKES_PER_ACCOUNT: i64 = 500;

/// Serializes the checks of a user's limits. Take this lock before any bike's.
pub async fn lock_user(transaction: &mut PgTransaction<'_>, user_id: Uuid) -> ApiResult<()> {
    if !lock_user_if_exists(transaction, user_id).await? {
        return Err(ApiError::account_deleted());
    }
    Ok(())
}

async fn lock_user_if_exists(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<bool> {
    let user = sqlx::query!(
        "select id from users where id = $1 for no key update",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(user.is_some())
}

/// Owned and joined bikes both count. The caller holds the user's lock.
pub async fn require_bike_capacity(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let bike_count = sqlx::query_scalar!(
        r#"select count(*) as "count!" from memberships where user_id = $1 and revoked_at is null"#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if bike_count >= MAX_BIKES_PER_ACCOUNT {
        return Err(ApiError::limit_reached("bikes", MAX_BIKES_PER_ACCOUNT));
    }
    Ok(())
}

/// Requires a bike of which two different users are current members. Its lock keeps both accounts
/// from being deleted. An unknown `other_user_id` gives the same error as an unrelated one.
pub async fn lock_shared_bike(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
    other_user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "
        select bikes.id
        from bikes
        join memberships own on own.bike_id = bikes.id
        join memberships other on other.bike_id = bikes.id and other.user_id <> own.user_id
        where own.user_id = $1 and own.revoked_at is null
            and other.user_id = $2 and other.revoked_at is null
        order by bikes.id
        limit 1
        for share
        ",
        user_id,
        other_user_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::NotFound,
            format!("the caller shares no bike with user {other_user_id}"),
        )
    })?;
    Ok(())
}

/// Deletes the account and all that it owns. Its entries on other users' bikes stay without an
/// author, so no counter there changes. Repeating it succeeds.
pub async fn delete_user(state: &AppState, user_id: Uuid) -> sqlx::Result<()> {
    let tokens = load_tokens(state, user_id).await.unwrap_or_else(|error| {
        tracing::warn!(error = format!("{error:#}"), "cannot load Strava tokens");
        None
    });
    let mut transaction = state.pool.begin().await?;
    if !lock_user_if_exists(&mut transaction, user_id).await? {
        return Ok(());
    }
    let bike_ids = increment_related_bike_revisions(&mut transaction, user_id).await?;
    let messages = list_push_messages(&mut transaction, &bike_ids, user_id).await?;
    sqlx::query!("delete from bikes where owner_id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("delete from users where id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;

    if let Some(tokens) = tokens {
        spawn_grant_revocation(state, tokens);
    }
    send_push_messages(state, &messages).await;
    Ok(())
}

/// Marks every bike whose payload can name the user as changed, and returns their ids. Rows are
/// locked in id order, so that two such statements cannot deadlock.
pub async fn increment_related_bike_revisions(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "
        update bikes set revision = revision + 1
        where id in (
            select id from bikes
            where id in (select bike_id from memberships where user_id = $1)
            order by id
            for no key update
        )
        returning id
        ",
        user_id,
    )
    .fetch_all(connection)
    .await
}
