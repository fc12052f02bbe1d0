//! Enumerations shared by the database, the rules and the API.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "distance_unit", rename_all = "snake_case")]
pub enum DistanceUnit {
    Km,
    Mi,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum MemberRole {
    Owner,
    Helper,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "chain_kind", rename_all = "snake_case")]
pub enum ChainKind {
    Wax,
    Oil,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "chain_state", rename_all = "snake_case")]
pub enum ChainState {
    Fitted,
    Shelf,
    Retired,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "reminder_type", rename_all = "snake_case")]
pub enum ReminderType {
    BrakePads,
    Tires,
    Sealant,
    Battery,
    Degrease,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "nickname_target", rename_all = "snake_case")]
pub enum NicknameTarget {
    Bike,
    User,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "event_kind", rename_all = "snake_case")]
pub enum EventKind {
    Wax,
    Oil,
    Degrease,
    Check,
    Flag,
    Resolve,
    Ride,
    Fit,
    Shelve,
    Retire,
    ReplaceQuickLink,
    MeasureWear,
    SetPreset,
    ChangeKind,
}

impl EventKind {
    /// The kind of lubricant that this event applies, if it is an application.
    pub fn to_chain_kind(self) -> Option<ChainKind> {
        match self {
            Self::Wax => Some(ChainKind::Wax),
            Self::Oil => Some(ChainKind::Oil),
            _ => None,
        }
    }
}
