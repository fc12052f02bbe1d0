//! Strava's webhook. Events are unsigned, so one only queues a job that asks Strava what changed.

use axum::{Json, extract::State};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use subtle::ConstantTimeEq;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::{Path, Query, ValidJson},
    },
    state::AppState,
    strava::jobs::{queue_access_check, queue_activity},
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(confirm_subscription, receive_event))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct HandshakeQuery {
    #[serde(rename = "hub.challenge")]
    challenge: String,
    #[serde(rename = "hub.verify_token")]
    verify_token: String,
}

#[derive(Serialize, ToSchema)]
struct WebhookHandshake {
    #[serde(rename = "hub.challenge")]
    challenge: String,
}

/// Answers the handshake that Strava makes when the subscription is created.
#[utoipa::path(
    get,
    path = "/v1/strava/webhook/{secret}",
    security(()),
    params(("secret" = String, Path), HandshakeQuery),
    responses((status = OK, body = WebhookHandshake)),
)]
async fn confirm_subscription(
    State(state): State<AppState>,
    Path(secret): Path<String>,
    Query(handshake): Query<HandshakeQuery>,
) -> ApiResult<Json<WebhookHandshake>> {
    require_secret(&state, &secret)?;
    require_secret(&state, &handshake.verify_token)?;
    Ok(Json(WebhookHandshake {
        challenge: handshake.challenge,
    }))
}

#[derive(Deserialize, ToSchema)]
struct WebhookEvent {
    /// `activity` or `athlete`. Any other type is ignored.
    object_type: String,
    object_id: i64,
    /// The athlete's id.
    owner_id: i64,
}

/// Queues a job for the event, without calling Strava.
#[utoipa::path(
    post,
    path = "/v1/strava/webhook/{secret}",
    security(()),
    params(("secret" = String, Path)),
    request_body = WebhookEvent,
    responses((status = OK, description = "The event is accepted")),
)]
async fn receive_event(
    State(state): State<AppState>,
    Path(secret): Path<String>,
    ValidJson(event): ValidJson<WebhookEvent>,
) -> ApiResult<()> {
    require_secret(&state, &secret)?;
    match event.object_type.as_str() {
        "activity" => queue_activity(&state.pool, event.owner_id, event.object_id).await?,
        "athlete" => queue_access_check(&state.pool, event.owner_id).await?,
        _ => {}
    }
    Ok(())
}

/// Nothing matches while `STRAVA_WEBHOOK_SECRET` is unset.
fn require_secret(state: &AppState, candidate: &str) -> ApiResult<()> {
    let secret = state.config.strava_webhook_secret.as_ref();
    match secret.map(|secret| secret.expose_secret().as_bytes()) {
        Some(secret) if secret.ct_eq(candidate.as_bytes()).into() => Ok(()),
        _ => Err(ApiError::new(
            ErrorCode::NotFound,
            "no webhook has this secret",
        )),
    }
}
