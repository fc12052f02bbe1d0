//! The input of `compute_counters`: everything recorded about one bike, in any order.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::domain::kinds::{ChainKind, EventKind, ReminderType};

#[derive(Debug, Clone, Default)]
pub struct BikeRecords {
    pub initial_odometer_m: i64,
    pub chains: Vec<ChainRecord>,
    pub reminders: Vec<ReminderRecord>,
    /// Rides from Strava. Typed distances are `ride` events.
    pub rides: Vec<RideRecord>,
    /// Events that have not been removed.
    pub events: Vec<EventRecord>,
}

#[derive(Debug, Clone)]
pub struct ChainRecord {
    pub id: Uuid,
    pub created_at: DateTime<Utc>,
    pub is_initially_fitted: bool,
    pub initial_kind: ChainKind,
    pub initial_preset_id: Option<Uuid>,
    pub initial_distance_since_apply_m: i64,
    pub initial_distance_since_degrease_m: i64,
    pub initial_degreased_at: Option<DateTime<Utc>>,
    pub initial_total_distance_m: i64,
    pub initial_quick_link_splits: i32,
}

#[derive(Debug, Clone)]
pub struct ReminderRecord {
    pub id: Uuid,
    pub reminder_type: ReminderType,
    pub created_at: DateTime<Utc>,
    /// The "last done" date that the owner entered.
    pub initial_done_at: Option<DateTime<Utc>>,
    /// The distance since "last done" that the owner entered, less the rides stored at that time.
    pub initial_offset_m: Option<i64>,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct RideRecord {
    pub start_at: DateTime<Utc>,
    pub distance_m: i64,
    /// The ride predates the import, so the initial values already hold its distance.
    pub included_in_initial_values: bool,
    /// The sum of several rides, which says nothing about the length of a riding day.
    pub is_total: bool,
}

#[derive(Debug, Clone)]
pub struct EventRecord {
    pub id: Uuid,
    pub kind: EventKind,
    pub at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    pub chain_id: Option<Uuid>,
    pub reminder_id: Option<Uuid>,
    /// True even when the named preset has been deleted and `preset_id` is therefore `None`.
    pub names_preset: bool,
    pub preset_id: Option<Uuid>,
    pub chain_kind: Option<ChainKind>,
    pub quick_link_split: bool,
    pub distance_m: Option<i64>,
    pub wear_percent: Option<f64>,
}

impl EventRecord {
    /// Orders by time, then by entry time. On a full tie a ride follows the service, because a
    /// counter holds the rides that started at or after its reset.
    pub fn get_sort_key(&self) -> impl Ord + use<> {
        (
            self.at,
            self.created_at,
            self.kind == EventKind::Ride,
            self.id,
        )
    }

    pub fn to_ride(&self) -> Option<RideRecord> {
        self.distance_m.map(|distance_m| RideRecord {
            start_at: self.at,
            distance_m,
            included_in_initial_values: false,
            is_total: false,
        })
    }
}
