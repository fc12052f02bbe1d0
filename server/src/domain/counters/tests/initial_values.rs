use super::*;

/// A 4,000 km bike with 120 km since wax, imported with 200 km rides on days 11, 12 and 13.
fn build_imported_bike() -> BikeRecords {
    let mut bike = build_bike(ChainKind::Wax);
    bike.initial_odometer_m = 4000 * KM;
    bike.chains[0].initial_distance_since_apply_m = 120 * KM;
    for day in 11..=13 {
        bike.add_ride(200 * KM, get_time(day, 8))
            .included_in_initial_values = true;
    }
    bike
}

#[test]
fn included_rides_add_nothing_to_initial_values() {
    let mut bike = build_imported_bike();
    bike.add_ride(30 * KM, get_time(20, 8));

    assert_eq!(bike.compute_counters().odometer_m, 4030 * KM);
    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 150 * KM);
}

#[test]
fn included_rides_count_for_rate() {
    let chain = build_imported_bike().compute_chain(CHAIN_A);

    assert_eq!(chain.rate_m_per_day, 600_000.0 / 28.0);
}

#[test]
fn included_rides_count_after_backdated_wax() {
    let mut bike = build_imported_bike();
    let wax_id = bike.add_chain_event(Wax, CHAIN_A, get_time(12, 20)).id;

    assert_eq!(bike.compute_chain(CHAIN_A).distance_since_apply_m, 200 * KM);
    assert_eq!(
        bike.compute_counters().events[&wax_id].odometer_m,
        3800 * KM
    );
}

#[test]
fn included_rides_count_after_reminder_date() {
    let mut bike = build_imported_bike();
    bike.add_reminder(ReminderType::Tires).initial_done_at = Some(get_time(11, 20));

    assert_eq!(bike.compute_reminder().distance_since_done_m, 400 * KM);
}

#[test]
fn included_rides_add_nothing_to_entered_reminder_distance() {
    let mut bike = build_imported_bike();
    let reminder = bike.add_reminder(ReminderType::Tires);
    reminder.initial_done_at = Some(get_time(-60, 20));
    reminder.initial_offset_m = Some(900 * KM);

    assert_eq!(bike.compute_reminder().distance_since_done_m, 900 * KM);
}
