//! Rides from before the import, whose distance the bike's initial values already hold.

use chrono::{TimeDelta, Utc};
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

#[sqlx::test]
async fn rides_before_import_add_nothing_to_initial_values(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    for day_count in 1..=6 {
        rider.upload_ride(100_000, get_time_days_ago(day_count));
    }
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;

    rider.upload_ride(30_000, Utc::now());
    rider.sync_strava().await;

    assert_eq!(rider.get_odometer(bike).await, 4_030_000);
    assert_eq!(rider.get_chain_distance(bike).await, 150_000);
}

#[sqlx::test]
async fn rides_before_import_feed_rate(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    rider.upload_ride(56_000, get_time_days_ago(3));

    let bike = rider.import_bike(ROAD_GEAR_ID, 0).await;

    assert_eq!(rider.user.sync_bike(bike).await["rateMPerDay"], 2_000.0);
}

#[sqlx::test]
async fn rides_before_import_count_after_backdated_wax(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    rider.upload_ride(70_000, get_time_days_ago(5));
    rider.upload_ride(40_000, get_time_days_ago(2));
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;

    rider.log_wax(bike, get_time_days_ago(3)).await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn ride_uploaded_after_initial_listing_counts_whatever_its_date(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;

    rider.upload_ride(30_000, get_time_days_ago(2));
    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 150_000);
}

#[sqlx::test]
async fn ride_older_than_initial_listing_is_ignored(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let ride_id = rider.upload_ride(30_000, get_time_hours_ago(35 * 24 + 1));
    rider.import_bike(ROAD_GEAR_ID, 0).await;

    rider.deliver_activity_event("update", ride_id).await;
    rider.sync_full_history().await;

    assert_eq!(app.count_rows("strava_rides").await, 0);
}

#[sqlx::test]
async fn cropping_or_deleting_included_ride_keeps_initial_values(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let cropped_id = rider.upload_ride(70_000, get_time_days_ago(5));
    let deleted_id = rider.upload_ride(40_000, get_time_days_ago(2));
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;

    rider.edit_activity(cropped_id, json!({ "distance": 28_000 }));
    rider.delete_activity(deleted_id);
    rider.sync_strava().await;

    assert_eq!(rider.get_odometer(bike).await, 4_000_000);
    assert_eq!(rider.get_chain_distance(bike).await, 120_000);
    assert_eq!(rider.user.sync_bike(bike).await["rateMPerDay"], 1_000.0);
}

#[sqlx::test]
async fn included_ride_counts_on_another_bike_but_not_when_moved_back(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let ride_id = rider.upload_ride(30_000, get_time_days_ago(2));
    let road = rider.import_bike(ROAD_GEAR_ID, 200_000).await;
    let commuter = rider.import_bike(COMMUTER_GEAR_ID, 50_000).await;

    rider.edit_activity(ride_id, json!({ "gear_id": COMMUTER_GEAR_ID }));
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(commuter).await, 80_000);

    rider.edit_activity(ride_id, json!({ "gear_id": ROAD_GEAR_ID }));
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(commuter).await, 50_000);
    assert_eq!(rider.get_chain_distance(road).await, 200_000);
}

#[sqlx::test]
async fn ride_moved_to_bike_before_its_import_is_included_there(pool: PgPool) {
    let (_app, rider, road) = start_with_bike(pool).await;
    let ride_id = rider.upload_ride(30_000, get_time_days_ago(2));
    rider.sync_strava().await;
    rider.edit_activity(ride_id, json!({ "gear_id": COMMUTER_GEAR_ID }));

    let commuter = rider.import_bike(COMMUTER_GEAR_ID, 50_000).await;

    assert_eq!(rider.get_chain_distance(road).await, 0);
    assert_eq!(rider.get_chain_distance(commuter).await, 50_000);
}

#[sqlx::test]
async fn delayed_initial_listing_separates_rides_at_import_time(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let edited_id = rider.upload_ride(70_000, get_time_days_ago(2));
    rider.upload_ride(40_000, get_time_days_ago(34));
    let response = ResponseTemplate::new(503);
    let outage = app.strava.override_path(LISTING_PATH, response);
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;
    rider.deliver_activity_event("update", edited_id).await;
    rider.upload_ride(30_000, Utc::now());

    drop(outage);
    app.advance_time(TimeDelta::days(3)).await;
    app.run_jobs().await;
    rider.sync_full_history().await;

    assert_eq!(rider.get_chain_distance(bike).await, 150_000);
}

#[sqlx::test]
async fn wider_grant_counts_only_private_rides_since_import(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    rider
        .grant_scope("read profile:read_all activity:read")
        .await;
    rider.upload_activity(json!({ "private": true, "start_date": get_time_days_ago(2) }));
    let bike = rider.import_bike(ROAD_GEAR_ID, 120_000).await;
    rider.upload_activity(json!({ "private": true, "distance": 30_000 }));
    app.advance_time(TimeDelta::days(60)).await;
    rider.sync_strava().await;
    assert_eq!(rider.get_chain_distance(bike).await, 120_000);

    rider.grant_scope(FULL_SCOPE).await;
    app.run_jobs().await;

    assert_eq!(rider.get_chain_distance(bike).await, 150_000);
}
