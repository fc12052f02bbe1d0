//! Turns the "last done" values that the owner entered into the reminder's initial values.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    db::recompute::load_bike_records,
    domain::{
        counters::{BikeRecords, ReminderCounters, ReminderRecord, compute_counters},
        kinds::ReminderType,
    },
    http::error::{ApiError, ApiResult, ErrorCode},
};

/// Values that are omitted, or equal to the current ones, change nothing.
pub async fn store_last_done(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    done_at: Option<DateTime<Utc>>,
    since_done_m: Option<i64>,
) -> ApiResult<()> {
    let records = load_bike_records(connection, bike_id).await?;
    let mut reminder = records
        .reminders
        .iter()
        .find(|reminder| reminder.id == reminder_id)
        .cloned()
        .ok_or_else(|| ApiError::not_found("reminder", reminder_id))?;
    if let Some(done_at) = done_at {
        set_done_date(&records, &mut reminder, done_at)?;
    }
    if let Some(since_done_m) = since_done_m {
        set_distance_since_done(&records, &mut reminder, since_done_m)?;
    }
    sqlx::query!(
        "update reminders set initial_done_at = $2, initial_offset_m = $3 where id = $1",
        reminder_id,
        reminder.initial_done_at,
        reminder.initial_offset_m,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn set_done_date(
    records: &BikeRecords,
    reminder: &mut ReminderRecord,
    done_at: DateTime<Utc>,
) -> ApiResult<()> {
    // A JavaScript client returns the current date truncated to milliseconds.
    let current_done_at = compute_reminder(records, reminder).last_done_at;
    if done_at.timestamp_millis() == current_done_at.timestamp_millis() {
        return Ok(());
    }
    if let Some(checked_at) = find_latest_check_date(records, reminder.id)
        && done_at < checked_at
    {
        return Err(ApiError::new(
            ErrorCode::LaterEventExists,
            format!("lastDoneAt: {done_at} is before the latest check, at {checked_at}"),
        ));
    }
    reminder.initial_done_at = Some(done_at);
    reminder.initial_offset_m = None;
    Ok(())
}

fn set_distance_since_done(
    records: &BikeRecords,
    reminder: &mut ReminderRecord,
    since_done_m: i64,
) -> ApiResult<()> {
    let current = compute_reminder(records, reminder);
    if since_done_m == current.distance_since_done_m {
        return Ok(());
    }
    if reminder.reminder_type == ReminderType::Degrease {
        return Err(ApiError::invalid_input(
            "distanceSinceDoneM: a degrease reminder reads the fitted chain's distance",
        ));
    }
    // The latest check would reset the offset, unless the initial values start at its date.
    if find_latest_check_date(records, reminder.id).is_some() {
        reminder.initial_done_at = Some(current.last_done_at);
    }
    reminder.initial_offset_m = Some(0);
    let ridden_m = compute_reminder(records, reminder).distance_since_done_m;
    reminder.initial_offset_m = Some(since_done_m - ridden_m);
    Ok(())
}

fn compute_reminder(records: &BikeRecords, reminder: &ReminderRecord) -> ReminderCounters {
    let records = BikeRecords {
        reminders: vec![reminder.clone()],
        ..records.clone()
    };
    compute_counters(&records, Utc::now()).reminders[&reminder.id]
}

fn find_latest_check_date(records: &BikeRecords, reminder_id: Uuid) -> Option<DateTime<Utc>> {
    records
        .events
        .iter()
        .filter(|event| event.reminder_id == Some(reminder_id))
        .map(|event| event.at)
        .max()
}
