use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::{browser::Browser, wait_for_revoked_token};
use crate::{
    strava::support::{
        ATHLETE_ID, OVERLAP_DELAY, REVOKE_PATH, ROAD_GEAR_ID, StravaApp, TOKEN_PATH,
        UNBOUNDED_DELAY, WEBHOOK_SECRET, start_with_bike, start_with_rider,
    },
    support::{
        TestApp, TestBike, TestUser, assert_error, get_time_days_ago, read_success, wait_until,
    },
};

const OWNER_DELETION: &str = "delete from users where display_name = 'Mira Holt'";

async fn delete_account(user: &TestUser) {
    user.delete("/v1/me").await.assert_status_no_content();
}

async fn log_entries(user: &TestUser, bike: TestBike) {
    let preset_id = user.create_preset(json!({})).await;
    user.log_ride(bike, 200_000, get_time_days_ago(2)).await;
    let wax = json!({ "kind": "wax", "presetId": preset_id, "quickLinkSplit": true });
    user.log_event(bike, wax).await;
    user.log_ride(bike, 30_000, Utc::now()).await;
    let wear = json!({ "kind": "measure_wear", "wearPercent": 0.25 });
    user.log_event(bike, wear).await;
    read_success(user.remove_event(bike, Uuid::new_v4()).await);
    user.create_flag(bike, "Creak").await;
    let notes = json!({ "id": Uuid::new_v4(), "text": "Torque to 5 Nm" });
    read_success(user.put(&bike.build_path("/notes"), notes).await);
}

/// Creates the mock's athlete as an owner, a helper and the target of other users' records.
/// Returns them with the values that identify them or their bike.
async fn create_active_user(strava_app: &StravaApp) -> (TestUser, [String; 4]) {
    let user = strava_app.sign_in_athlete(ATHLETE_ID).await.user;
    let app = &strava_app.api;
    let own_bike = user.create_bike().await;
    let (other_user, other_bike) = app.create_owner_and_bike().await;
    app.add_helper(own_bike, &other_user).await;
    app.add_helper(other_bike, &user).await;
    for (actor, other, bike) in [
        (&user, &other_user, other_bike),
        (&other_user, &user, own_bike),
    ] {
        log_entries(actor, bike).await;
        actor.mute_user(other).await;
        actor.set_nickname("user", other.id, "Friend").await;
        actor.set_nickname("bike", bike.id, "Red one").await;
    }
    user.create_reminder(own_bike, json!({})).await;
    let link = json!({ "stravaGearId": ROAD_GEAR_ID });
    read_success(user.put(&own_bike.build_path("/strava-link"), link).await);
    app.insert_strava_ride(own_bike, 42_195, Utc::now()).await;
    user.post_join("wrong").await;
    user.post("/v1/strava/sync", json!({ "fullHistory": true }))
        .await;
    strava_app.approve_sign_in(ATHLETE_ID).await;

    let identifiers = [
        user.id.to_string(),
        own_bike.id.to_string(),
        ATHLETE_ID.to_string(),
        "Mira Holt".to_owned(),
    ];
    (user, identifiers)
}

async fn find_rows(app: &TestApp, identifiers: &[String]) -> Vec<String> {
    let rows = app.dump_database().await.into_iter();
    rows.filter(|row| identifiers.iter().any(|value| row.contains(value)))
        .collect()
}

/// Fails for a new table until `create_active_user` fills it, so the deletion tests cover it too.
#[sqlx::test]
async fn active_user_has_row_in_every_table_with_user_data(pool: PgPool) {
    let app = StravaApp::start(pool.clone()).await;
    let (_, identifiers) = create_active_user(&app).await;
    let rows = find_rows(&app.api, &identifiers).await;

    let mut other_tables: Vec<String> = sqlx::query_scalar(
        "select tablename::text from pg_tables where schemaname = 'public' order by tablename",
    )
    .fetch_all(&pool)
    .await
    .unwrap();
    other_tables.retain(|table| !rows.iter().any(|row| row.starts_with(&format!("{table}("))));

    assert_eq!(
        other_tables,
        ["_sqlx_migrations", "catalog_products", "strava_quota"]
    );
}

#[sqlx::test]
async fn deletion_from_app_leaves_no_row_naming_user(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let (user, identifiers) = create_active_user(&app).await;

    delete_account(&user).await;

    assert_eq!(
        find_rows(&app.api, &identifiers).await,
        Vec::<String>::new()
    );
}

