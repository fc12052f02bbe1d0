use std::collections::BTreeMap;

use axum_test::{TestRequest, TestResponse};
use serde_json::json;
use uuid::Uuid;

use super::route_table::BikeRoute;
use crate::support::{TestApp, TestBike, TestUser};

/// A shared bike with one record of each kind that a route can name.
#[derive(Clone)]
pub struct Fixture {
    pub owner: TestUser,
    pub helper: TestUser,
    pub bike: TestBike,
    /// By placeholder.
    pub record_ids: BTreeMap<&'static str, Uuid>,
}

impl Fixture {
    pub async fn new(app: &TestApp) -> Self {
        Self::with_owner(app, app.create_user("Alex").await).await
    }

    pub async fn with_owner(app: &TestApp, owner: TestUser) -> Self {
        let (bike, preset_id) = owner.create_bike_with_preset().await;
        let helper = app.create_helper(bike, "Sam").await;
        let record_ids = BTreeMap::from([
            ("{presetId}", preset_id),
            ("{chainId}", owner.create_chain(bike, json!({})).await),
            ("{reminderId}", owner.create_reminder(bike, json!({})).await),
            ("{ownerFlagId}", owner.create_flag(bike, "Creak").await),
            (
                "{helperEventId}",
                helper.log_event(bike, json!({ "kind": "wax" })).await,
            ),
            ("{otherHelperId}", app.create_helper(bike, "Kim").await.id),
        ]);
        Self {
            owner,
            helper,
            bike,
            record_ids,
        }
    }

    /// Builds the route's request without a session token.
    pub fn build_request(&self, route: &BikeRoute) -> TestRequest {
        self.owner
            .server
            .method(
                route.method.clone(),
                &self.replace_placeholders(&route.path),
            )
            .text(self.replace_placeholders(&route.body))
            .content_type("application/json")
    }

    pub async fn send_request(&self, route: &BikeRoute, user: &TestUser) -> TestResponse {
        self.build_request(route)
            .authorization_bearer(&user.token)
            .await
    }

    fn replace_placeholders(&self, template: &str) -> String {
        let mut text = template
            .replace("{bikeId}", &self.bike.id.to_string())
            .replace("{newId}", &Uuid::new_v4().to_string());
        for (placeholder, id) in &self.record_ids {
            text = text.replace(placeholder, &id.to_string());
        }
        text
    }
}
