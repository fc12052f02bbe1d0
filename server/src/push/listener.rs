//! Forwards PostgreSQL notifications to this process's sockets.

use std::{convert::Infallible, sync::Arc, time::Duration};

use anyhow::Context;
use sqlx::{Executor, PgPool, postgres::PgListener};
use tokio::time::{sleep, timeout};
use tokio_util::task::AbortOnDropHandle;

use super::{NOTIFY_CHANNEL, SocketRegistry};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that only reads cannot detect a lost peer, so an idle one sends a query.
const PROBE_INTERVAL: Duration = Duration::from_secs(30);
const PROBE_TIMEOUT: Duration = Duration::from_secs(5);

/// Returns once the process is listening. It listens until the handle is dropped.
pub async fn start_listener(
    pool: PgPool,
    sockets: Arc<SocketRegistry>,
) -> sqlx::Result<AbortOnDropHandle<()>> {
    let mut listener = connect_listener(&pool).await?;
    let task = tokio::spawn(async move {
        loop {
            let Err(error) = forward_notifications(listener, &sockets).await;
            tracing::warn!(error = format!("{error:#}"), "push listener failed");
            listener = reconnect_listener(&pool).await;
            // Notifications sent in the meantime are lost, so every app must sync.
            sockets.close_sockets();
        }
    });
    Ok(AbortOnDropHandle::new(task))
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(NOTIFY_CHANNEL).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect the push listener"),
        }
        sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_notifications(
    mut listener: PgListener,
    sockets: &SocketRegistry,
) -> anyhow::Result<Infallible> {
    loop {
        match timeout(PROBE_INTERVAL, listener.try_recv()).await {
            Ok(notification) => {
                let notification = notification?.context("the connection was closed")?;
                sockets.forward_message(serde_json::from_str(notification.payload())?);
            }
            Err(_elapsed) => {
                timeout(PROBE_TIMEOUT, listener.execute("select 1")).await??;
            }
        }
    }
}
