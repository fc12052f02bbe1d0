//! A degrease reminder reads the fitted oiled chain, so the "last done" values that the owner
//! entered become that chain's initial values.

use chrono::Utc;
use sqlx::PgConnection;
use uuid::Uuid;

use super::last_done::{LastDone, is_same_date, require_no_later_check};
use crate::{
    db::recompute::load_bike_records,
    domain::counters::compute_counters,
    http::error::{ApiError, ApiResult, ErrorCode},
};

pub async fn store_last_degrease(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    last_done: LastDone,
) -> ApiResult<()> {
    let records = load_bike_records(connection, bike_id).await?;
    let counters = compute_counters(&records, Utc::now());
    let current = counters.reminders[&reminder_id];
    let new_done_at = last_done
        .at
        .filter(|at| !is_same_date(*at, current.last_done_at));
    let correction_m = last_done
        .distance_since_m
        .map_or(0, |distance_m| distance_m - current.distance_since_done_m);

    let oiled_chain = counters
        .chains
        .iter()
        .find(|(_, chain)| chain.is_fitted_and_oiled());
    let Some((chain_id, chain)) = oiled_chain else {
        // The editor always has a date, so only a distance is refused.
        return match correction_m {
            0 => Ok(()),
            _ => Err(ApiError::new(
                ErrorCode::ReminderPaused,
                "distanceSinceDoneM: no oiled chain is fitted",
            )),
        };
    };
    if let Some(done_at) = new_done_at {
        require_no_later_check(done_at, chain.last_degreased_at)?;
    }
    if let Some(degreased_at) = chain.last_degreased_at
        && correction_m != 0
    {
        return Err(ApiError::new(
            ErrorCode::LaterEventExists,
            format!(
                "distanceSinceDoneM: the fitted chain counts from its degrease at {degreased_at}"
            ),
        ));
    }

    sqlx::query!(
        "
        update chains
        set initial_degreased_at = coalesce($2, initial_degreased_at),
            initial_distance_since_degrease_m = initial_distance_since_degrease_m + $3
        where id = $1
        ",
        chain_id,
        new_done_at,
        correction_m,
    )
    .execute(connection)
    .await?;
    Ok(())
}
