use std::{ops::Deref, sync::Arc};

use sqlx::PgPool;

use crate::{
    config::Config,
    http::session::SessionKeys,
    push::{PushSender, SocketRegistry},
    strava::StravaClient,
};

/// One reference count, because axum clones the state in every middleware layer of a request.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub session_keys: SessionKeys,
    pub push_sender: Arc<dyn PushSender>,
    pub strava: Arc<StravaClient>,
    pub push_sockets: Arc<SocketRegistry>,
}

impl AppState {
    pub fn new(
        config: Config,
        pool: PgPool,
        push_sender: Arc<dyn PushSender>,
    ) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            session_keys: SessionKeys::new(&config.session_secret)?,
            strava: Arc::new(StravaClient::new(&config)?),
            config: Arc::new(config),
            pool,
            push_sender,
            push_sockets: Arc::default(),
        })))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
