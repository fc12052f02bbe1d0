use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    db::events::{EventDetails, NewEvent},
    domain::kinds::EventKind,
    http::{
        error::{ApiError, ApiResult},
        validation::{RideDistance, ShortText, Timestamp, WearPercent, deserialize_optional_text},
    },
};

/// A field that does not apply to `kind` is ignored.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateEventRequest {
    id: Uuid,
    kind: LoggableEventKind,
    /// A time in the future is stored as now.
    at: Timestamp,
    /// When the event was entered; orders events with equal `at`. Defaults to `at`.
    created_at: Option<Timestamp>,
    /// Required for every kind except `check` and `ride`.
    chain_id: Option<Uuid>,
    /// For `wax` and `oil`. Without one, the chain keeps its preset.
    preset_id: Option<Uuid>,
    /// For `wax` and `oil`.
    quick_link_split: Option<bool>,
    /// Required for `check`.
    reminder_id: Option<Uuid>,
    /// Required for `ride`.
    distance_m: Option<RideDistance>,
    /// Required for `measure_wear`.
    wear_percent: Option<WearPercent>,
    #[serde(default, deserialize_with = "deserialize_optional_text")]
    note: Option<ShortText>,
}

/// The event kinds that have no route of their own.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum LoggableEventKind {
    Wax,
    Oil,
    Degrease,
    Check,
    Ride,
    Fit,
    Shelve,
    Retire,
    ReplaceQuickLink,
    MeasureWear,
}

impl From<LoggableEventKind> for EventKind {
    fn from(kind: LoggableEventKind) -> Self {
        match kind {
            LoggableEventKind::Wax => Self::Wax,
            LoggableEventKind::Oil => Self::Oil,
            LoggableEventKind::Degrease => Self::Degrease,
            LoggableEventKind::Check => Self::Check,
            LoggableEventKind::Ride => Self::Ride,
            LoggableEventKind::Fit => Self::Fit,
            LoggableEventKind::Shelve => Self::Shelve,
            LoggableEventKind::Retire => Self::Retire,
            LoggableEventKind::ReplaceQuickLink => Self::ReplaceQuickLink,
            LoggableEventKind::MeasureWear => Self::MeasureWear,
        }
    }
}

impl CreateEventRequest {
    /// Keeps the fields that `kind` takes. The ids are not yet checked against the bike.
    pub fn into_event(self) -> ApiResult<NewEvent> {
        use LoggableEventKind::*;
        let mut details = EventDetails {
            note: self.note.map(|note| note.0),
            ..EventDetails::default()
        };
        match self.kind {
            Wax | Oil => {
                details.chain_id = Some(require_field("chainId", self.chain_id)?);
                details.preset_id = self.preset_id;
                details.quick_link_split = self.quick_link_split.unwrap_or(false);
            }
            Degrease | Fit | Shelve | Retire | ReplaceQuickLink => {
                details.chain_id = Some(require_field("chainId", self.chain_id)?);
            }
            MeasureWear => {
                details.chain_id = Some(require_field("chainId", self.chain_id)?);
                details.wear_percent = Some(require_field("wearPercent", self.wear_percent)?.0);
            }
            Check => details.reminder_id = Some(require_field("reminderId", self.reminder_id)?),
            Ride => details.distance_m = Some(require_field("distanceM", self.distance_m)?.0),
        }
        let at = self.at.clamp_to_now();
        Ok(NewEvent {
            id: self.id,
            kind: self.kind.into(),
            at,
            created_at: self.created_at.map_or(at, |created_at| created_at.0),
            details,
        })
    }
}

fn require_field<T>(field: &str, value: Option<T>) -> ApiResult<T> {
    value.ok_or_else(|| ApiError::invalid_input(format!("{field}: required for this event kind")))
}
