use axum::{Json, extract::State, response::NoContent};
use serde::Deserialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::chains::{CreateChainRequest, insert_chain};
use crate::{
    db::{
        bike_write::{
            commit_bike_write, commit_unchanged_bike, list_push_messages, lock_bike,
            send_push_messages,
        },
        share_codes::allocate_share_code,
        users::{lock_user, require_bike_capacity},
    },
    domain::kinds::ChainState,
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::{GearId, InitialDistance, Name},
    },
    models::Bike,
    state::AppState,
    strava::{
        link::{LinkMode, link_bike, require_gear},
        resources::Gear,
    },
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_bike))
        .routes(routes!(update_bike, delete_bike))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateBikeRequest {
    id: Uuid,
    name: Name,
    /// Imports this Strava bike, whose rides then count.
    strava_gear_id: Option<GearId>,
    /// Defaults to the Strava bike's distance, or to 0.
    odometer_m: Option<InitialDistance>,
    /// Fitted from the beginning.
    chain: CreateChainRequest,
}

#[derive(Deserialize, ToSchema)]
struct UpdateBikeRequest {
    name: Name,
}

/// Adds a bike with its first chain. Repeating an id changes nothing.
#[utoipa::path(
    post,
    path = "/v1/bikes",
    request_body = CreateBikeRequest,
    responses((status = OK, body = Bike)),
)]
async fn create_bike(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<CreateBikeRequest>,
) -> ApiResult<Json<Bike>> {
    let gear = fetch_gear_to_import(&state, user.id, &request).await?;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    if find_owner_id(&mut *transaction, request.id).await? == Some(user.id) {
        let access = lock_bike(&mut transaction, request.id, user.id).await?;
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }

    require_bike_capacity(&mut transaction, user.id).await?;
    insert_bike(&mut transaction, user.id, &request, gear.as_ref()).await?;
    let access = lock_bike(&mut transaction, request.id, user.id).await?;
    insert_chain(&mut transaction, access, &request.chain, ChainState::Fitted).await?;
    if let Some(gear) = gear {
        link_bike(&mut transaction, access, &gear.id, LinkMode::Import).await?;
    }
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// Renames a bike. Owner only.
#[utoipa::path(
    patch,
    path = "/v1/bikes/{bikeId}",
    params(("bikeId" = Uuid, Path)),
    request_body = UpdateBikeRequest,
    responses((status = OK, body = Bike)),
)]
async fn update_bike(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    ValidJson(request): ValidJson<UpdateBikeRequest>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    sqlx::query!(
        "update bikes set name = $2 where id = $1",
        bike_id,
        request.name.0
    )
    .execute(&mut *transaction)
    .await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// Deletes a bike and all its records. Owner only.
#[utoipa::path(
    delete,
    path = "/v1/bikes/{bikeId}",
    params(("bikeId" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn delete_bike(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    // Listed first, because the deletion cascades to the memberships.
    let messages = list_push_messages(&mut transaction, &[bike_id], user.id).await?;
    sqlx::query!("delete from bikes where id = $1", bike_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    send_push_messages(&state, &messages).await;
    Ok(NoContent)
}

/// A repeated request reads nothing, so it succeeds while Strava is unavailable.
async fn fetch_gear_to_import(
    state: &AppState,
    user_id: Uuid,
    request: &CreateBikeRequest,
) -> ApiResult<Option<Gear>> {
    let Some(gear_id) = &request.strava_gear_id else {
        return Ok(None);
    };
    if find_owner_id(&state.pool, request.id).await?.is_some() {
        return Ok(None);
    }
    require_gear(state, user_id, gear_id).await.map(Some)
}

async fn find_owner_id(executor: impl PgExecutor<'_>, bike_id: Uuid) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("select owner_id from bikes where id = $1", bike_id)
        .fetch_optional(executor)
        .await
}

async fn insert_bike(
    connection: &mut PgConnection,
    owner_id: Uuid,
    request: &CreateBikeRequest,
    gear: Option<&Gear>,
) -> ApiResult<()> {
    let default_odometer_m = gear.map_or(0, |gear| gear.distance_m);
    let share_code = allocate_share_code(connection).await?;
    sqlx::query!(
        "
        insert into bikes (id, owner_id, name, share_code, initial_odometer_m)
        values ($1, $2, $3, $4, $5)
        on conflict (id) do nothing
        returning id
        ",
        request.id,
        owner_id,
        request.name.0,
        share_code,
        request
            .odometer_m
            .map_or(default_odometer_m, |distance| distance.0),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::id_conflict("bike", request.id))?;
    sqlx::query!(
        "insert into memberships (bike_id, user_id, role) values ($1, $2, 'owner')",
        request.id,
        owner_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
