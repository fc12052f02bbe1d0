//! Links a bike to Strava gear.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    api::fetch_gear, error::StravaError, jobs::queue_immediate_listing, resources::Gear,
    sync::LISTING_WINDOW,
};
use crate::{
    db::bike_write::BikeAccess,
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        validation::GearId,
    },
    state::AppState,
};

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
