//! The job queue. An athlete has at most one job of each kind, or one for each activity, and a
//! lease on the athlete's connection makes them run one at a time across all server processes.
//!
//! Each insert selects its connection `for key share`, so it waits for an account deletion in
//! progress and then inserts nothing, instead of violating the foreign key.

use chrono::TimeDelta;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

/// A job whose process was killed is claimed again after this long.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);
/// About a day of retries. A listing is retried without limit.
const MAX_WEBHOOK_JOB_FAILURES: i32 = 30;
const MAX_ACTIVITY_JOBS_PER_ATHLETE: i64 = 20;

#[derive(Debug, Clone, Copy, PartialEq, sqlx::Type)]
#[sqlx(type_name = "strava_job_kind", rename_all = "snake_case")]
pub(super) enum JobKind {
    /// Reconciles all recent rides.
    Listing,
    /// Reconciles the one ride that a webhook event named.
    Activity,
    /// Asks Strava whether the athlete has withdrawn access.
    AccessCheck,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum ListingTrigger {
    /// No user asked, so the listing waits while the quota is low.
    Poll,
    /// A user asked for recent rides.
    Refresh,
    /// A user asked for everything since the import.
    Resync,
}

#[derive(Debug)]
pub(super) struct Job {
    pub user_id: Uuid,
    pub kind: JobKind,
    pub activity_id: i64,
    pub is_full_history: bool,
    id: i64,
    request_count: i64,
    failure_count: i32,
    lease_id: Uuid,
}

/// Skips users who have no linked bike or whose rides cannot be read.
pub async fn queue_listings(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    trigger: ListingTrigger,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        insert into strava_jobs (user_id, kind, is_poll, is_full_history)
        select user_id, 'listing', $2, $3 from syncable_athletes
        where user_id = any($1)
        order by user_id
        for key share
        on conflict (user_id, kind, activity_id) do update
        set request_count = strava_jobs.request_count + 1, is_poll = false,
            is_full_history = strava_jobs.is_full_history or excluded.is_full_history,
            run_at = least(strava_jobs.run_at, now())
        where not excluded.is_poll
        ",
        user_ids,
        trigger == ListingTrigger::Poll,
        trigger == ListingTrigger::Resync,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Queues a listing that the minimum interval does not defer. It follows a new link or grant, whose
/// rides the previous listing could not store.
pub(super) async fn queue_immediate_listing(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update strava_connections set last_listing_started_at = null where user_id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    queue_listings(connection, &[user_id], ListingTrigger::Refresh).await
}

/// Beyond `MAX_ACTIVITY_JOBS_PER_ATHLETE`, one listing of the full history covers the activity. A
/// bulk upload or a flood of forged events therefore cannot fill the queue.
pub async fn queue_activity(pool: &PgPool, athlete_id: i64, activity_id: i64) -> sqlx::Result<()> {
    let mut connection = pool.acquire().await?;
    let athlete = sqlx::query!(
        r#"
        select users.id as user_id,
            (select count(*) from strava_jobs where user_id = users.id and kind = 'activity')
                as "job_count!"
        from syncable_athletes join users on users.id = user_id
        where strava_athlete_id = $1
        "#,
        athlete_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(athlete) = athlete else {
        return Ok(());
    };
    if athlete.job_count >= MAX_ACTIVITY_JOBS_PER_ATHLETE {
        return queue_listings(&mut connection, &[athlete.user_id], ListingTrigger::Resync).await;
    }
    sqlx::query!(
        "
        insert into strava_jobs (user_id, kind, activity_id)
        select user_id, 'activity', $2 from strava_connections where user_id = $1
        for key share
        on conflict (user_id, kind, activity_id) do update
        set request_count = strava_jobs.request_count + 1, run_at = least(strava_jobs.run_at, now())
        ",
        athlete.user_id,
        activity_id,
    )
    .execute(&mut *connection)
    .await?;
    Ok(())
}

pub async fn queue_access_check(pool: &PgPool, athlete_id: i64) -> sqlx::Result<()> {
    sqlx::query!(
        "
        insert into strava_jobs (user_id, kind)
        select user_id, 'access_check'
        from strava_connections join users on users.id = user_id
        where strava_athlete_id = $1 and disconnected_at is null
        for key share of strava_connections
        on conflict (user_id, kind, activity_id) do update
        set request_count = strava_jobs.request_count + 1
        ",
        athlete_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Takes the lease for the oldest runnable job; polls come last.
pub(super) async fn claim_job(
    pool: &PgPool,
    min_listing_interval: TimeDelta,
) -> sqlx::Result<Option<Job>> {
    sqlx::query_as!(
        Job,
        r#"
        with job as (
            select strava_jobs.*
            from strava_jobs
            join strava_connections using (user_id)
            where greatest(
                run_at, lease_expires_at, (select paused_until from strava_quota),
                case when is_poll then (select polls_paused_until from strava_quota) end,
                case when kind = 'listing' then last_listing_started_at + $1 end
            ) <= now()
            order by is_poll, run_at
            limit 1
            for no key update of strava_connections, strava_jobs skip locked
        )
        update strava_connections
        set lease_id = gen_random_uuid(), lease_expires_at = now() + $2,
            last_listing_started_at =
                case when job.kind = 'listing' then now() else last_listing_started_at end
        from job
        where strava_connections.user_id = job.user_id
        returning job.id, job.user_id, job.kind as "kind: _", job.activity_id, job.is_full_history,
            job.request_count, job.failure_count, lease_id as "lease_id!"
        "#,
        min_listing_interval as _,
        LEASE_DURATION as _,
    )
    .fetch_optional(pool)
    .await
}

/// Returns false if the lease has passed to another worker or the account was deleted.
pub(super) async fn renew_lease(pool: &PgPool, job: &Job) -> sqlx::Result<bool> {
    let update = sqlx::query!(
        "
        update strava_connections set lease_expires_at = now() + $3
        where user_id = $1 and lease_id = $2
        ",
        job.user_id,
        job.lease_id,
        LEASE_DURATION as _,
    )
    .execute(pool)
    .await?;
    Ok(update.rows_affected() == 1)
}

pub(super) async fn release_lease(pool: &PgPool, job: &Job) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update strava_connections set lease_id = null, lease_expires_at = null
        where user_id = $1 and lease_id = $2
        ",
        job.user_id,
        job.lease_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// A job that was requested again while it ran stays queued: the run may have read too early.
pub(super) async fn complete_job(pool: &PgPool, job: &Job) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from strava_jobs where id = $1 and request_count = $2",
        job.id,
        job.request_count,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Makes the athlete's failed jobs runnable, because Strava answers again.
pub(super) async fn clear_retry_delays(pool: &PgPool, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "update strava_jobs set run_at = now() where user_id = $1 and run_at > now()",
        user_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn schedule_retry(pool: &PgPool, job: &Job) -> sqlx::Result<()> {
    if job.kind != JobKind::Listing && job.failure_count >= MAX_WEBHOOK_JOB_FAILURES {
        return complete_job(pool, job).await;
    }
    let backoff_factor = 2_i32.saturating_pow(job.failure_count.unsigned_abs());
    sqlx::query!(
        "
        update strava_jobs
        set failure_count = failure_count + 1,
            run_at = case when request_count = $2 then now() + $3 else now() end
        where id = $1
        ",
        job.id,
        job.request_count,
        MAX_RETRY_DELAY.min(FIRST_RETRY_DELAY * backoff_factor) as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}
