//! An event may have waited offline while the bike changed, so it is accepted if it is valid either
//! now or at its own date.

use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::request::CreateEventRequest;
use crate::{
    db::{
        bike_write::{BikeAccess, commit_bike_write, commit_unchanged_bike, lock_bike},
        chains::{ChainSummary, find_chain},
        events::{NewEvent, insert_event, is_event_id_known},
        presets::resolve_logged_preset,
        recompute::load_bike_records,
    },
    domain::{
        counters::compute_chains_at,
        kinds::{ChainKind, ChainState, EventKind, ReminderType},
    },
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::{Path, ValidJson},
        session::CurrentUser,
    },
    models::Bike,
    state::AppState,
};

/// Logs an event. Repeating an id changes nothing, also after the event's removal.
#[utoipa::path(
    post,
    path = "/v1/bikes/{bikeId}/events",
    params(("bikeId" = Uuid, Path)),
    request_body = CreateEventRequest,
    responses((status = OK, body = Bike)),
)]
pub async fn create_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(bike_id): Path<Uuid>,
    ValidJson(request): ValidJson<CreateEventRequest>,
) -> ApiResult<Json<Bike>> {
    let mut event = request.into_event()?;
    let mut transaction = state.pool.begin().await?;
    let access = lock_bike(&mut transaction, bike_id, user.id).await?;
    if is_event_id_known(&mut transaction, bike_id, event.id).await? {
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }

    if event.kind == EventKind::Retire {
        access.require_owner()?;
    }
    if event.kind == EventKind::Ride && access.is_linked {
        return Err(ApiError::new(
            ErrorCode::BikeLinked,
            format!("bike {bike_id} takes its distance from Strava"),
        ));
    }
    if let Some(chain_id) = event.details.chain_id {
        resolve_chain_event(&mut transaction, access, chain_id, &mut event).await?;
    } else if let Some(reminder_id) = event.details.reminder_id {
        resolve_check(&mut transaction, bike_id, reminder_id, &mut event).await?;
    }
    insert_event(&mut transaction, bike_id, user.id, &event).await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// Checks `event` against its chain, and replaces its preset with the owner's version.
async fn resolve_chain_event(
    connection: &mut PgConnection,
    access: BikeAccess,
    chain_id: Uuid,
    event: &mut NewEvent,
) -> ApiResult<()> {
    let bike_id = access.bike_id;
    let Some(chain) = find_chain(connection, bike_id, chain_id).await? else {
        return Err(ApiError::invalid_input(format!(
            "chainId: bike {bike_id} has no chain {chain_id}"
        )));
    };
    if let Some(kind) = event.kind.to_chain_kind() {
        require_chain_kind(connection, bike_id, chain, kind, event.at).await?;
        let preset =
            resolve_logged_preset(connection, access, event.details.preset_id, kind).await?;
        event.details.preset_id = preset.id;
        event.details.preset_name = preset.name;
    } else if event.kind == EventKind::Degrease {
        require_chain_kind(connection, bike_id, chain, ChainKind::Oil, event.at).await?;
    } else if event.kind == EventKind::Fit {
        reject_retired_chain(connection, bike_id, chain, event.at).await?;
    }
    Ok(())
}

async fn require_chain_kind(
    connection: &mut PgConnection,
    bike_id: Uuid,
    chain: ChainSummary,
    kind: ChainKind,
    at: DateTime<Utc>,
) -> ApiResult<()> {
    if chain.kind == kind {
        return Ok(());
    }
    let records = load_bike_records(connection, bike_id).await?;
    if compute_chains_at(&records, at)[&chain.id].kind == kind {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::ChainKindMismatch,
        format!(
            "kind: requires a chain of kind {kind:?}, but chainId {} is {:?}",
            chain.id, chain.kind
        ),
    ))
}

async fn reject_retired_chain(
    connection: &mut PgConnection,
    bike_id: Uuid,
    chain: ChainSummary,
    at: DateTime<Utc>,
) -> ApiResult<()> {
    if chain.state != ChainState::Retired {
        return Ok(());
    }
    let records = load_bike_records(connection, bike_id).await?;
    if compute_chains_at(&records, at)[&chain.id].state != ChainState::Retired {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::ChainRetired,
        format!("chainId: chain {} was retired before {at}", chain.id),
    ))
}

/// Turns the check of a degrease reminder into a `degrease`. A deleted reminder is accepted.
async fn resolve_check(
    connection: &mut PgConnection,
    bike_id: Uuid,
    reminder_id: Uuid,
    event: &mut NewEvent,
) -> ApiResult<()> {
    let reminder_type = sqlx::query_scalar!(
        r#"select type as "type: ReminderType" from reminders where bike_id = $1 and id = $2"#,
        bike_id,
        reminder_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::invalid_input(format!(
            "reminderId: bike {bike_id} has no reminder {reminder_id}"
        ))
    })?;
    if reminder_type != ReminderType::Degrease {
        return Ok(());
    }

    // The entry time comes first: the reminder then showed the chain that the rider means.
    let records = load_bike_records(connection, bike_id).await?;
    let (chain_id, _) = [event.created_at, event.at, Utc::now()]
        .into_iter()
        .flat_map(|instant| compute_chains_at(&records, instant))
        .find(|(_, chain)| chain.is_fitted_and_oiled())
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::ReminderPaused,
                format!("reminderId: {reminder_id} is paused while no oiled chain is fitted"),
            )
        })?;
    event.kind = EventKind::Degrease;
    event.details.chain_id = Some(chain_id);
    Ok(())
}
