//! Builds bikes and their records. A `fields` argument is merged over the request's defaults.

use axum_test::TestRequest;
use chrono::{DateTime, Utc};
use quietlink_server::db::recompute::recompute_bike;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser, find_by_id, merge_fields, read_success};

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
        let body = build_bike_body(json!({ "id": bike.id, "chain": chain }));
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

    pub fn post_resolve(&self, bike: TestBike, flag_id: Uuid, resolve_id: Uuid) -> TestRequest {
        let path = bike.build_path(&format!("/flags/{flag_id}/resolve"));
        self.post(&path, json!({ "id": resolve_id, "at": Utc::now() }))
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

    /// Inserts bikes without chains, in one statement.
    pub async fn insert_bikes(&self, owner: &TestUser, bike_count: i32) {
        sqlx::query(
            "with created as (
                insert into bikes (id, owner_id, name, share_code, initial_odometer_m)
                select gen_random_uuid(), $1, 'Bike', translate(number::text, '01', 'OI'), 0
                from generate_series(100001, 100000 + $2) number
                returning id
            )
            insert into memberships (bike_id, user_id, role) select id, $1, 'owner' from created",
        )
        .bind(owner.id)
        .bind(bike_count)
        .execute(&self.state.pool)
        .await
        .unwrap();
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

pub fn build_bike_body(fields: Value) -> Value {
    let chain = build_chain_body(Uuid::new_v4(), json!({}));
    let defaults = json!({ "id": Uuid::new_v4(), "name": "Road Bike", "chain": chain });
    merge_fields(defaults, fields)
}

pub fn build_chain_body(id: Uuid, fields: Value) -> Value {
    merge_fields(json!({ "id": id, "label": "Chain", "kind": "wax" }), fields)
}
