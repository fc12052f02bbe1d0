use quietlink_server::domain::kinds::MemberRole;
use serde_json::json;
use sqlx::PgPool;

use super::{fixture::Fixture, route_table::list_routes_requiring};
use crate::{
    strava::support::{ATHLETE_ID, ROAD_GEAR_ID, StravaApp},
    support::{TestApp, TestUser},
};

/// Returns the bodies of a sync, an export and every bike route that all members may call.
async fn collect_responses(fixture: &Fixture, user: &TestUser) -> String {
    let mut text = user.sync_account().await.to_string();
    text += &user.get("/v1/me/export").await.text();
    for route in list_routes_requiring(MemberRole::Helper) {
        text += &fixture.send_request(&route, user).await.text();
    }
    text
}

async fn set_nicknames_and_mute(fixture: &Fixture, setter: &TestUser, other: &TestUser) {
    setter
        .set_nickname("bike", fixture.bike.id, "Red one")
        .await;
    setter.set_nickname("user", other.id, "Slowpoke").await;
    setter.mute_user(other).await;
}

#[track_caller]
fn assert_omits(text: &str, private_values: &[&str]) {
    for value in private_values {
        assert!(!text.contains(value), "a response contains {value}");
    }
}

#[sqlx::test]
async fn responses_to_owner_omit_helper_nicknames_and_mutes(pool: PgPool) {
    let fixture = Fixture::new(&TestApp::new(pool)).await;
    set_nicknames_and_mute(&fixture, &fixture.helper, &fixture.owner).await;

    let text = collect_responses(&fixture, &fixture.owner).await;

    assert_omits(&text, &["Red one", "Slowpoke", "mutedUserId"]);
}

#[sqlx::test]
async fn responses_to_helper_omit_owner_nicknames_and_mutes(pool: PgPool) {
    let fixture = Fixture::new(&TestApp::new(pool)).await;
    set_nicknames_and_mute(&fixture, &fixture.owner, &fixture.helper).await;

    let text = collect_responses(&fixture, &fixture.helper).await;

    assert_omits(&text, &["Red one", "Slowpoke", "mutedUserId"]);
}

#[sqlx::test]
async fn nicknames_and_mutes_change_nothing_for_other_users(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app).await;
    let expected_account = fixture.owner.sync_account().await;

    let action = set_nicknames_and_mute(&fixture, &fixture.helper, &fixture.owner);
    let recipients = app.record_push_recipients(action).await;

    assert!(recipients.is_empty());
    assert_eq!(fixture.owner.sync_account().await, expected_account);
}

#[sqlx::test]
async fn responses_to_helper_omit_share_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app).await;
    app.execute_sql("update bikes set share_code = 'K7M4QX'")
        .await;

    assert_omits(
        &collect_responses(&fixture, &fixture.helper).await,
        &["K7M4QX"],
    );
}

#[sqlx::test]
async fn responses_to_helper_omit_strava_ids_and_rides(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let fixture = Fixture::with_owner(&app.api, app.sign_in_athlete(ATHLETE_ID).await.user).await;
    let link = json!({ "stravaGearId": ROAD_GEAR_ID });
    fixture
        .owner
        .put(&fixture.bike.build_path("/strava-link"), link)
        .await
        .assert_status_ok();
    app.api
        .insert_strava_ride(
            fixture.bike,
            42_195,
            "2024-05-01T08:00:00Z".parse().unwrap(),
        )
        .await;
    app.api
        .execute_sql("update strava_rides set strava_activity_id = 555444333222")
        .await;

    let text = collect_responses(&fixture, &fixture.helper).await;

    let quoted_gear_id = json!(ROAD_GEAR_ID).to_string();
    assert_omits(
        &text,
        &[
            &ATHLETE_ID.to_string(),
            &quoted_gear_id,
            "555444333222",
            "2024-05-01",
        ],
    );
}
