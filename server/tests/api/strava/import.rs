use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

#[sqlx::test]
async fn list_has_bikes_added_since_sign_in_and_marks_imported_ones(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let new_gear = json!({ "id": "b3", "name": " ", "nickname": "Gravel", "distance": 0 });
    rider.update_athlete(|athlete| {
        athlete.profile["bikes"]
            .as_array_mut()
            .unwrap()
            .push(new_gear)
    });

    let body = read_success(rider.user.get("/v1/strava/bikes").await);

    let expected_bikes = json!([
        { "id": "b1", "name": "Road Bike", "distanceM": 4_000_000, "importedBikeId": bike.id },
        { "id": "b2", "name": "Commuter", "distanceM": 900_000, "importedBikeId": null },
        { "id": "b3", "name": "Gravel", "distanceM": 0, "importedBikeId": null },
    ]);
    assert_eq!(body["bikes"], expected_bikes);
}

#[sqlx::test]
async fn list_requires_profile_scope(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    rider.grant_scope("read activity:read_all").await;

    let response = rider.user.get("/v1/strava/bikes").await;

    assert_error(&response, 409, "strava_permission_missing");
}

#[sqlx::test]
async fn list_reports_withdrawn_access(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    rider.update_athlete(|athlete| athlete.is_revoked = true);

    let response = rider.user.get("/v1/strava/bikes").await;

    assert_error(&response, 409, "strava_reconnect_required");
}

#[sqlx::test]
async fn list_reports_strava_failure(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;

    for (status, expected_code) in [(502, "strava_unavailable"), (429, "strava_rate_limited")] {
        let response = ResponseTemplate::new(status);
        let _guard = app.strava.override_path(ATHLETE_PATH, response);
        assert_error(
            &rider.user.get("/v1/strava/bikes").await,
            503,
            expected_code,
        );
    }
}

#[sqlx::test]
async fn import_takes_odometer_from_gear_and_queues_listing(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;

    let bike = read_success(rider.post_import(ROAD_GEAR_ID, json!({})).await);

    assert_eq!(bike["odometerM"], 4_000_000);
    assert_eq!(bike["stravaGearId"], ROAD_GEAR_ID);
    assert_eq!(bike["stravaLinkStatus"], "ok");
    assert_eq!(rider.get_strava_state().await["status"], "syncing");
}

#[sqlx::test]
async fn import_prefers_entered_odometer(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;

    let response = rider
        .post_import(ROAD_GEAR_ID, json!({ "odometerM": 0 }))
        .await;

    assert_eq!(read_success(response)["odometerM"], 0);
}

#[sqlx::test]
async fn import_refuses_gear_that_is_already_imported(pool: PgPool) {
    let (app, rider, _) = start_with_bike(pool).await;

    let response = rider.post_import(ROAD_GEAR_ID, json!({})).await;

    assert_error(&response, 409, "gear_already_imported");
    assert_eq!(app.count_rows("bikes").await, 1);
}

#[sqlx::test]
async fn repeated_import_returns_bike_without_reading_strava(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let expected_bike = rider.user.sync_bike(bike).await;
    let read_count = app.strava.count_reads().await;

    let response = rider
        .post_import(ROAD_GEAR_ID, json!({ "id": bike.id }))
        .await;

    assert_eq!(read_success(response), expected_bike);
    assert_eq!(app.strava.count_reads().await, read_count);
}

#[sqlx::test]
async fn import_refuses_unknown_gear(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;

    let response = rider.post_import("b404", json!({})).await;

    assert_error(&response, 422, "invalid_input");
    assert_eq!(app.count_rows("bikes").await, 0);
}

#[sqlx::test]
async fn import_refuses_malformed_gear_id_without_reading_strava(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let read_count = app.strava.count_reads().await;

    for gear_id in ["", "../athlete", "b1?page=2", &"b".repeat(41)] {
        let response = rider.post_import(gear_id, json!({})).await;
        assert_error(&response, 422, "invalid_input");
    }
    assert_eq!(app.strava.count_reads().await, read_count);
}

#[sqlx::test]
async fn bike_that_leaves_strava_list_keeps_counting(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    rider.update_athlete(|athlete| athlete.profile["bikes"] = json!([]));
    read_success(rider.user.get("/v1/strava/bikes").await);

    rider.upload_ride(30_000, get_time_hours_ago(1));
    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 30_000);
}
