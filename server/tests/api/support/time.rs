use std::time::Duration;

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};

/// Longer than a Strava job's lease, which must expire before an interrupted job runs again.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(5);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll)
        .await
        .expect("the condition was not met within WAIT_TIMEOUT");
}

/// In whole seconds, so that the instant is returned unchanged.
pub fn get_time_hours_ago(hour_count: i64) -> DateTime<Utc> {
    Utc::now().trunc_subsecs(0) - TimeDelta::hours(hour_count)
}

pub fn get_time_days_ago(day_count: i64) -> DateTime<Utc> {
    get_time_hours_ago(day_count * 24)
}
