use axum::{
    Json,
    extract::State,
    response::{IntoResponse, NoContent, Response},
};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{
        bike_payload::load_bikes,
        bike_write::{
            BikeAccess, commit_bike_write, list_push_messages, lock_bike, send_push_messages,
        },
        recompute::recompute_bike,
        share_codes::replace_share_code,
    },
    http::{
        error::{ApiError, ApiResult},
        extract::Path,
        session::CurrentUser,
    },
    models::Bike,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(regenerate_share_code))
        .routes(routes!(remove_member))
}

/// Replaces the share code. Current members keep their access.
#[utoipa::path(
    post,
    path = "/v1/bikes/{bikeId}/share-code",
    params(("bikeId" = Uuid, Path)),
    responses((status = OK, body = Bike)),
)]
async fn regenerate_share_code(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    replace_share_code(&mut transaction, bike_id).await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// The owner revokes a helper, which also replaces the share code, or a helper leaves.
#[utoipa::path(
    delete,
    path = "/v1/bikes/{bikeId}/members/{userId}",
    params(("bikeId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses(
        (status = OK, description = "The owner revoked the helper", body = Bike),
        (status = NO_CONTENT, description = "The caller left the bike"),
    ),
)]
async fn remove_member(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, member_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Response> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    if member_id != user.id {
        access.require_owner()?;
        replace_share_code(&mut transaction, bike_id).await?;
    }
    // Listed before the membership ends, so that the removed member's apps drop the bike.
    let messages = list_push_messages(&mut transaction, &[bike_id], user.id).await?;
    end_membership(&mut transaction, access, member_id).await?;
    recompute_bike(&mut transaction, bike_id).await?;
    let visible_bike = load_bikes(&mut transaction, user.id, &[bike_id])
        .await?
        .pop();
    transaction.commit().await?;
    send_push_messages(&state, &messages).await;

    Ok(match visible_bike {
        Some(bike) => Json(bike).into_response(),
        None => NoContent.into_response(),
    })
}

/// Succeeds for a former member too: they still know the code that the owner wants replaced.
async fn end_membership(
    connection: &mut PgConnection,
    access: BikeAccess,
    member_id: Uuid,
) -> ApiResult<()> {
    if member_id == access.owner_id {
        return Err(ApiError::invalid_input(
            "userId must not be the bike's owner",
        ));
    }
    let result = sqlx::query!(
        "
        update memberships set revoked_at = coalesce(revoked_at, now())
        where bike_id = $1 and user_id = $2
        ",
        access.bike_id,
        member_id,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("member", member_id));
    }
    Ok(())
}
