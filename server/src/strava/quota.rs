//! Strava's rate limit, which all athletes and all server processes share.

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use itertools::izip;
use reqwest::header::HeaderMap;
use sqlx::PgPool;

use super::error::{StravaError, StravaResult};

/// Polls stop at this share of a limit. The rest is left for sign-in, import and new rides.
const POLL_USAGE_PERCENT: u64 = 80;
/// In the order of a header's values. Both windows are aligned to the UTC clock.
const WINDOWS: [TimeDelta; 2] = [TimeDelta::minutes(15), TimeDelta::days(1)];
const USAGE_AND_LIMIT_HEADERS: [(&str, &str); 2] = [
    ("x-ratelimit-usage", "x-ratelimit-limit"),
    ("x-readratelimit-usage", "x-readratelimit-limit"),
];

/// Fails during the pause after a 429, because refused requests count toward the daily limit.
pub async fn require_quota(pool: &PgPool) -> StravaResult<()> {
    let is_paused =
        sqlx::query_scalar!(r#"select paused_until > now() as "is_paused!" from strava_quota"#)
            .fetch_one(pool)
            .await?;
    if is_paused {
        return Err(StravaError::RateLimited);
    }
    Ok(())
}

/// Starts the next pause. The 429s of requests that were already in flight do not extend it.
pub async fn record_rate_limit(pool: &PgPool) -> sqlx::Result<()> {
    let paused_until = sqlx::query_scalar!(
        "
        update strava_quota
        set (backoff, paused_until) = (
            select next_backoff, now() + next_backoff
            from least(coalesce(backoff * 2, '15 minutes'), '24 hours') next_backoff
        )
        where paused_until <= now()
        returning paused_until
        ",
    )
    .fetch_optional(pool)
    .await?;
    if let Some(paused_until) = paused_until {
        tracing::warn!(%paused_until, "Strava answered 429; all reads are paused");
    }
    Ok(())
}

/// Resets the backoff, and pauses polls if the usage in `headers` is close to a limit.
pub async fn record_success(pool: &PgPool, headers: &HeaderMap) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update strava_quota
        set backoff = null, polls_paused_until = greatest(polls_paused_until, $1)
        where paused_until <= now() and (backoff is not null or polls_paused_until < $1)
        ",
        compute_poll_pause_end(headers, Utc::now()),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// The end of the longest window whose usage has reached `POLL_USAGE_PERCENT`.
fn compute_poll_pause_end(headers: &HeaderMap, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    USAGE_AND_LIMIT_HEADERS
        .into_iter()
        .filter_map(|(usage, limit)| parse_counts(headers, usage).zip(parse_counts(headers, limit)))
        .flat_map(|(usages, limits)| izip!(WINDOWS, usages, limits))
        .filter(|&(_, usage, limit)| {
            u64::from(usage) * 100 >= u64::from(limit) * POLL_USAGE_PERCENT
        })
        .filter_map(|(window, _, _)| Some(now.duration_trunc(window).ok()? + window))
        .max()
}

fn parse_counts(headers: &HeaderMap, name: &str) -> Option<Vec<u32>> {
    let counts = headers.get(name)?.to_str().ok()?.split(',');
    counts.map(|count| count.trim().parse().ok()).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn compute_pause_end_at_read_usage(usage: &str) -> Option<String> {
        let mut headers = HeaderMap::new();
        headers.insert("X-ReadRateLimit-Limit", "100,1000".parse().unwrap());
        headers.insert("X-ReadRateLimit-Usage", usage.parse().unwrap());
        let now = "2027-01-06T10:20:00Z".parse().unwrap();
        compute_poll_pause_end(&headers, now).map(|end| end.to_string())
    }

    #[test]
    fn usage_below_80_percent_pauses_nothing() {
        assert_eq!(compute_pause_end_at_read_usage("79,799"), None);
    }

    #[test]
    fn high_short_term_usage_pauses_until_next_quarter_hour() {
        let end = compute_pause_end_at_read_usage("80, 300");

        assert_eq!(end.unwrap(), "2027-01-06 10:30:00 UTC");
    }

    #[test]
    fn high_daily_usage_pauses_until_midnight_utc() {
        let end = compute_pause_end_at_read_usage("90,800");

        assert_eq!(end.unwrap(), "2027-01-07 00:00:00 UTC");
    }

    #[test]
    fn malformed_usage_header_pauses_nothing() {
        assert_eq!(compute_pause_end_at_read_usage("many"), None);
    }
}
