use std::{collections::HashMap, sync::Arc};

use axum_test::{TestRequest, TestResponse};
use chrono::TimeDelta;
use quietlink_server::{maintenance::run_maintenance, strava::worker::run_next_job};
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use url::Url;

use super::{MockStrava, Rider, TestApp, TestUser, parse_start_date, parse_value, read_success};

pub const ATHLETE_ID: i64 = 70_012_345;
pub const OTHER_ATHLETE_ID: i64 = 70_054_321;
pub const WEBHOOK_SECRET: &str = "test-webhook-secret";
/// The example pair of RFC 7636, appendix B.
pub const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
pub const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

/// The server, pointed at its own mock Strava. Jobs run only when a test runs them.
#[derive(Clone)]
pub struct StravaApp {
    pub api: Arc<TestApp>,
    pub strava: Arc<MockStrava>,
}

impl StravaApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_variables(pool, &[]).await
    }

    pub async fn start_with_variables(pool: PgPool, overrides: &[(&str, &str)]) -> Self {
        let strava = MockStrava::start().await;
        let oauth_url = format!("{}/oauth", strava.server.uri());
        let api_url = format!("{}/api", strava.server.uri());
        let variables = [
            ("STRAVA_OAUTH_URL", oauth_url.as_str()),
            ("STRAVA_API_URL", api_url.as_str()),
            ("STRAVA_MIN_SYNC_INTERVAL_SECONDS", "0"),
            ("STRAVA_WEBHOOK_SECRET", WEBHOOK_SECRET),
        ];
        let api = TestApp::with_variables(pool, &[&variables, overrides].concat());
        Self {
            api: Arc::new(api),
            strava: Arc::new(strava),
        }
    }

    pub fn start_sign_in(&self, redirect_uri: &str) -> TestRequest {
        let query = [
            ("redirectUri", redirect_uri),
            ("codeChallenge", CODE_CHALLENGE),
        ];
        let request = self.api.server.get("/v1/auth/strava/start");
        request.add_query_params(query)
    }

    /// Starts a sign-in and returns its OAuth `state`.
    pub async fn create_sign_in_state(&self) -> String {
        read_redirect_query(&self.start_sign_in("quietlink://auth").await)["state"].clone()
    }

    pub fn get_callback(&self, state: &str, query: &str) -> TestRequest {
        let path = format!("/v1/auth/strava/callback?state={state}&{query}");
        self.api.server.get(&path)
    }

    /// Returns the query with which the browser returns to the app.
    pub async fn approve_sign_in(&self, athlete_id: i64) -> HashMap<String, String> {
        self.strava.update_athlete(athlete_id, |_| ());
        let state = self.create_sign_in_state().await;
        let query = format!("code=code-{athlete_id}&scope=read,activity:read");
        read_redirect_query(&self.get_callback(&state, &query).await)
    }

    pub fn post_session(&self, code: &str, code_verifier: &str) -> TestRequest {
        let body = json!({ "code": code, "codeVerifier": code_verifier });
        self.api.server.post("/v1/sessions").json(&body)
    }

    pub async fn create_session(&self, athlete_id: i64) -> Value {
        let query = self.approve_sign_in(athlete_id).await;
        read_success(self.post_session(&query["code"], CODE_VERIFIER).await)
    }

    pub async fn sign_in_athlete(&self, athlete_id: i64) -> Rider {
        let session = self.create_session(athlete_id).await;
        let user = TestUser {
            id: parse_value(&session["userId"]),
            token: session["token"].as_str().unwrap().to_owned(),
            server: self.api.server.clone(),
        };
        Rider {
            app: self.clone(),
            user,
            athlete_id,
        }
    }

    /// Runs every runnable job and returns their count.
    pub async fn run_jobs(&self) -> usize {
        let mut job_count = 0;
        while run_next_job(self.api.state.clone()).await.unwrap() {
            job_count += 1;
        }
        job_count
    }

    pub async fn run_maintenance(&self) {
        run_maintenance(&self.api.state).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("select count(*) from {table}")))
            .fetch_one(&self.api.state.pool)
            .await
            .unwrap()
    }

    /// Simulates elapsed time by moving every stored instant and every activity into the past.
    pub async fn advance_time(&self, duration: TimeDelta) {
        let pool = &self.api.state.pool;
        let statements: String = sqlx::query_scalar(
            "select string_agg(
                 format('update %I set %2$I = %2$I - interval %3$L', table_name, column_name, $1),
                 ';')
             from information_schema.columns
             where table_schema = 'public' and udt_name = 'timestamptz'
                 and table_name in (select tablename from pg_tables)",
        )
        .bind(duration)
        .fetch_one(pool)
        .await
        .unwrap();
        let update = sqlx::raw_sql(AssertSqlSafe(statements));
        update.execute(pool).await.unwrap();

        for athlete in self.strava.athletes.lock().unwrap().values_mut() {
            for activity in athlete.activities.values_mut() {
                activity["start_date"] = json!(parse_start_date(activity) - duration);
            }
        }
    }
}

/// Starts the app and signs `ATHLETE_ID` in.
pub async fn start_with_rider(pool: PgPool) -> (StravaApp, Rider) {
    let app = StravaApp::start(pool).await;
    let rider = app.sign_in_athlete(ATHLETE_ID).await;
    (app, rider)
}

#[track_caller]
pub fn read_redirect_url(response: &TestResponse) -> Url {
    response.assert_status_see_other();
    Url::parse(response.header("location").to_str().unwrap()).unwrap()
}

#[track_caller]
pub fn read_redirect_query(response: &TestResponse) -> HashMap<String, String> {
    let url = read_redirect_url(response);
    url.query_pairs().into_owned().collect()
}
