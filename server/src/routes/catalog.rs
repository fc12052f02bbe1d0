use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    domain::kinds::ChainKind,
    http::{error::ApiResult, session::CurrentUser},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_catalog))
}

#[derive(Serialize, ToSchema)]
struct Catalog {
    /// The generic entries, then the others by brand and product.
    products: Vec<CatalogProduct>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CatalogProduct {
    /// A slug that never changes.
    id: String,
    /// Null for the generic entry of a category.
    #[schema(required)]
    brand: Option<String>,
    product: String,
    kind: ChainKind,
    category: CatalogCategory,
    typical_interval_m: i64,
    basis: IntervalBasis,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "catalog_category", rename_all = "snake_case")]
enum CatalogCategory {
    HotWax,
    DripWax,
    DryOil,
    WetOil,
    AllWeatherOil,
}

/// Where `typicalIntervalM` comes from.
#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "interval_basis", rename_all = "snake_case")]
enum IntervalBasis {
    Manufacturer,
    Review,
    CategoryDefault,
}

/// Returns every known wax and lube.
#[utoipa::path(get, path = "/v1/catalog", responses((status = OK, body = Catalog)))]
async fn get_catalog(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> ApiResult<Json<Catalog>> {
    let products = sqlx::query_as!(
        CatalogProduct,
        r#"
        select id, brand, product, kind as "kind: _", category as "category: _",
            typical_interval_m, basis as "basis: _"
        from catalog_products
        order by lower(brand) nulls first, lower(product)
        "#,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Catalog { products }))
}
