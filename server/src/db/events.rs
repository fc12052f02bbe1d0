use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::kinds::{ChainKind, EventKind},
    http::error::{ApiError, ApiResult},
    models::ServiceEvent,
};

const EVENT_PAGE_SIZE: usize = 50;
/// The extra row shows whether older events exist.
pub const EVENT_PAGE_QUERY_LIMIT: i64 = EVENT_PAGE_SIZE as i64 + 1;

/// An event to insert. `recompute_bike` supplies its odometer and previous counters.
#[derive(Debug)]
pub struct NewEvent {
    pub id: Uuid,
    pub kind: EventKind,
    pub at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    pub details: EventDetails,
}

impl NewEvent {
    pub fn new(id: Uuid, kind: EventKind, at: DateTime<Utc>, details: EventDetails) -> Self {
        Self {
            id,
            kind,
            at,
            created_at: at,
            details,
        }
    }
}

/// The fields that depend on the event's kind.
#[derive(Debug, Default)]
pub struct EventDetails {
    pub chain_id: Option<Uuid>,
    pub reminder_id: Option<Uuid>,
    pub flag_id: Option<Uuid>,
    pub preset_id: Option<Uuid>,
    pub preset_name: Option<String>,
    pub chain_kind: Option<ChainKind>,
    pub quick_link_split: bool,
    pub distance_m: Option<i64>,
    pub wear_percent: Option<f64>,
    pub note: Option<String>,
}

/// The sort key of the oldest event that the caller already has.
#[derive(Debug, Clone, Copy)]
pub struct EventCursor {
    pub at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    pub id: Uuid,
}

pub async fn insert_event(
    connection: &mut PgConnection,
    bike_id: Uuid,
    actor_id: Uuid,
    event: &NewEvent,
) -> ApiResult<()> {
    let details = &event.details;
    sqlx::query!(
        "
        insert into service_events (
            id, bike_id, actor_id, kind, at, created_at, chain_id, reminder_id, flag_id, preset_id,
            preset_name, chain_kind, quick_link_split, distance_m, wear_percent, note
        )
        values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
        on conflict (id) do nothing
        returning id
        ",
        event.id,
        bike_id,
        actor_id,
        event.kind as _,
        event.at,
        event.created_at,
        details.chain_id,
        details.reminder_id,
        details.flag_id,
        details.preset_id,
        details.preset_name,
        details.chain_kind as _,
        details.quick_link_split,
        details.distance_m,
        details.wear_percent,
        details.note,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::id_conflict("event", event.id))?;
    Ok(())
}

/// True if the bike has stored, removed or discarded an event with this id.
pub async fn is_event_id_known(
    connection: &mut PgConnection,
    bike_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"
        select exists (select from service_events where bike_id = $1 and id = $2)
            or exists (select from event_tombstones where bike_id = $1 and event_id = $2)
            as "is_known!"
        "#,
        bike_id,
        event_id,
    )
    .fetch_one(connection)
    .await
}

/// Makes the bike discard any event that arrives with this id.
pub async fn insert_event_tombstone(
    connection: &mut PgConnection,
    bike_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into event_tombstones (bike_id, event_id) values ($1, $2) on conflict do nothing",
        bike_id,
        event_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns up to `limit` events of each bike that are older than `cursor`, newest first.
pub async fn load_events(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
    cursor: Option<EventCursor>,
    limit: i64,
) -> sqlx::Result<Vec<ServiceEvent>> {
    sqlx::query_as!(
        ServiceEvent,
        r#"
        select event.id as "id!", event.bike_id as "bike_id!", event.kind as "kind!: _",
            event.at as "at!", event.created_at as "created_at!", event.actor_id,
            (select display_name from users where id = event.actor_id) as actor_name,
            event.chain_id, event.reminder_id,
            (select type from reminders where id = event.reminder_id) as "reminder_type: _",
            (select label from reminders where id = event.reminder_id) as reminder_label,
            event.flag_id, event.preset_id, event.preset_name, event.chain_kind as "chain_kind: _",
            event.quick_link_split as "quick_link_split!", event.distance_m, event.wear_percent,
            event.note, event.odometer_m as "odometer_m!",
            event.prev_counters as "prev_counters!: _"
        from unnest($1::uuid[]) requested (bike_id)
        cross join lateral (
            select * from service_events
            where bike_id = requested.bike_id and removed_at is null
                and (at, created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3, $4)
            order by at desc, created_at desc, id desc
            limit $5
        ) event
        order by event.at desc, event.created_at desc, event.id desc
        "#,
        bike_ids,
        cursor.map(|cursor| cursor.at),
        cursor.map(|cursor| cursor.created_at),
        cursor.map(|cursor| cursor.id),
        limit,
    )
    .fetch_all(connection)
    .await
}

/// Keeps one page of `events`, and returns whether older ones were dropped.
pub fn truncate_to_page(events: &mut Vec<ServiceEvent>) -> bool {
    let has_older_events = events.len() > EVENT_PAGE_SIZE;
    events.truncate(EVENT_PAGE_SIZE);
    has_older_events
}
