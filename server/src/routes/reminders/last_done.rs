//! Turns the "last done" values that the owner entered into the reminder's initial values.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    db::recompute::load_bike_records,
    domain::counters::{BikeRecords, ReminderCounters, ReminderRecord, compute_counters},
    http::error::{ApiError, ApiResult, ErrorCode},
};

/// Values that are omitted, or equal to the current ones, change nothing.
#[derive(Clone, Copy)]
pub struct LastDone {
    pub at: Option<DateTime<Utc>>,
    pub distance_since_m: Option<i64>,
}

pub async fn store_last_done(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    last_done: LastDone,
) -> ApiResult<()> {
    let records = load_bike_records(connection, bike_id).await?;
    let mut reminder = records
        .reminders
        .iter()
        .find(|reminder| reminder.id == reminder_id)
        .cloned()
        .ok_or_else(|| ApiError::not_found("reminder", reminder_id))?;
    if let Some(done_at) = last_done.at {
        set_done_date(&records, &mut reminder, done_at)?;
    }
    if let Some(since_done_m) = last_done.distance_since_m {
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

/// A JavaScript client returns a stored date truncated to milliseconds.
pub fn is_same_date(entered_at: DateTime<Utc>, stored_at: DateTime<Utc>) -> bool {
    entered_at.timestamp_millis() == stored_at.timestamp_millis()
}

pub fn require_no_later_check(
    done_at: DateTime<Utc>,
    checked_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    match checked_at {
        Some(checked_at) if done_at < checked_at => Err(ApiError::new(
            ErrorCode::LaterEventExists,
            format!("lastDoneAt: {done_at} is before the latest check, at {checked_at}"),
        )),
        _ => Ok(()),
    }
}

fn set_done_date(
    records: &BikeRecords,
    reminder: &mut ReminderRecord,
    done_at: DateTime<Utc>,
) -> ApiResult<()> {
    if is_same_date(done_at, compute_reminder(records, reminder).last_done_at) {
        return Ok(());
    }
    require_no_later_check(done_at, find_latest_check_date(records, reminder.id))?;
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
