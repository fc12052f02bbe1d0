use axum::{Json, extract::State, response::NoContent};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    db::account_deletion::delete_user,
    domain::kinds::DistanceUnit,
    http::{
        error::{ApiError, ApiResult},
        extract::ValidJson,
        session::CurrentUser,
    },
    models::User,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(update_account, delete_account))
}

#[derive(Deserialize, ToSchema)]
struct UpdateAccountRequest {
    unit: DistanceUnit,
}

#[utoipa::path(
    patch,
    path = "/v1/me",
    request_body = UpdateAccountRequest,
    responses((status = OK, body = User)),
)]
async fn update_account(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query_as!(
        User,
        r#"
        update users set unit = $2 where id = $1
        returning id, strava_athlete_id::text as "strava_athlete_id!", display_name,
            unit as "unit: _", created_at
        "#,
        user.id,
        request.unit as _,
    )
    .fetch_optional(&state.pool)
    .await?
    .map(Json)
    .ok_or_else(ApiError::account_deleted)
}

/// Deletes the account with its bikes, and revokes its Strava grant.
#[utoipa::path(delete, path = "/v1/me", responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<NoContent> {
    delete_user(&state, user.id).await?;
    Ok(NoContent)
}
