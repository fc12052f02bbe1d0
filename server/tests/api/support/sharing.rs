use std::collections::HashSet;

use axum::http::Method;
use axum_test::TestRequest;
use serde_json::json;
use uuid::Uuid;

use super::{TestApp, TestBike, TestUser, read_success};

impl TestUser {
    pub async fn get_share_code(&self, bike: TestBike) -> String {
        self.sync_bike(bike).await["shareCode"]
            .as_str()
            .unwrap()
            .to_owned()
    }

    pub fn post_join(&self, code: &str) -> TestRequest {
        self.post("/v1/join", json!({ "code": code }))
    }

    pub fn delete_member(&self, bike: TestBike, member: &TestUser) -> TestRequest {
        self.delete(&bike.build_path(&format!("/members/{}", member.id)))
    }

    pub async fn revoke_helper(&self, bike: TestBike, helper: &TestUser) {
        read_success(self.delete_member(bike, helper).await);
    }

    pub fn put_nickname(&self, target_type: &str, target_id: Uuid, text: &str) -> TestRequest {
        self.put(
            &format!("/v1/nicknames/{target_type}/{target_id}"),
            json!({ "text": text }),
        )
    }

    pub async fn set_nickname(&self, target_type: &str, target_id: Uuid, text: &str) {
        let response = self.put_nickname(target_type, target_id, text).await;
        response.assert_status_no_content();
    }

    pub fn put_mute(&self, other: &TestUser) -> TestRequest {
        self.request(Method::PUT, &format!("/v1/mutes/{}", other.id))
    }

    pub async fn mute_user(&self, other: &TestUser) {
        self.put_mute(other).await.assert_status_no_content();
    }

    pub async fn unmute_user(&self, other: &TestUser) {
        let response = self.delete(&format!("/v1/mutes/{}", other.id)).await;
        response.assert_status_no_content();
    }
}

impl TestApp {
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

    /// Returns the owner "Alex", the helper "Sam" and their bike.
    pub async fn create_shared_bike(&self) -> (TestUser, TestUser, TestBike) {
        let (owner, bike) = self.create_owner_and_bike().await;
        (owner, self.create_helper(bike, "Sam").await, bike)
    }

    /// Returns the users to whom `action` sends a push message.
    pub async fn record_push_recipients(&self, action: impl IntoFuture) -> HashSet<Uuid> {
        self.push_sender.take_messages();
        action.await;
        let messages = self.push_sender.take_messages();
        messages.iter().map(|message| message.user_id).collect()
    }
}
