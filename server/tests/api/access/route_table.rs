//! Every route under `/v1/bikes/{bikeId}`. `Fixture` replaces each `{placeholder}` with an id.

use axum::http::Method;
use chrono::Utc;
use quietlink_server::domain::kinds::MemberRole::{self, Helper, Owner};
use serde_json::{Value, json};

use crate::strava::support::ROAD_GEAR_ID;

#[derive(Debug)]
pub struct BikeRoute {
    pub minimum_role: MemberRole,
    pub method: Method,
    pub path: String,
    pub body: String,
}

#[rustfmt::skip]
pub fn list_bike_routes() -> Vec<BikeRoute> {
    let at = Utc::now();
    let rows = [
        (Owner,  "PATCH",  "", json!({ "name": "Gravel" })),
        (Owner,  "DELETE", "", Value::Null),
        (Helper, "POST",   "/chains", json!({ "id": "{newId}", "label": "Spare", "kind": "wax", "presetId": "{presetId}" })),
        (Helper, "PATCH",  "/chains/{chainId}", json!({ "presetId": "{presetId}" })),
        (Owner,  "PATCH",  "/chains/{chainId}", json!({ "label": "Race" })),
        (Owner,  "PATCH",  "/chains/{chainId}", json!({ "kind": "oil" })),
        (Owner,  "PATCH",  "/chains/{chainId}", json!({ "wearLimitPercent": 0.75 })),
        (Owner,  "DELETE", "/chains/{chainId}", Value::Null),
        (Owner,  "GET",    "/chains/{chainId}/rides", Value::Null),
        (Helper, "GET",    "/events", Value::Null),
        (Helper, "GET",    "/events?before={helperEventId}", Value::Null),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "wax", "chainId": "{chainId}", "presetId": "{presetId}" })),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "fit", "chainId": "{chainId}" })),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "shelve", "chainId": "{chainId}" })),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "measure_wear", "chainId": "{chainId}", "wearPercent": 0.25 })),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "replace_quick_link", "chainId": "{chainId}" })),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "check", "reminderId": "{reminderId}" })),
        (Helper, "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "ride", "distanceM": 1000 })),
        (Owner,  "POST",   "/events", json!({ "id": "{newId}", "at": at, "kind": "retire", "chainId": "{chainId}" })),
        (Helper, "DELETE", "/events/{helperEventId}", Value::Null),
        (Owner,  "DELETE", "/events/{ownerFlagId}", Value::Null),
        (Helper, "GET",    "/export?unit=km", Value::Null),
        (Helper, "POST",   "/flags", json!({ "id": "{newId}", "at": at, "text": "Creak" })),
        (Helper, "POST",   "/flags/{ownerFlagId}/resolve", json!({ "id": "{newId}", "at": at })),
        (Owner,  "DELETE", "/members/{otherHelperId}", Value::Null),
        (Helper, "PUT",    "/notes", json!({ "id": "{newId}", "text": "Torque to 5 Nm" })),
        (Owner,  "PUT",    "/reminders/{reminderId}", json!({ "type": "tires", "useDistance": false, "useTime": true, "days": 30 })),
        (Owner,  "DELETE", "/reminders/{reminderId}", Value::Null),
        (Owner,  "GET",    "/rides?since=2020-01-01T00:00:00Z", Value::Null),
        (Owner,  "POST",   "/share-code", Value::Null),
        (Owner,  "PUT",    "/strava-link", json!({ "stravaGearId": ROAD_GEAR_ID })),
    ];
    rows.into_iter().map(build_route).collect()
}

pub fn list_routes_requiring(role: MemberRole) -> Vec<BikeRoute> {
    let routes = list_bike_routes().into_iter();
    routes.filter(|route| route.minimum_role == role).collect()
}

fn build_route((minimum_role, method, suffix, body): (MemberRole, &str, &str, Value)) -> BikeRoute {
    BikeRoute {
        minimum_role,
        method: method.parse().unwrap(),
        path: format!("/v1/bikes/{{bikeId}}{suffix}"),
        body: if body.is_null() {
            String::new()
        } else {
            body.to_string()
        },
    }
}
