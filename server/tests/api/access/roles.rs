use std::collections::BTreeSet;

use itertools::Itertools;
use quietlink_server::domain::kinds::MemberRole;
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    fixture::Fixture,
    route_table::{BikeRoute, list_bike_routes, list_routes_requiring},
};
use crate::{
    strava::support::{ATHLETE_ID, StravaApp},
    support::{TestApp, TestUser, assert_error},
};

/// Drops the query and the parameter names: `GET /v1/bikes/{}/events`.
fn format_operation(method: &str, path: &str) -> String {
    let segments = path.split('?').next().unwrap().split('/');
    let path = segments
        .map(|segment| {
            if segment.starts_with('{') {
                "{}"
            } else {
                segment
            }
        })
        .join("/");
    format!("{} {path}", method.to_uppercase())
}

async fn assert_allowed(fixture: &Fixture, route: &BikeRoute, user: &TestUser) {
    let response = fixture.send_request(route, user).await;
    assert!(
        response.status_code().is_success(),
        "{route:?}: {}",
        response.text()
    );
}

/// Also asserts that the refusals write nothing and send no push message.
async fn assert_forbidden(
    app: &TestApp,
    fixture: &Fixture,
    routes: Vec<BikeRoute>,
    user: &TestUser,
    expected_code: &str,
) {
    let expected_rows = app.dump_database().await;
    app.push_sender.take_messages();
    for route in routes {
        println!("{route:?}");
        assert_error(
            &fixture.send_request(&route, user).await,
            403,
            expected_code,
        );
    }
    assert_eq!(app.dump_database().await, expected_rows);
    assert_eq!(app.push_sender.take_messages(), []);
}

#[test]
fn route_table_covers_every_bike_route() {
    let document: Value =
        serde_json::from_str(&std::fs::read_to_string("openapi.json").unwrap()).unwrap();
    let mut expected_operations = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        if path.contains("{bikeId}") {
            let methods = operations.as_object().unwrap().keys();
            expected_operations.extend(methods.map(|method| format_operation(method, path)));
        }
    }

    let operations: BTreeSet<_> = list_bike_routes()
        .iter()
        .map(|route| format_operation(route.method.as_str(), &route.path))
        .collect();

    assert_eq!(operations, expected_operations);
}

#[sqlx::test]
async fn owner_may_call_every_route(pool: PgPool) {
    let app = StravaApp::start(pool).await;
    let owner = app.sign_in_athlete(ATHLETE_ID).await.user;

    for route in list_bike_routes() {
        let fixture = Fixture::with_owner(&app.api, owner.clone()).await;
        assert_allowed(&fixture, &route, &owner).await;
    }
}

#[sqlx::test]
async fn helper_may_call_helper_routes(pool: PgPool) {
    let app = TestApp::new(pool);

    for route in list_routes_requiring(MemberRole::Helper) {
        let fixture = Fixture::new(&app).await;
        assert_allowed(&fixture, &route, &fixture.helper).await;
    }
}

#[sqlx::test]
async fn helper_is_refused_on_owner_routes(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app).await;
    let routes = list_routes_requiring(MemberRole::Owner);

    assert_forbidden(&app, &fixture, routes, &fixture.helper, "owner_required").await;
}

#[sqlx::test]
async fn revoked_helper_is_refused_on_every_route(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app).await;
    let helper = &fixture.helper;
    fixture.owner.revoke_helper(fixture.bike, helper).await;

    assert_forbidden(&app, &fixture, list_bike_routes(), helper, "not_a_member").await;
}

#[sqlx::test]
async fn non_member_is_refused_on_every_route(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app).await;
    let (non_member, _) = app.create_owner_and_bike().await;

    assert_forbidden(
        &app,
        &fixture,
        list_bike_routes(),
        &non_member,
        "not_a_member",
    )
    .await;
}

#[sqlx::test]
async fn unknown_bike_is_refused_like_foreign_bike(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut fixture = Fixture::new(&app).await;
    fixture.bike.id = Uuid::new_v4();

    assert_forbidden(
        &app,
        &fixture,
        list_bike_routes(),
        &fixture.owner,
        "not_a_member",
    )
    .await;
}

#[sqlx::test]
async fn request_without_token_is_refused_on_every_route(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app).await;
    let expected_rows = app.dump_database().await;

    for route in list_bike_routes() {
        assert_error(&fixture.build_request(&route).await, 401, "unauthorized");
    }

    assert_eq!(app.dump_database().await, expected_rows);
}

#[sqlx::test]
async fn record_id_from_another_bike_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let (own_fixture, foreign_fixture) = (Fixture::new(&app).await, Fixture::new(&app).await);
    app.add_helper(foreign_fixture.bike, &own_fixture.owner)
        .await;
    let expected_rows = app.dump_database().await;

    for (placeholder, foreign_id) in foreign_fixture.record_ids {
        let mut fixture = own_fixture.clone();
        fixture.record_ids.insert(placeholder, foreign_id);
        let has_placeholder = |route: &BikeRoute| {
            route.path.contains(placeholder) || route.body.contains(placeholder)
        };
        for route in list_bike_routes().into_iter().filter(has_placeholder) {
            let response = fixture.send_request(&route, &fixture.owner).await;
            assert!(
                response.status_code().is_client_error(),
                "{placeholder} in {route:?}"
            );
            response.assert_text_contains(foreign_id.to_string());
        }
    }

    assert_eq!(app.dump_database().await, expected_rows);
}
