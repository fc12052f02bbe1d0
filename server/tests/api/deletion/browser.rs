use std::sync::Arc;

use axum_extra::extract::cookie::Cookie;
use axum_test::{TestRequest, TestResponse, TestServer};

use crate::{
    strava::support::{ATHLETE_ID, read_redirect_query},
    support::TestApp,
};

pub const COOKIE_NAME: &str = "deletion_session";

/// One visitor of `/delete-account`, who keeps its cookie and latest CSRF token.
pub struct Browser {
    server: Arc<TestServer>,
    pub cookie: Cookie<'static>,
    pub csrf_token: String,
}

impl Browser {
    /// Stops at Strava's consent page.
    pub async fn start_sign_in(app: &TestApp) -> Self {
        let response = app.server.get("/delete-account/sign-in").await;
        Self {
            server: app.server.clone(),
            cookie: response.cookie(COOKIE_NAME),
            csrf_token: read_redirect_query(&response)["state"].clone(),
        }
    }

    /// Stops at the confirmation form.
    pub async fn sign_in(app: &TestApp) -> Self {
        let mut browser = Self::start_sign_in(app).await;
        browser.cookie = browser.approve_sign_in().await.cookie(COOKIE_NAME);
        let html = browser.get_page("/confirm").await.text();
        let (_, value) = html.split_once(r#"name="csrf_token" value=""#).unwrap();
        browser.csrf_token = value.split('"').next().unwrap().to_owned();
        browser
    }

    pub fn get_page(&self, suffix: &str) -> TestRequest {
        self.server
            .get(&format!("/delete-account{suffix}"))
            .add_cookie(self.cookie.clone())
    }

    pub fn get_callback(&self, query: &str) -> TestRequest {
        self.get_page(&format!("/callback?state={}&{query}", self.csrf_token))
    }

    pub fn approve_sign_in(&self) -> TestRequest {
        self.get_callback(&format!("code=code-{ATHLETE_ID}"))
    }

    /// Returns the page at which the browser ends.
    pub async fn submit_form(&self, confirmation: &str) -> TestResponse {
        let fields = [
            ("csrf_token", &*self.csrf_token),
            ("confirmation", confirmation),
        ];
        let request = self.server.post("/delete-account/confirm").form(&fields);
        let response = request.add_cookie(self.cookie.clone()).await;
        match response.maybe_header("location") {
            Some(location) => {
                self.get_page(&format!("/{}", location.to_str().unwrap()))
                    .await
            }
            None => response,
        }
    }
}
