use axum::{Json, extract::State};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{
        bike_payload::load_bike,
        bike_write::{commit_and_push, commit_unchanged_bike, lock_bike},
    },
    http::{
        error::ApiResult,
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::NotesText,
    },
    models::Bike,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(save_notes))
}

#[derive(Deserialize, ToSchema)]
struct SaveNotesRequest {
    /// Identifies the edit.
    id: Uuid,
    text: NotesText,
}

/// Replaces the notes. The last edit to arrive wins; repeating an id changes nothing.
#[utoipa::path(
    put,
    path = "/v1/bikes/{bikeId}/notes",
    params(("bikeId" = Uuid, Path)),
    request_body = SaveNotesRequest,
    responses((status = OK, body = Bike)),
)]
async fn save_notes(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    ValidJson(request): ValidJson<SaveNotesRequest>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    let inserted = sqlx::query!(
        "insert into notes_edits (bike_id, edit_id) values ($1, $2) on conflict do nothing",
        bike_id,
        request.id,
    )
    .execute(&mut *transaction)
    .await?;
    if inserted.rows_affected() == 0 {
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }

    // An edit with identical text would overwrite the only copy of the previous notes.
    sqlx::query!(
        "
        update bikes
        set previous_notes = notes, notes = $2, notes_edit_id = $3, notes_edited_by = $4,
            notes_edited_at = now(), revision = revision + 1
        where id = $1 and notes <> $2
        ",
        bike_id,
        request.text.0,
        request.id,
        user.id,
    )
    .execute(&mut *transaction)
    .await?;
    // No counter depends on the notes, so the bike is not recomputed.
    let bike = load_bike(&mut transaction, user.id, bike_id).await?;
    commit_and_push(&state, transaction, &[bike_id], user.id).await?;
    Ok(Json(bike))
}
