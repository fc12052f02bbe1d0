//! One module per resource, with its handlers, request types and SQL.

mod auth;
mod bikes;
mod catalog;
mod chains;
mod events;
mod export;
mod flags;
mod health;
mod join;
mod me;
mod mutes;
mod nicknames;
mod notes;
mod openapi;
mod presets;
mod push;
mod reminders;
mod rides;
mod sharing;
mod strava;
mod strava_webhook;
mod sync;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;
pub use auth::build_router as build_sign_in_router;
pub use openapi::build_openapi;

/// Every API route except those of `build_sign_in_router`.
pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(bikes::build_router())
        .merge(catalog::build_router())
        .merge(chains::build_router())
        .merge(events::build_router())
        .merge(export::build_router())
        .merge(flags::build_router())
        .merge(health::build_router())
        .merge(join::build_router())
        .merge(me::build_router())
        .merge(mutes::build_router())
        .merge(nicknames::build_router())
        .merge(notes::build_router())
        .merge(presets::build_router())
        .merge(push::build_router())
        .merge(reminders::build_router())
        .merge(rides::build_router())
        .merge(sharing::build_router())
        .merge(strava::build_router())
        .merge(strava_webhook::build_router())
        .merge(sync::build_router())
}
