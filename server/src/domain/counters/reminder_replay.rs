use chrono::{DateTime, Utc};

use super::{
    PrevCounters, ReminderCounters, ReminderRecord, RideRecord, chain_replay::ChainReplay,
    distance_counter::DistanceCounter,
};
use crate::domain::kinds::{ChainKind, ReminderType};

/// One reminder's state while its bike's records are replayed in date order.
pub struct ReminderReplay<'a> {
    reminder: &'a ReminderRecord,
    last_done_at: DateTime<Utc>,
    since_done: DistanceCounter,
}

impl<'a> ReminderReplay<'a> {
    pub fn new(reminder: &'a ReminderRecord) -> Self {
        let last_done_at = reminder.initial_done_at.unwrap_or(reminder.created_at);
        let since_done = match reminder.initial_offset_m {
            Some(offset_m) => DistanceCounter::new(offset_m),
            None => DistanceCounter {
                distance_m: 0,
                last_reset_at: Some(last_done_at),
            },
        };
        Self {
            reminder,
            last_done_at,
            since_done,
        }
    }

    pub fn add_ride(&mut self, ride: &RideRecord) {
        if ride.start_at >= self.last_done_at {
            self.since_done.add_ride(ride);
        }
    }

    /// Returns the reminder's values from before the check. A check dated at or before the
    /// "last done" date that the owner entered is history only.
    pub fn apply_check(&mut self, at: DateTime<Utc>) -> PrevCounters {
        if self
            .reminder
            .initial_done_at
            .is_some_and(|done_at| at <= done_at)
        {
            return PrevCounters::default();
        }
        let prev_counters = PrevCounters {
            distance_since_done_m: Some(self.get_distance_since_done()),
            last_reset_at: Some(self.last_done_at),
            ..PrevCounters::default()
        };
        self.last_done_at = at;
        self.since_done.reset(at);
        prev_counters
    }

    pub fn to_counters(
        &self,
        odometer_m: i64,
        fitted_chain: Option<&ChainReplay>,
    ) -> ReminderCounters {
        let is_degrease = self.reminder.reminder_type == ReminderType::Degrease;
        let oiled_chain = fitted_chain.filter(|chain| chain.kind == ChainKind::Oil);
        let (last_done_at, distance_since_done_m) = match (is_degrease, oiled_chain) {
            (false, _) => (self.last_done_at, self.get_distance_since_done()),
            (true, Some(chain)) => (chain.get_degrease_date(), chain.get_degrease_distance()),
            (true, None) => (self.last_done_at, 0),
        };
        ReminderCounters {
            last_done_at,
            last_done_odometer_m: (odometer_m - distance_since_done_m).max(0),
            distance_since_done_m,
            is_paused: is_degrease && oiled_chain.is_none(),
        }
    }

    /// A negative offset can exceed the rides once some of them are removed.
    fn get_distance_since_done(&self) -> i64 {
        self.since_done.distance_m.max(0)
    }
}
