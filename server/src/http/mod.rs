//! HTTP concerns that every route shares: errors, extractors, sessions and middleware.

pub mod error;
pub mod extract;
mod rate_limit;
pub mod session;
pub mod validation;

use std::{sync::Arc, time::Duration};

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request, State},
    http::StatusCode,
    middleware::{self, Next},
    response::{IntoResponse, Response},
};
use tower::ServiceBuilder;
use tower_http::{
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, CompressionLevel, predicate::SizeAbove},
    trace::{DefaultOnFailure, TraceLayer},
};
use tracing::{Level, Span};

use crate::{crash_reports, routes, state::AppState, web};
use error::{ApiError, ApiResult, ErrorCode};
use rate_limit::{AddressLimiter, limit_by_address};

const MAX_BODY_BYTES: usize = 256 * 1024;
/// A smaller body fits in one packet, so compressing it saves no time.
const MIN_COMPRESSED_BODY_BYTES: u64 = 1400;
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(2);
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

pub fn build_router(state: AppState) -> Router {
    let limiter = Arc::new(AddressLimiter::new(state.config.client_ip_header.clone()));
    let rate_limited_router = Router::from(routes::build_sign_in_router())
        .merge(web::build_router())
        .route_layer(middleware::map_request_with_state(
            limiter,
            limit_by_address,
        ));
    let router = Router::from(routes::build_router())
        .merge(rate_limited_router)
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches this path"))
        .method_not_allowed_fallback(async || {
            let error = ApiError::new(ErrorCode::NotFound, "no route matches this method");
            (StatusCode::METHOD_NOT_ALLOWED, error)
        })
        .with_state(state);
    add_middleware(router, REQUEST_TIMEOUT)
}

/// Adds the layers that need no application state, outermost first.
pub fn add_middleware(router: Router, request_timeout: Duration) -> Router {
    // The cause of a 5xx response is logged as an error where it is known.
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_failure(DefaultOnFailure::new().level(Level::WARN));
    let compression_layer = CompressionLayer::new()
        .quality(GZIP_LEVEL)
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BODY_BYTES));
    router.layer(
        ServiceBuilder::new()
            .layer(middleware::from_fn(crash_reports::attach_route))
            .layer(trace_layer)
            .layer(compression_layer)
            .layer(CatchPanicLayer::custom(|_| {
                ApiError::internal().into_response()
            }))
            .layer(middleware::from_fn_with_state(
                request_timeout,
                enforce_timeout,
            ))
            .layer(DefaultBodyLimit::max(MAX_BODY_BYTES)),
    )
}

/// Records the route template only: a full URL can hold an OAuth code or the webhook secret.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn enforce_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| {
            ApiError::new(
                ErrorCode::Unavailable,
                format!("the request timed out after {timeout:?}"),
            )
        })
}
