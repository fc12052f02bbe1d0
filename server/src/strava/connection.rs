//! Stores and removes an athlete's grant.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    api::fetch_athlete, jobs::queue_immediate_listing, oauth::Grant, scopes::has_permission,
    tokens::encrypt_tokens,
};
use crate::{
    db::{bike_write::commit_and_push, users::increment_related_bike_revisions},
    domain::kinds::DistanceUnit,
    models::StravaPermission::PrivateRides,
    state::AppState,
};

/// Creates or updates the athlete's user, stores the grant and returns the user's id.
pub async fn connect_athlete(state: &AppState, grant: &Grant) -> anyhow::Result<Uuid> {
    let previous = load_previous_connection(&state.pool, grant.athlete_id).await?;
    let unit = match &previous {
        Some(previous) => previous.unit,
        None => fetch_initial_unit(state, grant).await,
    };

    let mut transaction = state.pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "
        insert into users (id, strava_athlete_id, display_name, unit) values ($1, $2, $3, $4)
        on conflict (strava_athlete_id) do update set display_name = excluded.display_name
        returning id
        ",
        Uuid::new_v4(),
        grant.athlete_id,
        grant.display_name,
        unit as _,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let changed_bike_ids = match &previous {
        Some(previous) => update_bikes(&mut transaction, previous, grant).await?,
        None => Vec::new(),
    };
    sqlx::query!(
        "
        insert into strava_connections (user_id, encrypted_tokens, scopes) values ($1, $2, $3)
        on conflict (user_id) do update
        set encrypted_tokens = $2, scopes = $3, disconnected_at = null
        ",
        user_id,
        encrypt_tokens(state, user_id, &grant.tokens)?,
        &grant.scopes,
    )
    .execute(&mut *transaction)
    .await?;
    if previous.is_some_and(|previous| previous.is_disconnected || previous.scopes != grant.scopes)
    {
        queue_immediate_listing(&mut transaction, user_id).await?;
    }
    commit_and_push(state, transaction, &changed_bike_ids, user_id).await?;
    Ok(user_id)
}

/// Deletes the tokens that Strava refused, unless a new sign-in has replaced them since.
pub(super) async fn disconnect_athlete(
    state: &AppState,
    user_id: Uuid,
    refused_encrypted_tokens: &str,
) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let bike_ids = increment_linked_bike_revisions(&mut transaction, user_id).await?;
    let update = sqlx::query!(
        "
        update strava_connections set encrypted_tokens = null, disconnected_at = now()
        where user_id = $1 and encrypted_tokens = $2
        ",
        user_id,
        refused_encrypted_tokens,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        return transaction.rollback().await;
    }
    sqlx::query!("delete from strava_jobs where user_id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    commit_and_push(state, transaction, &bike_ids, user_id).await
}

pub(super) async fn load_scopes(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "select scopes from strava_connections where user_id = $1",
        user_id,
    )
    .fetch_one(pool)
    .await
}

/// Records that Strava refuses to return the athlete's activities, whatever the grant said.
pub(super) async fn remove_activity_scopes(pool: &PgPool, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update strava_connections
        set scopes = array(select scope from unnest(scopes) scope where scope not like 'activity:%')
        where user_id = $1
        ",
        user_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn lock_linked_bikes(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "
        select id from bikes where owner_id = $1 and strava_gear_id is not null
        order by id for no key update
        ",
        owner_id,
    )
    .fetch_all(connection)
    .await
}

struct PreviousConnection {
    user_id: Uuid,
    scopes: Vec<String>,
    display_name: String,
    unit: DistanceUnit,
    is_disconnected: bool,
}

async fn load_previous_connection(
    pool: &PgPool,
    athlete_id: i64,
) -> sqlx::Result<Option<PreviousConnection>> {
    sqlx::query_as!(
        PreviousConnection,
        r#"
        select user_id, scopes, display_name, unit as "unit: _",
            disconnected_at is not null as "is_disconnected!"
        from users
        join strava_connections on strava_connections.user_id = users.id
        where strava_athlete_id = $1
        "#,
        athlete_id,
    )
    .fetch_optional(pool)
    .await
}

/// Sign-in must work while reads fail or are paused, so the unit then defaults to kilometres.
async fn fetch_initial_unit(state: &AppState, grant: &Grant) -> DistanceUnit {
    match fetch_athlete(state, &grant.tokens).await {
        Ok(athlete) => athlete.get_unit(),
        Err(error) => {
            tracing::warn!(%error, "cannot read the new athlete's measurement_preference");
            DistanceUnit::Km
        }
    }
}

/// Applies a returning athlete's new grant to their bikes. Returns those whose payload changed.
async fn update_bikes(
    connection: &mut PgConnection,
    previous: &PreviousConnection,
    grant: &Grant,
) -> sqlx::Result<Vec<Uuid>> {
    let changed_bike_ids = if previous.display_name != grant.display_name {
        increment_related_bike_revisions(connection, previous.user_id).await?
    } else {
        // Unconditional, because a disconnection can commit after `previous` was read.
        increment_linked_bike_revisions(connection, previous.user_id).await?
    };
    // The gear's distance at import held the private rides that could not be listed until now.
    if has_permission(&grant.scopes, PrivateRides)
        && !has_permission(&previous.scopes, PrivateRides)
    {
        sqlx::query!(
            "update bikes set strava_needs_initial_listing = true where id = any($1)",
            &lock_linked_bikes(connection, previous.user_id).await?,
        )
        .execute(connection)
        .await?;
    }
    Ok(changed_bike_ids)
}

/// Marks a change of `stravaLinkStatus`, and returns the bikes' ids.
async fn increment_linked_bike_revisions(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let bike_ids = lock_linked_bikes(connection, owner_id).await?;
    sqlx::query!(
        "update bikes set revision = revision + 1 where id = any($1)",
        &bike_ids,
    )
    .execute(connection)
    .await?;
    Ok(bike_ids)
}
