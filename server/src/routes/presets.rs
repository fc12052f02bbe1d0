use axum::{Json, extract::State, response::NoContent};
use chrono::Utc;
use serde::Deserialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{
        bike_write::commit_and_push,
        events::insert_event,
        presets::{PresetReference, require_preset_capacity},
        recompute::recompute_bike,
        users::lock_user,
    },
    domain::kinds::ChainKind,
    http::{
        error::{ApiError, ApiResult},
        extract::{Path, ValidJson},
        session::CurrentUser,
        validation::{IntervalDistance, Name},
    },
    models::Preset,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(save_preset, delete_preset))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SavePresetRequest {
    name: Name,
    /// A change clears the preset from the chains that use it.
    kind: ChainKind,
    interval_m: IntervalDistance,
    catalog_id: Option<String>,
}

/// Creates or edits one of the caller's presets.
#[utoipa::path(
    put,
    path = "/v1/presets/{id}",
    params(("id" = Uuid, Path)),
    request_body = SavePresetRequest,
    responses((status = OK, body = Preset)),
)]
async fn save_preset(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(preset_id): Path<Uuid>,
    ValidJson(request): ValidJson<SavePresetRequest>,
) -> ApiResult<Json<Preset>> {
    let mut transaction = state.pool.begin().await?;
    if let Some(catalog_id) = &request.catalog_id {
        require_catalog_product(&mut transaction, catalog_id).await?;
    }
    lock_presets(&mut transaction, user.id).await?;
    let previous_kind = sqlx::query_scalar!(
        r#"
        select kind as "kind: ChainKind" from presets
        where id = $1 and user_id = $2 and deleted_at is null
        "#,
        preset_id,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if previous_kind.is_none() {
        require_preset_capacity(&mut transaction, user.id).await?;
    }

    let preset = upsert_preset(&mut transaction, user.id, preset_id, request).await?;
    let bike_ids = match previous_kind {
        None => Vec::new(),
        Some(kind) if kind == preset.kind => {
            increment_bike_revisions(&mut transaction, preset_id).await?
        }
        Some(_) => detach_preset(&mut transaction, user.id, preset_id).await?,
    };
    commit_and_push(&state, transaction, &bike_ids, user.id).await?;
    Ok(Json(preset))
}

/// Deletes one of the caller's presets and clears it from the chains that use it.
#[utoipa::path(
    delete,
    path = "/v1/presets/{id}",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn delete_preset(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(preset_id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    lock_presets(&mut transaction, user.id).await?;
    sqlx::query!(
        "
        update presets set deleted_at = coalesce(deleted_at, now())
        where id = $1 and user_id = $2
        returning id
        ",
        preset_id,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("preset", preset_id))?;
    let bike_ids = detach_preset(&mut transaction, user.id, preset_id).await?;
    commit_and_push(&state, transaction, &bike_ids, user.id).await?;
    Ok(NoContent)
}

/// Excludes every write that could start to use one of the user's presets: the user's lock
/// covers a new bike, and the bikes' locks cover logs and chain edits.
async fn lock_presets(transaction: &mut PgTransaction<'_>, user_id: Uuid) -> ApiResult<()> {
    lock_user(transaction, user_id).await?;
    sqlx::query!(
        "select id from bikes where owner_id = $1 order by id for no key update",
        user_id
    )
    .fetch_all(&mut **transaction)
    .await?;
    Ok(())
}

async fn require_catalog_product(connection: &mut PgConnection, catalog_id: &str) -> ApiResult<()> {
    sqlx::query!("select id from catalog_products where id = $1", catalog_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| {
            ApiError::invalid_input(format!("catalogId: unknown product {catalog_id:?}"))
        })?;
    Ok(())
}

async fn upsert_preset(
    connection: &mut PgConnection,
    user_id: Uuid,
    preset_id: Uuid,
    request: SavePresetRequest,
) -> ApiResult<Preset> {
    sqlx::query_as!(
        Preset,
        r#"
        insert into presets (id, user_id, name, kind, interval_m, catalog_id)
        values ($1, $2, $3, $4, $5, $6)
        on conflict (id) do update
        set name = excluded.name, kind = excluded.kind, interval_m = excluded.interval_m,
            catalog_id = excluded.catalog_id, deleted_at = null,
            has_changed_kind = presets.has_changed_kind or presets.kind <> excluded.kind
        where presets.user_id = excluded.user_id
        returning id, user_id, name, kind as "kind: _", interval_m, catalog_id
        "#,
        preset_id,
        user_id,
        request.name.0,
        request.kind as _,
        request.interval_m.0,
        request.catalog_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::id_conflict("preset", preset_id))
}

/// Returns the ids of the bikes whose payload holds the preset.
async fn increment_bike_revisions(
    connection: &mut PgConnection,
    preset_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "
        update bikes set revision = revision + 1
        where id in (select bike_id from chains where preset_id = $1)
        returning id
        ",
        preset_id,
    )
    .fetch_all(connection)
    .await
}

/// Assigns no preset to the chains that use it, and clears older references so that removing an
/// event cannot restore it. Returns the ids of the bikes that it was used on.
async fn detach_preset(
    connection: &mut PgConnection,
    owner_id: Uuid,
    preset_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let chains = sqlx::query!(
        r#"select id, bike_id, kind as "kind: ChainKind" from chains where preset_id = $1"#,
        preset_id
    )
    .fetch_all(&mut *connection)
    .await?;
    let now = Utc::now();
    for chain in chains {
        let event = PresetReference::default().into_assignment(chain.id, chain.kind, now);
        insert_event(connection, chain.bike_id, owner_id, &event).await?;
    }
    sqlx::query!(
        "update service_events set preset_id = null where preset_id = $1",
        preset_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "update chains set initial_preset_id = null where initial_preset_id = $1",
        preset_id
    )
    .execute(&mut *connection)
    .await?;

    let bike_ids = sqlx::query_scalar!(
        "select bike_id from bike_presets where preset_id = $1",
        preset_id
    )
    .fetch_all(&mut *connection)
    .await?;
    for &bike_id in &bike_ids {
        recompute_bike(connection, bike_id).await?;
    }
    Ok(bike_ids)
}
