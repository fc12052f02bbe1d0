use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    domain::{kinds::DistanceUnit, sync_token::BikeRevisions},
    models::{Account, Mute, Nickname, Preset, StravaState, StravaStatus, User},
};

pub struct AccountSnapshot {
    pub account: Account,
    /// Every bike that the user can see.
    pub bike_revisions: BikeRevisions,
}

/// One statement, so that a sync with no changed bike is one round trip and one snapshot.
pub async fn load_account(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<AccountSnapshot>> {
    let row = sqlx::query!(
        r#"
        select users.strava_athlete_id, users.display_name, users.unit as "unit: DistanceUnit",
            users.created_at, strava_connections.last_synced_at,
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
        where users.id = $1
        "#,
        user_id,
    )
    .fetch_optional(connection)
    .await?;

    Ok(row.map(|row| AccountSnapshot {
        bike_revisions: row.bike_revisions.0,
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
            strava: StravaState {
                status: StravaStatus::Ok,
                last_synced_at: row.last_synced_at,
                retry_at: None,
                missing_permissions: Vec::new(),
            },
        },
    }))
}
