//! The tasks that run beside the HTTP server.

use std::time::Duration;

use tokio::{task::JoinHandle, time::timeout};
use tokio_util::sync::CancellationToken;

use crate::{maintenance::run_maintenance_loop, state::AppState, strava::worker::run_worker};

/// A job that takes longer is abandoned, and runs again when its lease expires.
const JOB_SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

pub struct BackgroundTasks {
    state: AppState,
    shutdown: CancellationToken,
    worker: JoinHandle<()>,
    maintenance: JoinHandle<()>,
}

impl BackgroundTasks {
    pub fn spawn(state: &AppState) -> Self {
        let shutdown = CancellationToken::new();
        Self {
            worker: tokio::spawn(run_worker(state.clone(), shutdown.clone())),
            maintenance: tokio::spawn(run_maintenance_loop(state.clone())),
            state: state.clone(),
            shutdown,
        }
    }

    pub async fn shutdown(self) {
        self.maintenance.abort();
        self.shutdown.cancel();
        if timeout(JOB_SHUTDOWN_TIMEOUT, self.worker).await.is_err() {
            tracing::warn!("abandoning the Strava jobs in progress");
        }
        self.state.strava.wait_for_token_tasks().await;
    }
}
