//! A degrease reminder reads the fitted oiled chain, so the "last done" values that the owner
//! entered become that chain's initial values.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::last_done::{LastDone, is_same_date, require_no_later_check};
use crate::{
    db::recompute::load_bike_records,
    domain::counters::{BikeRecords, ChainCounters, Counters, compute_counters},
    http::error::{ApiError, ApiResult, ErrorCode},
};

pub async fn store_last_degrease(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    last_done: LastDone,
) -> ApiResult<()> {
    if let Some(done_at) = last_done.at {
        store_degrease_date(connection, bike_id, reminder_id, done_at).await?;
    }
    if let Some(since_done_m) = last_done.distance_since_m {
        store_degrease_distance(connection, bike_id, reminder_id, since_done_m).await?;
    }
    Ok(())
}

/// Ignores `done_at` while the reminder is paused, and once the chain has a logged degrease.
async fn store_degrease_date(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    done_at: DateTime<Utc>,
) -> ApiResult<()> {
    let records = load_bike_records(connection, bike_id).await?;
    let counters = compute_counters(&records, Utc::now());
    if is_same_date(done_at, counters.reminders[&reminder_id].last_done_at) {
        return Ok(());
    }
    let Some((chain_id, chain)) = find_fitted_oiled_chain(&counters) else {
        return Ok(());
    };
    if chain.last_degreased_at.is_some() {
        return require_no_later_check(done_at, chain.last_degreased_at);
    }
    // The initial distance was ridden before the chain was added, so a later degrease resets it.
    sqlx::query!(
        "
        update chains
        set initial_degreased_at = $2,
            initial_distance_since_degrease_m =
                case when $2 < created_at then initial_distance_since_degrease_m else 0 end
        where id = $1
        ",
        chain_id,
        done_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn store_degrease_distance(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    since_done_m: i64,
) -> ApiResult<()> {
    let records = load_bike_records(connection, bike_id).await?;
    let counters = compute_counters(&records, Utc::now());
    if since_done_m == counters.reminders[&reminder_id].distance_since_done_m {
        return Ok(());
    }
    let (chain_id, chain) = find_fitted_oiled_chain(&counters).ok_or_else(|| {
        ApiError::new(
            ErrorCode::ReminderPaused,
            "distanceSinceDoneM: no oiled chain is fitted",
        )
    })?;
    if let Some(degreased_at) = chain.last_degreased_at {
        return Err(ApiError::new(
            ErrorCode::LaterEventExists,
            format!(
                "distanceSinceDoneM: the fitted chain counts from its degrease at {degreased_at}"
            ),
        ));
    }
    sqlx::query!(
        "update chains set initial_distance_since_degrease_m = $2 where id = $1",
        chain_id,
        since_done_m - compute_ridden_distance(records, chain_id),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The part of the chain's degrease counter that comes from rides.
fn compute_ridden_distance(mut records: BikeRecords, chain_id: &Uuid) -> i64 {
    for chain in &mut records.chains {
        chain.initial_distance_since_degrease_m = 0;
    }
    compute_counters(&records, Utc::now()).chains[chain_id].distance_since_degrease_m
}

fn find_fitted_oiled_chain(counters: &Counters) -> Option<(&Uuid, &ChainCounters)> {
    counters
        .chains
        .iter()
        .find(|(_, chain)| chain.is_fitted_and_oiled())
}
