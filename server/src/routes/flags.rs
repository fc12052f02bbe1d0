use axum::{Json, extract::State};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{
        bike_write::{commit_bike_write, commit_unchanged_bike, lock_bike},
        events::{EventDetails, NewEvent, insert_event, insert_event_tombstone, is_event_id_known},
    },
    domain::kinds::EventKind,
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::{ShortText, Timestamp},
    },
    models::Bike,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_flag))
        .routes(routes!(resolve_flag))
}

#[derive(Deserialize, ToSchema)]
struct CreateFlagRequest {
    /// Identifies both the flag and its `flag` event.
    id: Uuid,
    text: ShortText,
    at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
struct ResolveFlagRequest {
    /// Identifies the `resolve` event.
    id: Uuid,
    at: Timestamp,
}

/// Raises a flag. Repeating an id changes nothing.
#[utoipa::path(
    post,
    path = "/v1/bikes/{bikeId}/flags",
    params(("bikeId" = Uuid, Path)),
    request_body = CreateFlagRequest,
    responses((status = OK, body = Bike)),
)]
async fn create_flag(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    ValidJson(request): ValidJson<CreateFlagRequest>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    if is_event_id_known(&mut transaction, bike_id, request.id).await? {
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }
    let details = EventDetails {
        note: Some(request.text.0),
        ..EventDetails::default()
    };
    let event = NewEvent::new(
        request.id,
        EventKind::Flag,
        request.at.clamp_to_now(),
        details,
    );
    insert_event(&mut transaction, bike_id, user.id, &event).await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// Resolves a flag. If it is already resolved or removed, the call succeeds and adds no event.
#[utoipa::path(
    post,
    path = "/v1/bikes/{bikeId}/flags/{flagId}/resolve",
    params(("bikeId" = Uuid, Path), ("flagId" = Uuid, Path)),
    request_body = ResolveFlagRequest,
    responses((status = OK, body = Bike)),
)]
async fn resolve_flag(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, flag_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<ResolveFlagRequest>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    if is_event_id_known(&mut transaction, bike_id, request.id).await? {
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }
    let open_flag = sqlx::query!(
        "select text from open_flags where bike_id = $1 and id = $2",
        bike_id,
        flag_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(flag) = open_flag else {
        require_known_flag(&mut transaction, bike_id, flag_id).await?;
        // A retry of this request must not resolve the flag if it has been reopened by then.
        insert_event_tombstone(&mut transaction, bike_id, request.id).await?;
        return commit_unchanged_bike(transaction, access).await.map(Json);
    };

    let details = EventDetails {
        flag_id: Some(flag_id),
        note: flag.text,
        ..EventDetails::default()
    };
    let event = NewEvent::new(
        request.id,
        EventKind::Resolve,
        request.at.clamp_to_now(),
        details,
    );
    insert_event(&mut transaction, bike_id, user.id, &event).await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

async fn require_known_flag(
    connection: &mut PgConnection,
    bike_id: Uuid,
    flag_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "
        select id from service_events where bike_id = $1 and id = $2 and kind = 'flag'
        union all
        select event_id from event_tombstones where bike_id = $1 and event_id = $2
        ",
        bike_id,
        flag_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("flag", flag_id))?;
    Ok(())
}
