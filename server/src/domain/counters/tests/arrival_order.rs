use proptest::{collection::vec, prelude::*, sample::select, test_runner::RngSeed};

use super::*;

const EVENT_KINDS: &[EventKind] = &[
    Wax,
    Oil,
    Degrease,
    Check,
    Ride,
    Fit,
    Shelve,
    Retire,
    ReplaceQuickLink,
    MeasureWear,
    SetPreset,
    ChangeKind,
];

/// Few distinct times, so that ties are common.
fn generate_time() -> impl Strategy<Value = DateTime<Utc>> {
    (1..8i64).prop_map(|day| get_time(day, 12))
}

fn generate_bike() -> impl Strategy<Value = BikeRecords> {
    let rides = vec((0..5i64, generate_time()), 0..20);
    let chain_id = select(&[CHAIN_A, CHAIN_B]);
    let events = vec(
        (select(EVENT_KINDS), chain_id, generate_time(), 1..5u8),
        0..30,
    );
    (rides, events).prop_map(|(rides, events)| {
        let mut bike = build_bike(ChainKind::Oil);
        bike.add_reminder(ReminderType::Tires);
        for (distance_km, start_at) in rides {
            bike.add_ride(distance_km * KM, start_at);
        }
        for (kind, chain_id, at, value) in events {
            add_generated_event(&mut bike, kind, chain_id, at, value);
        }
        bike
    })
}

/// Derives the fields that `kind` takes from `value`.
fn add_generated_event(
    bike: &mut BikeRecords,
    kind: EventKind,
    chain_id: Uuid,
    at: DateTime<Utc>,
    value: u8,
) {
    let event = bike.add_event(kind, at);
    event.chain_id = (!matches!(kind, Ride | Check)).then_some(chain_id);
    event.quick_link_split = matches!(kind, Wax | Oil) && value > 2;
    match kind {
        Ride => event.distance_m = Some(i64::from(value) * KM),
        Wax | Oil | SetPreset => event.set_preset(Uuid::from_u128(value.into())),
        MeasureWear => event.wear_percent = Some(f64::from(value) / 10.0),
        ChangeKind if value > 2 => event.chain_kind = Some(ChainKind::Oil),
        ChangeKind => event.chain_kind = Some(ChainKind::Wax),
        _ => {}
    }
}

fn generate_shuffled_pair() -> impl Strategy<Value = (BikeRecords, BikeRecords)> {
    generate_bike().prop_flat_map(|bike| {
        let rides = Just(bike.rides.clone()).prop_shuffle();
        let events = Just(bike.events.clone()).prop_shuffle();
        (rides, events).prop_map(move |(rides, events)| {
            let shuffled = BikeRecords {
                rides,
                events,
                ..bike.clone()
            };
            (bike.clone(), shuffled)
        })
    })
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::with_cases(500)
    })]

    #[test]
    fn arrival_order_does_not_change_counters((bike, shuffled) in generate_shuffled_pair()) {
        prop_assert_eq!(bike.compute_counters(), shuffled.compute_counters());
    }

    #[test]
    fn chain_totals_sum_to_odometer_while_chain_is_fitted(mut bike in generate_bike()) {
        bike.events.retain(|event| !matches!(event.kind, Shelve | Retire));

        let counters = bike.compute_counters();

        let total_m: i64 = counters.chains.values().map(|chain| chain.total_distance_m).sum();
        prop_assert_eq!(total_m, counters.odometer_m);
    }
}
