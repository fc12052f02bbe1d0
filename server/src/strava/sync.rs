//! Makes an athlete's stored rides match Strava. No transaction is open while Strava is read.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::{
    api::{fetch_activities, fetch_activity},
    connection::lock_linked_bikes,
    error::{StravaError, StravaResult},
    jobs::{ListingTrigger, queue_listings},
    resources::Activity,
};
use crate::{
    db::{bike_write::commit_and_push, recompute::recompute_bike},
    state::AppState,
};

pub(super) const LISTING_WINDOW: TimeDelta = TimeDelta::days(35);
/// A ride with a hidden start time is stored up to a day after the start by which Strava filters
/// it. A listing is therefore known to be complete only from this long after its lower bound.
const LISTING_MARGIN: TimeDelta = TimeDelta::days(1);

/// The stored rides that are deleted unless Strava returned them.
enum Coverage {
    Activity(i64),
    RidesSince(DateTime<Utc>),
}

pub(super) async fn sync_activity(
    state: &AppState,
    user_id: Uuid,
    activity_id: i64,
) -> StravaResult<()> {
    let activity = match fetch_activity(state, user_id, activity_id).await {
        Ok(activity) => Some(activity),
        Err(StravaError::ActivityGone) => None,
        // A complete listing shows whether the activity is gone.
        Err(StravaError::NotFound) => {
            let mut connection = state.pool.acquire().await?;
            return Ok(queue_listings(&mut connection, &[user_id], ListingTrigger::Poll).await?);
        }
        Err(error) => return Err(error),
    };
    let activities = activity.as_slice();

    let mut transaction = state.pool.begin().await?;
    let bike_ids = lock_linked_bikes(&mut transaction, user_id).await?;
    record_included_activities(&mut transaction, &bike_ids, activities).await?;
    let coverage = Coverage::Activity(activity_id);
    let changed_ids = reconcile_rides(&mut transaction, &bike_ids, activities, coverage).await?;
    Ok(commit_ride_changes(state, transaction, &changed_ids, user_id).await?)
}

pub(super) async fn sync_listing(
    state: &AppState,
    user_id: Uuid,
    is_full_history: bool,
) -> StravaResult<()> {
    // A bike that is linked after this point is left to the listing that linking it queues.
    let Some(plan) = plan_listing(&state.pool, user_id, is_full_history).await? else {
        return Ok(());
    };
    let activities = fetch_activities(state, user_id, plan.after).await?;

    let mut transaction = state.pool.begin().await?;
    lock_linked_bikes(&mut transaction, user_id).await?;
    record_included_activities(&mut transaction, &plan.bike_ids, &activities).await?;
    let coverage = Coverage::RidesSince(plan.after + LISTING_MARGIN);
    let changed_ids =
        reconcile_rides(&mut transaction, &plan.bike_ids, &activities, coverage).await?;
    record_complete_listing(&mut transaction, user_id, &plan.initial_bike_ids).await?;
    Ok(commit_ride_changes(state, transaction, &changed_ids, user_id).await?)
}

struct ListingPlan {
    after: DateTime<Utc>,
    bike_ids: Vec<Uuid>,
    /// The bikes for which this is the initial listing.
    initial_bike_ids: Vec<Uuid>,
}

/// Returns `None` when the user has no linked bike.
async fn plan_listing(
    pool: &PgPool,
    user_id: Uuid,
    is_full_history: bool,
) -> sqlx::Result<Option<ListingPlan>> {
    sqlx::query_as!(
        ListingPlan,
        r#"
        select array_agg(id) as "bike_ids!",
            coalesce(array_agg(id) filter (where strava_needs_initial_listing), '{}')
                as "initial_bike_ids!",
            least(
                now() - $3::interval,
                last_synced_at - $4::interval,
                min(strava_rides_since) filter (where $2 or strava_needs_initial_listing) - $4
            ) as "after!"
        from bikes
        join strava_connections on user_id = owner_id
        where owner_id = $1 and strava_gear_id is not null
        group by user_id
        "#,
        user_id,
        is_full_history,
        LISTING_WINDOW as _,
        LISTING_MARGIN as _,
    )
    .fetch_optional(pool)
    .await
}

