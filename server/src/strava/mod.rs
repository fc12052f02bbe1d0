//! Everything that talks to Strava: OAuth, the API client and the sync worker.

pub mod api;
mod cipher;
pub mod connection;
pub mod error;
pub mod jobs;
pub mod link;
mod oauth;
mod quota;
pub mod resources;
pub mod scopes;
pub mod status;
mod sync;
mod token_response;
pub mod tokens;
pub mod unlink;
pub mod worker;

use std::time::Duration;

use tokio::sync::Semaphore;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use cipher::Cipher;
use oauth::OAuthClient;

/// Shorter than the app's own timeout, so that the app receives the error.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// A refresh holds a pooled connection while it waits for Strava, and its job's lease renewal waits
/// on a second one. Without a limit, a stalled Strava would leave none for requests.
const MAX_CONCURRENT_REFRESHES: usize = 3;

pub struct StravaClient {
    pub oauth: OAuthClient,
    pub cipher: Cipher,
    http: reqwest::Client,
    token_tasks: TaskTracker,
    refresh_permits: Semaphore,
}

impl StravaClient {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let http = reqwest::Client::builder()
            .user_agent(concat!("Quietlink/", env!("CARGO_PKG_VERSION")))
            .redirect(reqwest::redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            oauth: OAuthClient::new(config, http.clone()),
            cipher: Cipher::new(&config.token_encryption_key),
            http,
            token_tasks: TaskTracker::new(),
            refresh_permits: Semaphore::new(MAX_CONCURRENT_REFRESHES),
        })
    }

    /// Called before the process exits: an interrupted refresh loses a rotated token, and an
    /// interrupted revocation is never repeated.
    pub async fn wait_for_token_tasks(&self) {
        self.token_tasks.close();
        self.token_tasks.wait().await;
    }
}
