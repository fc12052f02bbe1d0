use axum::{Json, extract::State};
use uuid::Uuid;

use crate::{
    db::{
        bike_write::{commit_bike_write, lock_bike},
        chains::find_chain,
    },
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::Path,
        session::CurrentUser,
    },
    models::Bike,
    state::AppState,
};

/// Deletes a chain that has no history. Owner only.
#[utoipa::path(
    delete,
    path = "/v1/bikes/{bikeId}/chains/{chainId}",
    params(("bikeId" = Uuid, Path), ("chainId" = Uuid, Path)),
    responses((status = OK, body = Bike)),
)]
pub async fn delete_chain(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, chain_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    let chain = find_chain(&mut transaction, bike_id, chain_id)
        .await?
        .ok_or_else(|| ApiError::not_found("chain", chain_id))?;
    if chain.has_history {
        return Err(ApiError::new(
            ErrorCode::ChainHasHistory,
            format!("chain {chain_id} has rides or events; retire it instead"),
        ));
    }

    // The deletion cascades to the chain's removed events, whose ids must stay removed.
    sqlx::query!(
        "
        insert into event_tombstones (bike_id, event_id)
        select bike_id, id from service_events where bike_id = $1 and chain_id = $2
        ",
        bike_id,
        chain_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("delete from chains where id = $1", chain_id)
        .execute(&mut *transaction)
        .await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}
