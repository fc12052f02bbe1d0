use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    domain::{kinds::DistanceUnit, sync_token::BikeRevisions},
    models::{Account, Mute, Nickname, Preset, User},
    strava::status::SyncProgress,
};

pub struct AccountSnapshot {
    pub account: Account,
    /// Every bike that the user can see.
    pub bike_revisions: BikeRevisions,
    /// The owners of visible linked bikes who have no listing queued, and their latest listing.
    pub owner_listing_times: HashMap<Uuid, DateTime<Utc>>,
}

/// One statement, so that a sync with no changed bike is one round trip and one snapshot.
pub async fn load_account(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<AccountSnapshot>> {
    let row = sqlx::query!(
        r#"
        select users.strava_athlete_id, users.display_name, users.unit as "unit: DistanceUnit",
            users.created_at, clock_timestamp() as "now!", strava_connections.scopes as "scopes?",
            strava_connections.disconnected_at, strava_connections.last_synced_at, jobs.next_run_at,
            (select greatest(paused_until, case when jobs.are_all_polls then polls_paused_until end)
             from strava_quota
            ) as "paused_until!",
            (select coalesce(json_object_agg(user_id, last_synced_at), '{}')
             from syncable_athletes
             where not has_listing_job and user_id in (
                select owner_id from memberships join bikes on bikes.id = memberships.bike_id
                where memberships.user_id = $1 and revoked_at is null and strava_gear_id is not null)
            ) as "owner_listing_times!: Json<HashMap<Uuid, DateTime<Utc>>>",
            (select coalesce(json_object_agg(bikes.id, bikes.revision), '{}')
             from memberships join bikes on bikes.id = memberships.bike_id
             where memberships.user_id = $1 and memberships.revoked_at is null
            ) as "bike_revisions!: Json<BikeRevisions>",
            (select coalesce(json_agg(json_build_object(
                'id', id, 'userId', user_id, 'name', name, 'kind', kind,
                'intervalM', interval_m, 'catalogId', catalog_id) order by created_at, id), '[]')
             from presets where user_id = $1 and deleted_at is null
            ) as "presets!: Json<Vec<Preset>>",
            (select coalesce(json_agg(json_build_object(
                'mutedUserId', muted_user_id, 'since', since, 'endedAt', ended_at) order by id), '[]')
             from mutes where user_id = $1
            ) as "mutes!: Json<Vec<Mute>>",
            (select coalesce(json_agg(json_build_object(
                'targetType', target_type, 'targetId', target_id, 'text', text) order by target_id), '[]')
             from nicknames where setter_id = $1
            ) as "nicknames!: Json<Vec<Nickname>>"
        from users
        left join strava_connections on strava_connections.user_id = users.id
        cross join (
            select min(run_at) as next_run_at, bool_and(is_poll) as are_all_polls
            from strava_jobs where user_id = $1 and kind <> 'access_check'
        ) jobs
        where users.id = $1
        "#,
        user_id,
    )
    .fetch_optional(connection)
    .await?;

    Ok(row.map(|row| AccountSnapshot {
        bike_revisions: row.bike_revisions.0,
        owner_listing_times: row.owner_listing_times.0,
        account: Account {
            user: User {
                id: user_id,
                strava_athlete_id: row.strava_athlete_id.to_string(),
                display_name: row.display_name,
                unit: row.unit,
                created_at: row.created_at,
            },
            presets: row.presets.0,
            mutes: row.mutes.0,
            nicknames: row.nicknames.0,
            strava: SyncProgress {
                scopes: row.scopes,
                is_disconnected: row.disconnected_at.is_some(),
                last_synced_at: row.last_synced_at,
                next_run_at: row.next_run_at,
                paused_until: row.paused_until,
            }
            .into_state(row.now),
        },
    }))
}
