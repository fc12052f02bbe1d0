//! Derives every counter of a bike by replaying its rides and events in date order, so the result
//! does not depend on the order in which they arrived.

mod chain_replay;
mod distance_counter;
mod recent_riding;
mod records;
mod reminder_replay;
mod results;
#[cfg(test)]
mod tests;

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use uuid::Uuid;

use super::kinds::EventKind;
use chain_replay::ChainReplay;
use recent_riding::RecentRiding;
pub use records::*;
use reminder_replay::ReminderReplay;
pub use results::*;

pub fn compute_counters(records: &BikeRecords, now: DateTime<Utc>) -> Counters {
    let mut replay = BikeReplay::new(records, now);
    let mut rides = records
        .rides
        .iter()
        .sorted_by_key(|ride| (ride.start_at, ride.distance_m))
        .peekable();
    for event in records
        .events
        .iter()
        .sorted_by_key(|event| event.get_sort_key())
    {
        while let Some(ride) = rides.next_if(|ride| ride.start_at < event.at) {
            replay.add_ride(ride);
        }
        replay.apply_event(event);
    }
    for ride in rides {
        replay.add_ride(ride);
    }
    replay.into_counters()
}

/// The chains as they were at `instant`, after any event dated exactly then.
pub fn compute_chains_at(
    records: &BikeRecords,
    instant: DateTime<Utc>,
) -> HashMap<Uuid, ChainCounters> {
    let mut past_records = records.clone();
    past_records.rides.retain(|ride| ride.start_at <= instant);
    past_records.events.retain(|event| event.at <= instant);
    compute_counters(&past_records, instant).chains
}

struct BikeReplay<'a> {
    odometer_m: i64,
    fitted_chain_id: Option<Uuid>,
    last_distance_entry_at: Option<DateTime<Utc>>,
    recent_riding: RecentRiding,
    chains: HashMap<Uuid, ChainReplay>,
    reminders: HashMap<Uuid, ReminderReplay<'a>>,
    events: HashMap<Uuid, EventCounters>,
}

impl<'a> BikeReplay<'a> {
    fn new(records: &'a BikeRecords, now: DateTime<Utc>) -> Self {
        let BikeRecords {
            initial_odometer_m,
            chains,
            reminders,
            rides,
            events,
        } = records;
        // The replay starts before the rides that the initial odometer holds, so that an event
        // dated among them gets the odometer of its own date.
        let included_rides = rides.iter().filter(|ride| ride.included_in_initial_values);
        let included_distance_m: i64 = included_rides.map(|ride| ride.distance_m).sum();
        Self {
            odometer_m: initial_odometer_m - included_distance_m,
            fitted_chain_id: chains
                .iter()
                .find(|chain| chain.is_initially_fitted)
                .map(|chain| chain.id),
            last_distance_entry_at: None,
            recent_riding: RecentRiding::new(now),
            chains: chains
                .iter()
                .map(|chain| (chain.id, ChainReplay::new(chain)))
                .collect(),
            reminders: reminders
                .iter()
                .map(|reminder| (reminder.id, ReminderReplay::new(reminder)))
                .collect(),
            events: HashMap::with_capacity(events.len()),
        }
    }

    fn add_ride(&mut self, ride: &RideRecord) {
        self.odometer_m += ride.distance_m;
        self.recent_riding
            .add_ride(ride, self.fitted_chain_id.is_some());
        if let Some(chain) = self.fitted_chain_id.and_then(|id| self.chains.get_mut(&id)) {
            chain.add_ride(ride);
        }
        for reminder in self.reminders.values_mut() {
            reminder.add_ride(ride);
        }
    }

    fn apply_event(&mut self, event: &EventRecord) {
        let mut prev_counters = PrevCounters::default();
        if let Some(ride) = event.to_ride() {
            self.add_ride(&ride);
            self.last_distance_entry_at = Some(event.at);
        } else if let Some(chain) = event.chain_id.and_then(|id| self.chains.get_mut(&id)) {
            prev_counters = chain.apply_event(event);
        } else if let Some(reminder) = event.reminder_id.and_then(|id| self.reminders.get_mut(&id))
        {
            prev_counters = reminder.apply_check(event.at);
        }
        prev_counters.fitted_chain_id = self.fitted_chain_id;
        self.events.insert(
            event.id,
            EventCounters {
                odometer_m: self.odometer_m.max(0),
                prev_counters,
            },
        );

        match event.kind {
            EventKind::Fit => self.fitted_chain_id = event.chain_id,
            EventKind::Shelve | EventKind::Retire if self.fitted_chain_id == event.chain_id => {
                self.fitted_chain_id = None;
            }
            _ => {}
        }
    }

    fn into_counters(self) -> Counters {
        let fitted_chain = self.fitted_chain_id.and_then(|id| self.chains.get(&id));
        let fitted_rate = self.recent_riding.get_fitted_chain_rate();
        let chains = self.chains.iter().map(|(&id, chain)| {
            (
                id,
                chain.to_counters(self.fitted_chain_id == Some(id), fitted_rate),
            )
        });
        let reminders = self
            .reminders
            .iter()
            .map(|(&id, reminder)| (id, reminder.to_counters(self.odometer_m, fitted_chain)));
        Counters {
            odometer_m: self.odometer_m,
            rate_m_per_day: self.recent_riding.get_bike_rate(),
            max_recent_daily_distance_m: self.recent_riding.get_max_daily_distance(),
            last_distance_entry_at: self.last_distance_entry_at,
            chains: chains.collect(),
            reminders: reminders.collect(),
            events: self.events,
            rides_since_apply: self
                .chains
                .into_iter()
                .map(|(id, chain)| (id, chain.rides_since_apply))
                .collect(),
        }
    }
}
