mod account;
mod service_history;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(account::export_account))
        .routes(routes!(service_history::export_service_history))
}
