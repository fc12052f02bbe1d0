use rand::{SeedableRng, rngs::StdRng, seq::SliceRandom};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, get_time_days_ago, list_field, read_success};

/// Logs one week's events in the order that `seed` gives, and returns the figures derived from them.
async fn log_shuffled_week(app: &TestApp, seed: u64) -> Value {
    let (owner, bike) = app.create_owner_and_bike().await;
    let spare_id = owner.create_chain(bike, json!({})).await;
    let mut events = [
        (7, json!({ "kind": "ride", "distanceM": 100_000 })),
        (6, json!({ "kind": "wax", "quickLinkSplit": true })),
        (5, json!({ "kind": "ride", "distanceM": 60_000 })),
        (4, json!({ "kind": "fit", "chainId": spare_id })),
        (3, json!({ "kind": "ride", "distanceM": 40_000 })),
        (2, json!({ "kind": "shelve", "chainId": spare_id })),
        (1, json!({ "kind": "ride", "distanceM": 5000 })),
    ];
    events.shuffle(&mut StdRng::seed_from_u64(seed));
    for (days_ago, mut fields) in events {
        fields["at"] = json!(get_time_days_ago(days_ago));
        owner.log_event(bike, fields).await;
    }
    let payload = owner.sync_bike(bike).await;
    json!({
        "sinceApplyM": list_field(&payload["chains"], "distanceSinceApplyM"),
        "splits": list_field(&payload["chains"], "quickLinkSplits"),
        "states": list_field(&payload["chains"], "state"),
        "odometersM": list_field(&payload["events"], "odometerM"),
    })
}

#[sqlx::test]
async fn arrival_order_does_not_change_stored_counters(pool: PgPool) {
    let app = TestApp::new(pool);
    let expected = json!({
        "sinceApplyM": [60_000, 40_000],
        "splits": [1, 0],
        "states": ["shelf", "shelf"],
        "odometersM": [205_000, 200_000, 200_000, 160_000, 160_000, 100_000, 100_000],
    });

    for seed in 0..8 {
        assert_eq!(log_shuffled_week(&app, seed).await, expected, "seed {seed}");
    }
}

#[sqlx::test]
async fn backdated_wax_counts_later_rides_and_shows_its_own_odometer(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    for (days_ago, distance_m) in [(4, 100_000), (2, 60_000), (1, 40_000)] {
        app.insert_strava_ride(bike, distance_m, get_time_days_ago(days_ago))
            .await;
    }

    let wax = json!({ "kind": "wax", "at": get_time_days_ago(3) });
    let payload = read_success(owner.post_event(bike, wax).await);

    assert_eq!(payload["chains"][0]["distanceSinceApplyM"], 100_000);
    assert_eq!(payload["events"][0]["odometerM"], 100_000);
}

#[sqlx::test]
async fn late_ride_counts_for_chain_fitted_at_its_start(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owner, bike) = app.create_owner_and_bike().await;
    let spare_id = owner.create_chain(bike, json!({})).await;
    let fit = json!({ "kind": "fit", "chainId": spare_id, "at": get_time_days_ago(2) });
    owner.log_event(bike, fit).await;

    app.insert_strava_ride(bike, 40_000, get_time_days_ago(1))
        .await;
    app.insert_strava_ride(bike, 60_000, get_time_days_ago(3))
        .await;

    let chains = &owner.sync_bike(bike).await["chains"];
    assert_eq!(
        list_field(chains, "distanceSinceApplyM"),
        json!([60_000, 40_000])
    );
}
