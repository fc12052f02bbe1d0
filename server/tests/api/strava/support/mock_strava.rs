//! A stateful Strava on loopback. It rotates both tokens at every refresh.

use std::{
    collections::{BTreeMap, HashMap},
    sync::{Arc, Mutex},
    time::Duration,
};

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers::any};

use super::parse_value;

pub const ROAD_GEAR_ID: &str = "b1";
pub const COMMUTER_GEAR_ID: &str = "b2";
pub const FULL_SCOPE: &str = "read activity:read_all profile:read_all";
pub const TOKEN_PATH: &str = "/oauth/token";
pub const REVOKE_PATH: &str = "/oauth/revoke";
pub const DEAUTHORIZE_PATH: &str = "/oauth/deauthorize";
pub const ATHLETE_PATH: &str = "/api/athlete";
pub const LISTING_PATH: &str = "/api/athlete/activities";

pub struct MockAthlete {
    pub profile: Value,
    pub scope: &'static str,
    pub activities: BTreeMap<i64, Value>,
    pub page_size: usize,
    pub is_revoked: bool,
    pub token_lifetime: TimeDelta,
    pub token_delay: Duration,
    /// Part of both tokens. Only the latest generation is accepted.
    token_generation: u32,
}

type MockAthletes = HashMap<i64, MockAthlete>;

/// Responses by request path.
type Overrides = Arc<Mutex<HashMap<String, ResponseTemplate>>>;

pub struct MockStrava {
    pub server: MockServer,
    pub athletes: Arc<Mutex<MockAthletes>>,
    overrides: Overrides,
}

/// Ends an override when dropped. wiremock's own guard removes the wrong mock once priorities have
/// reordered the mocks.
pub struct OverrideGuard {
    overrides: Overrides,
    path: String,
}

impl Drop for OverrideGuard {
    fn drop(&mut self) {
        self.overrides.lock().unwrap().remove(&self.path);
    }
}

impl MockStrava {
    pub async fn start() -> Self {
        let strava = Self {
            server: MockServer::builder().start().await,
            athletes: Arc::default(),
            overrides: Arc::default(),
        };
        let (athletes, overrides) = (strava.athletes.clone(), strava.overrides.clone());
        Mock::given(any())
            .respond_with(move |request: &Request| {
                let response = overrides.lock().unwrap().get(request.url.path()).cloned();
                response.unwrap_or_else(|| route_request(&mut athletes.lock().unwrap(), request))
            })
            .with_priority(u8::MAX)
            .mount(&strava.server)
            .await;
        strava
    }

    /// Creates the athlete if needed.
    pub fn update_athlete<T>(&self, id: i64, update: impl FnOnce(&mut MockAthlete) -> T) -> T {
        let mut athletes = self.athletes.lock().unwrap();
        update(athletes.entry(id).or_insert_with(|| MockAthlete::new(id)))
    }

    /// Answers every request for `path` with `response` until the guard is dropped.
    pub fn override_path(&self, path: &str, response: ResponseTemplate) -> OverrideGuard {
        let (overrides, path) = (self.overrides.clone(), path.to_owned());
        overrides.lock().unwrap().insert(path.clone(), response);
        OverrideGuard { overrides, path }
    }

    pub async fn list_requests(&self, path_prefix: &str) -> Vec<Request> {
        let mut requests = self.server.received_requests().await.unwrap();
        requests.retain(|request| request.url.path().starts_with(path_prefix));
        requests
    }

    pub async fn count_requests(&self, path_prefix: &str) -> usize {
        self.list_requests(path_prefix).await.len()
    }

    /// The requests that count against the quota.
    pub async fn count_reads(&self) -> usize {
        self.count_requests("/api/").await
    }
}

pub fn build_fault(status: u16, resource: &str, field: &str, code: &str) -> ResponseTemplate {
    let errors = json!([{ "resource": resource, "field": field, "code": code }]);
    ResponseTemplate::new(status).set_body_json(json!({ "message": "Error", "errors": errors }))
}

