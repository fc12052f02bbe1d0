use axum_test::TestRequest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestBike, TestUser, merge_fields, read_success};

impl TestUser {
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

    pub async fn delete_preset(&self, preset_id: Uuid) {
        let response = self.delete(&format!("/v1/presets/{preset_id}")).await;
        response.assert_status_no_content();
    }

    /// Returns a bike and the id of the new preset that its chain uses.
    pub async fn create_bike_with_preset(&self) -> (TestBike, Uuid) {
        let preset_id = self.create_preset(json!({})).await;
        let chain_fields = json!({ "presetId": preset_id });
        (self.create_bike_with_chain(chain_fields).await, preset_id)
    }
}
