use axum::{Json, extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::bike_write::{commit_bike_write, commit_unchanged_bike, lock_bike, require_member},
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::GearId,
    },
    models::Bike,
    state::AppState,
    strava::{
        api::fetch_bikes,
        jobs::{ListingTrigger, queue_listings},
        link::{LinkMode, link_bike, require_gear},
    },
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_strava_bikes))
        .routes(routes!(request_strava_sync))
        .routes(routes!(link_strava_bike))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StravaBike {
    /// Strava's gear id.
    id: String,
    name: String,
    distance_m: i64,
    /// The caller's bike that is linked to this gear.
    #[schema(required)]
    imported_bike_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct StravaBikeList {
    bikes: Vec<StravaBike>,
}

/// Reads the caller's bikes from Strava.
#[utoipa::path(get, path = "/v1/strava/bikes", responses((status = OK, body = StravaBikeList)))]
async fn list_strava_bikes(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<StravaBikeList>> {
    let gear_list = fetch_bikes(&state, user.id).await?;
    let own_bikes = sqlx::query!(
        "select id, strava_gear_id from bikes where owner_id = $1",
        user.id
    )
    .fetch_all(&state.pool)
    .await?;
    let bikes = gear_list.into_iter().map(|gear| StravaBike {
        imported_bike_id: own_bikes
            .iter()
            .find(|bike| bike.strava_gear_id.as_ref() == Some(&gear.id))
            .map(|bike| bike.id),
        name: gear.get_name(),
        distance_m: gear.distance_m,
        id: gear.id,
    });
    Ok(Json(StravaBikeList {
        bikes: bikes.collect(),
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StravaSyncRequest {
    /// Covers everything since the import instead of the last 35 days, on the caller's own bikes.
    full_history: Option<bool>,
}

/// Queues a sync for the owner of each linked bike that the caller can see.
#[utoipa::path(
    post,
    path = "/v1/strava/sync",
    request_body = StravaSyncRequest,
    responses((status = ACCEPTED, description = "The sync is queued")),
)]
async fn request_strava_sync(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<StravaSyncRequest>,
) -> ApiResult<StatusCode> {
    let mut connection = state.pool.acquire().await?;
    let other_owner_ids = sqlx::query_scalar!(
        "
        select distinct owner_id from memberships join bikes on bikes.id = bike_id
        where user_id = $1 and revoked_at is null and owner_id <> $1 and strava_gear_id is not null
        ",
        user.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let own_trigger = match request.full_history {
        Some(true) => ListingTrigger::Resync,
        _ => ListingTrigger::Refresh,
    };
    queue_listings(&mut connection, &[user.id], own_trigger).await?;
    queue_listings(&mut connection, &other_owner_ids, ListingTrigger::Refresh).await?;
    Ok(StatusCode::ACCEPTED)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StravaLinkRequest {
    strava_gear_id: GearId,
}

/// Links an unlinked bike, which keeps its history. Only Strava rides that start after its latest
/// stored ride count, or after its creation if it has none. Repeating a link changes nothing.
/// Owner only.
#[utoipa::path(
    put,
    path = "/v1/bikes/{bikeId}/strava-link",
    params(("bikeId" = Uuid, Path)),
    request_body = StravaLinkRequest,
    responses((status = OK, body = Bike)),
)]
async fn link_strava_bike(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    ValidJson(request): ValidJson<StravaLinkRequest>,
) -> ApiResult<Json<Bike>> {
    let access = require_member(&mut *state.pool.acquire().await?, bike_id, user.id).await?;
    access.require_owner()?;
    let gear = require_gear(&state, user.id, &request.strava_gear_id).await?;

    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    let linked_gear_id =
        sqlx::query_scalar!("select strava_gear_id from bikes where id = $1", bike_id)
            .fetch_one(&mut *transaction)
            .await?;
    let bike = match linked_gear_id {
        None => {
            link_bike(&mut transaction, access, &gear.id, LinkMode::ExistingBike).await?;
            commit_bike_write(&state, transaction, access).await
        }
        Some(gear_id) if gear_id == gear.id => commit_unchanged_bike(transaction, access).await,
        Some(gear_id) => Err(ApiError::new(
            ErrorCode::BikeLinked,
            format!("bike {bike_id} is already linked to stravaGearId {gear_id}"),
        )),
    };
    bike.map(Json)
}
