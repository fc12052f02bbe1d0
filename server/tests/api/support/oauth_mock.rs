//! A Strava that knows one athlete with one bike.

use chrono::{TimeDelta, Utc};
use quietlink_server::strava::{
    connection::connect_athlete,
    scopes::{SIGN_IN_SCOPE, parse_scopes},
};
use serde_json::json;
use sqlx::PgPool;
use tokio::sync::mpsc::{UnboundedReceiver, unbounded_channel};
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers::path};

use super::{TestApp, TestUser};

pub const MOCK_ATHLETE_ID: i64 = 987_654_321_012;
pub const MOCK_ATHLETE_NAME: &str = "<b>x</b>";
pub const MOCK_GEAR_ID: &str = "b123456789012";

pub struct OAuthMock {
    pub app: TestApp,
    server: MockServer,
}

impl OAuthMock {
    pub async fn start(pool: PgPool) -> Self {
        // Not from wiremock's pool, where another test's background request could still arrive.
        let server = MockServer::builder().start().await;
        let gear =
            ResponseTemplate::new(200).set_body_json(json!({ "id": MOCK_GEAR_ID, "distance": 0 }));
        Mock::given(path(format!("/gear/{MOCK_GEAR_ID}")))
            .respond_with(gear)
            .mount(&server)
            .await;
        Mock::given(path("/token"))
            .respond_with(build_token_response)
            .mount(&server)
            .await;
        let url = server.uri();
        let app = TestApp::with_variables(
            pool,
            &[("STRAVA_OAUTH_URL", &url), ("STRAVA_API_URL", &url)],
        );
        Self { app, server }
    }

    /// Creates the athlete's account, with the refresh token `refresh-app`.
    pub async fn connect_user(&self) -> TestUser {
        let state = &self.app.state;
        let grant = state.strava.oauth.exchange_code("app").await.unwrap();
        let id = connect_athlete(state, &grant, &parse_scopes(SIGN_IN_SCOPE))
            .await
            .unwrap();
        TestUser {
            id,
            token: state.session_keys.issue_token(id, Utc::now()).unwrap(),
            server: self.app.server.clone(),
        }
    }

    /// Answers each revocation with `response`, and yields its request body.
    pub async fn record_revocations(
        &self,
        response: ResponseTemplate,
    ) -> UnboundedReceiver<String> {
        let (sender, receiver) = unbounded_channel();
        let record_request = move |request: &Request| {
            sender
                .send(String::from_utf8_lossy(&request.body).into())
                .unwrap();
            response.clone()
        };
        Mock::given(path("/revoke"))
            .respond_with(record_request)
            .mount(&self.server)
            .await;
        receiver
    }
}

/// Names the tokens after the exchanged code, so that a test can tell two grants apart.
fn build_token_response(request: &Request) -> ResponseTemplate {
    let (_, code) = url::form_urlencoded::parse(&request.body)
        .find(|(name, _)| name == "code")
        .unwrap();
    ResponseTemplate::new(200).set_body_json(json!({
        "token_type": "Bearer",
        "access_token": format!("access-{code}"),
        "refresh_token": format!("refresh-{code}"),
        "expires_at": (Utc::now() + TimeDelta::hours(6)).timestamp(),
        "athlete": { "id": MOCK_ATHLETE_ID, "firstname": MOCK_ATHLETE_NAME },
    }))
}
