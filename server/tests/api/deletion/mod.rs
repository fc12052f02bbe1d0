//! Account deletion, from the app and from the web page.

mod browser;
mod effects;
mod pages;

use crate::strava::support::{REVOKE_PATH, StravaApp, parse_form, wait_until};

/// A revocation runs in the background, so it can arrive after the response.
async fn wait_for_revoked_token(app: &StravaApp) -> String {
    wait_until(async || app.strava.count_requests(REVOKE_PATH).await > 0).await;
    parse_form(&app.strava.list_requests(REVOKE_PATH).await[0].body)["token"].clone()
}
