//! HTTP concerns that every route shares: errors, extractors, sessions and middleware.

pub mod error;
pub mod extract;
pub mod session;
pub mod validation;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    response::IntoResponse,
};
use tower_http::{catch_panic::CatchPanicLayer, compression::CompressionLayer, trace::TraceLayer};
use tracing::Span;

use crate::{routes, state::AppState};
use error::{ApiError, ErrorCode};

const MAX_BODY_BYTES: usize = 256 * 1024;

pub fn build_router(state: AppState) -> Router {
    Router::from(routes::build_router())
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches this path"))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("handler panicked")).into_response()
        }))
        .layer(CompressionLayer::new())
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
        .with_state(state)
}

/// Records the route template only: a full URL can hold an OAuth code or the webhook secret.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
