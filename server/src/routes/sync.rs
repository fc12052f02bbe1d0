use axum::{Json, extract::State};
use chrono::{TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    config::Config,
    db::{
        BEGIN_SNAPSHOT,
        account::{AccountSnapshot, load_account},
        bike_payload::load_bikes,
    },
    domain::sync_token::{BikeRevisions, decode_sync_token, encode_sync_token},
    http::{
        error::{ApiError, ApiResult},
        extract::ValidJson,
        session::SessionClaims,
    },
    models::{Account, Bike},
    state::AppState,
    strava::jobs::{ListingTrigger, queue_listings},
};

/// Webhooks announce new rides, so a listing only has to find crops and changes of bike.
const MAX_LISTING_AGE_WITH_WEBHOOKS: TimeDelta = TimeDelta::hours(12);
const MAX_LISTING_AGE_WITHOUT_WEBHOOKS: TimeDelta = TimeDelta::hours(3);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(sync_account))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncRequest {
    /// From the previous response. Without a readable token, every bike is returned.
    sync_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncResponse {
    sync_token: String,
    /// Every bike that the user can see. The phone drops any other.
    bike_ids: Vec<Uuid>,
    /// The bikes that changed since `syncToken`.
    bikes: Vec<Bike>,
    /// Replaces the session token, once that is a day old.
    #[schema(required)]
    renewed_token: Option<String>,
    #[serde(flatten)]
    account: Account,
}

/// Returns the account and the changed bikes, read from one snapshot.
#[utoipa::path(
    post,
    path = "/v1/sync",
    request_body = SyncRequest,
    responses((status = OK, body = SyncResponse)),
)]
async fn sync_account(
    State(state): State<AppState>,
    claims: SessionClaims,
    ValidJson(request): ValidJson<SyncRequest>,
) -> ApiResult<Json<SyncResponse>> {
    let known_revisions = request
        .sync_token
        .as_deref()
        .and_then(decode_sync_token)
        .unwrap_or_default();
    let mut connection = state.pool.acquire().await?;
    let (snapshot, bikes) = load_changes(
        &mut connection,
        &state.config,
        claims.user_id,
        &known_revisions,
    )
    .await?;

    let now = Utc::now();
    let renewed_token = claims
        .is_renewal_due(now)
        .then(|| state.session_keys.issue_token(claims.user_id, now))
        .transpose()?;
    Ok(Json(SyncResponse {
        sync_token: encode_sync_token(&snapshot.bike_revisions),
        bike_ids: snapshot.bike_revisions.into_keys().collect(),
        bikes,
        renewed_token,
        account: snapshot.account,
    }))
}

async fn load_changes(
    connection: &mut PgConnection,
    config: &Config,
    user_id: Uuid,
    known_revisions: &BikeRevisions,
) -> ApiResult<(AccountSnapshot, Vec<Bike>)> {
    // Most syncs find no changed bike, and one statement needs no transaction.
    let snapshot = load_account(connection, user_id)
        .await?
        .ok_or_else(ApiError::account_deleted)?;
    let stale_owner_ids = list_stale_owner_ids(&snapshot, config);
    if !stale_owner_ids.is_empty() {
        queue_listings(connection, &stale_owner_ids, ListingTrigger::Poll).await?;
    } else if list_changed_bike_ids(&snapshot, known_revisions).is_empty() {
        return Ok((snapshot, Vec::new()));
    }

    let mut transaction = connection.begin_with(BEGIN_SNAPSHOT).await?;
    let snapshot = load_account(&mut transaction, user_id)
        .await?
        .ok_or_else(ApiError::account_deleted)?;
    let changed_bike_ids = list_changed_bike_ids(&snapshot, known_revisions);
    let bikes = load_bikes(&mut transaction, user_id, &changed_bike_ids).await?;
    transaction.commit().await?;
    Ok((snapshot, bikes))
}

fn list_changed_bike_ids(snapshot: &AccountSnapshot, known_revisions: &BikeRevisions) -> Vec<Uuid> {
    snapshot
        .bike_revisions
        .iter()
        .filter(|(bike_id, revision)| known_revisions.get(bike_id) != Some(revision))
        .map(|(bike_id, _)| *bike_id)
        .collect()
}

/// The owners of visible linked bikes whose latest Strava listing is too old.
fn list_stale_owner_ids(snapshot: &AccountSnapshot, config: &Config) -> Vec<Uuid> {
    let max_age = match config.strava_webhook_secret {
        Some(_) => MAX_LISTING_AGE_WITH_WEBHOOKS,
        None => MAX_LISTING_AGE_WITHOUT_WEBHOOKS,
    };
    snapshot
        .owner_listing_times
        .iter()
        .filter(|(_, listed_at)| Utc::now() - *listed_at > max_age)
        .map(|(owner_id, _)| *owner_id)
        .collect()
}
