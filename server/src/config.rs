//! Settings read from environment variables, one per field, named in upper case.

use std::{collections::HashMap, fmt::Display, net::SocketAddr};

use anyhow::{Context, anyhow, ensure};
use axum::http::HeaderName;
use base64::{Engine, prelude::BASE64_STANDARD};
use secrecy::{SecretBox, SecretString};
use sentry::types::Dsn;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_SESSION_SECRET_BYTES: usize = 32;
const DEFAULT_VALUES: [(&str, &str); 4] = [
    ("APP_REDIRECT_URIS", "quietlink://auth"),
    ("STRAVA_OAUTH_URL", "https://www.strava.com/oauth"),
    ("STRAVA_API_URL", "https://www.strava.com/api/v3"),
    ("STRAVA_MIN_SYNC_INTERVAL_SECONDS", "60"),
];

#[derive(Debug)]
pub struct Config {
    pub database_url: SecretString,
    pub bind_address: SocketAddr,
    /// The address at which browsers and Strava reach this server.
    pub public_url: Url,
    pub session_secret: SecretString,
    pub token_encryption_key: SecretBox<[u8; 32]>,
    /// The app addresses at which a sign-in may end.
    pub app_redirect_uris: Vec<Url>,
    pub strava_client_id: String,
    pub strava_client_secret: SecretString,
    pub strava_oauth_url: Url,
    pub strava_api_url: Url,
    /// The shortest time between two listings of one athlete.
    pub strava_min_sync_interval_seconds: u32,
    pub strava_webhook_secret: Option<SecretString>,
    pub sentry_dsn: Option<Dsn>,
    /// The header to which a trusted proxy appends the client's address.
    pub client_ip_header: Option<HeaderName>,
    /// The contact link on the web pages.
    pub support_url: Option<Url>,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        Self::from_variables(std::env::vars())
    }

    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> anyhow::Result<Self> {
        let variables = Variables::new(variables);
        Ok(Self {
            database_url: variables.parse_required("DATABASE_URL", parse_database_url)?,
            bind_address: variables.parse_required("BIND_ADDRESS", str::parse)?,
            public_url: variables.parse_required("PUBLIC_URL", parse_http_url)?,
            session_secret: variables.parse_required("SESSION_SECRET", parse_session_secret)?,
            token_encryption_key: variables.parse_required("TOKEN_ENCRYPTION_KEY", parse_key)?,
            app_redirect_uris: variables.parse_required("APP_REDIRECT_URIS", parse_url_list)?,
            strava_client_id: variables.parse_required("STRAVA_CLIENT_ID", str::parse)?,
            strava_client_secret: variables
                .parse_required("STRAVA_CLIENT_SECRET", str::parse::<String>)?
                .into(),
            strava_oauth_url: variables.parse_required("STRAVA_OAUTH_URL", parse_http_url)?,
            strava_api_url: variables.parse_required("STRAVA_API_URL", parse_http_url)?,
            strava_min_sync_interval_seconds: variables
                .parse_required("STRAVA_MIN_SYNC_INTERVAL_SECONDS", str::parse)?,
            strava_webhook_secret: variables
                .parse_optional("STRAVA_WEBHOOK_SECRET", parse_webhook_secret)?,
            sentry_dsn: variables.parse_optional("SENTRY_DSN", str::parse)?,
            client_ip_header: variables.parse_optional("CLIENT_IP_HEADER", str::parse)?,
            support_url: variables.parse_optional("SUPPORT_URL", str::parse)?,
        })
    }
}

/// Appends `path`, which starts with a slash. Unlike `Url::join`, it keeps the path of `base_url`.
pub fn append_path(base_url: &Url, path: &str) -> Url {
    let mut url = base_url.clone();
    url.set_path(&format!("{}{path}", base_url.path().trim_end_matches('/')));
    url
}

/// The environment over the defaults. A blank variable counts as unset.
struct Variables(HashMap<String, String>);

impl Variables {
    fn new(variables: impl IntoIterator<Item = (String, String)>) -> Self {
        let defaults = DEFAULT_VALUES.map(|(name, value)| (name.to_owned(), value.to_owned()));
        let overrides = variables
            .into_iter()
            .filter(|(_, value)| !value.trim().is_empty());
        Self(defaults.into_iter().chain(overrides).collect())
    }

    /// The error omits the value, which can be a secret.
    fn parse_optional<T, E: Display>(
        &self,
        name: &str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> anyhow::Result<Option<T>> {
        self.0
            .get(name)
            .map(|value| parse(value.trim()).map_err(|error| anyhow!("{name} is invalid: {error}")))
            .transpose()
    }

    fn parse_required<T, E: Display>(
        &self,
        name: &str,
        parse: impl Fn(&str) -> Result<T, E>,
    ) -> anyhow::Result<T> {
        self.parse_optional(name, parse)?
            .with_context(|| format!("{name} is required"))
    }
}

fn parse_database_url(value: &str) -> sqlx::Result<SecretString> {
    value.parse::<PgConnectOptions>()?;
    Ok(value.into())
}

fn parse_http_url(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "must start with http:// or https://"
    );
    Ok(url)
}

fn parse_url_list(value: &str) -> Result<Vec<Url>, url::ParseError> {
    value.split(',').map(Url::parse).collect()
}

fn parse_session_secret(value: &str) -> anyhow::Result<SecretString> {
    ensure!(
        value.len() >= MIN_SESSION_SECRET_BYTES,
        "must be at least {MIN_SESSION_SECRET_BYTES} bytes, got {}",
        value.len()
    );
    Ok(value.into())
}

/// The secret is a path segment of the webhook's address.
fn parse_webhook_secret(value: &str) -> anyhow::Result<SecretString> {
    ensure!(
        !value.contains(['/', '\\', '?', '#', '%', ' ']),
        "must not contain a slash, backslash, space, ?, # or %"
    );
    Ok(value.into())
}

fn parse_key(value: &str) -> anyhow::Result<SecretBox<[u8; 32]>> {
    let key = BASE64_STANDARD
        .decode(value)
        .ok()
        .and_then(|bytes| bytes.try_into().ok())
        .context("must be 32 bytes in base64")?;
    Ok(SecretBox::new(key))
}
