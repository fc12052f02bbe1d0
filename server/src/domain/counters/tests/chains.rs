use super::*;

const PRESET_1: Uuid = Uuid::from_u128(1);
const PRESET_2: Uuid = Uuid::from_u128(2);

#[test]
fn wax_between_two_rides_counts_only_later_ride() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_chain_event(Wax, CHAIN_A, get_time(1, 12));
    bike.add_ride(50 * KM, get_time(1, 8));
    bike.add_ride(30 * KM, get_time(1, 17));

    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 30 * KM);
}

#[test]
fn ride_starting_at_reset_time_counts_after_reset() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_ride(50 * KM, get_time(1, 12));
    bike.add_event(Ride, get_time(1, 12)).distance_m = Some(5 * KM);
    bike.add_chain_event(Wax, CHAIN_A, get_time(1, 12));

    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 55 * KM);
}

#[test]
fn events_with_equal_time_apply_in_entry_order() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_chain_event(Wax, CHAIN_A, get_time(1, 12))
        .created_at = get_time(1, 14);
    bike.add_event(Ride, get_time(1, 12)).distance_m = Some(5 * KM);

    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 0);
}

#[test]
fn rotation_counts_each_ride_on_fitted_chain() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_ride(250 * KM, get_time(1, 8));
    bike.add_chain_event(Fit, CHAIN_B, get_time(1, 20));
    bike.add_ride(280 * KM, get_time(2, 8));
    bike.add_chain_event(Fit, CHAIN_A, get_time(2, 20));
    bike.add_ride(40 * KM, get_time(3, 8));

    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 290 * KM);
    assert_eq!(bike.compute_chain(CHAIN_B).distance_since_apply_m, 280 * KM);
    assert_eq!(bike.compute_counters().odometer_m, 570 * KM);
}

#[test]
fn ride_without_fitted_chain_adds_only_to_odometer() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_ride(210 * KM, get_time(1, 8));
    bike.add_chain_event(Shelve, CHAIN_A, get_time(1, 20));
    bike.add_ride(50 * KM, get_time(2, 8));

    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 210 * KM);
    assert_eq!(bike.compute_counters().odometer_m, 260 * KM);
}

#[test]
fn shelve_and_retire_unfit_only_their_own_chain() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_chain_event(Shelve, CHAIN_B, get_time(1, 8));
    bike.add_chain_event(Retire, CHAIN_B, get_time(2, 8));

    assert_eq!(bike.compute_chain(CHAIN_A).state, ChainState::Fitted);
    assert_eq!(bike.compute_chain(CHAIN_B).state, ChainState::Retired);
}

#[test]
fn total_distance_never_resets() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_ride(280 * KM, get_time(1, 8));
    bike.add_chain_event(Wax, CHAIN_A, get_time(1, 20));
    bike.add_ride(290 * KM, get_time(2, 8));
    bike.add_chain_event(Wax, CHAIN_A, get_time(2, 20));
    bike.add_ride(50 * KM, get_time(3, 8));

    let chain = bike.compute_chain(CHAIN_A);
    assert_eq!(chain.distance_since_apply_m, 50 * KM);
    assert_eq!(chain.total_distance_m, 620 * KM);
}

#[test]
fn average_gap_skips_applications_without_distance() {
    let mut bike = build_bike(ChainKind::Wax);
    for (day, distance_m) in [(1, 0), (2, 280 * KM), (3, 290 * KM)] {
        bike.add_ride(distance_m, get_time(day, 8));
        bike.add_chain_event(Wax, CHAIN_A, get_time(day, 20));
    }

    let chain = bike.compute_chain(CHAIN_A);
    assert_eq!(chain.application_count, 3);
    assert_eq!(chain.average_application_gap_m, Some(285 * KM));
}

#[test]
fn applications_of_previous_kind_are_not_counted() {
    let mut bike = build_bike(ChainKind::Oil);
    bike.add_ride(150 * KM, get_time(1, 8));
    bike.add_chain_event(Oil, CHAIN_A, get_time(1, 20));
    bike.add_chain_event(ChangeKind, CHAIN_A, get_time(2, 20))
        .chain_kind = Some(ChainKind::Wax);
    bike.add_ride(290 * KM, get_time(3, 8));
    bike.add_chain_event(Wax, CHAIN_A, get_time(3, 20));

    let chain = bike.compute_chain(CHAIN_A);
    assert_eq!(chain.application_count, 1);
    assert_eq!(chain.average_application_gap_m, Some(290 * KM));
}

#[test]
fn oil_and_degrease_reset_separate_counters() {
    let mut bike = build_bike(ChainKind::Oil);
    bike.add_ride(100 * KM, get_time(1, 8));
    bike.add_chain_event(Degrease, CHAIN_A, get_time(1, 20));
    bike.add_ride(60 * KM, get_time(2, 8));
    let oil_id = bike.add_chain_event(Oil, CHAIN_A, get_time(2, 20)).id;

    let counters = bike.compute_counters();
    assert_eq!(counters.chains[&CHAIN_A].distance_since_degrease_m, 60 * KM);
    let before_oil = counters.events[&oil_id].prev_counters;
    assert_eq!(before_oil.distance_since_apply_m, Some(160 * KM));
}

#[test]
fn degrease_counter_starts_when_chain_becomes_oiled() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_ride(100 * KM, get_time(1, 8));
    bike.add_chain_event(ChangeKind, CHAIN_A, get_time(1, 20))
        .chain_kind = Some(ChainKind::Oil);
    bike.add_ride(60 * KM, get_time(2, 8));

    assert_eq!(
        bike.compute_chain(CHAIN_A).distance_since_degrease_m,
        60 * KM
    );
}

#[test]
fn new_quick_link_resets_split_count() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.chains[0].initial_quick_link_splits = 5;
    bike.add_chain_event(ReplaceQuickLink, CHAIN_A, get_time(1, 20));
    bike.add_chain_event(Wax, CHAIN_A, get_time(2, 20))
        .quick_link_split = true;

    assert_eq!(bike.compute_chain(CHAIN_A).quick_link_splits, 1);
}

#[test]
fn backdated_application_keeps_newer_preset() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_chain_event(SetPreset, CHAIN_A, get_time(5, 20))
        .set_preset(PRESET_1);
    bike.add_chain_event(Wax, CHAIN_A, get_time(2, 20))
        .set_preset(PRESET_2);

    assert_eq!(bike.compute_chain(CHAIN_A).preset_id, Some(PRESET_1));
}

#[test]
fn application_without_preset_keeps_current_preset() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.chains[0].initial_preset_id = Some(PRESET_1);
    bike.add_chain_event(Wax, CHAIN_A, get_time(2, 20));

    assert_eq!(bike.compute_chain(CHAIN_A).preset_id, Some(PRESET_1));
}

#[test]
fn latest_wear_is_latest_dated_measurement() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_ride(900 * KM, get_time(3, 8));
    bike.add_chain_event(MeasureWear, CHAIN_A, get_time(5, 20))
        .wear_percent = Some(0.4);
    bike.add_chain_event(MeasureWear, CHAIN_A, get_time(2, 20))
        .wear_percent = Some(0.1);

    let expected = WearMeasurement {
        wear_percent: 0.4,
        at: get_time(5, 20),
        total_distance_m: 900 * KM,
    };
    assert_eq!(bike.compute_chain(CHAIN_A).latest_wear, Some(expected));
}
