mod last_degrease;
mod last_done;

use axum::{Json, extract::State};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::bike_write::{commit_bike_write, lock_bike},
    domain::kinds::ReminderType,
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::{
            DayCount, InitialDistance, IntervalDistance, Name, Timestamp, deserialize_optional_text,
        },
    },
    models::Bike,
    state::AppState,
};
use last_degrease::store_last_degrease;
use last_done::{LastDone, store_last_done};

const MAX_REMINDERS_PER_BIKE: i64 = 1000;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(save_reminder, delete_reminder))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SaveReminderRequest {
    #[serde(rename = "type")]
    reminder_type: ReminderType,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    label: Option<Name>,
    use_distance: bool,
    /// Required with `useDistance`. If omitted, the stored value is kept.
    distance_m: Option<IntervalDistance>,
    use_time: bool,
    /// Required with `useTime`. If omitted, the stored value is kept.
    days: Option<DayCount>,
    /// If omitted, a new reminder starts now and an existing one keeps its date.
    last_done_at: Option<Timestamp>,
    /// Replaces the distance that the rides give. For a degrease reminder, this and `lastDoneAt`
    /// describe the fitted chain and apply only until its first logged degrease.
    distance_since_done_m: Option<InitialDistance>,
}

impl SaveReminderRequest {
    fn validate_limits(&self) -> ApiResult<()> {
        if !self.use_distance && !self.use_time {
            return Err(ApiError::invalid_input(
                "useDistance, useTime: at least one must be true",
            ));
        }
        if self.use_distance && self.distance_m.is_none() {
            return Err(ApiError::invalid_input(
                "distanceM: required when useDistance is true",
            ));
        }
        if self.use_time && self.days.is_none() {
            return Err(ApiError::invalid_input(
                "days: required when useTime is true",
            ));
        }
        Ok(())
    }
}

/// Creates or edits a reminder. Owner only.
#[utoipa::path(
    put,
    path = "/v1/bikes/{bikeId}/reminders/{id}",
    params(("bikeId" = Uuid, Path), ("id" = Uuid, Path)),
    request_body = SaveReminderRequest,
    responses((status = OK, body = Bike)),
)]
async fn save_reminder(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, reminder_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<SaveReminderRequest>,
) -> ApiResult<Json<Bike>> {
    request.validate_limits()?;
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    require_reminder_capacity(&mut transaction, bike_id, reminder_id).await?;
    upsert_reminder(&mut transaction, bike_id, reminder_id, &request).await?;

    let last_done = LastDone {
        at: request.last_done_at.map(Timestamp::clamp_to_now),
        distance_since_m: request.distance_since_done_m.map(|distance| distance.0),
    };
    if request.reminder_type == ReminderType::Degrease {
        store_last_degrease(&mut transaction, bike_id, reminder_id, last_done).await?;
    } else {
        store_last_done(&mut transaction, bike_id, reminder_id, last_done).await?;
    }
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// Deletes a reminder and keeps its timeline entries. Owner only.
#[utoipa::path(
    delete,
    path = "/v1/bikes/{bikeId}/reminders/{id}",
    params(("bikeId" = Uuid, Path), ("id" = Uuid, Path)),
    responses((status = OK, body = Bike)),
)]
async fn delete_reminder(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, reminder_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    access.require_owner()?;
    sqlx::query!(
        "
        update reminders set deleted_at = coalesce(deleted_at, now())
        where bike_id = $1 and id = $2
        returning id
        ",
        bike_id,
        reminder_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("reminder", reminder_id))?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

async fn require_reminder_capacity(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
) -> ApiResult<()> {
    let reminder_ids = sqlx::query_scalar!(
        "select id from reminders where bike_id = $1 and deleted_at is null",
        bike_id
    )
    .fetch_all(connection)
    .await?;
    if !reminder_ids.contains(&reminder_id) && reminder_ids.len() as i64 >= MAX_REMINDERS_PER_BIKE {
        return Err(ApiError::limit_reached(
            "reminders per bike",
            MAX_REMINDERS_PER_BIKE,
        ));
    }
    Ok(())
}

async fn upsert_reminder(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    request: &SaveReminderRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "
        insert into reminders (id, bike_id, type, label, use_distance, distance_m, use_time, days)
        values ($1, $2, $3, $4, $5, $6, $7, $8)
        on conflict (id) do update
        set type = excluded.type, label = excluded.label, use_distance = excluded.use_distance,
            distance_m = coalesce(excluded.distance_m, reminders.distance_m),
            use_time = excluded.use_time, days = coalesce(excluded.days, reminders.days),
            deleted_at = null
        where reminders.bike_id = excluded.bike_id
        returning id
        ",
        reminder_id,
        bike_id,
        request.reminder_type as _,
        request.label.as_ref().map(|label| label.0.as_str()),
        request.use_distance,
        request.distance_m.map(|distance| distance.0),
        request.use_time,
        request.days.map(|days| days.0),
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::id_conflict("reminder", reminder_id))?;
    Ok(())
}
