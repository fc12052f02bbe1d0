use chrono::{DateTime, NaiveTime, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::{Mock, ResponseTemplate, matchers::query_param};

use super::support::*;

fn get_midnight_days_ago(day_count: i64) -> DateTime<Utc> {
    let date = get_time_days_ago(day_count).date_naive();
    date.and_time(NaiveTime::MIN).and_utc()
}

fn build_hidden_start(midnight: DateTime<Utc>, utc_offset_hours: i64) -> Value {
    let start = midnight + TimeDelta::seconds(1);
    json!({ "start_date": start, "start_date_local": start, "utc_offset": utc_offset_hours * 3600 })
}

#[sqlx::test]
async fn rides_synced_after_wax_count_by_their_start(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let midnight = get_midnight_days_ago(1);
    rider.upload_ride(50_000, midnight + TimeDelta::hours(8));
    rider.log_wax(bike, midnight + TimeDelta::hours(12)).await;
    rider.upload_ride(30_000, midnight + TimeDelta::hours(17));

    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 30_000);
}

#[sqlx::test]
async fn deleted_ride_is_subtracted(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 230_000).await;
    let ride_id = rider.upload_ride(50_000, Utc::now());
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 280_000);

    rider.delete_activity(ride_id);
    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 230_000);
}

#[sqlx::test]
async fn cropped_ride_counts_with_new_distance(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 100_000).await;
    let ride_id = rider.upload_ride(120_000, Utc::now());
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 220_000);

    rider.edit_activity(ride_id, json!({ "distance": 79_999.6 }));
    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 180_000);
}

#[sqlx::test]
async fn ride_moves_between_bikes_without_webhook(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let road = rider.import_bike(ROAD_GEAR_ID, 170_000).await;
    let commuter = rider.import_bike(COMMUTER_GEAR_ID, 50_000).await;
    let ride_id = rider.upload_ride(30_000, Utc::now());
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(road).await, 200_000);

    rider.edit_activity(ride_id, json!({ "gear_id": COMMUTER_GEAR_ID }));
    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(road).await, 170_000);
    assert_eq!(rider.get_chain_distance(commuter).await, 80_000);
}

#[sqlx::test]
async fn ride_uploaded_three_weeks_late_counts_once(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let ride_id = rider.upload_ride(40_000, get_time_days_ago(21));

    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 40_000);

    rider.deliver_activity_event("create", ride_id).await;
    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn ride_from_two_devices_counts_twice_until_one_copy_is_deleted(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let start_at = get_time_hours_ago(3);
    rider.upload_ride(40_000, start_at);
    let copy_id = rider.upload_ride(40_200, start_at);
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 80_200);

    rider.delete_activity(copy_id);
    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn repeated_listing_changes_no_revision_and_sends_no_push(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.upload_ride(40_000, get_time_days_ago(1));
    rider.sync_strava().await;
    let expected_bike = rider.user.sync_bike(bike).await;
    app.api.push_sender.take_messages();

    rider.sync_strava().await;

    assert_eq!(rider.user.sync_bike(bike).await, expected_bike);
    assert_eq!(app.api.push_sender.take_messages(), []);
}

#[sqlx::test]
async fn new_ride_is_pushed_to_every_member(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let helper = app.api.create_helper(bike, "Sam").await;
    rider.upload_ride(40_000, get_time_days_ago(1));

    let recipients = app.api.record_push_recipients(rider.sync_strava()).await;

    assert_eq!(recipients, [rider.user.id, helper.id].into());
}

#[sqlx::test]
async fn activities_without_linked_gear_are_ignored(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;
    rider.upload_activity(json!({ "sport_type": "Run", "gear_id": "g1" }));
    rider.upload_activity(json!({ "sport_type": "Ride", "gear_id": null }));
    rider.upload_activity(json!({ "sport_type": "Ride", "gear_id": COMMUTER_GEAR_ID }));

    rider.sync_strava().await;

    assert_eq!(rider.get_strava_state().await["status"], "ok");
    assert_eq!(app.count_rows("strava_rides").await, 0);
}

