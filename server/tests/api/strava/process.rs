//! Runs the production binary on the test's database and mock Strava.

use std::{
    io::{BufRead, BufReader, read_to_string},
    process::{Child, Command, Stdio},
    thread::{self, JoinHandle},
    time::Duration,
};

use chrono::Utc;
use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use url::Url;
use wiremock::ResponseTemplate;

use super::support::*;

const APPLICATION_NAME: &str = "server-under-test";
const SERVER_POOL_SIZE: usize = 16;

/// Kills the process when a test fails before stopping it.
struct ChildGuard(Child);

impl Drop for ChildGuard {
    fn drop(&mut self) {
        self.0.kill().unwrap();
        self.0.wait().unwrap();
    }
}

struct ServerProcess {
    child: ChildGuard,
    base_url: String,
    log_reader: JoinHandle<String>,
}

impl ServerProcess {
    /// Returns once the server listens.
    fn spawn(app: &StravaApp) -> Self {
        let state = &app.api.state;
        let mut child = Command::new(env!("CARGO_BIN_EXE_quietlink-server"))
            .env_clear()
            .envs(DEFAULT_VARIABLES.iter().copied())
            .env(
                "DATABASE_URL",
                state.pool.connect_options().to_url_lossy().as_str(),
            )
            .env("PGAPPNAME", APPLICATION_NAME)
            .env("STRAVA_OAUTH_URL", state.config.strava_oauth_url.as_str())
            .env("STRAVA_API_URL", state.config.strava_api_url.as_str())
            .env("STRAVA_WEBHOOK_SECRET", WEBHOOK_SECRET)
            .env("STRAVA_MIN_SYNC_INTERVAL_SECONDS", "0")
            .env("RUST_LOG", "trace")
            .stdout(Stdio::piped())
            .spawn()
            .map(ChildGuard)
            .unwrap();
        let mut stdout = BufReader::new(child.0.stdout.take().unwrap());
        let mut log = String::new();
        while !log.contains("server listening") {
            assert_ne!(stdout.read_line(&mut log).unwrap(), 0, "log: {log}");
        }
        let entry: Value = serde_json::from_str(log.lines().last().unwrap()).unwrap();
        Self {
            child,
            base_url: format!("http://{}", entry["fields"]["address"].as_str().unwrap()),
            log_reader: thread::spawn(move || log + &read_to_string(stdout).unwrap()),
        }
    }

    /// Sends a POST with `body`, or a GET without one.
    async fn send_request(&self, path: &str, body: Option<Value>) -> reqwest::Response {
        let builder = reqwest::Client::builder().redirect(reqwest::redirect::Policy::none());
        let client = builder.build().unwrap();
        let url = format!("{}{path}", self.base_url);
        let request = match body {
            Some(body) => client.post(url).json(&body),
            None => client.get(url),
        };
        request.send().await.unwrap()
    }

    /// Sends SIGTERM, asserts a successful exit and returns the log.
    fn terminate(mut self) -> String {
        let command = format!("kill -TERM {}", self.child.0.id());
        Command::new("sh").args(["-c", &command]).status().unwrap();
        assert!(self.child.0.wait().unwrap().success());
        self.log_reader.join().unwrap()
    }
}

#[sqlx::test]
async fn log_holds_no_secret_code_or_token(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool).await;
    let server = ServerProcess::spawn(&app);
    let state = app.create_sign_in_state().await;
    let callback_path = format!("/v1/auth/strava/callback?state={state}&code=code-{ATHLETE_ID}");

    let unparsable =
        ResponseTemplate::new(200).set_body_json(json!({ "access_token": "access-7" }));
    let guard = app.strava.override_path(TOKEN_PATH, unparsable);
    server.send_request(&callback_path, None).await;
    drop(guard);
    let redirect = server.send_request(&callback_path, None).await;
    let app_url = Url::parse(redirect.headers()["location"].to_str().unwrap()).unwrap();
    let code = &parse_form(app_url.query().unwrap().as_bytes())["code"];
    let body = json!({ "code": code, "codeVerifier": CODE_VERIFIER });
    let response = server.send_request("/v1/sessions", Some(body)).await;
    let session: Value = response.json().await.unwrap();
    let ride_id = rider.upload_ride(40_000, get_time_hours_ago(1));
    let event = json!({ "object_type": "activity", "object_id": ride_id, "owner_id": ATHLETE_ID });
    let webhook_path = format!("/v1/strava/webhook/{WEBHOOK_SECRET}");
    server.send_request(&webhook_path, Some(event)).await;
    wait_until(async || rider.get_chain_distance(bike).await == 40_000).await;

    let log = server.terminate();
    assert!(log.contains("sign-in failed") && log.contains("/v1/strava/webhook/{secret}"));
    let configured_secrets = DEFAULT_VARIABLES
        .iter()
        .filter(|(name, _)| name.ends_with("_SECRET") || name.ends_with("_KEY"))
        .map(|(_, value)| *value);
    let session_token = session["token"].as_str().unwrap();
    let app_secrets = [&state, code, CODE_VERIFIER, session_token];
    let strava_secrets = ["code-7", "access-7", "refresh-7", WEBHOOK_SECRET];
    for secret in configured_secrets.chain(app_secrets).chain(strava_secrets) {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}

#[sqlx::test]
async fn worker_continues_after_database_connections_are_terminated(pool: PgPool) {
    let (app, rider, bike) = start_with_bike(pool.clone()).await;
    let server = ServerProcess::spawn(&app);

    let terminated = sqlx::query(
        "select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = current_database() and application_name = $1",
    );
    let terminated = terminated.bind(APPLICATION_NAME).execute(&pool).await;
    assert_ne!(terminated.unwrap().rows_affected(), 0);
    // Evicts the dead connections from the pool. A job that gets one waits out its 30-second lease.
    for _ in 0..SERVER_POOL_SIZE {
        server.send_request("/health", None).await;
    }
    rider.upload_ride(40_000, get_time_hours_ago(1));
    rider.request_sync(json!({})).await;

    wait_until(async || rider.get_chain_distance(bike).await == 40_000).await;
    server.terminate();
}

#[sqlx::test]
async fn shutdown_finishes_grant_revocation(pool: PgPool) {
    let (app, rider) = start_with_rider(pool).await;
    let server = ServerProcess::spawn(&app);
    let delayed_failure = ResponseTemplate::new(503).set_delay(Duration::from_millis(500));
    let _override = app.strava.override_path(REVOKE_PATH, delayed_failure);
    let session_keys = &app.api.state.session_keys;
    let deletion = reqwest::Client::new()
        .delete(format!("{}/v1/me", server.base_url))
        .bearer_auth(session_keys.issue_token(rider.user.id, Utc::now()).unwrap());
    deletion.send().await.unwrap().error_for_status().unwrap();

    server.terminate();

    assert_eq!(app.strava.count_requests(DEAUTHORIZE_PATH).await, 1);
}
