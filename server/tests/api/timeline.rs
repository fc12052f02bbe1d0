use itertools::Itertools;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestBike, TestUser, get_time_days_ago, list_field, read_success};

async fn get_older_events(user: &TestUser, bike: TestBike, before: &Value) -> Value {
    read_success(
        user.get(&bike.build_path("/events"))
            .add_query_param("before", before)
            .await,
    )
}

#[sqlx::test]
async fn pages_cover_events_with_equal_times_exactly_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    sqlx::query(
        "insert into service_events (id, bike_id, kind, at, created_at, distance_m)
         select gen_random_uuid(), $1, 'ride', now(), now(), 1000 from generate_series(1, 100)",
    )
    .bind(bike.id)
    .execute(&app.state.pool)
    .await
    .unwrap();

    let first_page = owner.sync_bike(bike).await;
    let second_page = get_older_events(&owner, bike, &first_page["events"][49]["id"]).await;

    let pages = [first_page, second_page];
    let events = pages
        .iter()
        .flat_map(|page| page["events"].as_array().unwrap());
    assert_eq!(events.unique_by(|event| event["id"].as_str()).count(), 100);
    assert_eq!(
        list_field(&json!(pages), "hasOlderEvents"),
        json!([true, false])
    );
}

#[sqlx::test]
async fn removed_event_is_valid_cursor(pool: PgPool) {
    let (owner, bike) = TestApp::new(pool).create_owner_and_bike().await;
    let older_id = owner.log_ride(bike, 1000, get_time_days_ago(2)).await;
    let cursor_id = owner.log_ride(bike, 1000, get_time_days_ago(1)).await;
    read_success(owner.remove_event(bike, cursor_id).await);

    let page = get_older_events(&owner, bike, &json!(cursor_id)).await;

    assert_eq!(list_field(&page["events"], "id"), json!([older_id]));
}
