//! Links a bike to Strava gear, and unlinks the bikes of an athlete who has withdrawn access.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    api::fetch_gear, connection::lock_linked_bikes, error::StravaError,
    jobs::queue_immediate_listing, resources::Gear, sync::LISTING_WINDOW,
};
use crate::{
    db::{
        bike_write::{BikeAccess, commit_and_push},
        recompute::recompute_bike,
    },
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        validation::GearId,
    },
    state::AppState,
};

/// Strava requires an athlete's data to be erased within 30 days of their withdrawing access.
const RECONNECT_PERIOD: TimeDelta = TimeDelta::days(28);

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum LinkMode {
    /// The bike is new, and its initial values hold every ride so far.
    Import,
    /// The bike has its own history, and only later rides count.
    ExistingBike,
}

/// Reads the gear from Strava, so no transaction should be open.
pub async fn require_gear(state: &AppState, user_id: Uuid, gear_id: &GearId) -> ApiResult<Gear> {
    match fetch_gear(state, user_id, gear_id).await {
        Err(StravaError::NotFound) => Err(ApiError::invalid_input(format!(
            "stravaGearId {} is unknown to Strava",
            gear_id.0
        ))),
        result => Ok(result?),
    }
}

/// Links the locked bike and queues its initial listing.
pub async fn link_bike(
    connection: &mut PgConnection,
    access: BikeAccess,
    gear_id: &str,
    mode: LinkMode,
) -> ApiResult<()> {
    sqlx::query!(
        "
        update bikes
        set strava_gear_id = $2, strava_needs_initial_listing = true,
            strava_imported_at = case when $3 then created_at end,
            strava_rides_since = case
                when $3 then created_at - $4::interval
                else coalesce(
                    (select max(start_at) + '1 microsecond' from rides where bike_id = $1),
                    created_at
                )
            end
        where id = $1
        ",
        access.bike_id,
        gear_id,
        mode == LinkMode::Import,
        LISTING_WINDOW as _,
    )
    .execute(&mut *connection)
    .await
    .map_err(|error| match error {
        sqlx::Error::Database(error) if error.is_unique_violation() => ApiError::new(
            ErrorCode::GearAlreadyImported,
            format!("stravaGearId {gear_id} is linked to another of the caller's bikes"),
        ),
        error => error.into(),
    })?;
    Ok(queue_immediate_listing(connection, access.owner_id).await?)
}

/// Unlinks the bikes of every athlete who has not reconnected within `RECONNECT_PERIOD`.
pub async fn unlink_disconnected_bikes(state: &AppState) -> sqlx::Result<()> {
    let owner_ids = sqlx::query_scalar!(
        "
        select distinct owner_id from bikes join strava_connections on user_id = owner_id
        where strava_gear_id is not null and disconnected_at <= now() - $1::interval
        ",
        RECONNECT_PERIOD as _,
    )
    .fetch_all(&state.pool)
    .await?;
    for owner_id in owner_ids {
        unlink_bikes(state, owner_id).await?;
    }
    Ok(())
}

async fn unlink_bikes(state: &AppState, owner_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let linked_bike_ids = lock_linked_bikes(&mut transaction, owner_id).await?;
    // The owner may have reconnected before the locks were taken.
    let bike_ids = sqlx::query_scalar!(
        "
        update bikes set strava_gear_id = null, strava_included_activity_ids = '{}'
        from strava_connections
        where id = any($1) and user_id = owner_id and disconnected_at is not null
        returning id
        ",
        &linked_bike_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for &bike_id in &bike_ids {
        fold_rides(&mut transaction, bike_id).await?;
        recompute_bike(&mut transaction, bike_id).await?;
    }
    commit_and_push(state, transaction, &bike_ids, owner_id).await
}

/// Replaces the bike's Strava rides with totals. No total spans an instant at which a counter
/// starts or is read, so no counter changes. A total is dated at its latest ride, so linking the
/// bike again counts none of its rides twice.
async fn fold_rides(connection: &mut PgConnection, bike_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with boundaries as (
            select at from service_events where bike_id = $1 and removed_at is null
            union
            select coalesce(initial_done_at, created_at) from reminders
            where bike_id = $1 and deleted_at is null
            union
            select initial_degreased_at from chains
            where bike_id = $1 and initial_degreased_at is not null
        ),
        deleted as (
            delete from strava_rides where bike_id = $1 and strava_activity_id is not null
            returning distance_m, start_at, included_in_initial_values
        )
        insert into strava_rides (bike_id, distance_m, start_at, included_in_initial_values)
        select $1, sum(distance_m), max(start_at), included_in_initial_values
        from deleted
        group by included_in_initial_values,
            width_bucket(start_at, array(select at from boundaries order by at))
        ",
        bike_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
