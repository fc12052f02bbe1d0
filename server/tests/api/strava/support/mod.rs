mod mock_strava;
mod rider;
mod strava_app;

use std::time::Duration;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde_json::Value;

pub use crate::support::*;
pub use mock_strava::*;
pub use rider::*;
pub use strava_app::*;

const WAIT_TIMEOUT: Duration = Duration::from_secs(20);
/// A response with this delay does not arrive during a test.
pub const UNBOUNDED_DELAY: Duration = Duration::from_hours(1);

/// Keeps a request in flight long enough for a concurrent one to overlap it.
pub const OVERLAP_DELAY: Duration = Duration::from_millis(200);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::task::yield_now().await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll)
        .await
        .expect("the condition was not met within WAIT_TIMEOUT");
}

pub fn get_time_hours_ago(hour_count: i64) -> DateTime<Utc> {
    Utc::now().trunc_subsecs(0) - TimeDelta::hours(hour_count)
}

/// The time until a Strava state's `retryAt`, to the nearest minute.
pub fn get_retry_delay_minutes(strava_state: &Value) -> i64 {
    let retry_at: DateTime<Utc> = strava_state["retryAt"].as_str().unwrap().parse().unwrap();
    (retry_at - Utc::now() + TimeDelta::seconds(30)).num_minutes()
}
