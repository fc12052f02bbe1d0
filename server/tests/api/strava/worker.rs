use chrono::TimeDelta;
use quietlink_server::strava::worker::{run_next_job, run_worker};
use serde_json::json;
use sqlx::PgPool;
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;
use wiremock::{Mock, ResponseTemplate, matchers::path};

use super::support::*;

async fn override_next_listing(app: &StravaApp, response: ResponseTemplate) {
    let mock = Mock::given(path(LISTING_PATH)).respond_with(response);
    mock.up_to_n_times(1).mount(&app.strava.server).await;
}

/// Queues a listing, spawns `worker`, and returns once Strava has received the listing's request.
/// Strava answers it with an empty page after `delay`.
async fn start_listing<T: Send + 'static>(
    rider: &Rider,
    delay: std::time::Duration,
    worker: impl Future<Output = T> + Send + 'static,
) -> JoinHandle<T> {
    let app = &rider.app;
    override_next_listing(app, build_success(json!([])).set_delay(delay)).await;
    let read_count = app.strava.count_reads().await;
    rider.request_sync(json!({})).await;
    let task = tokio::spawn(worker);
    wait_until(async || app.strava.count_reads().await > read_count).await;
    task
}

/// Signs a second athlete in, who has a 40 km ride that is not synced yet.
async fn create_other_rider(app: &StravaApp) -> (Rider, TestBike) {
    let rider = app.sign_in_athlete(OTHER_ATHLETE_ID).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 0).await;
    rider.upload_activity(json!({ "distance": 40_000 }));
    (rider, bike)
}

#[sqlx::test]
async fn repeated_requests_share_one_job_that_keeps_full_history(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.upload_ride(40_000, get_time_days_ago(80));

    rider.request_sync(json!({ "fullHistory": true })).await;
    rider.request_sync(json!({})).await;

    assert_eq!(app.run_jobs().await, 1);
    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn helper_request_lists_only_recent_rides_of_owner(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let helper = app.sign_in_athlete(OTHER_ATHLETE_ID).await;
    app.api.add_helper(bike, &helper.user).await;
    rider.upload_ride(40_000, get_time_days_ago(1));
    rider.upload_ride(5_000, get_time_days_ago(80));

    helper.sync_full_history().await;

    assert_eq!(helper.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn helper_sync_queues_stale_listing_only_for_visible_linked_bike(pool: PgPool) {
    let (app, rider, linked_bike) = start_with_bike(pool).await;
    let unlinked_bike = rider.user.create_bike().await;
    let helper = app.api.create_helper(unlinked_bike, "Sam").await;
    app.advance_time(TimeDelta::hours(12)).await;

    helper.sync_account().await;
    assert_eq!(app.run_jobs().await, 0);

    app.api.add_helper(linked_bike, &helper).await;
    helper.sync_account().await;
    assert_eq!(app.run_jobs().await, 1);
}

#[sqlx::test]
async fn sync_that_queues_stale_listing_reports_syncing(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;

    app.advance_time(TimeDelta::hours(12)).await;

    assert_eq!(rider.get_strava_state().await["status"], "syncing");
}

#[sqlx::test]
async fn request_during_running_job_runs_afterwards(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let job = start_listing(&rider, OVERLAP_DELAY, run_next_job(app.api.state.clone())).await;

    rider.upload_ride(40_000, get_time_hours_ago(1));
    rider.request_sync(json!({})).await;
    job.await.unwrap().unwrap();
    app.run_jobs().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn bike_imported_during_listing_gets_its_own_initial_listing(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    rider.upload_activity(json!({ "gear_id": COMMUTER_GEAR_ID }));
    let job = start_listing(&rider, OVERLAP_DELAY, run_next_job(app.api.state.clone())).await;

    let commuter = rider.import_bike(COMMUTER_GEAR_ID, 50_000).await;
    job.await.unwrap().unwrap();
    app.run_jobs().await;

    assert_eq!(app.count_rows("strava_rides").await, 1);
    assert_eq!(rider.get_chain_distance(commuter).await, 50_000);
}

#[sqlx::test]
async fn jobs_of_one_athlete_never_overlap(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    start_listing(&rider, UNBOUNDED_DELAY, run_next_job(app.api.state.clone())).await;

    rider.post_webhook_event(WEBHOOK_SECRET, json!({})).await;

    assert_eq!(app.count_rows("strava_jobs").await, 2);
    assert_eq!(app.run_jobs().await, 0);
}

#[sqlx::test]
async fn job_of_killed_process_runs_again_when_lease_expires(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.upload_ride(40_000, get_time_hours_ago(1));
    let job = start_listing(&rider, UNBOUNDED_DELAY, run_next_job(app.api.state.clone())).await;

    job.abort();
    app.advance_time(TimeDelta::seconds(30)).await;

    assert_eq!(app.run_jobs().await, 1);
    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn job_holds_no_connection_while_waiting_for_strava(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool.clone()).await;

    let job = start_listing(&rider, UNBOUNDED_DELAY, run_next_job(app.api.state.clone())).await;

    wait_until(async || pool.num_idle() == pool.size() as usize).await;
    assert!(!job.is_finished());
}

#[sqlx::test]
async fn failed_job_delays_no_other_athlete(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let (other_rider, other_bike) = create_other_rider(&app).await;
    override_next_listing(&app, ResponseTemplate::new(500)).await;

    rider.request_sync(json!({})).await;
    other_rider.sync_strava().await;

    assert_eq!(rider.get_strava_state().await["status"], "unavailable");
    assert_eq!(other_rider.get_chain_distance(other_bike).await, 40_000);
}

#[sqlx::test]
async fn slow_job_delays_no_other_athlete(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let (other_rider, other_bike) = create_other_rider(&app).await;
    let worker = run_worker(app.api.state.clone(), CancellationToken::new());
    start_listing(&rider, UNBOUNDED_DELAY, worker).await;

    other_rider.request_sync(json!({})).await;

    wait_until(async || other_rider.get_chain_distance(other_bike).await == 40_000).await;
    assert_eq!(rider.get_strava_state().await["status"], "syncing");
}

#[sqlx::test]
async fn worker_finishes_running_job_on_shutdown(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    let shutdown = CancellationToken::new();
    let worker = run_worker(app.api.state.clone(), shutdown.clone());
    let worker = start_listing(&rider, OVERLAP_DELAY, worker).await;

    shutdown.cancel();
    worker.await.unwrap();

    assert_eq!(app.count_rows("strava_jobs").await, 0);
}