#[sqlx::test]
async fn deletion_from_web_leaves_no_row_naming_user(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let (_, identifiers) = create_active_user(&app).await;

    Browser::sign_in(&app.api).await.submit_form("DELETE").await;

    assert_eq!(
        find_rows(&app.api, &identifiers).await,
        Vec::<String>::new()
    );
}

#[sqlx::test]
async fn deleted_user_token_gets_account_deleted(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Alex").await;

    delete_account(&user).await;

    assert_error(
        &user.post("/v1/sync", json!({})).await,
        401,
        "account_deleted",
    );
    assert_error(&user.get("/v1/me/export").await, 401, "account_deleted");
}

#[sqlx::test]
async fn helpers_lose_bikes_of_deleted_owner(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, helper, _) = app.create_shared_bike().await;

    let recipients = app.record_push_recipients(delete_account(&owner)).await;

    assert!(recipients.contains(&helper.id));
    assert_eq!(helper.sync_account().await["bikeIds"], json!([]));
}

#[sqlx::test]
async fn helper_deletion_changes_no_counter(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    log_entries(&helper, bike).await;
    let expected_bike = owner.sync_bike(bike).await;

    delete_account(&helper).await;
    // Any write recomputes the counters from the remaining records.
    owner.create_flag(bike, "Rattle").await;

    let recomputed_bike = owner.sync_bike(bike).await;
    for field in ["odometerM", "chains", "presets"] {
        assert_eq!(recomputed_bike[field], expected_bike[field]);
    }
}

#[sqlx::test]
async fn next_sync_removes_name_of_deleted_former_helper(pool: PgPool) {
    let (owner, helper, bike) = TestApp::new(pool).create_shared_bike().await;
    helper.create_flag(bike, "Creak").await;
    owner.revoke_helper(bike, &helper).await;
    let previous_sync = owner.sync_account().await;

    delete_account(&helper).await;

    let event = &owner.sync_changes(&previous_sync).await["bikes"][0]["events"][0];
    assert_eq!(
        (&event["note"], &event["actorName"]),
        (&json!("Creak"), &Value::Null)
    );
}

#[sqlx::test]
async fn deletion_revokes_grant_whatever_strava_answers(pool: PgPool) {
    for response in [
        ResponseTemplate::new(200),
        ResponseTemplate::new(503),
        ResponseTemplate::new(200).set_delay(UNBOUNDED_DELAY),
    ] {
        let app = StravaApp::start(pool.clone()).await;
        let _override = app.strava.override_path(REVOKE_PATH, response);

        delete_account(&app.sign_in_athlete(ATHLETE_ID).await.user).await;

        assert_eq!(
            wait_for_revoked_token(&app).await,
            format!("refresh-{ATHLETE_ID}-1")
        );
    }
}

#[sqlx::test]
async fn deletion_during_refresh_revokes_rotated_token(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    rider.update_athlete(|athlete| athlete.token_delay = OVERLAP_DELAY);

    // The server verifies this event with a refresh.
    tokio::join!(rider.deliver_deauthorization_event(), async {
        wait_until(async || app.strava.count_requests(TOKEN_PATH).await == 2).await;
        delete_account(&rider.user).await;
    });

    assert_eq!(
        wait_for_revoked_token(&app).await,
        format!("refresh-{ATHLETE_ID}-2")
    );
}

#[sqlx::test]
async fn unreadable_tokens_do_not_block_deletion(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let user = app.sign_in_athlete(ATHLETE_ID).await.user;
    app.api
        .execute_sql("update strava_connections set encrypted_tokens = 'corrupt'")
        .await;

    user.delete("/v1/me").await.assert_status_no_content();
}

#[sqlx::test]
async fn helper_sync_waiting_behind_owner_deletion_succeeds(pool: PgPool) {
    let (app, _, bike) = start_with_bike(pool).await;
    let helper = app.api.create_helper(bike, "Sam").await;
    // Makes the sync queue a listing for the owner.
    app.advance_time(TimeDelta::days(1)).await;
    let request = helper.post("/v1/sync", json!({}));

    let response = app
        .api
        .send_during_transaction(OWNER_DELETION, request)
        .await;

    assert_eq!(read_success(response)["bikeIds"], json!([]));
}

#[sqlx::test]
async fn webhook_event_waiting_behind_deletion_is_accepted(pool: PgPool) {
    for object_type in ["activity", "athlete"] {
        let (app, rider, _) = start_with_bike(pool.clone()).await;
        let request =
            rider.post_webhook_event(WEBHOOK_SECRET, json!({ "object_type": object_type }));

        let response = app
            .api
            .send_during_transaction(OWNER_DELETION, request)
            .await;

        response.assert_status_ok();
    }
}
