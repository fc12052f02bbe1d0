//! Process lifecycle, shared by the production and development entry points.

use std::{net::SocketAddr, sync::Arc};

use anyhow::Context;
use axum::{Router, serve::ListenerExt};
use sqlx::PgPool;
use tokio::{
    net::{TcpListener, TcpStream},
    signal::unix::{SignalKind, signal},
};
use tracing_subscriber::{EnvFilter, prelude::*};

use crate::{
    background::BackgroundTasks,
    config::Config,
    crash_reports, http,
    push::{self, PushSender},
    state::AppState,
};

/// Applies without `RUST_LOG`. PostgreSQL sends a notice at every start that the table of applied
/// migrations already exists.
const DEFAULT_LOG_FILTER: &str = "info,sqlx::postgres::notice=warn";

pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::registry()
        .with(crash_reports::build_tracing_layer())
        .with(tracing_subscriber::fmt::layer().json().with_filter(filter))
        .init();
}

/// Serves until SIGINT or SIGTERM, then finishes the requests in progress.
/// `extend_router` adds the routes and middleware that only one entry point has.
pub async fn run_server(
    config: Config,
    pool: PgPool,
    push_sender: Arc<dyn PushSender>,
    extend_router: impl FnOnce(Router) -> Router,
) -> anyhow::Result<()> {
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let state = AppState::new(config, pool, push_sender)?;
    let push_sockets = state.push_sockets.clone();
    let _push_listener = push::start_listener(state.pool.clone(), push_sockets.clone()).await?;
    let background_tasks = BackgroundTasks::spawn(&state);
    let router = extend_router(http::build_router(state));

    tracing::info!(address = %listener.local_addr()?, "server listening");
    axum::serve(
        listener.tap_io(disable_nagle_algorithm),
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
    .await?;
    push_sockets.drain_sockets().await;
    background_tasks.shutdown().await;
    Ok(())
}

/// A compressed response takes several writes, and the last would wait for a delayed ACK.
fn disable_nagle_algorithm(stream: &mut TcpStream) {
    if let Err(error) = stream.set_nodelay(true) {
        tracing::debug!(%error, "cannot set TCP_NODELAY");
    }
}
