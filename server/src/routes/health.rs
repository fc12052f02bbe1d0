use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    http::error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

#[utoipa::path(
    get,
    path = "/health",
    security(()),
    responses((status = OK, description = "The database answers")),
)]
async fn check_health(State(state): State<AppState>) -> ApiResult<()> {
    sqlx::query("select 1")
        .execute(&state.pool)
        .await
        .map_err(|_| ApiError::new(ErrorCode::Unavailable, "the database does not answer"))?;
    Ok(())
}
