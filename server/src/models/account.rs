use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::kinds::{ChainKind, DistanceUnit, NicknameTarget};

/// The data that only its own user can see.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub user: User,
    pub presets: Vec<Preset>,
    pub mutes: Vec<Mute>,
    pub nicknames: Vec<Nickname>,
    pub strava: StravaState,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    /// A string, because Strava ids can exceed JavaScript's safe integer range.
    pub strava_athlete_id: String,
    pub display_name: String,
    pub unit: DistanceUnit,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Preset {
    pub id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    pub kind: ChainKind,
    pub interval_m: i64,
    #[schema(required)]
    pub catalog_id: Option<String>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Mute {
    pub muted_user_id: Uuid,
    pub since: DateTime<Utc>,
    /// Null while the mute is in force.
    #[schema(required)]
    pub ended_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Nickname {
    pub target_type: NicknameTarget,
    pub target_id: Uuid,
    pub text: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StravaState {
    pub status: StravaStatus,
    #[schema(required)]
    pub last_synced_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub retry_at: Option<DateTime<Utc>>,
    pub missing_permissions: Vec<StravaPermission>,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StravaStatus {
    Ok,
    Syncing,
    RateLimited,
    Unavailable,
    ReconnectRequired,
}

/// What the athlete can withhold on Strava's consent page.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StravaPermission {
    BikeList,
    Rides,
    PrivateRides,
}
