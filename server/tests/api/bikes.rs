use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_error, assert_invalid_field, build_bike_body, build_chain_body, list_field,
    read_success,
};

#[sqlx::test]
async fn new_bike_has_its_odometer_and_fitted_chain(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let body = build_bike_body(json!({ "odometerM": 4_000_000 }));

    let payload = read_success(owner.post("/v1/bikes", body).await);

    assert_eq!(payload["odometerM"], 4_000_000);
    assert_eq!(list_field(&payload["chains"], "state"), json!(["fitted"]));
}

#[sqlx::test]
async fn simultaneous_repeats_create_one_bike(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let body = build_bike_body(json!({}));

    let (first, second) = tokio::join!(
        owner.post("/v1/bikes", body.clone()),
        owner.post("/v1/bikes", body)
    );

    assert_eq!(read_success(first), read_success(second));
}

#[sqlx::test]
async fn bike_id_of_another_user_conflicts(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let other_user = app.create_user("Kim").await;

    let response = other_user
        .post("/v1/bikes", build_bike_body(json!({ "id": bike.id })))
        .await;

    assert_error(&response, 409, "id_conflict");
    assert_eq!(other_user.sync_account().await["bikeIds"], json!([]));
    assert_eq!(owner.sync_bike(bike).await["name"], "Road Bike");
}

#[sqlx::test]
async fn refused_chain_stores_no_bike(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let chain = build_chain_body(Uuid::new_v4(), json!({ "presetId": Uuid::new_v4() }));

    let response = owner
        .post("/v1/bikes", build_bike_body(json!({ "chain": chain })))
        .await;

    assert_invalid_field(&response, "presetId");
    assert_eq!(owner.sync_account().await["bikeIds"], json!([]));
}

#[sqlx::test]
async fn bike_limit_counts_joined_bikes(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, shared_bike) = app.create_owner_and_bike().await;
    let user = app.create_helper(shared_bike, "Sam").await;
    app.insert_bikes(&user, 498).await;
    user.create_bike().await;

    let response = user.post("/v1/bikes", build_bike_body(json!({}))).await;

    assert_error(&response, 422, "limit_reached");
}

#[sqlx::test]
async fn rename_stores_trimmed_name(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let response = owner
        .patch(&bike.build_path(""), json!({ "name": " Gravel " }))
        .await;

    assert_eq!(read_success(response)["name"], "Gravel");
}

#[sqlx::test]
async fn delete_removes_bike_and_notifies_members(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, bike) = app.create_shared_bike().await;
    helper.log_event(bike, json!({ "kind": "wax" })).await;

    let deletion = owner.delete(&bike.build_path("")).expect_success();
    let recipients = app.record_push_recipients(deletion).await;

    assert!(recipients.contains(&helper.id));
    assert_eq!(helper.sync_account().await["bikeIds"], json!([]));
}
