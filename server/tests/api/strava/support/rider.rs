use axum::http::StatusCode;
use axum_test::TestRequest;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::*;

/// A signed-in user and their athlete on the mock Strava.
pub struct Rider {
    pub app: StravaApp,
    pub user: TestUser,
    pub athlete_id: i64,
}

/// Starts the app with a rider who imported the road bike 100 days ago and has just synced.
pub async fn start_with_bike(pool: PgPool) -> (StravaApp, Rider, TestBike) {
    let (app, rider) = start_with_rider(pool).await;
    let bike = rider.import_bike(ROAD_GEAR_ID, 0).await;
    app.advance_time(TimeDelta::days(100)).await;
    rider.sync_strava().await;
    (app, rider, bike)
}

/// Changes on Strava. None of them sends a webhook event.
impl Rider {
    pub fn update_athlete<T>(&self, update: impl FnOnce(&mut MockAthlete) -> T) -> T {
        self.app.strava.update_athlete(self.athlete_id, update)
    }

    /// Uploads a ride on the road bike and returns its activity id.
    pub fn upload_ride(&self, distance_m: i64, start_at: DateTime<Utc>) -> i64 {
        self.upload_activity(json!({ "distance": distance_m, "start_date": start_at }))
    }

    /// `fields` are merged over a 10 km ride on the road bike that starts now. Its local time is
    /// fixed, or a start that happens to be at 00:00:01 would count as a hidden start time.
    pub fn upload_activity(&self, fields: Value) -> i64 {
        self.update_athlete(|athlete| {
            let next_id = athlete.activities.keys().max().unwrap_or(&21_000_000_000) + 1;
            let defaults = json!({
                "id": next_id, "distance": 10_000.0, "start_date": Utc::now(),
                "start_date_local": "2027-01-06T12:00:00Z", "gear_id": ROAD_GEAR_ID,
            });
            let activity = merge_fields(defaults, fields);
            let id = activity["id"].as_i64().unwrap();
            athlete.activities.insert(id, activity);
            id
        })
    }

    pub fn edit_activity(&self, id: i64, fields: Value) {
        self.upload_activity(merge_fields(self.delete_activity(id), fields));
    }

    pub fn delete_activity(&self, id: i64) -> Value {
        self.update_athlete(|athlete| athlete.activities.remove(&id).unwrap())
    }
}

/// Requests to the server.
impl Rider {
    pub fn post_import(&self, gear_id: &str, fields: Value) -> TestRequest {
        let defaults = build_bike_body(json!({ "stravaGearId": gear_id }));
        self.user.post("/v1/bikes", merge_fields(defaults, fields))
    }

    /// Imports a bike with a waxed chain and runs its initial listing.
    pub async fn import_bike(&self, gear_id: &str, distance_since_apply_m: i64) -> TestBike {
        let bike = TestBike {
            id: Uuid::new_v4(),
            chain_id: Uuid::new_v4(),
        };
        let chain_fields = json!({ "distanceSinceApplyM": distance_since_apply_m });
        let chain = build_chain_body(bike.chain_id, chain_fields);
        let fields = json!({ "id": bike.id, "chain": chain });
        read_success(self.post_import(gear_id, fields).await);
        self.app.run_jobs().await;
        bike
    }

    pub fn put_link(&self, bike: TestBike, gear_id: &str) -> TestRequest {
        let body = json!({ "stravaGearId": gear_id });
        self.user.put(&bike.build_path("/strava-link"), body)
    }

    pub async fn request_sync(&self, body: Value) {
        let response = self.user.post("/v1/strava/sync", body).await;
        response.assert_status(StatusCode::ACCEPTED);
    }

    /// Requests a listing and runs it.
    pub async fn sync_strava(&self) {
        self.request_sync(json!({})).await;
        self.app.run_jobs().await;
    }

    pub async fn sync_full_history(&self) {
        self.request_sync(json!({ "fullHistory": true })).await;
        self.app.run_jobs().await;
    }

    pub fn post_webhook_event(&self, secret: &str, fields: Value) -> TestRequest {
        let defaults = json!({
            "object_type": "activity", "object_id": 1, "aspect_type": "create", "updates": {},
            "owner_id": self.athlete_id, "subscription_id": 4242, "event_time": 1_799_409_600,
        });
        let path = format!("/v1/strava/webhook/{secret}");
        let event = merge_fields(defaults, fields);
        self.user.server.post(&path).json(&event)
    }

    /// Delivers a webhook event and runs its job.
    pub async fn deliver_event(&self, fields: Value) {
        let response = self.post_webhook_event(WEBHOOK_SECRET, fields).await;
        response.assert_status_ok();
        self.app.run_jobs().await;
    }

    pub async fn deliver_activity_event(&self, aspect_type: &str, activity_id: i64) {
        let fields = json!({ "aspect_type": aspect_type, "object_id": activity_id });
        self.deliver_event(fields).await;
    }

    pub async fn deliver_deauthorization_event(&self) {
        let fields = json!({
            "object_type": "athlete", "object_id": self.athlete_id, "aspect_type": "update",
            "updates": { "authorized": "false" },
        });
        self.deliver_event(fields).await;
    }

    pub async fn withdraw_access(&self) {
        self.update_athlete(|athlete| athlete.is_revoked = true);
        self.deliver_deauthorization_event().await;
    }

    /// Signs in again, granting `scope`.
    pub async fn grant_scope(&self, scope: &'static str) {
        self.update_athlete(|athlete| athlete.scope = scope);
        self.app.create_session(self.athlete_id).await;
    }

    pub async fn log_wax(&self, bike: TestBike, at: DateTime<Utc>) {
        let fields = json!({ "kind": "wax", "at": at, "quickLinkSplit": false });
        self.user.log_event(bike, fields).await;
    }

    /// The distance since the bike's first chain was waxed.
    pub async fn get_chain_distance(&self, bike: TestBike) -> i64 {
        let chain = self.user.sync_chain(bike, bike.chain_id).await;
        chain["distanceSinceApplyM"].as_i64().unwrap()
    }

    pub async fn get_odometer(&self, bike: TestBike) -> i64 {
        let payload = self.user.sync_bike(bike).await;
        payload["odometerM"].as_i64().unwrap()
    }

    pub async fn get_strava_state(&self) -> Value {
        self.user.sync_account().await["strava"].take()
    }
}
