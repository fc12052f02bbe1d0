//! Reads from Strava's API. Every request counts against the application's quota.

use std::time::Duration;

use anyhow::anyhow;
use chrono::{DateTime, Utc};
use reqwest::RequestBuilder;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::{
    connection::load_scopes,
    error::{StravaError, StravaResult},
    oauth::Tokens,
    quota::{record_rate_limit, record_success, require_quota},
    resources::{Activity, Athlete, Gear},
    scopes::has_permission,
    tokens::{load_tokens, refresh_tokens},
};
use crate::{
    config::append_path, http::validation::GearId, models::StravaPermission::BikeList,
    state::AppState,
};

const PAGE_SIZE: i64 = 200;
/// Bounds the quota that one listing can use.
const MAX_PAGE_COUNT: i64 = 150;
/// A full page takes Strava several seconds, and no client waits for it.
const PAGE_TIMEOUT: Duration = Duration::from_secs(30);

/// Reads the profile with tokens that are not stored yet.
pub(super) async fn fetch_athlete(state: &AppState, tokens: &Tokens) -> StravaResult<Athlete> {
    require_quota(&state.pool).await?;
    send_request(state, build_request(state, "/athlete"), tokens).await
}

/// The athlete's bikes, without retired ones.
pub async fn fetch_bikes(state: &AppState, user_id: Uuid) -> StravaResult<Vec<Gear>> {
    let athlete: Athlete = fetch_json(state, user_id, || build_request(state, "/athlete")).await?;
    if athlete.bikes.is_none()
        && !has_permission(&load_scopes(&state.pool, user_id).await?, BikeList)
    {
        return Err(StravaError::PermissionMissing);
    }
    Ok(athlete.bikes.unwrap_or_default())
}

pub(super) async fn fetch_gear(
    state: &AppState,
    user_id: Uuid,
    gear_id: &GearId,
) -> StravaResult<Gear> {
    let path = format!("/gear/{}", gear_id.0);
    fetch_json(state, user_id, || build_request(state, &path)).await
}

pub(super) async fn fetch_activity(
    state: &AppState,
    user_id: Uuid,
    activity_id: i64,
) -> StravaResult<Activity> {
    let path = format!("/activities/{activity_id}");
    fetch_json(state, user_id, || build_request(state, &path)).await
}

/// Returns every activity that started after `after`, or fails: there is no partial result.
pub(super) async fn fetch_activities(
    state: &AppState,
    user_id: Uuid,
    after: DateTime<Utc>,
) -> StravaResult<Vec<Activity>> {
    let after_seconds = after.timestamp().max(0);
    let mut activities = Vec::new();
    for page in 1..=MAX_PAGE_COUNT {
        let page_activities: Vec<Activity> = fetch_json(state, user_id, || {
            build_request(state, "/athlete/activities")
                .query(&[
                    ("after", after_seconds),
                    ("page", page),
                    ("per_page", PAGE_SIZE),
                ])
                .timeout(PAGE_TIMEOUT)
        })
        .await?;
        // A short page can precede further pages, so only an empty one ends the listing.
        if page_activities.is_empty() {
            return Ok(activities);
        }
        activities.extend(page_activities);
    }
    Err(StravaError::Unavailable(anyhow!(
        "the listing exceeds {MAX_PAGE_COUNT} pages"
    )))
}

fn build_request(state: &AppState, path: &str) -> RequestBuilder {
    let url = append_path(&state.config.strava_api_url, path);
    state.strava.http.get(url)
}

/// Sends a request with the user's stored tokens. A 401 is followed by one refresh, whose answer
/// tells whether access was withdrawn.
async fn fetch_json<T: DeserializeOwned>(
    state: &AppState,
    user_id: Uuid,
    create_request: impl Fn() -> RequestBuilder,
) -> StravaResult<T> {
    let tokens = load_tokens(state, user_id).await?;
    let tokens = tokens.ok_or(StravaError::AccessWithdrawn)?;
    require_quota(&state.pool).await?;
    if !tokens.is_refresh_due() {
        match send_request(state, create_request(), &tokens).await {
            Err(StravaError::Unauthorized) => {}
            result => return result,
        }
    }
    let tokens = refresh_tokens(state, user_id, tokens).await?;
    send_request(state, create_request(), &tokens).await
}

async fn send_request<T: DeserializeOwned>(
    state: &AppState,
    request: RequestBuilder,
    tokens: &Tokens,
) -> StravaResult<T> {
    let response = request
        .bearer_auth(tokens.access_token.secret())
        .send()
        .await?;
    let status = response.status();
    if status.is_success() {
        record_success(&state.pool, response.headers()).await?;
        return Ok(response.json().await?);
    }
    let body = response.bytes().await.unwrap_or_default();
    let error = StravaError::from_response(status, &body);
    if matches!(error, StravaError::RateLimited) {
        record_rate_limit(&state.pool).await?;
    }
    Err(error)
}
