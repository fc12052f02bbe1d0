mod arrival_order;
mod chains;
mod initial_values;
mod recent_riding;
mod reminders;

use chrono::{DateTime, TimeDelta, TimeZone, Utc};
use uuid::Uuid;

use super::*;
use crate::domain::kinds::{ChainKind, ChainState, EventKind::*, ReminderType};

const KM: i64 = 1000;
const CHAIN_A: Uuid = Uuid::from_u128(0xa);
const CHAIN_B: Uuid = Uuid::from_u128(0xb);
const REMINDER: Uuid = Uuid::from_u128(0xc);

/// Day 1 is 1 March.
fn get_time(day: i64, hour: i64) -> DateTime<Utc> {
    let day_zero = Utc.with_ymd_and_hms(2026, 2, 28, 0, 0, 0).unwrap();
    day_zero + TimeDelta::days(day) + TimeDelta::hours(hour)
}

/// Chain A is fitted and chain B is on the shelf.
fn build_bike(kind: ChainKind) -> BikeRecords {
    let chains = [CHAIN_A, CHAIN_B].map(|id| ChainRecord {
        id,
        created_at: get_time(0, 0),
        is_initially_fitted: id == CHAIN_A,
        initial_kind: kind,
        initial_preset_id: None,
        initial_distance_since_apply_m: 0,
        initial_distance_since_degrease_m: 0,
        initial_degreased_at: None,
        initial_total_distance_m: 0,
        initial_quick_link_splits: 0,
    });
    BikeRecords {
        chains: chains.into(),
        ..BikeRecords::default()
    }
}

impl BikeRecords {
    /// Computes the counters at the end of day 30.
    fn compute_counters(&self) -> Counters {
        compute_counters(self, get_time(31, 0))
    }

    fn compute_chain(&self, chain_id: Uuid) -> ChainCounters {
        self.compute_counters().chains[&chain_id].clone()
    }

    fn compute_reminder(&self) -> ReminderCounters {
        self.compute_counters().reminders[&REMINDER]
    }

    fn add_ride(&mut self, distance_m: i64, start_at: DateTime<Utc>) -> &mut RideRecord {
        self.rides.push(RideRecord {
            start_at,
            distance_m,
            included_in_initial_values: false,
            is_total: false,
        });
        self.rides.last_mut().unwrap()
    }

    fn add_event(&mut self, kind: EventKind, at: DateTime<Utc>) -> &mut EventRecord {
        self.events.push(EventRecord {
            id: Uuid::from_u128(0x100 + self.events.len() as u128),
            kind,
            at,
            created_at: at,
            chain_id: None,
            reminder_id: (kind == Check).then_some(REMINDER),
            names_preset: false,
            preset_id: None,
            chain_kind: None,
            quick_link_split: false,
            distance_m: None,
            wear_percent: None,
        });
        self.events.last_mut().unwrap()
    }

    fn add_chain_event(
        &mut self,
        kind: EventKind,
        chain_id: Uuid,
        at: DateTime<Utc>,
    ) -> &mut EventRecord {
        let event = self.add_event(kind, at);
        event.chain_id = Some(chain_id);
        event
    }

    fn add_reminder(&mut self, reminder_type: ReminderType) -> &mut ReminderRecord {
        self.reminders.push(ReminderRecord {
            id: REMINDER,
            reminder_type,
            created_at: get_time(0, 0),
            initial_done_at: None,
            initial_offset_m: None,
        });
        self.reminders.last_mut().unwrap()
    }
}

impl EventRecord {
    fn set_preset(&mut self, preset_id: Uuid) {
        self.names_preset = true;
        self.chain_kind = (self.kind == SetPreset).then_some(ChainKind::Wax);
        self.preset_id = Some(preset_id);
    }
}
