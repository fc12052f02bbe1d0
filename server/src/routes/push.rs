use std::time::Duration;

use axum::{
    body::Bytes,
    extract::{
        State, WebSocketUpgrade,
        ws::{CloseFrame, Message, WebSocket, close_code, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use serde_json::json;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    http::{
        error::{ApiError, ApiResult},
        session::CurrentUser,
    },
    push::Subscription,
    state::AppState,
};

const SUBPROTOCOL: &str = "quietlink";
/// Apps send only control frames. The default of 128 KiB would be most of a socket's memory.
const READ_BUFFER_BYTES: usize = 1024;
/// Below the 60-second idle timeout of common proxies.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_push_socket))
}

/// Opens a WebSocket that receives the text frame `{"bikeId": "..."}` when a bike changes.
///
/// The client offers two subprotocols: `quietlink` and its session token. That keeps the token
/// out of the URL.
#[utoipa::path(get, path = "/v1/push", responses((status = SWITCHING_PROTOCOLS)))]
async fn open_push_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::invalid_input(rejection.body_text()))?;
    let token = upgrade
        .requested_protocols()
        .filter_map(|protocol| protocol.to_str().ok())
        .find(|protocol| *protocol != SUBPROTOCOL)
        .ok_or_else(ApiError::unauthorized)?;
    let claims = state.session_keys.verify_token(token)?;
    let user = CurrentUser::from_claims(&state.pool, &claims).await?;

    // Subscribed before the handshake completes, so no change falls between it and the app's sync.
    let subscription = state.push_sockets.clone().subscribe_user(user.id);
    Ok(upgrade
        .protocols([SUBPROTOCOL])
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(READ_BUFFER_BYTES)
        .max_message_size(READ_BUFFER_BYTES)
        .on_upgrade(async |socket| {
            if let Err(error) = serve_socket(socket, subscription).await {
                tracing::debug!(%error, "push socket dropped");
            }
        }))
}

async fn serve_socket(mut socket: WebSocket, mut subscription: Subscription) -> anyhow::Result<()> {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_pong_pending = false;
    loop {
        tokio::select! {
            bike_id = subscription.receive_bike_id() => {
                let Some(bike_id) = bike_id else { break };
                let text = json!({ "bikeId": bike_id }).to_string();
                send_frame(&mut socket, Message::text(text)).await?;
            }
            frame = socket.recv() => match frame.transpose()? {
                Some(_) => is_pong_pending = false,
                None => return Ok(()),
            },
            _ = ping_timer.tick() => {
                anyhow::ensure!(!is_pong_pending, "no pong within {PING_INTERVAL:?}");
                is_pong_pending = true;
                send_frame(&mut socket, Message::Ping(Bytes::new())).await?;
            }
        }
    }
    let close_frame = CloseFrame {
        code: close_code::RESTART,
        reason: "reconnect and sync".into(),
    };
    send_frame(&mut socket, Message::Close(Some(close_frame))).await
}

async fn send_frame(socket: &mut WebSocket, frame: Message) -> anyhow::Result<()> {
    Ok(timeout(SEND_TIMEOUT, socket.send(frame)).await??)
}
