//! The fields that are read from Strava's responses. Only ids, `distance` and `start_date` are
//! required.

use chrono::{DateTime, NaiveTime, TimeDelta, Timelike, Utc};
use itertools::Itertools;
use serde::{Deserialize, Deserializer};

use crate::domain::kinds::DistanceUnit;

const MAX_NAME_LENGTH: usize = 60;
const NOON: TimeDelta = TimeDelta::hours(12);

#[derive(Debug, Clone, Deserialize)]
pub struct Athlete {
    pub id: i64,
    firstname: Option<String>,
    lastname: Option<String>,
    username: Option<String>,
    measurement_preference: Option<String>,
    /// Absent without the scope `profile:read_all`.
    pub bikes: Option<Vec<Gear>>,
}

impl Athlete {
    pub fn get_display_name(&self) -> String {
        build_name(&[&self.firstname, &self.lastname])
            .or_else(|| build_name(&[&self.username]))
            .unwrap_or_else(|| "Rider".to_owned())
    }

    pub fn get_unit(&self) -> DistanceUnit {
        match self.measurement_preference.as_deref() {
            Some("feet") => DistanceUnit::Mi,
            _ => DistanceUnit::Km,
        }
    }
}

#[derive(Debug, Clone, Deserialize)]
pub struct Gear {
    pub id: String,
    name: Option<String>,
    nickname: Option<String>,
    #[serde(rename = "distance", deserialize_with = "deserialize_metres")]
    pub distance_m: i64,
}

impl Gear {
    pub fn get_name(&self) -> String {
        build_name(&[&self.name])
            .or_else(|| build_name(&[&self.nickname]))
            .unwrap_or_else(|| "Bike".to_owned())
    }
}

#[derive(Debug, Deserialize)]
pub struct Activity {
    pub id: i64,
    pub gear_id: Option<String>,
    #[serde(rename = "distance", deserialize_with = "deserialize_metres")]
    pub distance_m: i64,
    start_date: DateTime<Utc>,
    /// Wall-clock time, although Strava appends a `Z`.
    start_date_local: Option<DateTime<Utc>>,
    /// In seconds.
    utc_offset: Option<f64>,
}

impl Activity {
    /// A hidden start time counts as local noon.
    pub fn get_start(&self) -> DateTime<Utc> {
        self.get_hidden_start_midnight()
            .map_or(self.start_date, |midnight| midnight + NOON)
    }

    /// The earliest instant at which the activity can have started.
    pub fn get_earliest_start(&self) -> DateTime<Utc> {
        self.get_hidden_start_midnight().unwrap_or(self.start_date)
    }

    /// Strava reports a hidden start time as one second past midnight. Returns that local midnight.
    fn get_hidden_start_midnight(&self) -> Option<DateTime<Utc>> {
        let local_start = self.start_date_local.unwrap_or(self.start_date);
        let utc_offset = self
            .utc_offset
            .map_or(local_start - self.start_date, |seconds| {
                TimeDelta::seconds(seconds as i64)
            });
        (local_start.num_seconds_from_midnight() == 1)
            .then(|| local_start.date_naive().and_time(NaiveTime::MIN).and_utc() - utc_offset)
    }
}

fn deserialize_metres<'de, D: Deserializer<'de>>(deserializer: D) -> Result<i64, D::Error> {
    Ok(f64::deserialize(deserializer)?.max(0.0).round() as i64)
}

/// Joins `parts` into text that is valid as a name in this API, or `None` if they are blank.
fn build_name(parts: &[&Option<String>]) -> Option<String> {
    let words = parts
        .iter()
        .copied()
        .flatten()
        .flat_map(|part| part.split(|c: char| c.is_whitespace() || c.is_control()))
        .filter(|word| !word.is_empty())
        .join(" ");
    let name: String = words.chars().take(MAX_NAME_LENGTH).collect();
    (!name.is_empty()).then(|| name.trim_end().to_owned())
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn parse_activity(start_date: &str, local_time: &str, utc_offset: Option<i32>) -> Activity {
        serde_json::from_value(json!({
            "id": 1, "distance": 0, "start_date": start_date, "utc_offset": utc_offset,
            "start_date_local": format!("2027-01-06T{local_time}Z"),
        }))
        .unwrap()
    }

    #[test]
    fn visible_start_is_start_date() {
        let activity = parse_activity("2027-01-06T00:00:01Z", "01:00:01", Some(3600));

        assert_eq!(activity.get_start().to_string(), "2027-01-06 00:00:01 UTC");
    }

    #[test]
    fn hidden_start_without_utc_offset_derives_it_from_both_dates() {
        let activity = parse_activity("2027-01-05T23:00:01Z", "00:00:01", None);

        assert_eq!(activity.get_start().to_string(), "2027-01-06 11:00:00 UTC");
    }

    #[test]
    fn hidden_start_can_be_as_early_as_local_midnight() {
        let activity = parse_activity("2027-01-06T00:00:01Z", "00:00:01", Some(3600));

        let earliest_start = activity.get_earliest_start();

        assert_eq!(earliest_start.to_string(), "2027-01-05 23:00:00 UTC");
    }

    #[test]
    fn long_name_is_truncated_to_60_code_points() {
        assert_eq!(build_name(&[&Some("é".repeat(70))]), Some("é".repeat(60)));
    }
}
