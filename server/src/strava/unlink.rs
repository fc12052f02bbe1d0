//! Unlinks the bikes of an athlete who has withdrawn access, and erases their individual rides.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::connection::lock_linked_bikes;
use crate::{
    db::{bike_write::commit_and_push, recompute::recompute_bike},
    state::AppState,
};

/// Strava requires an athlete's data to be erased within 30 days of their withdrawing access.
const RECONNECT_PERIOD: TimeDelta = TimeDelta::days(28);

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
        replace_rides_with_totals(&mut transaction, bike_id).await?;
        recompute_bike(&mut transaction, bike_id).await?;
    }
    commit_and_push(state, transaction, &bike_ids, owner_id).await
}

/// Replaces the bike's Strava rides with totals. No total spans an instant at which a counter
/// starts or is read, so no counter changes. A total is dated at its latest ride, so linking the
/// bike again counts none of its rides twice.
async fn replace_rides_with_totals(
    connection: &mut PgConnection,
    bike_id: Uuid,
) -> sqlx::Result<()> {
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
