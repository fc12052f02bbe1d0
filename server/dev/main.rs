//! The development entry point: the real server, with recorded push messages and the CORS
//! headers that the app's browser preview needs.

mod recording_push_sender;

use std::sync::Arc;

use axum::{Json, routing::post};
use quietlink_server::{config::Config, db, push::PostgresPushSender, server};
use recording_push_sender::RecordingPushSender;
use tower_http::cors::CorsLayer;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    server::init_logging();
    let pool = db::connect_and_migrate(&config).await?;
    let postgres_sender = Arc::new(PostgresPushSender::new(pool.clone()));
    let push_sender = Arc::new(RecordingPushSender::new(postgres_sender));

    server::run_server(config, pool, push_sender.clone(), |router| {
        let take_messages = async move || Json(push_sender.take_messages());
        router
            .route("/dev/take-push-messages", post(take_messages))
            .layer(CorsLayer::very_permissive())
    })
    .await
}
