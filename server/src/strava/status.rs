//! Derives the Strava status that the app shows.

use chrono::{DateTime, Utc};

use super::scopes::list_missing_permissions;
use crate::models::{StravaState, StravaStatus};

/// One athlete's connection and queued jobs, and the application's quota.
pub struct SyncProgress {
    pub scopes: Option<Vec<String>>,
    pub is_disconnected: bool,
    pub last_synced_at: Option<DateTime<Utc>>,
    /// The earliest `run_at` of the athlete's jobs. It lies in the future only after a failure.
    pub next_run_at: Option<DateTime<Utc>>,
    /// The end of the latest quota pause that applies to the athlete.
    pub paused_until: DateTime<Utc>,
}

impl SyncProgress {
    pub fn into_state(self, now: DateTime<Utc>) -> StravaState {
        let (status, retry_at) = match self.next_run_at {
            _ if self.is_disconnected => (StravaStatus::ReconnectRequired, None),
            _ if self.paused_until > now => (StravaStatus::RateLimited, Some(self.paused_until)),
            Some(run_at) if run_at > now => (StravaStatus::Unavailable, Some(run_at)),
            Some(_) => (StravaStatus::Syncing, None),
            None => (StravaStatus::Ok, None),
        };
        StravaState {
            status,
            last_synced_at: self.last_synced_at,
            retry_at,
            missing_permissions: self
                .scopes
                .map(|scopes| list_missing_permissions(&scopes))
                .unwrap_or_default(),
        }
    }
}
