//! The output of `compute_counters`.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::RideRecord;
use crate::domain::kinds::{ChainKind, ChainState};

#[derive(Debug, PartialEq)]
pub struct Counters {
    pub odometer_m: i64,
    /// The bike's daily distance over the last 28 days, with or without a chain fitted.
    pub rate_m_per_day: f64,
    pub max_recent_daily_distance_m: i64,
    pub last_distance_entry_at: Option<DateTime<Utc>>,
    pub chains: HashMap<Uuid, ChainCounters>,
    pub reminders: HashMap<Uuid, ReminderCounters>,
    pub events: HashMap<Uuid, EventCounters>,
    /// The rides in each chain's `distance_since_apply_m`, oldest first.
    pub rides_since_apply: HashMap<Uuid, Vec<RideRecord>>,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChainCounters {
    pub kind: ChainKind,
    pub state: ChainState,
    #[schema(required)]
    pub preset_id: Option<Uuid>,
    pub distance_since_apply_m: i64,
    /// Always 0 on a waxed chain.
    pub distance_since_degrease_m: i64,
    pub total_distance_m: i64,
    pub quick_link_splits: i32,
    /// The last 28 days on whichever chain was fitted, divided by 28. It is 0 unless fitted.
    pub rate_m_per_day: f64,
    #[schema(required)]
    pub last_applied_at: Option<DateTime<Utc>>,
    /// The latest degrease, or the change to oil if that is later.
    #[schema(required)]
    pub last_degreased_at: Option<DateTime<Utc>>,
    /// Counts only applications of the chain's current kind, as does the average gap.
    pub application_count: i32,
    #[schema(required)]
    pub average_application_gap_m: Option<i64>,
    #[schema(required)]
    pub latest_wear: Option<WearMeasurement>,
    /// A chain that has been ridden or serviced can be retired but not deleted.
    pub has_history: bool,
}

impl ChainCounters {
    /// True for the chain that a degrease reminder reads.
    pub fn is_fitted_and_oiled(&self) -> bool {
        self.state == ChainState::Fitted && self.kind == ChainKind::Oil
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WearMeasurement {
    pub wear_percent: f64,
    pub at: DateTime<Utc>,
    /// The chain's total distance when it was measured.
    pub total_distance_m: i64,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderCounters {
    pub last_done_at: DateTime<Utc>,
    pub last_done_odometer_m: i64,
    pub distance_since_done_m: i64,
    /// A degrease reminder is paused unless an oiled chain is fitted.
    pub is_paused: bool,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct EventCounters {
    pub odometer_m: i64,
    pub prev_counters: PrevCounters,
}

/// The values just before an event. Only those of the event's chain or reminder are present.
#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrevCounters {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub distance_since_apply_m: Option<i64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub distance_since_degrease_m: Option<i64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub quick_link_splits: Option<i32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub distance_since_done_m: Option<i64>,
    /// When the counter that this event resets was last reset.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub last_reset_at: Option<DateTime<Utc>>,
    /// The chain that was fitted to the bike.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub fitted_chain_id: Option<Uuid>,
}
