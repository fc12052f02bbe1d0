use super::*;

fn build_bike_ridden_30_km_daily() -> BikeRecords {
    let mut bike = build_bike(ChainKind::Wax);
    for day in 1..=30 {
        bike.add_ride(30 * KM, get_time(day, 8));
    }
    bike
}

#[test]
fn rate_moves_to_newly_fitted_chain() {
    let mut bike = build_bike_ridden_30_km_daily();
    bike.add_chain_event(Fit, CHAIN_B, get_time(30, 20));

    assert_eq!(bike.compute_chain(CHAIN_A).rate_m_per_day, 0.0);
    assert_eq!(bike.compute_chain(CHAIN_B).rate_m_per_day, 30_000.0);
}

#[test]
fn rate_falls_without_new_rides() {
    let counters = compute_counters(&build_bike_ridden_30_km_daily(), get_time(45, 0));

    assert_eq!(counters.chains[&CHAIN_A].rate_m_per_day, 15_000.0);
}

#[test]
fn rides_without_fitted_chain_count_only_for_bike_rate() {
    let mut bike = build_bike_ridden_30_km_daily();
    bike.add_chain_event(Shelve, CHAIN_A, get_time(16, 20));
    bike.add_chain_event(Fit, CHAIN_A, get_time(30, 20));

    assert_eq!(bike.compute_chain(CHAIN_A).rate_m_per_day, 15_000.0);
    assert_eq!(bike.compute_counters().rate_m_per_day, 30_000.0);
}

#[test]
fn max_daily_distance_sums_one_day_and_rounds_up() {
    let mut bike = build_bike_ridden_30_km_daily();
    bike.add_ride(11 * KM, get_time(21, 17));

    assert_eq!(bike.compute_counters().max_recent_daily_distance_m, 45 * KM);
}

#[test]
fn max_daily_distance_covers_last_10_riding_days() {
    let mut bike = build_bike_ridden_30_km_daily();
    bike.add_ride(200 * KM, get_time(20, 17));

    assert_eq!(bike.compute_counters().max_recent_daily_distance_m, 30 * KM);
}
