use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, assert_error, assert_invalid_field, list_field, read_success};

#[sqlx::test]
async fn saved_preset_appears_in_sync(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let fields = json!({ "intervalM": 321_869, "catalogId": "generic-hot-wax" });

    let preset = read_success(owner.put_preset(Uuid::new_v4(), fields).await);

    assert_eq!(preset["intervalM"], 321_869);
    assert_eq!(preset["catalogId"], "generic-hot-wax");
    assert_eq!(owner.sync_account().await["presets"], json!([preset]));
}

#[sqlx::test]
async fn unknown_catalog_id_is_refused(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;

    let response = owner
        .put_preset(Uuid::new_v4(), json!({ "catalogId": "unknown" }))
        .await;

    assert_invalid_field(&response, "catalogId");
    assert_eq!(owner.sync_account().await["presets"], json!([]));
}

#[sqlx::test]
async fn preset_of_another_user_cannot_be_changed(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
    let other_user = app.create_user("Kim").await;
    let preset_id = owner.create_preset(json!({})).await;
    let expected_account = owner.sync_account().await;

    let edit = other_user
        .put_preset(preset_id, json!({ "name": "Mine" }))
        .await;
    let deletion = other_user.delete(&format!("/v1/presets/{preset_id}")).await;

    assert_error(&edit, 409, "id_conflict");
    assert_error(&deletion, 404, "not_found");
    assert_eq!(owner.sync_account().await, expected_account);
}

#[sqlx::test]
async fn new_interval_reaches_helpers(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
    let (bike, preset_id) = owner.create_bike_with_preset().await;
    let helper = app.create_helper(bike, "Sam").await;
    let previous_sync = helper.sync_account().await;

    let edit = owner.put_preset(preset_id, json!({ "intervalM": 250_000 }));
    let recipients = app.record_push_recipients(edit).await;

    assert!(recipients.contains(&helper.id));
    let changes = helper.sync_changes(&previous_sync).await;
    assert_eq!(changes["bikes"][0]["presets"][0]["intervalM"], 250_000);
}

#[sqlx::test]
async fn edit_leaves_unrelated_bike_unchanged(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let preset_id = owner.create_preset(json!({})).await;
    let expected_bike = owner.sync_bike(bike).await;

    read_success(
        owner
            .put_preset(preset_id, json!({ "intervalM": 250_000 }))
            .await,
    );

    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn change_of_kind_clears_preset_from_chains(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, preset_id) = owner.create_bike_with_preset().await;

    read_success(owner.put_preset(preset_id, json!({ "kind": "oil" })).await);

    let payload = owner.sync_bike(bike).await;
    assert_eq!(list_field(&payload["chains"], "presetId"), json!([null]));
}

#[sqlx::test]
async fn deletion_assigns_no_preset_to_chains(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, preset_id) = owner.create_bike_with_preset().await;

    owner.delete_preset(preset_id).await;

    let payload = owner.sync_bike(bike).await;
    assert_eq!(list_field(&payload["chains"], "presetId"), json!([null]));
    assert_eq!(
        list_field(&payload["events"], "kind"),
        json!(["set_preset"])
    );
    assert_eq!(owner.sync_account().await["presets"], json!([]));
}

#[sqlx::test]
async fn limit_of_1000_presets_blocks_only_new_ones(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_user("Alex").await;
    sqlx::query(
        "insert into presets (id, user_id, name, kind, interval_m)
         select gen_random_uuid(), $1, 'Wax', 'wax', 1000 from generate_series(1, 999)",
    )
    .bind(owner.id)
    .execute(&app.state.pool)
    .await
    .unwrap();
    let preset_id = owner.create_preset(json!({})).await;

    let creation = owner.put_preset(Uuid::new_v4(), json!({})).await;
    let edit = owner
        .put_preset(preset_id, json!({ "name": "Renamed" }))
        .await;

    assert_error(&creation, 422, "limit_reached");
    edit.assert_status_ok();
}
