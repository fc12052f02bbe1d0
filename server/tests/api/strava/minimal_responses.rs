//! A Strava that omits every optional field and header.

use chrono::Utc;
use quietlink_server::strava::tokens::load_tokens;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::support::*;

#[sqlx::test]
async fn sign_in_and_import_need_only_tokens_ids_and_distance(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let bikes = json!([{ "id": ROAD_GEAR_ID, "distance": 500_000 }]);
    let profile = json!({ "id": ATHLETE_ID, "bikes": bikes });
    app.strava
        .update_athlete(ATHLETE_ID, |athlete| athlete.profile = profile);
    let response = build_success(json!({
        "access_token": format!("access-{ATHLETE_ID}-0"), "refresh_token": "unused",
        "athlete": { "id": ATHLETE_ID },
    }));
    let _guard = app.strava.override_path(TOKEN_PATH, response);

    let rider = app.sign_in_athlete(ATHLETE_ID).await;
    let bike_list = read_success(rider.user.get("/v1/strava/bikes").await);
    let bike = rider.import_bike(ROAD_GEAR_ID, 0).await;

    assert_eq!(bike_list["bikes"][0]["name"], "Bike");
    assert_eq!(rider.get_odometer(bike).await, 500_000);
    assert_eq!(app.strava.count_requests(TOKEN_PATH).await, 1);
}

#[sqlx::test]
async fn ride_needs_only_ids_distance_and_start_date(pool: PgPool) {
    let (_app, rider, bike) = start_with_bike(pool).await;
    let activity = json!({
        "id": 1, "gear_id": ROAD_GEAR_ID, "distance": 40_000, "start_date": get_time_days_ago(2),
    });
    rider.update_athlete(|athlete| athlete.activities.insert(1, activity));

    rider.sync_strava().await;

    assert_eq!(rider.get_chain_distance(bike).await, 40_000);
}

#[sqlx::test]
async fn permitted_profile_without_bikes_field_lists_no_bikes(pool: PgPool) {
    let (_app, rider) = start_with_rider(pool).await;
    rider.update_athlete(|athlete| athlete.profile = json!({ "id": ATHLETE_ID }));

    let response = rider.user.get("/v1/strava/bikes").await;

    assert_eq!(read_success(response), json!({ "bikes": [] }));
}

#[sqlx::test]
async fn refresh_response_without_refresh_token_keeps_stored_one(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let response = build_success(json!({ "access_token": "new-access-token" }));
    let _guard = app.strava.override_path(TOKEN_PATH, response);

    rider.deliver_deauthorization_event().await;

    let tokens = load_tokens(&app.api.state, rider.user.id).await;
    let tokens = tokens.unwrap().unwrap();
    assert_eq!(tokens.access_token.secret(), "new-access-token");
    assert_eq!(tokens.refresh_token.secret(), "refresh-70012345-1");
}

#[sqlx::test]
async fn deleted_ride_is_subtracted_after_404_without_body(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let ride_id = rider.upload_ride(40_000, Utc::now());
    rider.sync_strava().await;
    let path = format!("/api/activities/{ride_id}");
    let _guard = app.strava.override_path(&path, ResponseTemplate::new(404));

    rider.delete_activity(ride_id);
    rider.deliver_activity_event("delete", ride_id).await;

    assert_eq!(rider.get_chain_distance(bike).await, 0);
    assert_eq!(rider.get_strava_state().await["status"], "ok");
}

#[sqlx::test]
async fn import_refuses_gear_after_404_without_body(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let response = ResponseTemplate::new(404);
    let _guard = app.strava.override_path("/api/gear/b9", response);

    let response = rider.post_import("b9", json!({})).await;

    assert_error(&response, 422, "invalid_input");
    assert_eq!(app.count_rows("bikes").await, 0);
}