#[sqlx::test]
async fn virtual_and_private_rides_count(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    rider.upload_activity(json!({ "sport_type": "VirtualRide", "distance": 20_000 }));
    rider.upload_activity(json!({ "private": true, "distance": 5_000 }));

    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 25_000);
}

#[sqlx::test]
async fn zero_distance_and_ids_above_2_pow_53_are_stored(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.upload_activity(json!({ "distance": 0 }));
    rider.upload_activity(json!({ "id": 1_i64 << 53, "distance": 20_000 }));
    rider.upload_activity(json!({ "id": (1_i64 << 53) + 1, "distance": 5_000 }));

    rider.sync_strava().await;

    assert_eq!(app.count_rows("strava_rides").await, 3);
    assert_eq!(rider.get_chain_distance(bike).await, 25_000);
}

#[sqlx::test]
async fn failure_on_page_two_changes_nothing_until_listing_completes(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    rider.update_athlete(|athlete| athlete.page_size = 1);
    let ride_ids =
        [1, 2, 3].map(|day_count| rider.upload_ride(10_000, get_time_days_ago(day_count)));
    rider.sync_strava().await;
    rider.delete_activity(ride_ids[0]);

    for status in [200, 404, 500, 597] {
        Mock::given(query_param("page", "2"))
            .respond_with(ResponseTemplate::new(status).set_body_raw("<html>", "text/html"))
            .up_to_n_times(1)
            .mount(&app.strava.server)
            .await;
        rider.sync_strava().await;
        assert_eq!(rider.get_chain_distance(bike).await, 30_000);
        assert_eq!(rider.get_strava_state().await["status"], "unavailable");
    }

    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 20_000);
}

#[sqlx::test]
async fn activity_repeated_on_next_page_counts_once(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let ride_id = rider.upload_ride(10_000, get_time_days_ago(1));
    let page = rider.update_athlete(|athlete| json!([athlete.activities[&ride_id]]));
    let mock = Mock::given(query_param("page", "2")).respond_with(build_success(page));
    mock.mount(&app.strava.server).await;

    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 10_000);
}

#[sqlx::test]
async fn listing_reaches_back_to_last_successful_sync(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    // This ride was still in progress at the last sync.
    rider.upload_ride(40_000, get_time_hours_ago(2));
    app.advance_time(TimeDelta::days(50)).await;

    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn only_resync_reconciles_rides_older_than_35_days(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let deleted_id = rider.upload_ride(40_000, get_time_days_ago(80));
    rider.sync_full_history().await;
    rider.upload_ride(15_000, get_time_days_ago(36));
    rider.delete_activity(deleted_id);

    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 40_000);

    rider.sync_full_history().await;
    assert_eq!(rider.get_chain_distance(bike).await, 15_000);
}

#[sqlx::test]
async fn hidden_start_time_counts_as_local_noon(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let midnight = get_midnight_days_ago(2);
    let local_noon = midnight + TimeDelta::hours(10);
    rider.upload_activity(build_hidden_start(midnight, 2));
    rider.sync_strava().await;

    rider.log_wax(bike, local_noon).await;
    assert_eq!(rider.get_chain_distance(bike).await, 10_000);

    rider
        .log_wax(bike, local_noon + TimeDelta::seconds(1))
        .await;
    assert_eq!(rider.get_chain_distance(bike).await, 0);
}

#[sqlx::test]
async fn ride_with_hidden_start_is_kept_as_it_leaves_listing_window(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    // Strava's start is before the window, and local noon in UTC-12 is inside it.
    let ride_id = rider.upload_activity(build_hidden_start(get_midnight_days_ago(35), -12));
    rider.deliver_activity_event("create", ride_id).await;

    rider.sync_strava().await;

    assert_eq!(app.count_rows("strava_rides").await, 1);
    assert_eq!(rider.get_chain_distance(bike).await, 10_000);
}
