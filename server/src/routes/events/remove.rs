use axum::{Json, extract::State};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    db::{
        bike_write::{commit_bike_write, commit_unchanged_bike, lock_bike},
        events::insert_event_tombstone,
        recompute::load_event_records,
    },
    domain::event_removal::find_blocking_event,
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::Path,
        session::CurrentUser,
    },
    models::Bike,
    state::AppState,
};

/// Removes an event, for its author or the owner. An event that has not arrived yet is discarded
/// when it does.
#[utoipa::path(
    delete,
    path = "/v1/bikes/{bikeId}/events/{id}",
    params(("bikeId" = Uuid, Path), ("id" = Uuid, Path)),
    responses((status = OK, body = Bike)),
)]
pub async fn remove_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, event_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    let event = sqlx::query!(
        "select bike_id, actor_id, removed_at from service_events where id = $1",
        event_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(event) = event else {
        insert_event_tombstone(&mut transaction, bike_id, event_id).await?;
        return commit_unchanged_bike(transaction, access).await.map(Json);
    };
    if event.bike_id != bike_id {
        return Err(ApiError::not_found("event", event_id));
    }
    if event.removed_at.is_some() {
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }
    if event.actor_id != Some(user.id) {
        access.require_owner()?;
    }
    require_no_later_reset(&mut transaction, bike_id, event_id).await?;

    // A flag's resolves are removed with it.
    sqlx::query!(
        "
        update service_events set removed_at = now()
        where (id = $1 or flag_id = $1) and removed_at is null
        ",
        event_id,
    )
    .execute(&mut *transaction)
    .await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

async fn require_no_later_reset(
    connection: &mut PgConnection,
    bike_id: Uuid,
    event_id: Uuid,
) -> ApiResult<()> {
    let rows = load_event_records(connection, bike_id).await?;
    let events: Vec<_> = rows.into_iter().map(|(record, _)| record).collect();
    match find_blocking_event(&events, event_id) {
        None => Ok(()),
        Some(later) => Err(ApiError::new(
            ErrorCode::LaterEventExists,
            format!(
                "event {} at {} reset the same counter; remove it first",
                later.id, later.at
            ),
        )),
    }
}
