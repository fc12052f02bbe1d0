use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use crate::http::error::{ApiError, ApiResult, ErrorCode};

const MAX_BIKES_PER_ACCOUNT: i64 = 500;

/// Serializes the checks of a user's limits. Take this lock before any bike's.
pub async fn lock_user(transaction: &mut PgTransaction<'_>, user_id: Uuid) -> ApiResult<()> {
    if !lock_user_if_exists(transaction, user_id).await? {
        return Err(ApiError::account_deleted());
    }
    Ok(())
}

pub(super) async fn lock_user_if_exists(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<bool> {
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
