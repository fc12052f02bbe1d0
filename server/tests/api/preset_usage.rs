use axum_test::TestRequest;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    TestApp, TestBike, TestUser, assert_error, assert_invalid_field, list_field, parse_value,
    read_success,
};

fn post_wax(user: &TestUser, bike: TestBike, preset_id: Uuid) -> TestRequest {
    user.post_event(bike, json!({ "kind": "wax", "presetId": preset_id }))
}

#[sqlx::test]
async fn helper_preset_is_copied_to_owner(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let preset_id = helper.create_preset(json!({})).await;

    let payload = read_success(post_wax(&helper, bike, preset_id).await);

    assert_eq!(list_field(&payload["presets"], "name"), json!(["Hot wax"]));
    assert_eq!(payload["presets"], owner.sync_account().await["presets"]);
}

#[sqlx::test]
async fn helper_preset_is_matched_to_identical_preset(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let owner_preset_id = owner.create_preset(json!({})).await;
    let helper_preset_id = helper.create_preset(json!({})).await;

    let payload = read_success(post_wax(&helper, bike, helper_preset_id).await);

    assert_eq!(payload["chains"][0]["presetId"], json!(owner_preset_id));
}

#[sqlx::test]
async fn helper_can_name_preset_previously_used_on_bike(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let preset_id = owner.create_preset(json!({})).await;
    read_success(post_wax(&owner, bike, preset_id).await);
    read_success(
        owner
            .patch_chain(bike, bike.chain_id, json!({ "presetId": null }))
            .await,
    );

    let payload = read_success(post_wax(&helper, bike, preset_id).await);

    assert_eq!(payload["chains"][0]["presetId"], json!(preset_id));
}

#[sqlx::test]
async fn helper_cannot_name_other_preset_of_owner(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let preset_id = owner.create_preset(json!({})).await;
    owner
        .create_bike_with_chain(json!({ "presetId": preset_id }))
        .await;

    assert_invalid_field(&post_wax(&helper, bike, preset_id).await, "presetId");
    assert_eq!(owner.sync_bike(bike).await["events"], json!([]));
}

#[sqlx::test]
async fn wax_with_oil_preset_is_refused(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let preset_id = owner.create_preset(json!({ "kind": "oil" })).await;

    let response = post_wax(&owner, bike, preset_id).await;

    assert_error(&response, 422, "chain_kind_mismatch");
    assert_eq!(owner.sync_bike(bike).await["events"], json!([]));
}

#[sqlx::test]
async fn log_with_deleted_preset_keeps_only_its_name(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
    let (bike, preset_id) = owner.create_bike_with_preset().await;
    let helper = app.create_helper(bike, "Sam").await;
    owner.delete_preset(preset_id).await;

    let payload = read_success(post_wax(&helper, bike, preset_id).await);

    assert_eq!(payload["events"][0]["presetName"], "Hot wax");
    assert_eq!(payload["presets"], json!([]));
}

#[sqlx::test]
async fn log_with_preset_that_changed_kind_keeps_only_its_name(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let preset_id = owner.create_preset(json!({})).await;
    read_success(owner.put_preset(preset_id, json!({ "kind": "oil" })).await);

    let payload = read_success(post_wax(&owner, bike, preset_id).await);

    assert_eq!(payload["events"][0]["presetName"], "Hot wax");
    assert_eq!(payload["presets"], json!([]));
}

#[sqlx::test]
async fn event_keeps_name_after_preset_is_renamed(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let preset_id = owner.create_preset(json!({})).await;
    read_success(post_wax(&owner, bike, preset_id).await);

    read_success(
        owner
            .put_preset(preset_id, json!({ "name": "Renamed" }))
            .await,
    );

    assert_eq!(
        owner.sync_bike(bike).await["events"][0]["presetName"],
        "Hot wax"
    );
}

#[sqlx::test]
async fn removing_event_does_not_restore_deleted_preset(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, deleted_id) = owner.create_bike_with_preset().await;
    let other_id = owner.create_preset(json!({ "name": "Drip wax" })).await;
    let wax_id = owner
        .log_event(bike, json!({ "kind": "wax", "presetId": other_id }))
        .await;
    owner.delete_preset(deleted_id).await;

    let payload = read_success(owner.remove_event(bike, wax_id).await);

    assert_eq!(payload["presets"], json!([]));
}

#[sqlx::test]
async fn simultaneous_log_and_deletion_leave_no_preset(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    for _ in 0..10 {
        let preset_id = owner.create_preset(json!({})).await;
        let (log, deletion) = tokio::join!(
            post_wax(&owner, bike, preset_id),
            owner.delete(&format!("/v1/presets/{preset_id}"))
        );

        log.assert_status_ok();
        deletion.assert_status_no_content();
        assert_eq!(owner.sync_bike(bike).await["presets"], json!([]));
    }
}

#[sqlx::test]
async fn removing_change_of_kind_restores_preset_of_previous_kind(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, wax_preset_id) = owner.create_bike_with_preset().await;
    let oil_preset_id = owner.create_preset(json!({ "kind": "oil" })).await;
    let edit = json!({ "kind": "oil", "presetId": oil_preset_id });
    let edited = read_success(owner.patch_chain(bike, bike.chain_id, edit).await);
    let change_id = parse_value(&edited["events"][1]["id"]);

    let payload = read_success(owner.remove_event(bike, change_id).await);

    assert_eq!(payload["chains"][0]["kind"], "wax");
    assert_eq!(payload["chains"][0]["presetId"], json!(wax_preset_id));
}
