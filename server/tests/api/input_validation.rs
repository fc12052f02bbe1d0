use axum::http::Method;
use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_error, assert_invalid_field, build_chain_body, list_field, merge_fields,
    read_success,
};

#[sqlx::test]
async fn invalid_distance_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = owner.sync_bike(bike).await;

    for distance_m in [
        json!(0),
        json!(-1),
        json!("12"),
        json!(12.5),
        json!(1_000_001),
        json!(null),
    ] {
        let ride = json!({ "kind": "ride", "distanceM": distance_m });
        assert_invalid_field(&owner.post_event(bike, ride).await, "distanceM");
    }

    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn distance_limits_are_inclusive(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    owner.log_ride(bike, 1, Utc::now()).await;
    owner.log_ride(bike, 1_000_000, Utc::now()).await;

    assert_eq!(owner.sync_bike(bike).await["odometerM"], 1_000_001);
}

#[sqlx::test]
async fn invalid_event_names_its_field(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = owner.sync_bike(bike).await;
    let cases = [
        ("id:", json!({ "id": "1" })),
        ("kind:", json!({ "kind": "change_kind" })),
        ("kind:", json!({ "kind": "flag" })),
        ("at:", json!({ "at": "-9999-01-01T00:00:00Z" })),
        ("at:", json!({ "at": "yesterday" })),
        ("createdAt:", json!({ "createdAt": "0001-01-01T00:00:00Z" })),
        ("chainId:", json!({ "chainId": null })),
        ("reminderId:", json!({ "kind": "check" })),
        ("wearPercent:", json!({ "kind": "measure_wear" })),
        (
            "wearPercent:",
            json!({ "kind": "measure_wear", "wearPercent": -0.1 }),
        ),
        ("note:", json!({ "note": "x".repeat(281) })),
    ];

    for (expected_field, fields) in cases {
        let event = merge_fields(json!({ "kind": "wax" }), fields);
        assert_invalid_field(&owner.post_event(bike, event).await, expected_field);
    }

    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn blank_nested_text_names_its_path(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let chain = build_chain_body(Uuid::new_v4(), json!({ "label": " " }));
    let body = json!({ "id": Uuid::new_v4(), "name": "Gravel", "chain": chain });

    assert_invalid_field(&owner.post("/v1/bikes", body).await, "chain.label");
}

#[sqlx::test]
async fn blank_code_names_its_field_and_stores_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Alex").await;
    let expected_rows = app.dump_database().await;

    for (path, field) in [
        ("/v1/join", "code"),
        ("/v1/join/preview", "code"),
        ("/v1/sessions", "code"),
        ("/v1/sessions", "codeVerifier"),
    ] {
        let defaults = json!({ "code": "K7M4QX", "codeVerifier": "verifier" });
        let body = merge_fields(defaults, json!({ field: " " }));
        assert_invalid_field(&user.post(path, body).await, &format!("{field}:"));
    }

    assert_eq!(app.dump_database().await, expected_rows);
}

#[sqlx::test]
async fn blank_optional_text_is_absent(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.create_reminder(bike, json!({ "label": "" })).await;

    let payload = read_success(
        owner
            .post_event(bike, json!({ "kind": "wax", "note": " \n" }))
            .await,
    );

    assert_eq!(list_field(&payload["reminders"], "label"), json!([null]));
    assert_eq!(list_field(&payload["events"], "note"), json!([null]));
}

#[sqlx::test]
async fn nul_character_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let body = json!({ "id": Uuid::new_v4(), "text": "a\0b" });

    assert_invalid_field(&owner.put(&bike.build_path("/notes"), body).await, "text");
    assert_eq!(owner.sync_bike(bike).await["notes"], "");
}

#[sqlx::test]
async fn length_counts_code_points(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let rename_bike =
        |length| owner.patch(&bike.build_path(""), json!({ "name": "🚲".repeat(length) }));

    rename_bike(60).await.assert_status_ok();
    assert_invalid_field(&rename_bike(61).await, "name");
}

#[sqlx::test]
async fn malformed_path_id_names_its_parameter(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;

    assert_invalid_field(&owner.delete("/v1/bikes/1").await, "bikeId");
}

#[sqlx::test]
async fn body_over_256_kb_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let body = json!({ "id": Uuid::new_v4(), "text": "x".repeat(256 * 1024) });

    let response = owner.put(&bike.build_path("/notes"), body).await;

    assert_error(&response, 413, "payload_too_large");
}

#[sqlx::test]
async fn body_with_only_optional_fields_can_be_omitted(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    for path in ["/v1/sync", "/v1/strava/sync"] {
        let response = user.request(Method::POST, path).await;
        response.assert_status_success();
    }
}

#[sqlx::test]
async fn omitted_body_names_its_required_field(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    assert_invalid_field(&user.request(Method::PATCH, "/v1/me").await, "unit");
}

#[sqlx::test]
async fn unsupported_method_returns_error_body(pool: PgPool) {
    let app = TestApp::new(pool);

    assert_error(&app.server.get("/v1/sync").await, 405, "not_found");
}
