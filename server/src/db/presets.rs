//! Resolves the `presetId` of a write to a preset of the bike's owner. The caller holds the bike's
//! lock, which every edit of the owner's presets takes too.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    bike_write::BikeAccess,
    events::{EventDetails, NewEvent},
};
use crate::{
    domain::kinds::{ChainKind, EventKind},
    http::error::{ApiError, ApiResult, ErrorCode},
};

const MAX_PRESETS_PER_ACCOUNT: i64 = 1000;

/// What an event stores of its preset. The default names none.
#[derive(Debug, Default)]
pub struct PresetReference {
    pub id: Option<Uuid>,
    pub name: Option<String>,
}

impl PresetReference {
    /// Builds the `set_preset` event for a chain that is currently of `chain_kind`.
    pub fn into_assignment(
        self,
        chain_id: Uuid,
        chain_kind: ChainKind,
        at: DateTime<Utc>,
    ) -> NewEvent {
        let details = EventDetails {
            chain_id: Some(chain_id),
            chain_kind: Some(chain_kind),
            preset_id: self.id,
            preset_name: self.name,
            ..EventDetails::default()
        };
        NewEvent::new(Uuid::new_v4(), EventKind::SetPreset, at, details)
    }
}

struct PresetRow {
    id: Uuid,
    user_id: Uuid,
    name: String,
    kind: ChainKind,
    interval_m: i64,
    catalog_id: Option<String>,
    has_changed_kind: bool,
    is_deleted: bool,
}

/// Resolves a preset chosen for a chain of `kind`.
pub async fn resolve_chain_preset(
    connection: &mut PgConnection,
    access: BikeAccess,
    preset_id: Option<Uuid>,
    kind: ChainKind,
) -> ApiResult<PresetReference> {
    let Some(preset_id) = preset_id else {
        return Ok(PresetReference::default());
    };
    let preset = load_visible_preset(connection, access, preset_id).await?;
    attach_preset(connection, access, preset, kind).await
}

/// Resolves the preset of an application of `kind`. The log may have been queued before the preset
/// was deleted or changed kind; it then keeps only the name.
pub async fn resolve_logged_preset(
    connection: &mut PgConnection,
    access: BikeAccess,
    preset_id: Option<Uuid>,
    kind: ChainKind,
) -> ApiResult<PresetReference> {
    let Some(preset_id) = preset_id else {
        return Ok(PresetReference::default());
    };
    let preset = load_visible_preset(connection, access, preset_id).await?;
    if preset.is_deleted || (preset.has_changed_kind && preset.kind != kind) {
        return Ok(PresetReference {
            id: None,
            name: Some(preset.name),
        });
    }
    attach_preset(connection, access, preset, kind).await
}

pub async fn require_preset_capacity(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let preset_count = sqlx::query_scalar!(
        r#"select count(*) as "count!" from presets where user_id = $1 and deleted_at is null"#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if preset_count >= MAX_PRESETS_PER_ACCOUNT {
        return Err(ApiError::limit_reached(
            "presets per account",
            MAX_PRESETS_PER_ACCOUNT,
        ));
    }
    Ok(())
}

async fn load_visible_preset(
    connection: &mut PgConnection,
    access: BikeAccess,
    preset_id: Uuid,
) -> ApiResult<PresetRow> {
    sqlx::query_as!(
        PresetRow,
        r#"
        select id, user_id, name, kind as "kind: _", interval_m, catalog_id, has_changed_kind,
            deleted_at is not null as "is_deleted!"
        from presets
        where id = $1
            and (user_id = $2 or exists (select from bike_presets where bike_id = $3 and preset_id = $1))
        "#,
        preset_id,
        access.user_id,
        access.bike_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::invalid_input(format!("presetId: {preset_id} is neither the caller's nor used on this bike"))
    })
}

/// Records that the bike uses the owner's version of `preset`, and returns that version.
async fn attach_preset(
    connection: &mut PgConnection,
    access: BikeAccess,
    preset: PresetRow,
    kind: ChainKind,
) -> ApiResult<PresetReference> {
    if preset.is_deleted {
        return Err(ApiError::invalid_input(format!(
            "presetId: preset {} is deleted",
            preset.id
        )));
    }
    if preset.kind != kind {
        return Err(ApiError::new(
            ErrorCode::ChainKindMismatch,
            format!(
                "presetId: expected a preset of kind {kind:?}, got {:?}",
                preset.kind
            ),
        ));
    }
    let preset_id = if preset.user_id == access.owner_id {
        preset.id
    } else {
        find_or_copy_preset(connection, access.owner_id, &preset).await?
    };
    sqlx::query!(
        "insert into bike_presets (bike_id, preset_id) values ($1, $2) on conflict do nothing",
        access.bike_id,
        preset_id,
    )
    .execute(connection)
    .await?;
    Ok(PresetReference {
        id: Some(preset_id),
        name: Some(preset.name),
    })
}

async fn find_or_copy_preset(
    connection: &mut PgConnection,
    owner_id: Uuid,
    preset: &PresetRow,
) -> ApiResult<Uuid> {
    let identical_id = sqlx::query_scalar!(
        "
        select id from presets
        where user_id = $1 and name = $2 and kind = $3 and interval_m = $4 and deleted_at is null
        order by created_at, id
        limit 1
        ",
        owner_id,
        preset.name,
        preset.kind as _,
        preset.interval_m,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(identical_id) = identical_id {
        return Ok(identical_id);
    }

    require_preset_capacity(connection, owner_id).await?;
    let copy_id = Uuid::new_v4();
    sqlx::query!(
        "
        insert into presets (id, user_id, name, kind, interval_m, catalog_id)
        values ($1, $2, $3, $4, $5, $6)
        ",
        copy_id,
        owner_id,
        preset.name,
        preset.kind as _,
        preset.interval_m,
        preset.catalog_id,
    )
    .execute(connection)
    .await?;
    Ok(copy_id)
}
