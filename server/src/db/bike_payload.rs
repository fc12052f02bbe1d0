//! Assembles whole bikes for one viewer, in a fixed number of statements.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    chains::load_chains,
    events::{EVENT_PAGE_QUERY_LIMIT, load_events, truncate_to_page},
    reminders::load_reminders,
};
use crate::{
    domain::kinds::{ChainKind, MemberRole},
    models::{Bike, Flag, Member, Preset, StravaLinkStatus},
};

pub async fn load_bike(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    bike_id: Uuid,
) -> sqlx::Result<Bike> {
    load_bikes(connection, viewer_id, &[bike_id])
        .await?
        .pop()
        .ok_or(sqlx::Error::RowNotFound)
}

/// Omits bikes of which `viewer_id` is not a member. The caller provides consistency, with either
/// the bikes' row locks or a repeatable-read transaction.
pub async fn load_bikes(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<Bike>> {
    let rows = sqlx::query!(
        r#"
        select bikes.id, bikes.owner_id, owner.display_name as owner_name,
            memberships.role as "role: MemberRole", bikes.name, bikes.revision, bikes.created_at,
            bikes.share_code, bikes.strava_gear_id, bikes.odometer_m, bikes.rate_m_per_day,
            bikes.max_recent_daily_distance_m, bikes.last_distance_entry_at, bikes.notes,
            bikes.previous_notes, bikes.notes_edit_id, bikes.notes_edited_by, bikes.notes_edited_at,
            case when bikes.strava_imported_at is null then bikes.created_at
                else bikes.strava_rides_since end as "ride_history_start_at!",
            (select display_name from users where id = bikes.notes_edited_by) as notes_edited_by_name,
            (select disconnected_at from strava_connections where user_id = bikes.owner_id)
                as strava_disconnected_at
        from bikes
        join memberships on memberships.bike_id = bikes.id
        join users owner on owner.id = bikes.owner_id
        where bikes.id = any($1) and memberships.user_id = $2 and memberships.revoked_at is null
        order by bikes.created_at, bikes.id
        "#,
        bike_ids,
        viewer_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let chains = load_chains(connection, bike_ids).await?;
    let reminders = load_reminders(connection, bike_ids).await?;
    let presets = load_chain_presets(connection, bike_ids).await?;
    let flags = load_open_flags(connection, bike_ids).await?;
    let members = load_members(connection, bike_ids).await?;
    let events = load_events(connection, bike_ids, None, EVENT_PAGE_QUERY_LIMIT).await?;

    let mut chains = RowsByBike::new(chains, |stored| (stored.chain.bike_id, stored.chain));
    let mut reminders = RowsByBike::new(reminders, |stored| {
        (stored.reminder.bike_id, stored.reminder)
    });
    let mut presets = RowsByBike::new(presets, |(bike_id, preset)| (bike_id, preset));
    let mut flags = RowsByBike::new(flags, |flag| (flag.bike_id, flag));
    let mut members = RowsByBike::new(members, |member| (member.bike_id, member));
    let mut events = RowsByBike::new(events, |event| (event.bike_id, event));

    let bikes = rows.into_iter().map(|row| {
        let is_owner = row.role == MemberRole::Owner;
        let strava_link_status = match (&row.strava_gear_id, row.strava_disconnected_at) {
            (None, _) => StravaLinkStatus::None,
            (Some(_), None) => StravaLinkStatus::Ok,
            (Some(_), Some(_)) => StravaLinkStatus::ReconnectRequired,
        };
        let mut events = events.take_rows(row.id);
        let has_older_events = truncate_to_page(&mut events);
        Bike {
            id: row.id,
            owner_id: row.owner_id,
            owner_name: row.owner_name,
            role: row.role,
            name: row.name,
            revision: row.revision,
            created_at: row.created_at,
            share_code: is_owner.then_some(row.share_code),
            strava_gear_id: row.strava_gear_id.filter(|_| is_owner),
            strava_link_status,
            odometer_m: row.odometer_m,
            rate_m_per_day: row.rate_m_per_day,
            max_recent_daily_distance_m: row.max_recent_daily_distance_m,
            last_distance_entry_at: row.last_distance_entry_at,
            ride_history_start_at: row.ride_history_start_at,
            notes: row.notes,
            previous_notes: row.previous_notes,
            notes_edit_id: row.notes_edit_id,
            notes_edited_by: row.notes_edited_by,
            notes_edited_by_name: row.notes_edited_by_name,
            notes_edited_at: row.notes_edited_at,
            chains: chains.take_rows(row.id),
            presets: presets.take_rows(row.id),
            reminders: reminders.take_rows(row.id),
            flags: flags.take_rows(row.id),
            members: members.take_rows(row.id),
            events,
            has_older_events,
        }
    });
    Ok(bikes.collect())
}

/// Rows of a child table grouped by bike id, in their query's order.
struct RowsByBike<T>(HashMap<Uuid, Vec<T>>);

impl<T> RowsByBike<T> {
    fn new<Row>(rows: Vec<Row>, to_entry: impl Fn(Row) -> (Uuid, T)) -> Self {
        Self(rows.into_iter().map(to_entry).into_group_map())
    }

    fn take_rows(&mut self, bike_id: Uuid) -> Vec<T> {
        self.0.remove(&bike_id).unwrap_or_default()
    }
}

/// The `any` condition repeats the join's, so that the planner uses the index on `presets`.
async fn load_chain_presets(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, Preset)>> {
    sqlx::query!(
        r#"
        with used as (select distinct bike_id, preset_id from chains where bike_id = any($1))
        select used.bike_id, presets.id, presets.user_id, presets.name,
            presets.kind as "kind: ChainKind", presets.interval_m, presets.catalog_id
        from used
        join presets on presets.id = used.preset_id
        where presets.id = any(array(select preset_id from used))
        order by used.bike_id, presets.id
        "#,
        bike_ids,
    )
    .map(|row| {
        let preset = Preset {
            id: row.id,
            user_id: row.user_id,
            name: row.name,
            kind: row.kind,
            interval_m: row.interval_m,
            catalog_id: row.catalog_id,
        };
        (row.bike_id, preset)
    })
    .fetch_all(connection)
    .await
}

async fn load_open_flags(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<Flag>> {
    sqlx::query_as!(
        Flag,
        r#"
        select id as "id!", bike_id as "bike_id!", 'open' as "state!: _", raised_by,
            (select display_name from users where users.id = raised_by) as raised_by_name,
            text as "text!", at as "at!", received_at as "received_at!"
        from open_flags
        where bike_id = any($1)
        order by at desc, id
        "#,
        bike_ids,
    )
    .fetch_all(connection)
    .await
}

async fn load_members(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        r#"
        select bike_id, user_id, users.display_name, role as "role: _", joined_at
        from memberships
        join users on users.id = user_id
        where bike_id = any($1) and revoked_at is null
        order by role, joined_at, user_id
        "#,
        bike_ids,
    )
    .fetch_all(connection)
    .await
}
