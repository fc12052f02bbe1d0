//! Runs `compute_counters` on a bike's stored records and stores what changed.

use std::collections::HashMap;

use chrono::Utc;
use itertools::izip;
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    chains::{load_chains, store_chain_counters},
    reminders::{load_reminders, store_reminder_counters},
};
use crate::domain::{
    counters::{
        BikeRecords, ChainCounters, Counters, EventCounters, EventRecord, PrevCounters,
        ReminderCounters, RideRecord, compute_counters,
    },
    kinds::{ChainKind, EventKind},
};

/// A bike's records, and the counters last stored for them.
#[derive(Default)]
struct StoredBike {
    records: BikeRecords,
    chains: HashMap<Uuid, ChainCounters>,
    reminders: HashMap<Uuid, ReminderCounters>,
    events: HashMap<Uuid, EventCounters>,
}

/// Stores the bike's current counters and increments its revision. The caller holds the row lock.
pub async fn recompute_bike(connection: &mut PgConnection, bike_id: Uuid) -> sqlx::Result<()> {
    let stored = load_stored_bike(connection, bike_id).await?;
    let counters = compute_counters(&stored.records, Utc::now());

    for (chain_id, chain) in find_changes(&stored.chains, &counters.chains) {
        store_chain_counters(connection, chain_id, chain).await?;
    }
    for (reminder_id, reminder) in find_changes(&stored.reminders, &counters.reminders) {
        store_reminder_counters(connection, reminder_id, reminder).await?;
    }
    store_event_counters(connection, &find_changes(&stored.events, &counters.events)).await?;
    store_bike_counters(connection, bike_id, &counters).await
}

pub async fn load_bike_records(
    connection: &mut PgConnection,
    bike_id: Uuid,
) -> sqlx::Result<BikeRecords> {
    Ok(load_stored_bike(connection, bike_id).await?.records)
}

async fn load_stored_bike(
    connection: &mut PgConnection,
    bike_id: Uuid,
) -> sqlx::Result<StoredBike> {
    let mut bike = StoredBike::default();
    bike.records.initial_odometer_m = sqlx::query_scalar!(
        "select initial_odometer_m from bikes where id = $1",
        bike_id
    )
    .fetch_one(&mut *connection)
    .await?;
    bike.records.rides = load_ride_records(connection, bike_id).await?;
    for stored in load_chains(connection, &[bike_id]).await? {
        bike.chains.insert(stored.record.id, stored.chain.counters);
        bike.records.chains.push(stored.record);
    }
    for stored in load_reminders(connection, &[bike_id]).await? {
        bike.reminders
            .insert(stored.record.id, stored.reminder.counters);
        bike.records.reminders.push(stored.record);
    }
    for (record, counters) in load_event_records(connection, bike_id).await? {
        bike.events.insert(record.id, counters);
        bike.records.events.push(record);
    }
    Ok(bike)
}

fn find_changes<'a, T: PartialEq>(
    stored: &HashMap<Uuid, T>,
    computed: &'a HashMap<Uuid, T>,
) -> Vec<(Uuid, &'a T)> {
    computed
        .iter()
        .filter(|(id, counters)| stored.get(id) != Some(counters))
        .map(|(id, counters)| (*id, counters))
        .collect()
}

/// One array per column, which decodes faster than one row per ride.
async fn load_ride_records(
    connection: &mut PgConnection,
    bike_id: Uuid,
) -> sqlx::Result<Vec<RideRecord>> {
    let columns = sqlx::query!(
        r#"
        select coalesce(array_agg(start_at), '{}') as "start_at!",
            coalesce(array_agg(distance_m), '{}') as "distance_m!",
            coalesce(array_agg(included_in_initial_values), '{}') as "is_included!",
            coalesce(array_agg(strava_activity_id is null), '{}') as "is_total!"
        from strava_rides
        where bike_id = $1
        "#,
        bike_id,
    )
    .fetch_one(connection)
    .await?;
    let rows = izip!(
        columns.start_at,
        columns.distance_m,
        columns.is_included,
        columns.is_total
    );
    let rides = rows.map(|(start_at, distance_m, is_included, is_total)| RideRecord {
        start_at,
        distance_m,
        included_in_initial_values: is_included,
        is_total,
    });
    Ok(rides.collect())
}

pub async fn load_event_records(
    connection: &mut PgConnection,
    bike_id: Uuid,
) -> sqlx::Result<Vec<(EventRecord, EventCounters)>> {
    sqlx::query!(
        r#"
        select id, kind as "kind: EventKind", at, created_at, chain_id, reminder_id, preset_id,
            preset_name is not null as "names_preset!", chain_kind as "chain_kind: ChainKind",
            quick_link_split, distance_m, wear_percent, odometer_m,
            prev_counters as "prev_counters: Json<PrevCounters>"
        from service_events
        where bike_id = $1 and removed_at is null
        "#,
        bike_id,
    )
    .map(|row| {
        let record = EventRecord {
            id: row.id,
            kind: row.kind,
            at: row.at,
            created_at: row.created_at,
            chain_id: row.chain_id,
            reminder_id: row.reminder_id,
            names_preset: row.names_preset,
            preset_id: row.preset_id,
            chain_kind: row.chain_kind,
            quick_link_split: row.quick_link_split,
            distance_m: row.distance_m,
            wear_percent: row.wear_percent,
        };
        (
            record,
            EventCounters {
                odometer_m: row.odometer_m,
                prev_counters: row.prev_counters.0,
            },
        )
    })
    .fetch_all(connection)
    .await
}

/// One statement, because a backdated ride changes the odometer of every later event.
async fn store_event_counters(
    connection: &mut PgConnection,
    events: &[(Uuid, &EventCounters)],
) -> sqlx::Result<()> {
    if events.is_empty() {
        return Ok(());
    }
    let (ids, odometers_m, prev_counters): (Vec<Uuid>, Vec<i64>, Vec<Json<PrevCounters>>) = events
        .iter()
        .map(|(id, event)| (*id, event.odometer_m, Json(event.prev_counters)))
        .collect();
    sqlx::query!(
        "
        update service_events
        set odometer_m = computed.odometer_m, prev_counters = computed.prev_counters
        from unnest($1::uuid[], $2::bigint[], $3::jsonb[]) computed (id, odometer_m, prev_counters)
        where service_events.id = computed.id
        ",
        &ids,
        &odometers_m,
        &prev_counters as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn store_bike_counters(
    connection: &mut PgConnection,
    bike_id: Uuid,
    counters: &Counters,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update bikes
        set odometer_m = $2, rate_m_per_day = $3, max_recent_daily_distance_m = $4,
            last_distance_entry_at = $5, revision = revision + 1
        where id = $1
        ",
        bike_id,
        counters.odometer_m,
        counters.rate_m_per_day,
        counters.max_recent_daily_distance_m,
        counters.last_distance_entry_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
