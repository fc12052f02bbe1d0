mod create;
mod delete;
mod update;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use create::{CreateChainRequest, insert_chain};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create::create_chain))
        .routes(routes!(update::update_chain, delete::delete_chain))
}
