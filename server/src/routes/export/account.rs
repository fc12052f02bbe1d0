use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    db::{BEGIN_SNAPSHOT, account::load_account, bike_payload::load_bikes, events::load_events},
    domain::kinds::{EventKind, ReminderType},
    http::{
        error::{ApiError, ApiResult},
        session::CurrentUser,
    },
    models::{Account, Bike},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountExport {
    exported_at: DateTime<Utc>,
    #[serde(flatten)]
    account: Account,
    /// The user's own bikes, each with all its events.
    bikes: Vec<ExportedBike>,
    entries_on_shared_bikes: Vec<ExportedEntry>,
}

#[derive(Serialize, ToSchema)]
struct ExportedBike {
    #[serde(flatten)]
    bike: Bike,
    rides: Vec<ExportedRide>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedRide {
    bike_id: Uuid,
    /// `strava`, `manual`, or `total` for a sum that replaced Strava rides.
    source: String,
    #[schema(required)]
    strava_activity_id: Option<String>,
    start_at: DateTime<Utc>,
    distance_m: i64,
}

/// What the user entered on another user's bike, without that bike's counters.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedEntry {
    id: Uuid,
    bike_id: Uuid,
    /// Null when the user is no longer a member.
    #[schema(required)]
    bike_name: Option<String>,
    kind: EventKind,
    at: DateTime<Utc>,
    #[schema(required)]
    reminder_type: Option<ReminderType>,
    #[schema(required)]
    preset_name: Option<String>,
    quick_link_split: bool,
    #[schema(required)]
    distance_m: Option<i64>,
    #[schema(required)]
    wear_percent: Option<f64>,
    /// Null on a `resolve`, whose note is the text of a flag that anyone may have raised.
    #[schema(required)]
    note: Option<String>,
}

/// Returns all of the user's data, read from one snapshot.
#[utoipa::path(get, path = "/v1/me/export", responses((status = OK, body = AccountExport)))]
pub async fn export_account(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<AccountExport>> {
    let mut transaction = state.pool.begin_with(BEGIN_SNAPSHOT).await?;
    let snapshot = load_account(&mut transaction, user.id)
        .await?
        .ok_or_else(ApiError::account_deleted)?;
    let export = AccountExport {
        exported_at: Utc::now(),
        account: snapshot.account,
        bikes: load_owned_bikes(&mut transaction, user.id).await?,
        entries_on_shared_bikes: load_entries_on_shared_bikes(&mut transaction, user.id).await?,
    };
    transaction.commit().await?;
    Ok(Json(export))
}

async fn load_owned_bikes(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<ExportedBike>> {
    let bike_ids = sqlx::query_scalar!("select id from bikes where owner_id = $1", user_id)
        .fetch_all(&mut *connection)
        .await?;
    let bikes = load_bikes(connection, user_id, &bike_ids).await?;
    let events = load_events(connection, &bike_ids, None, i64::MAX).await?;
    let rides = load_rides(connection, &bike_ids).await?;

    let mut events = events.into_iter().into_group_map_by(|event| event.bike_id);
    let mut rides = rides.into_iter().into_group_map_by(|ride| ride.bike_id);
    let bikes = bikes.into_iter().map(|bike| ExportedBike {
        rides: rides.remove(&bike.id).unwrap_or_default(),
        bike: Bike {
            events: events.remove(&bike.id).unwrap_or_default(),
            has_older_events: false,
            ..bike
        },
    });
    Ok(bikes.collect())
}

async fn load_rides(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<ExportedRide>> {
    sqlx::query_as!(
        ExportedRide,
        r#"
        select bike_id as "bike_id!", source as "source!", strava_activity_id::text,
            start_at as "start_at!", distance_m as "distance_m!"
        from rides
        where bike_id = any($1)
        order by start_at desc, id
        "#,
        bike_ids,
    )
    .fetch_all(connection)
    .await
}

async fn load_entries_on_shared_bikes(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<ExportedEntry>> {
    sqlx::query_as!(
        ExportedEntry,
        r#"
        select event.id, event.bike_id,
            case when memberships.revoked_at is null then bikes.name end as bike_name,
            event.kind as "kind: _", event.at,
            (select type from reminders where id = event.reminder_id) as "reminder_type: _",
            event.preset_name, event.quick_link_split, event.distance_m, event.wear_percent,
            case when event.kind <> 'resolve' then event.note end as note
        from service_events event
        join bikes on bikes.id = event.bike_id
        join memberships on memberships.bike_id = bikes.id and memberships.user_id = $1
        where event.actor_id = $1 and event.removed_at is null and bikes.owner_id <> $1
        order by event.at desc, event.created_at desc, event.id desc
        "#,
        user_id,
    )
    .fetch_all(connection)
    .await
}
