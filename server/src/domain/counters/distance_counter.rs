use chrono::{DateTime, Utc};

use super::RideRecord;

/// A distance that starts at an initial value, grows with rides and can be reset.
#[derive(Debug)]
pub struct DistanceCounter {
    pub distance_m: i64,
    pub last_reset_at: Option<DateTime<Utc>>,
}

impl DistanceCounter {
    pub fn new(initial_distance_m: i64) -> Self {
        Self {
            distance_m: initial_distance_m,
            last_reset_at: None,
        }
    }

    /// A ride that the initial value already holds counts only once a reset has discarded it.
    pub fn counts_ride(&self, ride: &RideRecord) -> bool {
        !ride.included_in_initial_values || self.last_reset_at.is_some()
    }

    pub fn add_ride(&mut self, ride: &RideRecord) {
        if self.counts_ride(ride) {
            self.distance_m += ride.distance_m;
        }
    }

    pub fn reset(&mut self, at: DateTime<Utc>) {
        self.distance_m = 0;
        self.last_reset_at = Some(at);
    }
}
