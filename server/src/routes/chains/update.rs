use axum::{Json, extract::State};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    db::{
        bike_write::{BikeAccess, commit_bike_write, lock_bike},
        chains::find_chain,
        events::{EventDetails, NewEvent, insert_event},
        presets::resolve_chain_preset,
        reminders::ensure_degrease_reminder,
    },
    domain::kinds::{ChainKind, EventKind},
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::{Name, WearLimitPercent, deserialize_nullable},
    },
    models::Bike,
    state::AppState,
};

/// An omitted field keeps its value. A helper may send only `presetId`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateChainRequest {
    label: Option<Name>,
    /// A change clears the chain's preset.
    kind: Option<ChainKind>,
    /// Null clears the preset.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    preset_id: Option<Option<Uuid>>,
    wear_limit_percent: Option<WearLimitPercent>,
}

/// Edits a chain. A new kind or preset is stored as a `change_kind` or `set_preset` event.
#[utoipa::path(
    patch,
    path = "/v1/bikes/{bikeId}/chains/{chainId}",
    params(("bikeId" = Uuid, Path), ("chainId" = Uuid, Path)),
    request_body = UpdateChainRequest,
    responses((status = OK, body = Bike)),
)]
pub async fn update_chain(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((bike_id, chain_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<UpdateChainRequest>,
) -> ApiResult<Json<Bike>> {
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    if request.label.is_some() || request.kind.is_some() || request.wear_limit_percent.is_some() {
        access.require_owner()?;
    }
    let mut chain = find_chain(&mut transaction, bike_id, chain_id)
        .await?
        .ok_or_else(|| ApiError::not_found("chain", chain_id))?;

    sqlx::query!(
        "
        update chains
        set label = coalesce($2, label), wear_limit_percent = coalesce($3, wear_limit_percent)
        where id = $1
        ",
        chain_id,
        request.label.map(|label| label.0),
        request.wear_limit_percent.map(|limit| limit.0),
    )
    .execute(&mut *transaction)
    .await?;

    let now = Utc::now();
    if let Some(kind) = request.kind.filter(|kind| *kind != chain.kind) {
        change_chain_kind(&mut transaction, access, chain_id, kind, now).await?;
        chain.kind = kind;
        chain.preset_id = None;
    }
    if let Some(preset_id) = request.preset_id {
        let preset = resolve_chain_preset(&mut transaction, access, preset_id, chain.kind).await?;
        if preset.id != chain.preset_id {
            // Dated after the change of kind, which would clear it.
            let at = now + TimeDelta::microseconds(1);
            let event = preset.into_assignment(chain_id, chain.kind, at);
            insert_event(&mut transaction, bike_id, user.id, &event).await?;
        }
    }
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

async fn change_chain_kind(
    connection: &mut PgConnection,
    access: BikeAccess,
    chain_id: Uuid,
    kind: ChainKind,
    at: DateTime<Utc>,
) -> ApiResult<()> {
    let details = EventDetails {
        chain_id: Some(chain_id),
        chain_kind: Some(kind),
        ..EventDetails::default()
    };
    let event = NewEvent::new(Uuid::new_v4(), EventKind::ChangeKind, at, details);
    insert_event(connection, access.bike_id, access.user_id, &event).await?;
    if kind == ChainKind::Oil {
        ensure_degrease_reminder(connection, access.bike_id).await?;
    }
    Ok(())
}
