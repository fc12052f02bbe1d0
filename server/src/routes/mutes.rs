//! A mute is private: it changes no revision and sends no push message.

use axum::{extract::State, response::NoContent};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::users::lock_shared_bike,
    http::{error::ApiResult, extract::Path, session::CurrentUser},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(mute_user, unmute_user))
}

/// Requires a bike shared with that user. Repeating it keeps the mute's start.
#[utoipa::path(
    put,
    path = "/v1/mutes/{userId}",
    params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn mute_user(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(muted_user_id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    lock_shared_bike(&mut transaction, user.id, muted_user_id).await?;
    delete_superseded_mutes(&mut transaction, user.id, muted_user_id).await?;
    sqlx::query!(
        "insert into mutes (user_id, muted_user_id) values ($1, $2) on conflict do nothing",
        user.id,
        muted_user_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Sets the mute's `endedAt`, from which a phone that was offline learns what the mute covered.
#[utoipa::path(
    delete,
    path = "/v1/mutes/{userId}",
    params(("userId" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn unmute_user(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(muted_user_id): Path<Uuid>,
) -> ApiResult<NoContent> {
    sqlx::query!(
        "
        update mutes set ended_at = now()
        where user_id = $1 and muted_user_id = $2 and ended_at is null
        ",
        user.id,
        muted_user_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(NoContent)
}

/// A new mute replaces the ended ones, except those during which a still open flag arrived. Without
/// them an offline phone would alert for that flag; one merged interval would hide flags raised
/// between two mutes.
async fn delete_superseded_mutes(
    connection: &mut PgConnection,
    user_id: Uuid,
    muted_user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        delete from mutes
        where user_id = $1 and muted_user_id = $2 and ended_at is not null
            and not exists (
                select from memberships
                join bikes on bikes.id = memberships.bike_id
                join open_flags on open_flags.bike_id = bikes.id
                where memberships.user_id = $1 and memberships.revoked_at is null
                    and $2 in (open_flags.raised_by, bikes.owner_id)
                    and open_flags.received_at between mutes.since and mutes.ended_at
            )
        ",
        user_id,
        muted_user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
