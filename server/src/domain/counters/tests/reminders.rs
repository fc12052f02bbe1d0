use super::*;

#[test]
fn backdated_check_counts_from_its_own_odometer() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.initial_odometer_m = 4000 * KM;
    bike.add_reminder(ReminderType::BrakePads);
    bike.add_ride(400 * KM, get_time(10, 8));
    bike.add_event(Check, get_time(1, 20)).created_at = get_time(20, 9);

    let expected = ReminderCounters {
        last_done_at: get_time(1, 20),
        last_done_odometer_m: 4000 * KM,
        distance_since_done_m: 400 * KM,
        is_paused: false,
    };
    assert_eq!(bike.compute_reminder(), expected);
}

#[test]
fn reminder_counts_rides_without_fitted_chain() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_reminder(ReminderType::Tires);
    bike.add_chain_event(Shelve, CHAIN_A, get_time(1, 20));
    bike.add_ride(50 * KM, get_time(2, 8));

    assert_eq!(bike.compute_reminder().distance_since_done_m, 50 * KM);
}

#[test]
fn check_before_entered_date_changes_nothing() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_reminder(ReminderType::Tires).initial_done_at = Some(get_time(10, 20));
    bike.add_ride(50 * KM, get_time(7, 8));
    let expected = bike.compute_reminder();

    bike.add_event(Check, get_time(5, 20));

    assert_eq!(bike.compute_reminder(), expected);
}

#[test]
fn check_discards_entered_distance() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_reminder(ReminderType::Tires).initial_offset_m = Some(900 * KM);
    bike.add_event(Check, get_time(5, 20));

    assert_eq!(bike.compute_reminder().distance_since_done_m, 0);
}

#[test]
fn distance_since_done_is_never_negative() {
    let mut bike = build_bike(ChainKind::Wax);
    bike.add_reminder(ReminderType::Tires).initial_offset_m = Some(-40 * KM);

    assert_eq!(bike.compute_reminder().distance_since_done_m, 0);
}
