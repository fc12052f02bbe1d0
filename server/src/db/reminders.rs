use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{
        counters::{ReminderCounters, ReminderRecord},
        kinds::ReminderType,
    },
    models::Reminder,
};

/// 500 km, or 300 mi for an owner who uses miles.
const METRIC_DEGREASE_DISTANCE_M: i64 = 500_000;
const IMPERIAL_DEGREASE_DISTANCE_M: i64 = 482_803;

/// A row of `reminders`: the input of `compute_counters`, and the reminder with its stored result.
pub struct StoredReminder {
    pub record: ReminderRecord,
    pub reminder: Reminder,
}

pub async fn load_reminders(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<StoredReminder>> {
    sqlx::query!(
        r#"
        select id, bike_id, type as "reminder_type: ReminderType", label, use_distance, distance_m,
            use_time, days, created_at, initial_done_at, initial_offset_m, last_done_at,
            last_done_odometer_m, distance_since_done_m, is_paused
        from reminders
        where bike_id = any($1) and deleted_at is null
        order by created_at, id
        "#,
        bike_ids,
    )
    .map(|row| StoredReminder {
        record: ReminderRecord {
            id: row.id,
            reminder_type: row.reminder_type,
            created_at: row.created_at,
            initial_done_at: row.initial_done_at,
            initial_offset_m: row.initial_offset_m,
        },
        reminder: Reminder {
            id: row.id,
            bike_id: row.bike_id,
            reminder_type: row.reminder_type,
            label: row.label,
            use_distance: row.use_distance,
            distance_m: row.distance_m,
            use_time: row.use_time,
            days: row.days,
            counters: ReminderCounters {
                last_done_at: row.last_done_at,
                last_done_odometer_m: row.last_done_odometer_m,
                distance_since_done_m: row.distance_since_done_m,
                is_paused: row.is_paused,
            },
        },
    })
    .fetch_all(connection)
    .await
}

/// Adds the default degrease reminder, unless the bike has one or its owner has deleted one.
pub async fn ensure_degrease_reminder(
    connection: &mut PgConnection,
    bike_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        insert into reminders (id, bike_id, type, use_distance, distance_m, use_time)
        select gen_random_uuid(), $1, 'degrease', true,
            case owner.unit when 'km' then $2::bigint else $3 end, false
        from bikes
        join users owner on owner.id = bikes.owner_id
        where bikes.id = $1
            and not exists (select from reminders where bike_id = $1 and type = 'degrease')
        ",
        bike_id,
        METRIC_DEGREASE_DISTANCE_M,
        IMPERIAL_DEGREASE_DISTANCE_M,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn store_reminder_counters(
    connection: &mut PgConnection,
    reminder_id: Uuid,
    counters: &ReminderCounters,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update reminders
        set last_done_at = $2, last_done_odometer_m = $3, distance_since_done_m = $4, is_paused = $5
        where id = $1
        ",
        reminder_id,
        counters.last_done_at,
        counters.last_done_odometer_m,
        counters.distance_since_done_m,
        counters.is_paused,
    )
    .execute(connection)
    .await?;
    Ok(())
}
