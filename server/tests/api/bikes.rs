use quietlink_server::push::PushMessage;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_error, assert_invalid_field, build_chain_body, list_field, merge_fields,
    read_success,
};

fn build_bike_body(fields: Value) -> Value {
    let chain = build_chain_body(Uuid::new_v4(), json!({}));
    merge_fields(
        json!({ "id": Uuid::new_v4(), "name": "Gravel", "chain": chain }),
        fields,
    )
}

#[sqlx::test]
async fn new_bike_has_its_odometer_and_fitted_chain(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
    let body = build_bike_body(json!({ "odometerM": 4_000_000 }));

    let payload = read_success(owner.post("/v1/bikes", body).await);

    assert_eq!(payload["odometerM"], 4_000_000);
    assert_eq!(list_field(&payload["chains"], "state"), json!(["fitted"]));
}

#[sqlx::test]
async fn simultaneous_repeats_create_one_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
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
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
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
    sqlx::query(
        "with bike as (
             insert into bikes (id, owner_id, name, share_code, initial_odometer_m)
             select gen_random_uuid(), $1, 'Bike', translate(lpad(n::text, 6, 'Z'), '01', 'AB'), 0
             from generate_series(1, 498) n
             returning id
         )
         insert into memberships (bike_id, user_id, role) select id, $1, 'owner' from bike",
    )
    .bind(user.id)
    .execute(&app.state.pool)
    .await
    .unwrap();
    user.create_bike().await;

    let response = user.post("/v1/bikes", build_bike_body(json!({}))).await;

    assert_error(&response, 422, "limit_reached");
}

#[sqlx::test]
async fn rename_stores_trimmed_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;

    let response = owner
        .patch(&bike.build_path(""), json!({ "name": " Gravel " }))
        .await;

    assert_eq!(read_success(response)["name"], "Gravel");
}

#[sqlx::test]
async fn delete_removes_bike_and_notifies_members(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let helper = app.create_helper(bike, "Sam").await;
    helper.log_event(bike, json!({ "kind": "wax" })).await;
    app.push_sender.take_messages();

    owner
        .delete(&bike.build_path(""))
        .await
        .assert_status_no_content();

    let expected = PushMessage {
        user_id: helper.id,
        bike_id: bike.id,
    };
    assert!(app.push_sender.take_messages().contains(&expected));
    assert_eq!(helper.sync_account().await["bikeIds"], json!([]));
}
