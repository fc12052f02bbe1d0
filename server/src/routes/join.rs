use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    db::{
        bike_write::{commit_bike_write, commit_unchanged_bike, lock_bike},
        users::{lock_user, require_bike_capacity},
    },
    domain::share_code::normalize_share_code,
    http::{
        error::{ApiError, ApiResult, ErrorCode},
        extract::ValidJson,
        session::CurrentUser,
        validation::CodeText,
    },
    models::Bike,
    state::AppState,
};

const MAX_FAILED_ATTEMPTS: i64 = 10;
const ATTEMPT_WINDOW_MINUTES: i32 = 15;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(preview_join))
        .routes(routes!(join_bike))
}

#[derive(Deserialize, ToSchema)]
struct JoinRequest {
    /// As typed: case, spaces and dashes are ignored, 0 is read as O and 1 as I.
    code: CodeText,
}

/// All that a code reveals before its holder joins.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct JoinPreview {
    bike_name: String,
    owner_name: String,
}

struct SharedBike {
    id: Uuid,
    name: String,
    owner_id: Uuid,
    owner_name: String,
    is_member: bool,
}

#[utoipa::path(
    post,
    path = "/v1/join/preview",
    request_body = JoinRequest,
    responses((status = OK, body = JoinPreview)),
)]
async fn preview_join(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<JoinRequest>,
) -> ApiResult<Json<JoinPreview>> {
    let (transaction, bike) = begin_join(&state.pool, user.id, &request.code.0).await?;
    transaction.commit().await?;
    if bike.owner_id == user.id {
        return Err(ApiError::new(
            ErrorCode::OwnBike,
            "the caller owns this bike",
        ));
    }
    if bike.is_member {
        return Err(ApiError::new(
            ErrorCode::AlreadyMember,
            "the caller is already a member of this bike",
        ));
    }
    Ok(Json(JoinPreview {
        bike_name: bike.name,
        owner_name: bike.owner_name,
    }))
}

/// Makes the caller a helper on the bike that has this code. A member gets the bike unchanged.
#[utoipa::path(
    post,
    path = "/v1/join",
    request_body = JoinRequest,
    responses((status = OK, body = Bike)),
)]
async fn join_bike(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<JoinRequest>,
) -> ApiResult<Json<Bike>> {
    let (mut transaction, bike) = begin_join(&state.pool, user.id, &request.code.0).await?;
    if bike.is_member {
        let access = lock_bike(&mut transaction, bike.id, user.id).await?;
        return commit_unchanged_bike(transaction, access).await.map(Json);
    }
    require_bike_capacity(&mut transaction, user.id).await?;
    sqlx::query!(
        "
        insert into memberships (bike_id, user_id, role) values ($1, $2, 'helper')
        on conflict (bike_id, user_id) do update set joined_at = now(), revoked_at = null
        ",
        bike.id,
        user.id,
    )
    .execute(&mut *transaction)
    .await?;
    let access = lock_bike(&mut transaction, bike.id, user.id).await?;
    commit_bike_write(&state, transaction, access)
        .await
        .map(Json)
}

/// Returns a transaction that holds the row locks of the user and of the bike with `typed_code`.
/// The user's lock serializes their attempts, so concurrent ones cannot exceed the limit.
async fn begin_join(
    pool: &PgPool,
    user_id: Uuid,
    typed_code: &str,
) -> ApiResult<(PgTransaction<'static>, SharedBike)> {
    let mut transaction = pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    require_remaining_attempt(&mut transaction, user_id).await?;

    let code = normalize_share_code(typed_code);
    let Some(bike) = lock_bike_by_code(&mut transaction, &code, user_id).await? else {
        record_failed_attempt(&mut transaction, user_id).await?;
        transaction.commit().await?;
        return Err(ApiError::new(
            ErrorCode::InvalidShareCode,
            "code matches no bike",
        ));
    };
    Ok((transaction, bike))
}

/// PostgreSQL checks the code again after waiting for the lock, so a replaced code cannot match.
async fn lock_bike_by_code(
    connection: &mut PgConnection,
    code: &str,
    user_id: Uuid,
) -> sqlx::Result<Option<SharedBike>> {
    sqlx::query_as!(
        SharedBike,
        r#"
        select bikes.id, bikes.name, bikes.owner_id, owner.display_name as owner_name,
            exists (
                select from memberships
                where bike_id = bikes.id and user_id = $2 and revoked_at is null
            ) as "is_member!"
        from bikes
        join users owner on owner.id = bikes.owner_id
        where bikes.share_code = $1
        for no key update of bikes
        "#,
        code,
        user_id,
    )
    .fetch_optional(connection)
    .await
}

async fn require_remaining_attempt(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let attempt_count = sqlx::query_scalar!(
        r#"
        select count(*) as "count!" from failed_join_attempts
        where user_id = $1 and expires_at > now()
        "#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if attempt_count >= MAX_FAILED_ATTEMPTS {
        return Err(ApiError::new(
            ErrorCode::TooManyAttempts,
            format!(
                "at most {MAX_FAILED_ATTEMPTS} wrong codes are allowed in {ATTEMPT_WINDOW_MINUTES} minutes"
            ),
        ));
    }
    Ok(())
}

async fn record_failed_attempt(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "
        with expired as (
            delete from failed_join_attempts where user_id = $1 and expires_at <= now()
        )
        insert into failed_join_attempts (user_id, expires_at)
        values ($1, now() + make_interval(mins => $2))
        ",
        user_id,
        ATTEMPT_WINDOW_MINUTES,
    )
    .execute(connection)
    .await?;
    Ok(())
}
