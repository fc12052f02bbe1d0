//! A nickname is private: it changes no revision and sends no push message.

use axum::{extract::State, response::NoContent};
use serde::{Deserialize, Deserializer, de::Error};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{bike_write::lock_bike, users::lock_shared_bike},
    domain::kinds::NicknameTarget,
    http::{
        error::ApiResult,
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::NicknameText,
    },
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(set_nickname, clear_nickname))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
struct NicknamePath {
    #[serde(deserialize_with = "deserialize_target_type")]
    target_type: NicknameTarget,
    target_id: Uuid,
}

/// axum's error for an unknown enum variant omits the parameter's name.
fn deserialize_target_type<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<NicknameTarget, D::Error> {
    NicknameTarget::deserialize(deserializer)
        .map_err(|error| D::Error::custom(format!("targetType: {error}")))
}

#[derive(Deserialize, ToSchema)]
struct NicknameRequest {
    text: NicknameText,
}

/// Requires a bike that the caller can see, or a user with whom they share one.
#[utoipa::path(
    put,
    path = "/v1/nicknames/{targetType}/{targetId}",
    params(NicknamePath),
    request_body = NicknameRequest,
    responses((status = NO_CONTENT)),
)]
async fn set_nickname(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(path): Path<NicknamePath>,
    ValidJson(request): ValidJson<NicknameRequest>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    match path.target_type {
        NicknameTarget::Bike => {
            lock_bike(&mut transaction, path.target_id, user.id).await?;
        }
        NicknameTarget::User => {
            lock_shared_bike(&mut transaction, user.id, path.target_id).await?;
        }
    }
    sqlx::query!(
        "
        insert into nicknames (setter_id, target_type, target_id, text) values ($1, $2, $3, $4)
        on conflict (setter_id, target_type, target_id) do update set text = excluded.text
        ",
        user.id,
        path.target_type as _,
        path.target_id,
        request.text.0,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(NoContent)
}

#[utoipa::path(
    delete,
    path = "/v1/nicknames/{targetType}/{targetId}",
    params(NicknamePath),
    responses((status = NO_CONTENT)),
)]
async fn clear_nickname(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(path): Path<NicknamePath>,
) -> ApiResult<NoContent> {
    sqlx::query!(
        "delete from nicknames where setter_id = $1 and target_type = $2 and target_id = $3",
        user.id,
        path.target_type as _,
        path.target_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(NoContent)
}
