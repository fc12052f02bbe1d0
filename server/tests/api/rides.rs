use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, assert_invalid_field, get_time_days_ago, list_field, read_success};

#[sqlx::test]
async fn bike_rides_start_at_given_time_newest_first(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let since = get_time_days_ago(2);
    app.insert_strava_ride(bike, 10_000, get_time_days_ago(3))
        .await;
    app.insert_strava_ride(bike, 20_000, since).await;
    owner.log_ride(bike, 30_000, get_time_days_ago(1)).await;

    let response = owner
        .get(&bike.build_path("/rides"))
        .add_query_param("since", since)
        .await;

    let rides = &read_success(response)["rides"];
    assert_eq!(list_field(rides, "distanceM"), json!([30_000, 20_000]));
    assert_eq!(rides[1]["startAt"], json!(since));
}

#[sqlx::test]
async fn invalid_start_time_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let response = owner
        .get(&bike.build_path("/rides?since=-9999-01-01T00:00:00Z"))
        .await;

    assert_invalid_field(&response, "since");
}

#[sqlx::test]
async fn chain_rides_are_those_in_current_counter(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 10_000, Utc::now()).await;
    owner.log_event(bike, json!({ "kind": "wax" })).await;
    owner.log_ride(bike, 20_000, Utc::now()).await;
    owner.log_ride(bike, 30_000, Utc::now()).await;
    owner.log_event(bike, json!({ "kind": "shelve" })).await;
    owner.log_ride(bike, 40_000, Utc::now()).await;

    let response = owner
        .get(&bike.build_path(&format!("/chains/{}/rides", bike.chain_id)))
        .await;

    let rides = &read_success(response)["rides"];
    assert_eq!(list_field(rides, "distanceM"), json!([30_000, 20_000]));
}

#[sqlx::test]
async fn chain_rides_include_initial_distance_until_first_application(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let fields = json!({ "distanceSinceApplyM": 120_000 });
    let chain_id = owner.create_chain(bike, fields).await;
    let path = bike.build_path(&format!("/chains/{chain_id}/rides"));
    owner
        .log_event(bike, json!({ "kind": "fit", "chainId": chain_id }))
        .await;
    owner.log_ride(bike, 30_000, Utc::now()).await;

    let before_wax = read_success(owner.get(&path).await);
    owner
        .log_event(bike, json!({ "kind": "wax", "chainId": chain_id }))
        .await;
    let after_wax = read_success(owner.get(&path).await);

    assert_eq!(before_wax["initialDistanceM"], 120_000);
    assert_eq!(after_wax["initialDistanceM"], 0);
}