/// Until a bike's initial listing is stored, a ride from before the import is one that the
/// initial values already hold.
async fn record_included_activities(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
    activities: &[Activity],
) -> sqlx::Result<()> {
    let (ids, gear_ids, earliest_starts): (Vec<_>, Vec<_>, Vec<_>) = activities
        .iter()
        .map(|ride| (ride.id, ride.gear_id.as_deref(), ride.get_earliest_start()))
        .collect();
    sqlx::query!(
        "
        update bikes
        set strava_included_activity_ids = array(
            select unnest(strava_included_activity_ids)
            union
            select activity.id
            from unnest($2::bigint[], $3::text[], $4::timestamptz[]) activity (id, gear_id, start_at)
            where activity.gear_id = strava_gear_id and activity.start_at < strava_imported_at
                and not exists (
                    select from strava_rides
                    where bike_id = bikes.id and strava_activity_id = activity.id
                )
        )
        where id = any($1) and strava_needs_initial_listing
        ",
        bike_ids,
        &ids,
        &gear_ids as _,
        &earliest_starts,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Adds, updates, moves and deletes rides by activity id. Returns the bikes whose rides changed.
async fn reconcile_rides(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
    activities: &[Activity],
    coverage: Coverage,
) -> sqlx::Result<Vec<Uuid>> {
    let (covered_id, covered_since) = match coverage {
        Coverage::Activity(id) => (Some(id), None),
        Coverage::RidesSince(start) => (None, Some(start)),
    };
    // An upload during a listing shifts the pages, which repeats an activity.
    let (ids, gear_ids, distances_m, starts): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = activities
        .iter()
        .unique_by(|ride| ride.id)
        .map(|ride| {
            (
                ride.id,
                ride.gear_id.as_deref(),
                ride.distance_m,
                ride.get_start(),
            )
        })
        .collect();
    sqlx::query_scalar!(
        r#"
        with expected as (
            select bikes.id as bike_id, activity.id as activity_id, activity.distance_m,
                activity.start_at, activity.id = any(strava_included_activity_ids) as is_included
            from unnest($2::bigint[], $3::text[], $4::bigint[], $5::timestamptz[])
                activity (id, gear_id, distance_m, start_at)
            join bikes on strava_gear_id = activity.gear_id
            where bikes.id = any($1) and activity.start_at >= strava_rides_since
        ),
        obsolete as (
            select bike_id, strava_activity_id from strava_rides
            where bike_id = any($1)
                and (start_at >= $7 or strava_activity_id = $6 or strava_activity_id = any($2))
            except
            select bike_id, activity_id from expected
        ),
        deleted as (
            delete from strava_rides
            where (bike_id, strava_activity_id) in (select * from obsolete)
            returning bike_id
        ),
        stored as (
            insert into strava_rides
                (bike_id, strava_activity_id, distance_m, start_at, included_in_initial_values)
            select * from expected
            on conflict (bike_id, strava_activity_id) do update
            set distance_m = excluded.distance_m, start_at = excluded.start_at
            where (strava_rides.distance_m, strava_rides.start_at)
                <> (excluded.distance_m, excluded.start_at)
            returning bike_id
        )
        select bike_id as "bike_id!" from deleted union select bike_id from stored
        "#,
        bike_ids,
        &ids,
        &gear_ids as _,
        &distances_m,
        &starts,
        covered_id,
        covered_since,
    )
    .fetch_all(connection)
    .await
}

async fn record_complete_listing(
    connection: &mut PgConnection,
    user_id: Uuid,
    initial_bike_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "update bikes set strava_needs_initial_listing = false where id = any($1)",
        initial_bike_ids,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "update strava_connections set last_synced_at = now() where user_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn commit_ride_changes(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    changed_bike_ids: &[Uuid],
    owner_id: Uuid,
) -> sqlx::Result<()> {
    for &bike_id in changed_bike_ids {
        recompute_bike(&mut transaction, bike_id).await?;
    }
    commit_and_push(state, transaction, changed_bike_ids, owner_id).await
}
