use axum_test::TestRequest;
use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestBike, TestUser, assert_error, build_chain_body};

fn build_owner_requests(user: &TestUser, bike: TestBike) -> Vec<TestRequest> {
    let chain_path = bike.build_path(&format!("/chains/{}", bike.chain_id));
    vec![
        user.patch(&bike.build_path(""), json!({ "name": "Renamed" })),
        user.patch(&chain_path, json!({ "label": "Renamed" })),
        user.patch(&chain_path, json!({ "kind": "oil" })),
        user.patch(&chain_path, json!({ "wearLimitPercent": 0.75 })),
        user.post_event(bike, json!({ "kind": "retire" })),
        user.put_reminder(bike, Uuid::new_v4(), json!({})),
        user.delete(&bike.build_path(&format!("/reminders/{}", Uuid::new_v4()))),
        user.get(&bike.build_path("/rides?since=2020-01-01T00:00:00Z")),
        user.get(&format!("{chain_path}/rides")),
        user.delete(&chain_path),
        user.delete(&bike.build_path("")),
    ]
}

fn build_member_requests(user: &TestUser, bike: TestBike) -> Vec<TestRequest> {
    let flag_id = Uuid::new_v4();
    vec![
        user.post(
            &bike.build_path("/chains"),
            build_chain_body(Uuid::new_v4(), json!({})),
        ),
        user.patch_chain(bike, bike.chain_id, json!({ "presetId": null })),
        user.post_event(bike, json!({ "kind": "wax" })),
        user.post_event(bike, json!({ "kind": "shelve" })),
        user.post_event(bike, json!({ "kind": "fit" })),
        user.post_event(bike, json!({ "kind": "replace_quick_link" })),
        user.post_event(bike, json!({ "kind": "measure_wear", "wearPercent": 0.25 })),
        user.post_event(bike, json!({ "kind": "ride", "distanceM": 1000 })),
        user.remove_event(bike, Uuid::new_v4()),
        user.get(&bike.build_path("/events")),
        user.post(
            &bike.build_path("/flags"),
            json!({ "id": flag_id, "text": "Creaks", "at": Utc::now() }),
        ),
        user.post(
            &bike.build_path(&format!("/flags/{flag_id}/resolve")),
            json!({ "id": Uuid::new_v4(), "at": Utc::now() }),
        ),
        user.put(
            &bike.build_path("/notes"),
            json!({ "id": Uuid::new_v4(), "text": "5 bar" }),
        ),
    ]
}

#[sqlx::test]
async fn helper_can_service_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let helper = app.create_helper(bike, "Sam").await;

    for request in build_member_requests(&helper, bike) {
        request.await.assert_status_ok();
    }

    assert_eq!(owner.sync_bike(bike).await["events"][0]["actorName"], "Sam");
}

#[sqlx::test]
async fn helper_is_refused_owner_actions(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let helper = app.create_helper(bike, "Sam").await;
    let before = owner.sync_bike(bike).await;

    for request in build_owner_requests(&helper, bike) {
        assert_error(&request.await, 403, "owner_required");
    }

    assert_eq!(owner.sync_bike(bike).await, before);
}

#[sqlx::test]
async fn non_member_is_refused_every_action(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let other_user = app.create_user("Kim").await;
    let before = owner.sync_bike(bike).await;
    let mut requests = build_owner_requests(&other_user, bike);
    requests.extend(build_member_requests(&other_user, bike));

    for request in requests {
        assert_error(&request.await, 403, "not_a_member");
    }

    assert_eq!(owner.sync_bike(bike).await, before);
}

#[sqlx::test]
async fn unknown_bike_gives_same_error_as_hidden_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let unknown_bike = TestBike {
        id: Uuid::new_v4(),
        ..bike
    };

    let response = owner
        .post_event(unknown_bike, json!({ "kind": "wax" }))
        .await;

    assert_error(&response, 403, "not_a_member");
}
