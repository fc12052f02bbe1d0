use std::collections::HashMap;

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    ChainCounters, ChainRecord, EventRecord, PrevCounters, RideRecord, WearMeasurement,
    distance_counter::DistanceCounter,
};
use crate::domain::kinds::{ChainKind, ChainState, EventKind};

/// One chain's state while its bike's records are replayed in date order.
pub struct ChainReplay {
    pub kind: ChainKind,
    pub rides_since_apply: Vec<RideRecord>,
    created_at: DateTime<Utc>,
    initial_degreased_at: Option<DateTime<Utc>>,
    since_apply: DistanceCounter,
    since_degrease: DistanceCounter,
    total: DistanceCounter,
    preset_id: Option<Uuid>,
    quick_link_splits: i32,
    /// The distance before each wax, and before each oil.
    application_gaps_m: HashMap<ChainKind, Vec<i64>>,
    latest_wear: Option<WearMeasurement>,
    is_retired: bool,
    has_history: bool,
}

impl ChainReplay {
    pub fn new(chain: &ChainRecord) -> Self {
        Self {
            kind: chain.initial_kind,
            created_at: chain.created_at,
            initial_degreased_at: chain.initial_degreased_at,
            since_degrease: DistanceCounter::new(chain.initial_distance_since_degrease_m),
            rides_since_apply: Vec::new(),
            since_apply: DistanceCounter::new(chain.initial_distance_since_apply_m),
            total: DistanceCounter::new(chain.initial_total_distance_m),
            preset_id: chain.initial_preset_id,
            quick_link_splits: chain.initial_quick_link_splits,
            application_gaps_m: HashMap::new(),
            latest_wear: None,
            is_retired: false,
            has_history: false,
        }
    }

    pub fn add_ride(&mut self, ride: &RideRecord) {
        if self.since_apply.counts_ride(ride) {
            self.rides_since_apply.push(*ride);
        }
        self.since_apply.add_ride(ride);
        if self
            .find_degrease_date()
            .is_none_or(|at| ride.start_at >= at)
        {
            self.since_degrease.add_ride(ride);
        }
        self.total.add_ride(ride);
        self.has_history = true;
    }

    /// Returns the chain's values from before the event.
    pub fn apply_event(&mut self, event: &EventRecord) -> PrevCounters {
        let prev_counters = self.get_prev_counters(event.kind);
        match event.kind {
            EventKind::Wax => self.apply_lubricant(ChainKind::Wax, event),
            EventKind::Oil => self.apply_lubricant(ChainKind::Oil, event),
            EventKind::Degrease => self.since_degrease.reset(event.at),
            EventKind::ReplaceQuickLink => self.quick_link_splits = 0,
            EventKind::MeasureWear => self.record_wear(event),
            EventKind::SetPreset => self.assign_preset(event),
            EventKind::ChangeKind => self.change_kind(event),
            EventKind::Retire => self.is_retired = true,
            EventKind::Fit => self.is_retired = false,
            _ => {}
        }
        if !matches!(event.kind, EventKind::SetPreset | EventKind::ChangeKind) {
            self.has_history = true;
        }
        prev_counters
    }

    pub fn to_counters(&self, is_fitted: bool, fitted_rate_m_per_day: f64) -> ChainCounters {
        let state = match (is_fitted, self.is_retired) {
            (true, _) => ChainState::Fitted,
            (false, true) => ChainState::Retired,
            (false, false) => ChainState::Shelf,
        };
        let gaps_m = self.application_gaps_m.get(&self.kind);
        ChainCounters {
            kind: self.kind,
            state,
            preset_id: self.preset_id,
            distance_since_apply_m: self.since_apply.distance_m,
            distance_since_degrease_m: self.get_degrease_distance(),
            total_distance_m: self.total.distance_m,
            quick_link_splits: self.quick_link_splits,
            rate_m_per_day: if is_fitted {
                fitted_rate_m_per_day
            } else {
                0.0
            },
            last_applied_at: self.since_apply.last_reset_at,
            last_degreased_at: self.since_degrease.last_reset_at,
            application_count: gaps_m.map_or(0, |gaps_m| gaps_m.len() as i32),
            average_application_gap_m: gaps_m.and_then(|gaps_m| compute_average_gap(gaps_m)),
            latest_wear: self.latest_wear,
            has_history: self.has_history,
        }
    }

    fn get_prev_counters(&self, event_kind: EventKind) -> PrevCounters {
        PrevCounters {
            distance_since_apply_m: Some(self.since_apply.distance_m),
            distance_since_degrease_m: Some(self.get_degrease_distance()),
            quick_link_splits: Some(self.quick_link_splits),
            last_reset_at: match event_kind {
                EventKind::Wax | EventKind::Oil => self.since_apply.last_reset_at,
                EventKind::Degrease => self.since_degrease.last_reset_at,
                _ => None,
            },
            ..PrevCounters::default()
        }
    }

    pub fn get_degrease_date(&self) -> DateTime<Utc> {
        self.find_degrease_date().unwrap_or(self.created_at)
    }

    fn find_degrease_date(&self) -> Option<DateTime<Utc>> {
        self.since_degrease
            .last_reset_at
            .or(self.initial_degreased_at)
    }

    /// A corrected initial value can be negative, and exceed the rides once some are removed.
    pub fn get_degrease_distance(&self) -> i64 {
        match self.kind {
            ChainKind::Oil => self.since_degrease.distance_m.max(0),
            ChainKind::Wax => 0,
        }
    }

    fn apply_lubricant(&mut self, kind: ChainKind, event: &EventRecord) {
        let gaps_m = self.application_gaps_m.entry(kind).or_default();
        gaps_m.push(self.since_apply.distance_m);
        self.since_apply.reset(event.at);
        self.rides_since_apply.clear();
        self.quick_link_splits += i32::from(event.quick_link_split);
        if event.names_preset && kind == self.kind {
            self.preset_id = event.preset_id;
        }
    }

    /// The kinds differ once the `change_kind` before the assignment has been removed.
    fn assign_preset(&mut self, event: &EventRecord) {
        if event.chain_kind == Some(self.kind) {
            self.preset_id = event.preset_id;
        }
    }

    fn record_wear(&mut self, event: &EventRecord) {
        self.latest_wear = event.wear_percent.map(|wear_percent| WearMeasurement {
            wear_percent,
            at: event.at,
            total_distance_m: self.total.distance_m,
        });
    }

    fn change_kind(&mut self, event: &EventRecord) {
        let Some(kind) = event.chain_kind else { return };
        self.kind = kind;
        self.preset_id = None;
        if kind == ChainKind::Oil {
            self.since_degrease.reset(event.at);
        }
    }
}

/// Skips gaps of 0: an application with nothing ridden before it ends no cycle.
fn compute_average_gap(gaps_m: &[i64]) -> Option<i64> {
    let cycle_count = gaps_m.iter().filter(|gap_m| **gap_m > 0).count();
    gaps_m.iter().sum::<i64>().checked_div(cycle_count as i64)
}
