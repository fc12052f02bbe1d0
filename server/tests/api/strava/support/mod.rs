mod mock_strava;
mod rider;
mod strava_app;

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::Value;

pub use crate::support::*;
pub use mock_strava::*;
pub use rider::*;
pub use strava_app::*;

/// A response with this delay does not arrive during a test.
pub const UNBOUNDED_DELAY: Duration = Duration::from_hours(1);

/// Keeps a request in flight long enough for a concurrent one to overlap it.
pub const OVERLAP_DELAY: Duration = Duration::from_millis(200);

/// The time until a Strava state's `retryAt`, to the nearest minute.
pub fn get_retry_delay_minutes(strava_state: &Value) -> i64 {
    let retry_at: DateTime<Utc> = parse_value(&strava_state["retryAt"]);
    (retry_at - Utc::now() + TimeDelta::seconds(30)).num_minutes()
}
