//! Runs the queued jobs. A worker keeps no state, so any number of processes can run one.

use std::time::Duration;

use anyhow::{anyhow, ensure};
use chrono::TimeDelta;
use futures_util::future::join_all;
use sqlx::PgPool;
use tokio::{sync::Mutex, time::sleep};
use tokio_util::sync::CancellationToken;

use super::{
    connection::remove_activity_scopes,
    error::{StravaError, StravaResult},
    jobs::{
        Job, JobKind, claim_job, clear_retry_delays, complete_job, release_lease, renew_lease,
        schedule_retry,
    },
    sync::{sync_activity, sync_listing},
    tokens::check_access,
};
use crate::state::AppState;

const CONCURRENT_JOB_COUNT: usize = 8;
const IDLE_DELAY: Duration = Duration::from_millis(250);
const DATABASE_RETRY_DELAY: Duration = Duration::from_secs(1);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(5);

/// Runs jobs until `shutdown` is cancelled, then finishes those in progress.
pub async fn run_worker(state: AppState, shutdown: CancellationToken) {
    let idle_lock = Mutex::new(());
    join_all((0..CONCURRENT_JOB_COUNT).map(|_| run_job_loop(&state, &idle_lock, &shutdown))).await;
}

/// Claims one job and runs it to its end. Returns false when no job is runnable.
pub async fn run_next_job(state: AppState) -> anyhow::Result<bool> {
    let min_interval = TimeDelta::seconds(state.config.strava_min_sync_interval_seconds.into());
    let Some(job) = claim_job(&state.pool, min_interval).await? else {
        return Ok(false);
    };
    let result = tokio::select! {
        result = execute_job(&state, &job) => result,
        Err(error) = hold_lease(&state.pool, &job) => return Err(error),
    };
    record_result(&state.pool, &job, result).await?;
    release_lease(&state.pool, &job).await?;
    Ok(true)
}

async fn run_job_loop(state: &AppState, idle_lock: &Mutex<()>, shutdown: &CancellationToken) {
    while !shutdown.is_cancelled() {
        // In its own task, so that a panic ends only that job.
        let result = tokio::spawn(run_next_job(state.clone())).await;
        let delay = match result.unwrap_or_else(|panic| Err(anyhow!(panic))) {
            Ok(true) => continue,
            Ok(false) => IDLE_DELAY,
            Err(error) => {
                tracing::error!(error = format!("{error:#}"), "Strava worker step failed");
                DATABASE_RETRY_DELAY
            }
        };
        // Idle loops wait in sequence, so together they query the queue once per delay.
        let _guard = idle_lock.lock().await;
        shutdown.run_until_cancelled(sleep(delay)).await;
    }
}

async fn execute_job(state: &AppState, job: &Job) -> StravaResult<()> {
    match job.kind {
        JobKind::Listing => sync_listing(state, job.user_id, job.is_full_history).await,
        JobKind::Activity => sync_activity(state, job.user_id, job.activity_id).await,
        JobKind::AccessCheck => check_access(state, job.user_id).await,
    }
}

/// Returns only with an error, when the lease cannot be renewed.
async fn hold_lease(pool: &PgPool, job: &Job) -> anyhow::Result<()> {
    loop {
        sleep(LEASE_RENEWAL_INTERVAL).await;
        let is_held = renew_lease(pool, job).await?;
        ensure!(is_held, "the job lease of user {} was lost", job.user_id);
    }
}

async fn record_result(pool: &PgPool, job: &Job, result: StravaResult<()>) -> sqlx::Result<()> {
    match result {
        Ok(()) => {
            clear_retry_delays(pool, job.user_id).await?;
            complete_job(pool, job).await
        }
        Err(StravaError::AccessWithdrawn) => complete_job(pool, job).await,
        Err(StravaError::PermissionMissing) => {
            remove_activity_scopes(pool, job.user_id).await?;
            complete_job(pool, job).await
        }
        // The job stays queued, and is claimed again when the pause ends.
        Err(StravaError::RateLimited) => Ok(()),
        Err(error) => {
            tracing::error!(%error, user_id = %job.user_id, kind = ?job.kind, "Strava job failed");
            schedule_retry(pool, job).await
        }
    }
}
