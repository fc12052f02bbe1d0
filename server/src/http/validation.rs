//! Input types that several requests share. Each declares its limits once, for both the
//! validation and the OpenAPI schema.

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use serde::{
    Deserialize, Deserializer,
    de::{Error, IntoDeserializer},
};
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{ObjectBuilder, RefOr, Schema, Type},
};

/// Defines a string whose length in Unicode code points is within the limits. It is trimmed, unless
/// another `normalize` function is given.
macro_rules! define_text {
    ($(#[$doc:meta])* $name:ident, $min:literal..=$max:literal) => {
        define_text!($(#[$doc])* $name, $min..=$max, str::trim);
    };
    ($(#[$doc:meta])* $name:ident, $min:literal..=$max:literal, $normalize:path) => {
        $(#[$doc])*
        #[derive(Debug)]
        pub struct $name(pub String);

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                let text = $normalize(String::deserialize(deserializer)?.as_str()).to_owned();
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

/// Defines a number within the limits.
macro_rules! define_number {
    ($(#[$doc:meta])* $name:ident($number:ty), $schema_type:path, $min:literal..=$max:literal) => {
        $(#[$doc])*
        #[derive(Debug, Clone, Copy)]
        pub struct $name(pub $number);

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                match <$number>::deserialize(deserializer)? {
                    value @ $min..=$max => Ok(Self(value)),
                    value => Err(D::Error::custom(format!(
                        "must be between {} and {}, got {value}", $min, $max
                    ))),
                }
            }
        }

        impl ToSchema for $name {}
        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                ObjectBuilder::new()
                    .schema_type($schema_type)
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
define_text!(
    /// A typed share code, a sign-in code or a PKCE verifier. The maximum is that of RFC 7636.
    CodeText, 1..=128
);
define_text!(NicknameText, 1..=40);
define_text!(NotesText, 0..=4000, std::convert::identity);

define_number!(
    /// One typed distance entry.
    RideDistance(i64), Type::Integer, 1..=1_000_000
);
define_number!(
    /// A preset's interval or a reminder's distance limit.
    IntervalDistance(i64), Type::Integer, 1..=100_000_000
);
define_number!(
    /// The initial value of an odometer or a counter.
    InitialDistance(i64), Type::Integer, 0..=1_000_000_000
);
define_number!(
    /// A reminder's time limit.
    DayCount(i32), Type::Integer, 1..=3650
);
define_number!(QuickLinkSplitCount(i32), Type::Integer, 0..=1000);
define_number!(
    /// A chain's measured elongation.
    WearPercent(f64), Type::Number, 0.0..=5.0
);
define_number!(WearLimitPercent(f64), Type::Number, 0.1..=2.0);

/// For `deserialize_with` on optional text: blank text is the same as none.
pub fn deserialize_optional_text<'de, D, T>(deserializer: D) -> Result<Option<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    Option::<String>::deserialize(deserializer)?
        .filter(|text| !text.trim().is_empty())
        .map(|text| T::deserialize(text.into_deserializer()))
        .transpose()
}

/// For `deserialize_with` on a PATCH field: null is `Some(None)`, and an omitted field is `None`.
pub fn deserialize_nullable<'de, D, T>(deserializer: D) -> Result<Option<Option<T>>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    Option::deserialize(deserializer).map(Some)
}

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

/// The id of a bike on Strava, such as `b9100001`.
#[derive(Debug, ToSchema)]
#[schema(pattern = "^[A-Za-z0-9_-]{1,40}$")]
pub struct GearId(pub String);

/// The id becomes a path segment of a request to Strava, so its characters are restricted.
impl<'de> Deserialize<'de> for GearId {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let id = String::deserialize(deserializer)?;
        let is_allowed = |byte: u8| byte.is_ascii_alphanumeric() || b"_-".contains(&byte);
        if !(1..=40).contains(&id.len()) || !id.bytes().all(is_allowed) {
            return Err(D::Error::custom(
                "must be 1 to 40 ASCII letters, digits, underscores or hyphens",
            ));
        }
        Ok(Self(id))
    }
}
