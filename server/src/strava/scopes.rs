//! The OAuth scopes that sign-in requests, and what the lack of each one costs.

use crate::models::StravaPermission;

pub const SIGN_IN_SCOPE: &str = "read,profile:read_all,activity:read_all";

/// Strava separates scopes with commas in the redirect and with spaces in the token response.
pub fn parse_scopes(text: &str) -> Vec<String> {
    text.split([',', ' '])
        .filter(|scope| !scope.is_empty())
        .map(str::to_owned)
        .collect()
}

pub fn has_permission(scopes: &[String], permission: StravaPermission) -> bool {
    let has_scope = |name| scopes.iter().any(|scope| scope == name);
    match permission {
        StravaPermission::BikeList => has_scope("profile:read_all"),
        StravaPermission::Rides => has_scope("activity:read") || has_scope("activity:read_all"),
        StravaPermission::PrivateRides => has_scope("activity:read_all"),
    }
}

/// Omits `PrivateRides` when `Rides` is missing, which implies it.
pub fn list_missing_permissions(scopes: &[String]) -> Vec<StravaPermission> {
    use StravaPermission::*;
    let is_missing = |permission: &StravaPermission| !has_permission(scopes, *permission);
    let bike_list = Some(BikeList).filter(is_missing);
    let rides = [Rides, PrivateRides].into_iter().find(is_missing);
    bike_list.into_iter().chain(rides).collect()
}
