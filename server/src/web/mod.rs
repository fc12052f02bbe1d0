//! Server-rendered pages, which need neither the app nor JavaScript. Their links are relative,
//! because `PUBLIC_URL` may have a path.

mod deletion;
mod deletion_session;

use askama::Template;
use axum::{
    Router,
    extract::State,
    http::{
        HeaderName,
        header::{
            CACHE_CONTROL, CONTENT_SECURITY_POLICY, CONTENT_TYPE, REFERRER_POLICY,
            X_CONTENT_TYPE_OPTIONS,
        },
    },
    middleware::map_response,
    response::{Html, IntoResponse, Response},
    routing::get,
};
use url::Url;

use crate::{http::error::ApiError, state::AppState};

const STYLESHEET: &str = include_str!("../../templates/style.css");
const SECURITY_HEADERS: [(HeaderName, &str); 4] = [
    (
        CONTENT_SECURITY_POLICY,
        "default-src 'none'; style-src 'self'; base-uri 'self'; form-action 'self'; frame-ancestors 'none'",
    ),
    (REFERRER_POLICY, "no-referrer"),
    (X_CONTENT_TYPE_OPTIONS, "nosniff"),
    (CACHE_CONTROL, "no-store"),
];

pub fn build_router() -> Router<AppState> {
    Router::new()
        .merge(deletion::build_router())
        .route("/privacy", get(show_privacy))
        .route(
            "/style.css",
            get(([(CONTENT_TYPE, "text/css")], STYLESHEET)),
        )
        .route_layer(map_response(async |response: Response| {
            (SECURITY_HEADERS, response)
        }))
}

#[derive(Template)]
#[template(path = "privacy.html")]
struct PrivacyPage<'a> {
    support_url: Option<&'a Url>,
}

async fn show_privacy(State(state): State<AppState>) -> Response {
    render_page(PrivacyPage {
        support_url: state.config.support_url.as_ref(),
    })
}

fn render_page(page: impl Template) -> Response {
    page.render()
        .map(Html)
        .map_err(|error| ApiError::from(anyhow::Error::from(error)))
        .into_response()
}
