//! Builds bikes and their records. A `fields` argument is merged over the request's defaults.

use axum_test::{TestRequest, TestResponse};
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use quietlink_server::db::recompute::recompute_bike;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, assert_error, read_success};

#[derive(Debug, Clone, Copy)]
pub struct TestBike {
    pub id: Uuid,
    /// The chain that was created with the bike.
    pub chain_id: Uuid,
}

impl TestBike {
    /// `/v1/bikes/{bikeId}` followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/v1/bikes/{}{suffix}", self.id)
    }
}

impl TestUser {
    /// Creates the unlinked "Road Bike" with one waxed chain.
    pub async fn create_bike(&self) -> TestBike {
        self.create_bike_with_chain(json!({})).await
    }

    pub async fn create_bike_with_chain(&self, chain_fields: Value) -> TestBike {
        let bike = TestBike {
            id: Uuid::new_v4(),
            chain_id: Uuid::new_v4(),
        };
        let chain = build_chain_body(bike.chain_id, chain_fields);
        let body = json!({ "id": bike.id, "name": "Road Bike", "chain": chain });
        read_success(self.post("/v1/bikes", body).await);
        bike
    }

    /// Returns the bike's payload from a full sync.
    pub async fn sync_bike(&self, bike: TestBike) -> Value {
        find_by_id(&self.sync_account().await["bikes"], bike.id).clone()
    }

    pub async fn sync_chain(&self, bike: TestBike, chain_id: Uuid) -> Value {
        find_by_id(&self.sync_bike(bike).await["chains"], chain_id).clone()
    }

    pub async fn sync_reminder(&self, bike: TestBike, reminder_id: Uuid) -> Value {
        find_by_id(&self.sync_bike(bike).await["reminders"], reminder_id).clone()
    }

    pub fn patch_chain(&self, bike: TestBike, chain_id: Uuid, body: Value) -> TestRequest {
        self.patch(&bike.build_path(&format!("/chains/{chain_id}")), body)
    }

    /// Adds a waxed chain to the shelf.
    pub async fn create_chain(&self, bike: TestBike, fields: Value) -> Uuid {
        let id = Uuid::new_v4();
        let body = build_chain_body(id, fields);
        read_success(self.post(&bike.build_path("/chains"), body).await);
        id
    }

    /// Builds the request for an event with a new id, dated now.
    pub fn post_event(&self, bike: TestBike, fields: Value) -> TestRequest {
        let defaults = json!({ "id": Uuid::new_v4(), "at": Utc::now(), "chainId": bike.chain_id });
        self.post(&bike.build_path("/events"), merge_fields(defaults, fields))
    }

    /// Logs an event, by default now and on the bike's first chain, and returns its id.
    pub async fn log_event(&self, bike: TestBike, fields: Value) -> Uuid {
        let id = Uuid::new_v4();
        let fields = merge_fields(fields, json!({ "id": id }));
        read_success(self.post_event(bike, fields).await);
        id
    }

    pub async fn log_ride(&self, bike: TestBike, distance_m: i64, at: DateTime<Utc>) -> Uuid {
        let fields = json!({ "kind": "ride", "distanceM": distance_m, "at": at });
        self.log_event(bike, fields).await
    }

    pub fn remove_event(&self, bike: TestBike, event_id: Uuid) -> TestRequest {
        self.delete(&bike.build_path(&format!("/events/{event_id}")))
    }

    pub async fn create_flag(&self, bike: TestBike, text: &str) -> Uuid {
        let id = Uuid::new_v4();
        let body = json!({ "id": id, "text": text, "at": Utc::now() });
        read_success(self.post(&bike.build_path("/flags"), body).await);
        id
    }

    /// Builds the request for the 300 km preset "Hot wax".
    pub fn put_preset(&self, preset_id: Uuid, fields: Value) -> TestRequest {
        let defaults = json!({ "name": "Hot wax", "kind": "wax", "intervalM": 300_000 });
        self.put(
            &format!("/v1/presets/{preset_id}"),
            merge_fields(defaults, fields),
        )
    }

    pub async fn create_preset(&self, fields: Value) -> Uuid {
        let id = Uuid::new_v4();
        read_success(self.put_preset(id, fields).await);
        id
    }

    /// Builds the request for a 1,000 km tire reminder.
    pub fn put_reminder(&self, bike: TestBike, reminder_id: Uuid, fields: Value) -> TestRequest {
        let defaults = json!({
            "type": "tires", "useDistance": true, "distanceM": 1_000_000, "useTime": false,
        });
        let path = bike.build_path(&format!("/reminders/{reminder_id}"));
        self.put(&path, merge_fields(defaults, fields))
    }

    pub async fn create_reminder(&self, bike: TestBike, fields: Value) -> Uuid {
        let id = Uuid::new_v4();
        read_success(self.put_reminder(bike, id, fields).await);
        id
    }
}

impl TestApp {
    /// Creates the user "Alex" and a bike that they own.
    pub async fn create_owner_and_bike(&self) -> (TestUser, TestBike) {
        let owner = self.create_user("Alex").await;
        let bike = owner.create_bike().await;
        (owner, bike)
    }

    /// Makes `user` a helper without going through a share code.
    pub async fn add_helper(&self, bike: TestBike, user: &TestUser) {
        sqlx::query("insert into memberships (bike_id, user_id, role) values ($1, $2, 'helper')")
            .bind(bike.id)
            .bind(user.id)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    pub async fn create_helper(&self, bike: TestBike, display_name: &str) -> TestUser {
        let helper = self.create_user(display_name).await;
        self.add_helper(bike, &helper).await;
        helper
    }

    /// Stores a ride as the Strava worker does.
    pub async fn insert_strava_ride(
        &self,
        bike: TestBike,
        distance_m: i64,
        start_at: DateTime<Utc>,
    ) {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::query(
            "insert into strava_rides (bike_id, strava_activity_id, distance_m, start_at)
             values ($1, $2, $3, $4)",
        )
        .bind(bike.id)
        .bind(rand::random_range(1..i64::MAX))
        .bind(distance_m)
        .bind(start_at)
        .execute(&mut *transaction)
        .await
        .unwrap();
        recompute_bike(&mut transaction, bike.id).await.unwrap();
        transaction.commit().await.unwrap();
    }
}

pub fn build_chain_body(id: Uuid, fields: Value) -> Value {
    merge_fields(json!({ "id": id, "label": "Chain", "kind": "wax" }), fields)
}

pub fn merge_fields(mut defaults: Value, fields: Value) -> Value {
    for (name, value) in fields.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}

#[track_caller]
pub fn find_by_id(items: &Value, id: Uuid) -> &Value {
    let item = items
        .as_array()
        .unwrap()
        .iter()
        .find(|item| item["id"] == json!(id));
    item.unwrap_or_else(|| panic!("no item has id {id} in {items}"))
}

/// Returns the array of each item's `field`.
#[track_caller]
pub fn list_field(items: &Value, field: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

#[track_caller]
pub fn assert_invalid_field(response: &TestResponse, expected_field: &str) {
    assert_error(response, 422, "invalid_input");
    let message = response.json::<Value>()["message"].to_string();
    assert!(
        message.contains(expected_field),
        "expected {expected_field} in {message}"
    );
}

/// In whole seconds, so that the instant is returned unchanged.
pub fn get_time_days_ago(day_count: i64) -> DateTime<Utc> {
    Utc::now().trunc_subsecs(0) - TimeDelta::days(day_count)
}
