//! The transaction around every change to a bike: lock, write, recompute, commit, push.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::{bike_payload::load_bike, recompute::recompute_bike};
use crate::{
    domain::kinds::MemberRole,
    http::error::{ApiError, ApiResult, ErrorCode},
    models::Bike,
    push::PushMessage,
    state::AppState,
};

/// A member's access to one bike.
#[derive(Debug, Clone, Copy)]
pub struct BikeAccess {
    pub bike_id: Uuid,
    pub user_id: Uuid,
    pub owner_id: Uuid,
    pub role: MemberRole,
    pub is_linked: bool,
}

impl BikeAccess {
    pub fn require_owner(&self) -> ApiResult<()> {
        match self.role {
            MemberRole::Owner => Ok(()),
            MemberRole::Helper => Err(ApiError::new(
                ErrorCode::OwnerRequired,
                format!("this action requires the owner of bike {}", self.bike_id),
            )),
        }
    }
}

/// Checks membership for a read.
pub async fn require_member(
    connection: &mut PgConnection,
    bike_id: Uuid,
    user_id: Uuid,
) -> ApiResult<BikeAccess> {
    sqlx::query_as!(
        BikeAccess,
        r#"
        select bike_id, user_id, owner_id, role as "role: _",
            strava_gear_id is not null as "is_linked!"
        from bikes
        join memberships on memberships.bike_id = bikes.id
        where bike_id = $1 and user_id = $2 and revoked_at is null
        "#,
        bike_id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| create_membership_error(bike_id))
}

/// Checks membership for a write and takes the bike's row lock. The membership row is locked too,
/// so a write that waited behind a revocation sees it.
pub async fn lock_bike(
    transaction: &mut PgTransaction<'_>,
    bike_id: Uuid,
    user_id: Uuid,
) -> ApiResult<BikeAccess> {
    sqlx::query_as!(
        BikeAccess,
        r#"
        select bike_id, user_id, owner_id, role as "role: _",
            strava_gear_id is not null as "is_linked!"
        from bikes
        join memberships on memberships.bike_id = bikes.id
        where bike_id = $1 and user_id = $2 and revoked_at is null
        for no key update
        "#,
        bike_id,
        user_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or_else(|| create_membership_error(bike_id))
}

/// Recomputes the locked bike, commits, notifies its members and returns it as the writer sees it.
pub async fn commit_bike_write(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    access: BikeAccess,
) -> ApiResult<Bike> {
    recompute_bike(&mut transaction, access.bike_id).await?;
    let bike = load_bike(&mut transaction, access.user_id, access.bike_id).await?;
    commit_and_push(state, transaction, &[access.bike_id], access.user_id).await?;
    Ok(bike)
}

/// Ends a write that left the bike's payload as it was: no new revision and no push.
pub async fn commit_unchanged_bike(
    mut transaction: PgTransaction<'_>,
    access: BikeAccess,
) -> ApiResult<Bike> {
    let bike = load_bike(&mut transaction, access.user_id, access.bike_id).await?;
    transaction.commit().await?;
    Ok(bike)
}

/// Commits changes that `actor_id` made to `bike_ids`, then notifies those bikes' members.
pub async fn commit_and_push(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    bike_ids: &[Uuid],
    actor_id: Uuid,
) -> sqlx::Result<()> {
    let messages = list_push_messages(&mut transaction, bike_ids, actor_id).await?;
    transaction.commit().await?;
    send_push_messages(state, &messages).await;
    Ok(())
}

/// One message for each member who has muted neither the actor nor the bike's owner.
pub async fn list_push_messages(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
    actor_id: Uuid,
) -> sqlx::Result<Vec<PushMessage>> {
    sqlx::query_as!(
        PushMessage,
        "
        select memberships.user_id, memberships.bike_id
        from memberships
        join bikes on bikes.id = memberships.bike_id
        where memberships.bike_id = any($1) and memberships.revoked_at is null
            and not exists (
                select from mutes
                where mutes.user_id = memberships.user_id and mutes.ended_at is null
                    and mutes.muted_user_id in ($2, bikes.owner_id)
            )
        ",
        bike_ids,
        actor_id,
    )
    .fetch_all(connection)
    .await
}

/// A failed push does not fail the committed write: the next periodic sync delivers the change.
pub async fn send_push_messages(state: &AppState, messages: &[PushMessage]) {
    if let Err(error) = state.push_sender.send_messages(messages).await {
        tracing::warn!(error = format!("{error:#}"), "cannot send push messages");
    }
}

/// A bike that does not exist gives the same error as one that the caller cannot see.
fn create_membership_error(bike_id: Uuid) -> ApiError {
    ApiError::new(
        ErrorCode::NotAMember,
        format!("the caller is not a member of bike {bike_id}"),
    )
}
