use axum::{Json, extract::State};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    db::{
        bike_write::{BikeAccess, commit_bike_write, commit_unchanged_bike, lock_bike},
        chains::find_chain,
        presets::resolve_chain_preset,
        reminders::ensure_degrease_reminder,
    },
    domain::kinds::{ChainKind, ChainState},
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::{InitialDistance, Name, QuickLinkSplitCount, WearLimitPercent},
    },
    models::Bike,
    state::AppState,
};

const MAX_CHAINS_PER_BIKE: i64 = 1000;
/// The usual limit for 11 and 12 speed chains.
const DEFAULT_WEAR_LIMIT_PERCENT: f64 = 0.5;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateChainRequest {
    id: Uuid,
    label: Name,
    kind: ChainKind,
    preset_id: Option<Uuid>,
    distance_since_apply_m: Option<InitialDistance>,
    distance_since_degrease_m: Option<InitialDistance>,
    /// Defaults to the larger of the two other distances.
    total_distance_m: Option<InitialDistance>,
    quick_link_splits: Option<QuickLinkSplitCount>,
    /// Defaults to 0.5.
    wear_limit_percent: Option<WearLimitPercent>,
}

/// Adds a chain to the shelf. Repeating an id changes nothing.
#[utoipa::path(
    post,
    path = "/v1/bikes/{bikeId}/chains",
    params(("bikeId" = Uuid, Path)),
    request_body = CreateChainRequest,
    responses((status = OK, body = Bike)),
)]
pub async fn create_chain(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    ValidJson(request): ValidJson<CreateChainRequest>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    let existing_chain = find_chain(&mut transaction, bike_id, request.id).await?;
    if existing_chain.is_some() {
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }
    require_chain_capacity(&mut transaction, bike_id).await?;
    insert_chain(&mut transaction, access, &request, ChainState::Shelf).await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

pub async fn insert_chain(
    connection: &mut PgConnection,
    access: BikeAccess,
    request: &CreateChainRequest,
    initial_state: ChainState,
) -> ApiResult<()> {
    let preset = resolve_chain_preset(connection, access, request.preset_id, request.kind).await?;
    let since_apply_m = request
        .distance_since_apply_m
        .map_or(0, |distance| distance.0);
    let since_degrease_m = request
        .distance_since_degrease_m
        .map_or(0, |distance| distance.0);
    let total_m = request
        .total_distance_m
        .map_or(since_apply_m.max(since_degrease_m), |distance| distance.0);
    sqlx::query!(
        "
        insert into chains (
            id, bike_id, label, wear_limit_percent, is_initially_fitted, initial_kind, kind,
            initial_preset_id, initial_distance_since_apply_m, initial_distance_since_degrease_m,
            initial_total_distance_m, initial_quick_link_splits
        )
        values ($1, $2, $3, $4, $5, $6, $6, $7, $8, $9, $10, $11)
        on conflict (id) do nothing
        returning id
        ",
        request.id,
        access.bike_id,
        request.label.0,
        request
            .wear_limit_percent
            .map_or(DEFAULT_WEAR_LIMIT_PERCENT, |limit| limit.0),
        initial_state == ChainState::Fitted,
        request.kind as _,
        preset.id,
        since_apply_m,
        since_degrease_m,
        total_m,
        request.quick_link_splits.map_or(0, |count| count.0),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::id_conflict("chain", request.id))?;
    if request.kind == ChainKind::Oil {
        ensure_degrease_reminder(connection, access.bike_id).await?;
    }
    Ok(())
}

async fn require_chain_capacity(connection: &mut PgConnection, bike_id: Uuid) -> ApiResult<()> {
    let chain_count = sqlx::query_scalar!(
        r#"select count(*) as "count!" from chains where bike_id = $1"#,
        bike_id
    )
    .fetch_one(connection)
    .await?;
    if chain_count >= MAX_CHAINS_PER_BIKE {
        return Err(ApiError::limit_reached(
            "chains per bike",
            MAX_CHAINS_PER_BIKE,
        ));
    }
    Ok(())
}
