//! Reports panics and error logs to Sentry, without any value that a user supplied.

use axum::{
    extract::{MatchedPath, Request},
    middleware::Next,
    response::Response,
};
use sentry::{
    ClientOptions, Hub, SentryFutureExt, integrations::tracing::ErrorLayer, protocol::Event,
    types::Dsn,
};
use tracing_subscriber::{Layer, Registry, filter::LevelFilter};

const REPORTED_CONTEXTS: [&str; 4] = ["os", "rust", "device", "Rust Tracing Location"];

/// Returns the options for `sentry::init`. Without `dsn`, nothing is reported.
pub fn build_client_options(dsn: Option<Dsn>) -> ClientOptions {
    let mut options = ClientOptions::new()
        .maybe_release(sentry::release_name!())
        .attach_stacktrace(true)
        .before_send(|event| Some(remove_user_data(event)));
    options.dsn = dsn;
    options
}

/// Reports each `tracing::error!`. Its message must be a constant, with any values in fields.
pub fn build_tracing_layer() -> impl Layer<Registry> {
    ErrorLayer::new().with_filter(LevelFilter::ERROR)
}

/// Adds the route template to a request's reports, and nothing else of the request.
pub async fn attach_route(request: Request, next: Next) -> Response {
    let hub = Hub::new_from_top(Hub::current());
    let route = request.extensions().get().map(MatchedPath::as_str);
    hub.configure_scope(|scope| scope.set_transaction(route));
    next.run(request).bind_hub(hub).await
}

/// An error's text, a panic message and a log field can each quote a URL, a token or a user's
/// text. They stay in the server's log; the report keeps the log message, tags and stack trace.
fn remove_user_data(mut event: Event<'static>) -> Event<'static> {
    event
        .contexts
        .retain(|name, _| REPORTED_CONTEXTS.contains(&name.as_str()));
    for exception in &mut event.exception {
        exception.value = None;
    }
    event
}
