use std::collections::HashMap;

use chrono::Utc;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestBike, TestUser, assert_error, get_time_days_ago, read_success};

async fn export_account(user: &TestUser) -> Value {
    read_success(user.get("/v1/me/export").await)
}

/// Returns each row's cells by column header.
async fn export_history(
    user: &TestUser,
    bike: TestBike,
    unit: &str,
) -> Vec<HashMap<String, String>> {
    let response = user
        .get(&bike.build_path(&format!("/export?unit={unit}")))
        .await;
    let mut reader = csv::Reader::from_reader(response.as_bytes().as_ref());
    reader.deserialize().map(Result::unwrap).collect()
}

#[sqlx::test]
async fn exports_hold_events_beyond_first_page(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    for _ in 0..52 {
        owner.log_ride(bike, 1000, Utc::now()).await;
    }

    let account = export_account(&owner).await;

    assert_eq!(account["bikes"][0]["events"].as_array().unwrap().len(), 52);
    assert_eq!(export_history(&owner, bike, "km").await.len(), 52);
}

#[sqlx::test]
async fn account_export_holds_strava_rides(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    app.insert_strava_ride(bike, 42_195, get_time_days_ago(1))
        .await;

    let ride = &export_account(&owner).await["bikes"][0]["rides"][0];

    assert_eq!(
        (&ride["source"], &ride["distanceM"]),
        (&json!("strava"), &json!(42_195))
    );
}

#[sqlx::test]
async fn account_export_holds_presets_mutes_and_nicknames(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.create_preset(json!({})).await;
    helper.mute_user(&owner).await;
    helper.set_nickname("bike", bike.id, "Red one").await;

    let account = export_account(&helper).await;

    assert_eq!(account["presets"][0]["name"], "Hot wax");
    assert_eq!(account["mutes"][0]["mutedUserId"], json!(owner.id));
    assert_eq!(account["nicknames"][0]["text"], "Red one");
}

#[sqlx::test]
async fn account_export_holds_only_own_entries_of_shared_bike(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let owner_flag_id = owner.create_flag(bike, "From the owner").await;
    read_success(
        helper
            .post_resolve(bike, owner_flag_id, Uuid::new_v4())
            .await,
    );
    helper.create_flag(bike, "From the helper").await;

    let account = export_account(&helper).await;

    assert_eq!(
        account["entriesOnSharedBikes"][0]["note"],
        "From the helper"
    );
    assert!(!account.to_string().contains("From the owner"));
}

#[sqlx::test]
async fn account_export_omits_bike_name_after_revocation(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.create_flag(bike, "Creak").await;
    owner.revoke_helper(bike, &helper).await;

    let entry = &export_account(&helper).await["entriesOnSharedBikes"][0];

    assert_eq!(
        (&entry["note"], &entry["bikeName"]),
        (&json!("Creak"), &Value::Null)
    );
}

#[sqlx::test]
async fn history_is_utf8_csv_with_byte_order_mark(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    let preset_id = helper
        .create_preset(json!({ "name": "Zéfal, \"dry\"" }))
        .await;
    owner
        .log_ride(bike, 275_000, "2024-05-01T12:00:00Z".parse().unwrap())
        .await;
    let wax = json!({ "kind": "wax", "at": "2024-05-01T20:00:00Z", "presetId": preset_id, "quickLinkSplit": true });
    helper.log_event(bike, wax).await;

    let response = helper.get(&bike.build_path("/export?unit=km")).await;

    response.assert_header("content-type", "text/csv; charset=utf-8");
    response.assert_text(
        "\u{feff}Date (UTC),Action,Chain,Product,Reminder,Quick link split,Wear (%),\
         Distance (km),Odometer (km),Logged by,Note\n\
         2024-05-01 20:00,Waxed,Chain,\"Zéfal, \"\"dry\"\"\",,Yes,,,275.0,Sam,\n\
         2024-05-01 12:00,Added distance,,,,,,275.0,275.0,Alex,\n",
    );
}

#[sqlx::test]
async fn history_converts_to_miles(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    owner.log_ride(bike, 16_090, Utc::now()).await;

    assert_eq!(
        export_history(&owner, bike, "mi").await[0]["Distance (mi)"],
        "10.0"
    );
}

#[sqlx::test]
async fn history_keeps_formula_note_as_text(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    for note in ["=1+1", "+1", "-1", "@SUM(A1)"] {
        owner.create_flag(bike, note).await;

        assert_eq!(
            export_history(&owner, bike, "km").await[0]["Note"],
            format!("'{note}")
        );
    }
}

#[sqlx::test]
async fn history_keeps_formula_names_as_text(pool: PgPool) {
    let owner = TestApp::new(pool).create_user("=1+1").await;
    let bike = owner
        .create_bike_with_chain(json!({ "label": "=1+1" }))
        .await;
    let preset_id = owner.create_preset(json!({ "name": "=1+1" })).await;
    owner
        .log_event(bike, json!({ "kind": "wax", "presetId": preset_id }))
        .await;

    let row = &export_history(&owner, bike, "km").await[0];

    assert_eq!(
        [&row["Chain"], &row["Product"], &row["Logged by"]],
        ["'=1+1"; 3]
    );
}

#[sqlx::test]
async fn history_rejects_unknown_unit(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;

    assert_error(
        &owner.get(&bike.build_path("/export?unit=yd")).await,
        422,
        "invalid_input",
    );
}
