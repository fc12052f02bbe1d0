use uuid::Uuid;

use super::{
    bike_write::{list_push_messages, send_push_messages},
    users::{increment_related_bike_revisions, lock_user_if_exists},
};
use crate::{
    state::AppState,
    strava::tokens::{delete_strava_connection, spawn_grant_revocation},
};

/// Deletes the account and all that it owns. Its entries on other users' bikes stay without an
/// author, so no counter there changes. Repeating it succeeds.
pub async fn delete_user(state: &AppState, user_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    if !lock_user_if_exists(&mut transaction, user_id).await? {
        return Ok(());
    }
    let bike_ids = increment_related_bike_revisions(&mut transaction, user_id).await?;
    let messages = list_push_messages(&mut transaction, &bike_ids, user_id).await?;
    let tokens = delete_strava_connection(state, &mut transaction, user_id).await?;
    sqlx::query!("delete from bikes where owner_id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("delete from users where id = $1", user_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;

    if let Some(tokens) = tokens {
        spawn_grant_revocation(state, tokens);
    }
    send_push_messages(state, &messages).await;
    Ok(())
}