pub fn build_success(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

pub fn parse_form(bytes: &[u8]) -> HashMap<String, String> {
    url::form_urlencoded::parse(bytes).into_owned().collect()
}

pub fn parse_start_date(activity: &Value) -> DateTime<Utc> {
    parse_value(&activity["start_date"])
}

fn route_request(athletes: &mut MockAthletes, request: &Request) -> ResponseTemplate {
    let form = parse_form(&request.body);
    let header = request.headers.get("authorization");
    let bearer_token = header.and_then(|value| value.to_str().unwrap().strip_prefix("Bearer "));
    let form_credential = form.get("code").or(form.get("refresh_token"));
    let Some(credential) = bearer_token.or(form_credential.map(String::as_str)) else {
        return ResponseTemplate::new(400);
    };
    let athlete_id = credential.split('-').nth(1).unwrap().parse().unwrap();
    let athlete = athletes.get_mut(&athlete_id).unwrap();
    match request.url.path() {
        TOKEN_PATH if form.contains_key("client_secret") => athlete.issue_tokens(credential),
        TOKEN_PATH => build_fault(400, "Application", "client_id", "invalid"),
        _ if athlete.accepts_token("access", credential) => athlete.read_resource(request),
        _ => build_fault(401, "Athlete", "access_token", "invalid"),
    }
}

impl MockAthlete {
    fn new(id: i64) -> Self {
        Self {
            profile: json!({
                "id": id, "username": null, "firstname": "Mira", "lastname": "Holt",
                "measurement_preference": "meters",
                "bikes": [
                    { "id": ROAD_GEAR_ID, "name": "Road Bike", "distance": 4_000_000 },
                    { "id": COMMUTER_GEAR_ID, "name": "Commuter", "distance": 900_000.4 },
                ],
            }),
            scope: FULL_SCOPE,
            activities: BTreeMap::new(),
            page_size: 200,
            is_revoked: false,
            token_lifetime: TimeDelta::hours(6),
            token_delay: Duration::ZERO,
            token_generation: 0,
        }
    }

    fn format_token(&self, kind: &str) -> String {
        format!("{kind}-{}-{}", self.profile["id"], self.token_generation)
    }

    fn accepts_token(&self, kind: &str, token: &str) -> bool {
        !self.is_revoked && token == self.format_token(kind)
    }

    fn issue_tokens(&mut self, credential: &str) -> ResponseTemplate {
        let is_code_exchange = credential.starts_with("code-");
        if !is_code_exchange && !self.accepts_token("refresh", credential) {
            return build_fault(400, "RefreshToken", "refresh_token", "invalid");
        }
        self.is_revoked = false;
        self.token_generation += 1;
        let mut body = json!({
            "token_type": "Bearer",
            "expires_at": (Utc::now() + self.token_lifetime).timestamp(),
            "access_token": self.format_token("access"),
            "refresh_token": self.format_token("refresh"),
        });
        if is_code_exchange {
            body["athlete"] = self.build_summary();
            body["scope"] = json!(self.scope);
        }
        build_success(body).set_delay(self.token_delay)
    }

    fn build_summary(&self) -> Value {
        let fields = ["id", "username", "firstname", "lastname"];
        Value::from_iter(fields.map(|name| (name, self.profile[name].clone())))
    }

    fn read_resource(&self, request: &Request) -> ResponseTemplate {
        let segments: Vec<&str> = request.url.path_segments().unwrap().skip(1).collect();
        match segments[..] {
            ["athlete"] if self.scope.contains("profile:") => build_success(self.profile.clone()),
            ["athlete"] => build_success(self.build_summary()),
            ["gear", id] => {
                let mut bikes = self.profile["bikes"].as_array().unwrap().iter();
                build_lookup_response("Gear", bikes.find(|bike| bike["id"] == id))
            }
            _ if !self.scope.contains("activity:") => {
                build_fault(401, "AccessToken", "activity:read_permission", "missing")
            }
            ["activities", id] => {
                let activity = self.activities.get(&id.parse().unwrap());
                build_lookup_response("Activity", activity.filter(|ride| self.is_visible(ride)))
            }
            ["athlete", "activities"] => self.list_activities(request),
            _ => ResponseTemplate::new(404),
        }
    }

    fn is_visible(&self, activity: &Value) -> bool {
        activity["private"] != true || self.scope.contains("activity:read_all")
    }

    fn list_activities(&self, request: &Request) -> ResponseTemplate {
        let query = parse_form(request.url.query().unwrap().as_bytes());
        let after: i64 = query["after"].parse().unwrap();
        let page: usize = query["page"].parse().unwrap();
        let activities = self
            .activities
            .values()
            .filter(|ride| self.is_visible(ride) && parse_start_date(ride).timestamp() > after)
            .skip((page - 1) * self.page_size)
            .take(self.page_size);
        build_success(activities.cloned().collect())
    }
}

fn build_lookup_response(resource: &str, item: Option<&Value>) -> ResponseTemplate {
    match item {
        Some(item) => build_success(item.clone()),
        None => build_fault(404, resource, "", "not found"),
    }
}
