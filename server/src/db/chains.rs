use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    domain::{
        counters::{ChainCounters, ChainRecord, WearMeasurement},
        kinds::{ChainKind, ChainState},
    },
    models::Chain,
};

/// A row of `chains`: the input of `compute_counters`, and the chain with its stored result.
pub struct StoredChain {
    pub record: ChainRecord,
    pub chain: Chain,
}

/// The current values that decide whether a write to a chain is valid.
#[derive(Debug, Clone, Copy)]
pub struct ChainSummary {
    pub id: Uuid,
    pub kind: ChainKind,
    pub state: ChainState,
    pub preset_id: Option<Uuid>,
    pub has_history: bool,
}

pub async fn find_chain(
    connection: &mut PgConnection,
    bike_id: Uuid,
    chain_id: Uuid,
) -> sqlx::Result<Option<ChainSummary>> {
    sqlx::query_as!(
        ChainSummary,
        r#"
        select id, kind as "kind: _", state as "state: _", preset_id, has_history
        from chains
        where bike_id = $1 and id = $2
        "#,
        bike_id,
        chain_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn load_chains(
    connection: &mut PgConnection,
    bike_ids: &[Uuid],
) -> sqlx::Result<Vec<StoredChain>> {
    sqlx::query!(
        r#"
        select id, bike_id, label, wear_limit_percent, created_at, is_initially_fitted,
            initial_kind as "initial_kind: ChainKind", initial_preset_id,
            initial_distance_since_apply_m, initial_distance_since_degrease_m,
            initial_degreased_at, initial_total_distance_m, initial_quick_link_splits,
            kind as "kind: ChainKind", state as "state: ChainState", preset_id,
            distance_since_apply_m, distance_since_degrease_m, total_distance_m, quick_link_splits,
            rate_m_per_day, last_applied_at, last_degreased_at, application_count,
            average_application_gap_m, latest_wear as "latest_wear: Json<WearMeasurement>",
            has_history
        from chains
        where bike_id = any($1)
        order by created_at, id
        "#,
        bike_ids,
    )
    .map(|row| StoredChain {
        record: ChainRecord {
            id: row.id,
            created_at: row.created_at,
            is_initially_fitted: row.is_initially_fitted,
            initial_kind: row.initial_kind,
            initial_preset_id: row.initial_preset_id,
            initial_distance_since_apply_m: row.initial_distance_since_apply_m,
            initial_distance_since_degrease_m: row.initial_distance_since_degrease_m,
            initial_degreased_at: row.initial_degreased_at,
            initial_total_distance_m: row.initial_total_distance_m,
            initial_quick_link_splits: row.initial_quick_link_splits,
        },
        chain: Chain {
            id: row.id,
            bike_id: row.bike_id,
            label: row.label,
            wear_limit_percent: row.wear_limit_percent,
            created_at: row.created_at,
            counters: ChainCounters {
                kind: row.kind,
                state: row.state,
                preset_id: row.preset_id,
                distance_since_apply_m: row.distance_since_apply_m,
                distance_since_degrease_m: row.distance_since_degrease_m,
                total_distance_m: row.total_distance_m,
                quick_link_splits: row.quick_link_splits,
                rate_m_per_day: row.rate_m_per_day,
                last_applied_at: row.last_applied_at,
                last_degreased_at: row.last_degreased_at,
                application_count: row.application_count,
                average_application_gap_m: row.average_application_gap_m,
                latest_wear: row.latest_wear.map(|wear| wear.0),
                has_history: row.has_history,
            },
        },
    })
    .fetch_all(connection)
    .await
}

pub async fn store_chain_counters(
    connection: &mut PgConnection,
    chain_id: Uuid,
    counters: &ChainCounters,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        update chains
        set kind = $2, state = $3, preset_id = $4, distance_since_apply_m = $5,
            distance_since_degrease_m = $6, total_distance_m = $7, quick_link_splits = $8,
            rate_m_per_day = $9, last_applied_at = $10, last_degreased_at = $11,
            application_count = $12, average_application_gap_m = $13, latest_wear = $14,
            has_history = $15
        where id = $1
        ",
        chain_id,
        counters.kind as _,
        counters.state as _,
        counters.preset_id,
        counters.distance_since_apply_m,
        counters.distance_since_degrease_m,
        counters.total_distance_m,
        counters.quick_link_splits,
        counters.rate_m_per_day,
        counters.last_applied_at,
        counters.last_degreased_at,
        counters.application_count,
        counters.average_application_gap_m,
        counters.latest_wear.map(Json) as _,
        counters.has_history,
    )
    .execute(connection)
    .await?;
    Ok(())
}
