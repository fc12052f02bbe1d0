mod create;
mod list;
mod remove;
mod request;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create::create_event, list::list_events))
        .routes(routes!(remove::remove_event))
}
