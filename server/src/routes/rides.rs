//! Individual rides, which only the bike's owner may see.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{BEGIN_SNAPSHOT, bike_write::require_member, recompute::load_bike_records},
    domain::counters::compute_counters,
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, Query},
        session::CurrentUser,
        validation::Timestamp,
    },
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_bike_rides))
        .routes(routes!(list_chain_rides))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct RideListQuery {
    /// The earliest start to include.
    #[param(value_type = String, format = DateTime)]
    since: Timestamp,
}

#[derive(Serialize, ToSchema)]
struct RideList {
    /// Newest first.
    rides: Vec<Ride>,
}

/// The parts that add up to a chain's `distanceSinceApplyM`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CounterRides {
    /// Newest first.
    rides: Vec<Ride>,
    /// The counter's initial value; 0 once it has been reset.
    initial_distance_m: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Ride {
    start_at: DateTime<Utc>,
    distance_m: i64,
}

/// Lists the bike's Strava rides and typed distances. Owner only.
#[utoipa::path(
    get,
    path = "/v1/bikes/{bikeId}/rides",
    params(("bikeId" = Uuid, Path), RideListQuery),
    responses((status = OK, body = RideList)),
)]
async fn list_bike_rides(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    Query(query): Query<RideListQuery>,
) -> ApiResult<Json<RideList>> {
    let mut connection = state.pool.acquire().await?;
    let access = require_member(&mut connection, bike_id, user.id).await?;
    access.require_owner()?;
    let rides = sqlx::query_as!(
        Ride,
        r#"
        select start_at as "start_at!", distance_m as "distance_m!"
        from rides
        where bike_id = $1 and start_at >= $2 and source <> 'total'
        order by start_at desc, id
        "#,
        bike_id,
        query.since.0,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(RideList { rides }))
}

/// Lists the rides in the chain's `distanceSinceApplyM`. Owner only.
#[utoipa::path(
    get,
    path = "/v1/bikes/{bikeId}/chains/{chainId}/rides",
    params(("bikeId" = Uuid, Path), ("chainId" = Uuid, Path)),
    responses((status = OK, body = CounterRides)),
)]
async fn list_chain_rides(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, chain_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<CounterRides>> {
    let mut transaction = state.pool.begin_with(BEGIN_SNAPSHOT).await?;
    let access = require_member(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    let records = load_bike_records(&mut transaction, bike_id).await?;
    transaction.commit().await?;

    let mut counters = compute_counters(&records, Utc::now());
    let rides: Vec<Ride> = counters
        .rides_since_apply
        .remove(&chain_id)
        .ok_or_else(|| ApiError::not_found("chain", chain_id))?
        .into_iter()
        .rev()
        .map(|ride| Ride {
            start_at: ride.start_at,
            distance_m: ride.distance_m,
        })
        .collect();
    let ridden_m: i64 = rides.iter().map(|ride| ride.distance_m).sum();
    Ok(Json(CounterRides {
        rides,
        initial_distance_m: counters.chains[&chain_id].distance_since_apply_m - ridden_m,
    }))
}
