use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    db::{
        bike_write::require_member,
        events::{EVENT_PAGE_QUERY_LIMIT, EventCursor, load_events, truncate_to_page},
    },
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, Query},
        session::CurrentUser,
    },
    models::ServiceEvent,
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct EventPageQuery {
    /// The id of the oldest event that the caller has. Without it, the newest page is returned.
    before: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventPage {
    /// Up to 50 events, newest first.
    events: Vec<ServiceEvent>,
    has_older_events: bool,
}

/// Returns one page of the timeline.
#[utoipa::path(
    get,
    path = "/v1/bikes/{bikeId}/events",
    params(("bikeId" = Uuid, Path), EventPageQuery),
    responses((status = OK, body = EventPage)),
)]
pub async fn list_events(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    Query(query): Query<EventPageQuery>,
) -> ApiResult<Json<EventPage>> {
    let mut connection = state.pool.acquire().await?;
    require_member(&mut connection, bike_id, user.id).await?;
    let cursor = match query.before {
        Some(event_id) => Some(load_cursor(&mut connection, bike_id, event_id).await?),
        None => None,
    };
    let mut events =
        load_events(&mut connection, &[bike_id], cursor, EVENT_PAGE_QUERY_LIMIT).await?;
    let has_older_events = truncate_to_page(&mut events);
    Ok(Json(EventPage {
        events,
        has_older_events,
    }))
}

/// A removed event keeps its row, so it remains a valid cursor.
async fn load_cursor(
    connection: &mut PgConnection,
    bike_id: Uuid,
    event_id: Uuid,
) -> ApiResult<EventCursor> {
    sqlx::query_as!(
        EventCursor,
        "select at, created_at, id from service_events where bike_id = $1 and id = $2",
        bike_id,
        event_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("event", event_id))
}
