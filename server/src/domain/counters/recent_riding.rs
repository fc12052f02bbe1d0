use chrono::{DateTime, NaiveDate, TimeDelta, Utc};

use super::RideRecord;

const RATE_WINDOW_DAYS: i64 = 28;
const RECENT_RIDING_DAY_COUNT: usize = 10;
/// Rounding keeps the length of an individual ride from helpers.
const DAILY_DISTANCE_STEP_M: i64 = 5_000;

/// Collects the figures that forecasts use. Rides must be added in date order.
pub struct RecentRiding {
    window_start: DateTime<Utc>,
    bike_distance_m: i64,
    fitted_distance_m: i64,
    /// One entry per UTC day with a ride, oldest first.
    daily_distances_m: Vec<(NaiveDate, i64)>,
}

impl RecentRiding {
    pub fn new(now: DateTime<Utc>) -> Self {
        Self {
            window_start: now - TimeDelta::days(RATE_WINDOW_DAYS),
            bike_distance_m: 0,
            fitted_distance_m: 0,
            daily_distances_m: Vec::new(),
        }
    }

    pub fn add_ride(&mut self, ride: &RideRecord, has_fitted_chain: bool) {
        if ride.is_total || ride.distance_m == 0 {
            return;
        }
        if ride.start_at >= self.window_start {
            self.bike_distance_m += ride.distance_m;
            if has_fitted_chain {
                self.fitted_distance_m += ride.distance_m;
            }
        }
        let date = ride.start_at.date_naive();
        match self.daily_distances_m.last_mut() {
            Some((last_date, distance_m)) if *last_date == date => *distance_m += ride.distance_m,
            _ => self.daily_distances_m.push((date, ride.distance_m)),
        }
    }

    pub fn get_bike_rate(&self) -> f64 {
        self.bike_distance_m as f64 / RATE_WINDOW_DAYS as f64
    }

    pub fn get_fitted_chain_rate(&self) -> f64 {
        self.fitted_distance_m as f64 / RATE_WINDOW_DAYS as f64
    }

    pub fn get_max_daily_distance(&self) -> i64 {
        let recent_days = self
            .daily_distances_m
            .iter()
            .rev()
            .take(RECENT_RIDING_DAY_COUNT);
        let max_m = recent_days
            .map(|(_, distance_m)| *distance_m)
            .max()
            .unwrap_or(0);
        (max_m + DAILY_DISTANCE_STEP_M - 1) / DAILY_DISTANCE_STEP_M * DAILY_DISTANCE_STEP_M
    }
}
