//! A bike's timeline as CSV, in the rider's words.

use std::collections::HashMap;

use axum::{
    extract::State,
    http::header::{CONTENT_DISPOSITION, CONTENT_TYPE},
    response::IntoResponse,
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    db::{bike_write::require_member, chains::load_chains, events::load_events},
    domain::kinds::{ChainKind, DistanceUnit, EventKind, ReminderType},
    http::{
        error::ApiResult,
        extract::{Path, Query},
        session::CurrentUser,
    },
    models::ServiceEvent,
    state::AppState,
};

/// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
/// Spreadsheets in East Asian locales also accept the full-width forms.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ServiceHistoryQuery {
    unit: DistanceUnit,
}

/// Returns the whole timeline, newest first.
#[utoipa::path(
    get,
    path = "/v1/bikes/{bikeId}/export",
    params(("bikeId" = Uuid, Path), ServiceHistoryQuery),
    responses((status = OK, body = String, content_type = "text/csv")),
)]
pub async fn export_service_history(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    Query(query): Query<ServiceHistoryQuery>,
) -> ApiResult<impl IntoResponse> {
    let mut connection = state.pool.acquire().await?;
    require_member(&mut connection, bike_id, user.id).await?;
    let events = load_events(&mut connection, &[bike_id], None, i64::MAX).await?;
    let chain_labels = load_chains(&mut connection, &[bike_id])
        .await?
        .into_iter()
        .map(|stored| (stored.chain.id, stored.chain.label))
        .collect();

    let headers = [
        (CONTENT_TYPE, "text/csv; charset=utf-8"),
        (
            CONTENT_DISPOSITION,
            "attachment; filename=\"service-history.csv\"",
        ),
    ];
    Ok((headers, write_csv(&events, &chain_labels, query.unit)?))
}

fn write_csv(
    events: &[ServiceEvent],
    chain_labels: &HashMap<Uuid, String>,
    unit: DistanceUnit,
) -> anyhow::Result<Vec<u8>> {
    let (unit_symbol, unit_length_m) = match unit {
        DistanceUnit::Km => ("km", 1000.0),
        DistanceUnit::Mi => ("mi", 1609.344),
    };
    let format_distance = |distance_m: i64| format!("{:.1}", distance_m as f64 / unit_length_m);

    let mut writer = csv::Writer::from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record([
        "Date (UTC)",
        "Action",
        "Chain",
        "Product",
        "Reminder",
        "Quick link split",
        "Wear (%)",
        &format!("Distance ({unit_symbol})"),
        &format!("Odometer ({unit_symbol})"),
        "Logged by",
        "Note",
    ])?;
    for event in events {
        let chain_label = event.chain_id.and_then(|id| chain_labels.get(&id));
        writer.serialize((
            event.at.format("%Y-%m-%d %H:%M").to_string(),
            describe_action(event),
            chain_label.map(|label| escape_formula(label)),
            event.preset_name.as_deref().map(escape_formula),
            describe_reminder(event),
            event.quick_link_split.then_some("Yes"),
            event.wear_percent,
            event.distance_m.map(format_distance),
            format_distance(event.odometer_m),
            escape_formula(event.actor_name.as_deref().unwrap_or("Deleted user")),
            event.note.as_deref().map(escape_formula),
        ))?;
    }
    Ok(writer.into_inner()?)
}

/// A leading apostrophe makes a spreadsheet show the cell as text.
fn escape_formula(text: &str) -> String {
    if text.trim_start().starts_with(FORMULA_PREFIXES) {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

fn describe_action(event: &ServiceEvent) -> &'static str {
    match event.kind {
        EventKind::Wax => "Waxed",
        EventKind::Oil => "Oiled",
        EventKind::Degrease => "Degreased",
        EventKind::Check => "Checked",
        EventKind::Flag => "Flagged a problem",
        EventKind::Resolve => "Resolved a problem",
        EventKind::Ride => "Added distance",
        EventKind::Fit => "Fitted",
        EventKind::Shelve => "Moved to the shelf",
        EventKind::Retire => "Retired",
        EventKind::ReplaceQuickLink => "Replaced the quick link",
        EventKind::MeasureWear => "Measured wear",
        EventKind::SetPreset if event.preset_name.is_some() => "Set the preset",
        EventKind::SetPreset => "Cleared the preset",
        EventKind::ChangeKind if event.chain_kind == Some(ChainKind::Oil) => "Switched to oil",
        EventKind::ChangeKind => "Switched to wax",
    }
}

fn describe_reminder(event: &ServiceEvent) -> Option<String> {
    let type_name = match event.reminder_type? {
        ReminderType::BrakePads => "Brake pads",
        ReminderType::Tires => "Tires",
        ReminderType::Sealant => "Sealant",
        ReminderType::Battery => "Battery",
        ReminderType::Degrease => "Degrease",
    };
    Some(match &event.reminder_label {
        Some(label) => format!("{type_name} ({label})"),
        None => type_name.to_owned(),
    })
}
