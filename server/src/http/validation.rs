//! Input types that several requests share. Each declares its limits once, for both the
//! validation and the OpenAPI schema.

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use serde::{Deserialize, Deserializer, de::Error};
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{KnownFormat, ObjectBuilder, RefOr, Schema, SchemaFormat, Type},
};

/// Defines a trimmed string whose length in Unicode code points is within the limits.
macro_rules! define_text {
    ($(#[$doc:meta])* $name:ident, $min:literal..=$max:literal) => {
        $(#[$doc])*
        #[derive(Debug)]
        pub struct $name(pub String);

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                let text = String::deserialize(deserializer)?.trim().to_owned();
                match text.chars().count() {
                    $min..=$max => Ok(Self(text)),
                    length => Err(D::Error::custom(format!(
                        "length must be between {} and {}, got {length}", $min, $max
                    ))),
                }
            }
        }

        impl ToSchema for $name {}
        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                ObjectBuilder::new()
                    .schema_type(Type::String)
                    .min_length(Some($min))
                    .max_length(Some($max))
                    .into()
            }
        }
    };
}

/// Defines a distance in whole metres within the limits.
macro_rules! define_distance {
    ($(#[$doc:meta])* $name:ident, $min:literal..=$max:literal) => {
        $(#[$doc])*
        #[derive(Debug, Clone, Copy)]
        pub struct $name(pub i64);

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                match i64::deserialize(deserializer)? {
                    distance_m @ $min..=$max => Ok(Self(distance_m)),
                    distance_m => Err(D::Error::custom(format!(
                        "must be between {} and {}, got {distance_m}", $min, $max
                    ))),
                }
            }
        }

        impl ToSchema for $name {}
        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                ObjectBuilder::new()
                    .schema_type(Type::Integer)
                    .format(Some(SchemaFormat::KnownFormat(KnownFormat::Int64)))
                    .minimum(Some($min))
                    .maximum(Some($max))
                    .into()
            }
        }
    };
}

define_text!(
    /// The name or label of a bike, chain, preset or reminder.
    Name, 1..=60
);
define_text!(
    /// A flag's text or an event's note.
    ShortText, 1..=280
);
define_text!(NicknameText, 1..=40);
define_text!(NotesText, 0..=4000);

define_distance!(
    /// One typed distance entry.
    RideDistance, 1..=1_000_000
);
define_distance!(
    /// A preset's interval or a reminder's distance limit.
    IntervalDistance, 1..=100_000_000
);
define_distance!(
    /// The initial value of an odometer or a counter.
    InitialDistance, 0..=1_000_000_000
);

/// An instant between the years 1970 and 9999, at PostgreSQL's microsecond precision.
#[derive(Debug, Clone, Copy, ToSchema)]
pub struct Timestamp(pub DateTime<Utc>);

impl Timestamp {
    /// A phone's clock can be ahead, and its write must not be lost.
    pub fn clamp_to_now(self) -> DateTime<Utc> {
        self.0.min(Utc::now().trunc_subsecs(6))
    }
}

impl<'de> Deserialize<'de> for Timestamp {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let instant = DateTime::<Utc>::deserialize(deserializer)?;
        match instant.year() {
            1970..=9999 => Ok(Self(instant.trunc_subsecs(6))),
            year => Err(D::Error::custom(format!(
                "year must be between 1970 and 9999, got {year}"
            ))),
        }
    }
}
