//! Tells a user's open apps that a bike changed. A message only triggers a sync.

mod listener;
mod registry;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, types::Json};
use uuid::Uuid;

pub use listener::start_listener;
pub use registry::{SocketRegistry, Subscription};

const NOTIFY_CHANNEL: &str = "bike_changes";

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub user_id: Uuid,
    pub bike_id: Uuid,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send_messages(&self, messages: &[PushMessage]) -> anyhow::Result<()>;
}

/// Publishes through PostgreSQL `NOTIFY`, which reaches every server process.
pub struct PostgresPushSender {
    pool: PgPool,
}

impl PostgresPushSender {
    pub fn new(pool: PgPool) -> Self {
        Self { pool }
    }
}

#[async_trait]
impl PushSender for PostgresPushSender {
    async fn send_messages(&self, messages: &[PushMessage]) -> anyhow::Result<()> {
        sqlx::query!(
            "select pg_notify($1, message::text) from jsonb_array_elements($2) message",
            NOTIFY_CHANNEL,
            Json(messages) as _,
        )
        .execute(&self.pool)
        .await?;
        Ok(())
    }
}
