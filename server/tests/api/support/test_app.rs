use std::{collections::HashMap, net::SocketAddr, sync::Arc};

use axum::http::Method;
use axum_test::{TestRequest, TestServer};
use chrono::Utc;
use quietlink_server::{
    config::Config, http::build_router, push::PostgresPushSender, state::AppState,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{read_success, recording_push_sender::RecordingPushSender};

pub const DEFAULT_VARIABLES: &[(&str, &str)] = &[
    ("DATABASE_URL", "postgres://unused"),
    ("BIND_ADDRESS", "127.0.0.1:0"),
    ("PUBLIC_URL", "http://127.0.0.1"),
    ("SESSION_SECRET", "test-session-secret-of-32-bytes-or-more"),
    (
        "TOKEN_ENCRYPTION_KEY",
        "dGVzdC1lbmNyeXB0aW9uLWtleS1vZi0zMi1ieXRlcyE=",
    ),
    ("STRAVA_CLIENT_ID", "1234"),
    ("STRAVA_CLIENT_SECRET", "test-client-secret"),
    // Nothing can listen on port 0. A test that needs Strava overrides these with its mock.
    ("STRAVA_OAUTH_URL", "http://127.0.0.1:0/oauth"),
    ("STRAVA_API_URL", "http://127.0.0.1:0/api/v3"),
];

/// A blank override unsets the variable.
pub fn parse_config(overrides: &[(&str, &str)]) -> anyhow::Result<Config> {
    let variables: HashMap<_, _> = DEFAULT_VARIABLES
        .iter()
        .chain(overrides)
        .map(|(name, value)| (name.to_string(), value.to_string()))
        .collect();
    Config::from_variables(variables)
}

pub struct TestApp {
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub push_sender: Arc<RecordingPushSender>,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_variables(pool, &[])
    }

    pub fn with_variables(pool: PgPool, overrides: &[(&str, &str)]) -> Self {
        let config = parse_config(overrides).unwrap();
        let postgres_sender = Arc::new(PostgresPushSender::new(pool.clone()));
        let push_sender = Arc::new(RecordingPushSender::new(postgres_sender));
        let state = AppState::new(config, pool, push_sender.clone()).unwrap();
        let service =
            build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
        Self {
            server: Arc::new(TestServer::new(service)),
            state,
            push_sender,
        }
    }

    /// Inserts a user without going through Strava.
    pub async fn create_user(&self, display_name: &str) -> TestUser {
        let id = Uuid::new_v4();
        sqlx::query("insert into users (id, strava_athlete_id, display_name, unit) values ($1, $2, $3, 'km')")
            .bind(id)
            .bind(rand::random_range(1..i64::MAX))
            .bind(display_name)
            .execute(&self.state.pool)
            .await
            .unwrap();
        let token = self.state.session_keys.issue_token(id, Utc::now()).unwrap();
        TestUser {
            id,
            token,
            server: self.server.clone(),
        }
    }
}

/// Sends requests with one user's session token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub token: String,
    pub server: Arc<TestServer>,
}

impl TestUser {
    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.token)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str, body: Value) -> TestRequest {
        self.request(Method::POST, path).json(&body)
    }

    pub fn put(&self, path: &str, body: Value) -> TestRequest {
        self.request(Method::PUT, path).json(&body)
    }

    pub fn patch(&self, path: &str, body: Value) -> TestRequest {
        self.request(Method::PATCH, path).json(&body)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }

    /// Returns the body of a sync without a token.
    pub async fn sync_account(&self) -> Value {
        read_success(self.post("/v1/sync", json!({})).await)
    }

    /// Returns the body of a sync with the token of `previous_sync`.
    pub async fn sync_changes(&self, previous_sync: &Value) -> Value {
        let body = json!({ "syncToken": previous_sync["syncToken"] });
        read_success(self.post("/v1/sync", body).await)
    }
}
