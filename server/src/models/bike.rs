use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Preset;
use crate::domain::{
    counters::{ChainCounters, PrevCounters, ReminderCounters},
    kinds::{ChainKind, EventKind, MemberRole, ReminderType},
};

/// A whole bike, as one of its members may see it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Bike {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub owner_name: String,
    /// The viewer's role on this bike.
    pub role: MemberRole,
    pub name: String,
    pub revision: i64,
    pub created_at: DateTime<Utc>,
    /// Null for a helper.
    #[schema(required)]
    pub share_code: Option<String>,
    /// Null for a helper, and on an unlinked bike.
    #[schema(required)]
    pub strava_gear_id: Option<String>,
    pub strava_link_status: StravaLinkStatus,
    pub odometer_m: i64,
    /// The distance of the last 28 days divided by 28, with or without a chain fitted.
    pub rate_m_per_day: f64,
    /// The longest of the last 10 riding days, rounded up to 5 km.
    pub max_recent_daily_distance_m: i64,
    /// The date of the latest typed distance.
    #[schema(required)]
    pub last_distance_entry_at: Option<DateTime<Utc>>,
    /// The stored rides are complete from this instant: the bike's creation, or the start of the
    /// first Strava listing if the bike was imported.
    pub ride_history_start_at: DateTime<Utc>,
    pub notes: String,
    /// The text that the latest edit replaced.
    #[schema(required)]
    pub previous_notes: Option<String>,
    #[schema(required)]
    pub notes_edit_id: Option<Uuid>,
    #[schema(required)]
    pub notes_edited_by: Option<Uuid>,
    #[schema(required)]
    pub notes_edited_by_name: Option<String>,
    #[schema(required)]
    pub notes_edited_at: Option<DateTime<Utc>>,
    /// Oldest first, retired ones included.
    pub chains: Vec<Chain>,
    /// The presets that the chains use.
    pub presets: Vec<Preset>,
    pub reminders: Vec<Reminder>,
    /// Open flags, newest first.
    pub flags: Vec<Flag>,
    /// Current members, the owner first.
    pub members: Vec<Member>,
    /// The newest 50 events, newest first.
    pub events: Vec<ServiceEvent>,
    pub has_older_events: bool,
}

#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StravaLinkStatus {
    None,
    Ok,
    ReconnectRequired,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Chain {
    pub id: Uuid,
    pub bike_id: Uuid,
    pub label: String,
    pub wear_limit_percent: f64,
    pub created_at: DateTime<Utc>,
    #[serde(flatten)]
    pub counters: ChainCounters,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub id: Uuid,
    pub bike_id: Uuid,
    #[serde(rename = "type")]
    pub reminder_type: ReminderType,
    #[schema(required)]
    pub label: Option<String>,
    pub use_distance: bool,
    #[schema(required)]
    pub distance_m: Option<i64>,
    pub use_time: bool,
    #[schema(required)]
    pub days: Option<i32>,
    #[serde(flatten)]
    pub counters: ReminderCounters,
}

/// An open flag. Its id is that of its `flag` event.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Flag {
    pub id: Uuid,
    pub bike_id: Uuid,
    pub state: FlagState,
    /// Null when that user has deleted their account.
    #[schema(required)]
    pub raised_by: Option<Uuid>,
    #[schema(required)]
    pub raised_by_name: Option<String>,
    pub text: String,
    pub at: DateTime<Utc>,
    /// The server's clock when the flag arrived, comparable with a mute's dates.
    pub received_at: DateTime<Utc>,
}

/// Resolved flags appear only as timeline events.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FlagState {
    Open,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub bike_id: Uuid,
    pub user_id: Uuid,
    pub display_name: String,
    pub role: MemberRole,
    pub joined_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServiceEvent {
    pub id: Uuid,
    pub bike_id: Uuid,
    pub kind: EventKind,
    pub at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
    /// Null when that user has deleted their account.
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    #[schema(required)]
    pub actor_name: Option<String>,
    #[schema(required)]
    pub chain_id: Option<Uuid>,
    #[schema(required)]
    pub reminder_id: Option<Uuid>,
    #[schema(required)]
    pub reminder_type: Option<ReminderType>,
    #[schema(required)]
    pub reminder_label: Option<String>,
    /// The flag that a `resolve` closes.
    #[schema(required)]
    pub flag_id: Option<Uuid>,
    #[schema(required)]
    pub preset_id: Option<Uuid>,
    /// The product name when the event was logged.
    #[schema(required)]
    pub preset_name: Option<String>,
    /// The new kind of a `change_kind`, or the chain's kind at a `set_preset`.
    #[schema(required)]
    pub chain_kind: Option<ChainKind>,
    pub quick_link_split: bool,
    #[schema(required)]
    pub distance_m: Option<i64>,
    #[schema(required)]
    pub wear_percent: Option<f64>,
    /// On a `flag` or a `resolve`, the flag's text.
    #[schema(required)]
    pub note: Option<String>,
    pub odometer_m: i64,
    #[schema(value_type = PrevCounters)]
    pub prev_counters: Json<PrevCounters>,
}
