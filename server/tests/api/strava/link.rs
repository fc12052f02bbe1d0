use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;
use sqlx::PgPool;

use super::support::*;

#[sqlx::test]
async fn linked_bike_counts_only_rides_after_its_latest_stored_ride(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let bike = rider.user.create_bike().await;
    app.advance_time(TimeDelta::days(90)).await;
    let latest_ride_at = get_time_days_ago(60);
    rider.user.log_ride(bike, 40_000, latest_ride_at).await;
    rider.upload_ride(25_000, get_time_days_ago(70));
    rider.upload_ride(40_000, latest_ride_at);
    rider.upload_ride(30_000, get_time_days_ago(50));

    let linked_bike = read_success(rider.put_link(bike, ROAD_GEAR_ID).await);
    app.run_jobs().await;

    assert_eq!(linked_bike["stravaLinkStatus"], "ok");
    assert_eq!(rider.get_odometer(bike).await, 70_000);
}

#[sqlx::test]
async fn linked_bike_without_rides_counts_rides_after_its_creation(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let bike = rider.user.create_bike().await;
    rider.upload_ride(25_000, get_time_hours_ago(1));
    rider.upload_ride(30_000, Utc::now());

    read_success(rider.put_link(bike, ROAD_GEAR_ID).await);
    app.run_jobs().await;

    assert_eq!(rider.get_odometer(bike).await, 30_000);
}

#[sqlx::test]
async fn repeated_link_changes_nothing(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let expected_bike = rider.user.sync_bike(bike).await;

    let response = rider.put_link(bike, ROAD_GEAR_ID).await;

    assert_eq!(read_success(response), expected_bike);
}

#[sqlx::test]
async fn link_refuses_bike_that_has_other_gear(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;

    let response = rider.put_link(bike, COMMUTER_GEAR_ID).await;

    assert_error(&response, 422, "bike_linked");
    assert_eq!(
        rider.user.sync_bike(bike).await["stravaGearId"],
        ROAD_GEAR_ID
    );
}

#[sqlx::test]
async fn link_refuses_gear_of_another_bike(pool: PgPool) {
    let (_app, rider, _) = start_with_bike(pool).await;
    let bike = rider.user.create_bike().await;

    let response = rider.put_link(bike, ROAD_GEAR_ID).await;

    assert_error(&response, 409, "gear_already_imported");
    assert_eq!(rider.user.sync_bike(bike).await["stravaLinkStatus"], "none");
}

#[sqlx::test]
async fn link_requires_owner(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let (owner, bike) = app.api.create_owner_and_bike().await;
    app.api.add_helper(bike, &rider.user).await;

    let response = rider.put_link(bike, ROAD_GEAR_ID).await;

    assert_error(&response, 403, "owner_required");
    assert_eq!(owner.sync_bike(bike).await["stravaLinkStatus"], "none");
}

#[sqlx::test]
async fn linked_bike_has_ride_history_from_its_creation(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    let bike = rider.user.create_bike().await;

    let linked_bike = read_success(rider.put_link(bike, ROAD_GEAR_ID).await);

    assert_eq!(linked_bike["rideHistoryStartAt"], linked_bike["createdAt"]);
}

#[sqlx::test]
async fn imported_bike_has_ride_history_from_35_days_before_its_creation(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;

    let payload = rider.user.sync_bike(bike).await;

    let created_at: DateTime<Utc> = parse_value(&payload["createdAt"]);
    assert_eq!(
        payload["rideHistoryStartAt"],
        json!(created_at - TimeDelta::days(35))
    );
}
