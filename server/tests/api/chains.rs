use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, assert_error, build_chain_body, list_field, read_success};

#[sqlx::test]
async fn new_chain_starts_on_shelf_with_initial_values(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let fields = json!({ "distanceSinceApplyM": 400_000, "quickLinkSplits": 3 });

    let chain_id = owner.create_chain(bike, fields).await;

    let chain = owner.sync_chain(bike, chain_id).await;
    assert_eq!(chain["state"], "shelf");
    assert_eq!(chain["distanceSinceApplyM"], 400_000);
    assert_eq!(chain["quickLinkSplits"], 3);
    assert_eq!(chain["wearLimitPercent"], 0.5);
}

#[sqlx::test]
async fn total_distance_defaults_to_larger_initial_distance(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let fields = json!({ "kind": "oil", "distanceSinceApplyM": 50, "distanceSinceDegreaseM": 400 });

    let chain_id = owner.create_chain(bike, fields).await;

    assert_eq!(
        owner.sync_chain(bike, chain_id).await["totalDistanceM"],
        400
    );
}

#[sqlx::test]
async fn repeated_chain_id_changes_nothing(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let expected_bike = owner.sync_bike(bike).await;
    let body = build_chain_body(bike.chain_id, json!({ "label": "Other" }));

    let response = owner.post(&bike.build_path("/chains"), body).await;

    assert_eq!(read_success(response), expected_bike);
}

#[sqlx::test]
async fn chain_id_of_another_bike_conflicts(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let body = build_chain_body(owner.create_bike().await.chain_id, json!({}));

    let response = owner.post(&bike.build_path("/chains"), body).await;

    assert_error(&response, 409, "id_conflict");
}

#[sqlx::test]
async fn chain_of_another_bike_cannot_be_edited(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let (other_owner, other_bike) = app.create_owner_and_bike().await;

    let response = owner
        .patch_chain(bike, other_bike.chain_id, json!({ "label": "Mine" }))
        .await;

    assert_error(&response, 404, "not_found");
    assert_eq!(
        other_owner.sync_bike(other_bike).await["chains"][0]["label"],
        "Chain"
    );
}

#[sqlx::test]
async fn bike_holds_at_most_1000_chains(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    sqlx::query(
        "insert into chains (
             id, bike_id, label, is_initially_fitted, initial_kind, kind, initial_total_distance_m,
             initial_distance_since_apply_m, initial_distance_since_degrease_m,
             initial_quick_link_splits
         )
         select gen_random_uuid(), $1, 'Chain', false, 'wax', 'wax', 0, 0, 0, 0
         from generate_series(1, 998)",
    )
    .bind(bike.id)
    .execute(&app.state.pool)
    .await
    .unwrap();
    owner.create_chain(bike, json!({})).await;

    let body = build_chain_body(Uuid::new_v4(), json!({}));
    let response = owner.post(&bike.build_path("/chains"), body).await;

    assert_error(&response, 422, "limit_reached");
}

#[sqlx::test]
async fn edit_with_unchanged_kind_and_preset_adds_no_event(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let body = json!({ "label": "A", "wearLimitPercent": 0.75, "kind": "wax", "presetId": null });

    let payload = read_success(owner.patch_chain(bike, bike.chain_id, body).await);

    assert_eq!(payload["chains"][0]["label"], "A");
    assert_eq!(payload["chains"][0]["wearLimitPercent"], 0.75);
    assert_eq!(payload["events"], json!([]));
}

#[sqlx::test]
async fn null_preset_and_new_kind_each_clear_preset(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let preset_id = owner.create_preset(json!({})).await;

    for body in [json!({ "presetId": null }), json!({ "kind": "oil" })] {
        let bike = owner
            .create_bike_with_chain(json!({ "presetId": preset_id }))
            .await;
        let payload = read_success(owner.patch_chain(bike, bike.chain_id, body).await);

        assert_eq!(list_field(&payload["chains"], "presetId"), json!([null]));
    }
}

#[sqlx::test]
async fn omitted_preset_is_kept(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("Alex").await;
    let (bike, preset_id) = owner.create_bike_with_preset().await;

    let response = owner
        .patch_chain(bike, bike.chain_id, json!({ "label": "A" }))
        .await;

    assert_eq!(
        read_success(response)["chains"][0]["presetId"],
        json!(preset_id)
    );
}

#[sqlx::test]
async fn kind_changes_before_preset_in_one_edit(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let preset_id = owner.create_preset(json!({ "kind": "oil" })).await;
    let body = json!({ "kind": "oil", "presetId": preset_id });

    let payload = read_success(owner.patch_chain(bike, bike.chain_id, body).await);

    assert_eq!(payload["chains"][0]["presetId"], json!(preset_id));
    assert_eq!(
        list_field(&payload["events"], "kind"),
        json!(["set_preset", "change_kind"])
    );
}

#[sqlx::test]
async fn edit_with_preset_of_other_kind_stores_nothing(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let wax_preset_id = owner.create_preset(json!({})).await;
    let expected_bike = owner.sync_bike(bike).await;
    let body = json!({ "label": "A", "kind": "oil", "presetId": wax_preset_id });

    let response = owner.patch_chain(bike, bike.chain_id, body).await;

    assert_error(&response, 422, "chain_kind_mismatch");
    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn unused_chain_can_be_deleted(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    let response = owner
        .delete(&bike.build_path(&format!("/chains/{}", bike.chain_id)))
        .await;

    assert_eq!(read_success(response)["chains"], json!([]));
}

#[sqlx::test]
async fn ridden_chain_cannot_be_deleted(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 1000, Utc::now()).await;
    let expected_bike = owner.sync_bike(bike).await;

    let response = owner
        .delete(&bike.build_path(&format!("/chains/{}", bike.chain_id)))
        .await;

    assert_error(&response, 409, "chain_has_history");
    assert_eq!(owner.sync_bike(bike).await, expected_bike);
}

#[sqlx::test]
async fn simultaneous_fits_leave_one_chain_fitted(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let first_id = owner.create_chain(bike, json!({})).await;
    let second_id = owner.create_chain(bike, json!({})).await;

    tokio::join!(
        owner.log_event(bike, json!({ "kind": "fit", "chainId": first_id })),
        owner.log_event(bike, json!({ "kind": "fit", "chainId": second_id })),
    );

    let states = list_field(&owner.sync_bike(bike).await["chains"], "state");
    let fitted_count = states
        .as_array()
        .unwrap()
        .iter()
        .filter(|state| *state == "fitted")
        .count();
    assert_eq!(fitted_count, 1);
}

#[sqlx::test]
async fn database_rejects_two_fitted_chains(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    owner.create_chain(bike, json!({})).await;

    let result = sqlx::query("update chains set state = 'fitted'")
        .execute(&app.state.pool)
        .await;

    let error = result.unwrap_err().into_database_error().unwrap();
    assert_eq!(error.constraint(), Some("one_fitted_chain_per_bike"));
}
