//! Settings read from environment variables, one per field, named in upper case.

use std::net::SocketAddr;

use anyhow::{anyhow, ensure};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use url::Url;

const MIN_SESSION_SECRET_BYTES: usize = 32;

#[derive(Debug, Deserialize)]
pub struct Config {
    pub database_url: SecretString,
    pub bind_address: SocketAddr,
    /// The address at which browsers and Strava reach this server.
    pub public_url: Url,
    pub session_secret: SecretString,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        Self::from_variables(std::env::vars())
    }

    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> anyhow::Result<Self> {
        let config: Self = envy::from_iter(variables).map_err(|error| match error {
            envy::Error::MissingValue(field) => anyhow!("{} is required", field.to_uppercase()),
            envy::Error::Custom(message) => anyhow!(message),
        })?;
        let secret_length = config.session_secret.expose_secret().len();
        ensure!(
            secret_length >= MIN_SESSION_SECRET_BYTES,
            "SESSION_SECRET must be at least {MIN_SESSION_SECRET_BYTES} bytes, got {secret_length}"
        );
        Ok(config)
    }
}
