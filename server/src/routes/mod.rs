//! One module per resource, with its handlers, request types and SQL.

mod health;
mod openapi;
mod sync;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;
pub use openapi::build_openapi;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(health::build_router())
        .merge(sync::build_router())
}
