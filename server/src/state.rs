use std::sync::Arc;

use sqlx::PgPool;

use crate::{
    config::Config,
    http::session::SessionKeys,
    push::{PushSender, SocketRegistry},
    strava::StravaClient,
};

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub session_keys: Arc<SessionKeys>,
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
        Ok(Self {
            session_keys: Arc::new(SessionKeys::new(&config.session_secret)?),
            strava: Arc::new(StravaClient::new(&config)?),
            config: Arc::new(config),
            pool,
            push_sender,
            push_sockets: Arc::default(),
        })
    }
}
